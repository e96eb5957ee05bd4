// The Notifications screen.

import { Screen } from '../../components/Screen';

export const NotificationsScreen = () => <Screen title="Notifications" />;
