// The PlaceFeed screen.

import { Screen } from '../../components/Screen';

export const PlaceFeedScreen = () => <Screen title="PlaceFeed" />;
