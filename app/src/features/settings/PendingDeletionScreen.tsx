// The PendingDeletion screen.

import { Screen } from '../../components/Screen';

export const PendingDeletionScreen = () => <Screen title="PendingDeletion" />;
