// The CoEditors screen.

import { Screen } from '../../components/Screen';

export const CoEditorsScreen = () => <Screen title="CoEditors" />;
