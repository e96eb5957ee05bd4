// The Credits screen.

import { Screen } from '../../components/Screen';

export const CreditsScreen = () => <Screen title="Credits" />;
