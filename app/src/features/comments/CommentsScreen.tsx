// The Comments screen.

import { Screen } from '../../components/Screen';

export const CommentsScreen = () => <Screen title="Comments" />;
