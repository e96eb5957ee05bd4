// The Visibility screen.

import { Screen } from '../../components/Screen';

export const VisibilityScreen = () => <Screen title="Visibility" />;
