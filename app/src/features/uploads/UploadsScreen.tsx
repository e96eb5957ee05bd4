// The Uploads screen.

import { Screen } from '../../components/Screen';

export const UploadsScreen = () => <Screen title="Uploads" />;
