// The Search screen.

import { Screen } from '../../components/Screen';

export const SearchScreen = () => <Screen title="Search" />;
