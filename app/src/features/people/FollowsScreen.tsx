// The Follows screen.

import { Screen } from '../../components/Screen';

export const FollowsScreen = () => <Screen title="Follows" />;
