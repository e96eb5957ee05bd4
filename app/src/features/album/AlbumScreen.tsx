// The Album screen.

import { Screen } from '../../components/Screen';

export const AlbumScreen = () => <Screen title="Album" />;
