// The Explore screen.

import { Screen } from '../../components/Screen';

export const ExploreScreen = () => <Screen title="Explore" />;
