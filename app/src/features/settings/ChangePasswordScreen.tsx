// The ChangePassword screen.

import { Screen } from '../../components/Screen';

export const ChangePasswordScreen = () => <Screen title="ChangePassword" />;
