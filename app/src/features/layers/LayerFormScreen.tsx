// The LayerForm screen.

import { Screen } from '../../components/Screen';

export const LayerFormScreen = () => <Screen title="LayerForm" />;
