// The Create screen.

import { Screen } from '../../components/Screen';

export const CreateScreen = () => <Screen title="Create" />;
