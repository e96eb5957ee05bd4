// The EditProfile screen.

import { Screen } from '../../components/Screen';

export const EditProfileScreen = () => <Screen title="EditProfile" />;
