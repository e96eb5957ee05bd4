// The DeleteAccount screen.

import { Screen } from '../../components/Screen';

export const DeleteAccountScreen = () => <Screen title="DeleteAccount" />;
