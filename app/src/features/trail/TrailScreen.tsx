// The Trail screen.

import { Screen } from '../../components/Screen';

export const TrailScreen = () => <Screen title="Trail" />;
