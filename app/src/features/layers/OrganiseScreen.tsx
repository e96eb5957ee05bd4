// The Organise screen.

import { Screen } from '../../components/Screen';

export const OrganiseScreen = () => <Screen title="Organise" />;
