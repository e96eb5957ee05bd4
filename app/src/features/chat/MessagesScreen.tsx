// The Messages screen.

import { Screen } from '../../components/Screen';

export const MessagesScreen = () => <Screen title="Messages" />;
