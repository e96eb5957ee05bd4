// The map's colours, light or dark with the rest of the app.

import { mapColors, type MapColors, type MapTheme } from '@travel-memory/core';
import { useTheme } from 'react-native-paper';

export const useMapTheme = (): MapTheme => (useTheme().dark ? 'dark' : 'light');

export const useMapColors = (): MapColors => mapColors[useMapTheme()];
