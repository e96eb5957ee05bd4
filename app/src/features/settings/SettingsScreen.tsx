// The Settings screen.

import { Screen } from '../../components/Screen';

export const SettingsScreen = () => <Screen title="Settings" />;
