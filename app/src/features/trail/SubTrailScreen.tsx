// The SubTrail screen.

import { Screen } from '../../components/Screen';

export const SubTrailScreen = () => <Screen title="SubTrail" />;
