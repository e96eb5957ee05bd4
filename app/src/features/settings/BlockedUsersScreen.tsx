// The BlockedUsers screen.

import { Screen } from '../../components/Screen';

export const BlockedUsersScreen = () => <Screen title="BlockedUsers" />;
