// The Profile screen.

import { Screen } from '../../components/Screen';

export const ProfileScreen = () => <Screen title="Profile" />;
