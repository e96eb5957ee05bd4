// The Viewer screen.

import { Screen } from '../../components/Screen';

export const ViewerScreen = () => <Screen title="Viewer" />;
