// Every colour of the app, light and dark, as Paper themes with a few roles of our own.

import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

/** The same in both themes: what is drawn over photos, on the welcome page and behind initials. */
const constant = {
  overlay: 'rgba(8, 14, 20, 0.62)',
  onOverlay: '#ffffff',
  viewerBackground: '#000000',
  brand: '#0077aa',
  onBrand: '#ffffff',
};

export const avatarColors = [
  '#9a6212',
  '#00794a',
  '#0069a0',
  '#a8436b',
  '#6a55b0',
  '#b04a26',
  '#00747a',
  '#566b1e',
] as const;

/** Sky, sun and three ridges from far to near, for a layer with no cover. */
export const landscapes = [
  ['#8ec5ee', '#ffffff', '#6d9cc4', '#3f759f', '#1d4d70'],
  ['#f9c08a', '#fff6e5', '#cf7f7c', '#96506e', '#4d2c4f'],
  ['#a9dcec', '#ffffff', '#8fbd8a', '#58915f', '#2c5f43'],
  ['#bfdcdc', '#fffaf0', '#dcb67f', '#b3854f', '#1f7f7a'],
  ['#7d74b4', '#f6e9f0', '#5a4d96', '#3a3573', '#1f2148'],
] as const;

const light = {
  ...MD3LightTheme.colors,
  ...constant,
  primary: '#006e9f',
  onPrimary: '#ffffff',
  primaryContainer: '#c0e2ff',
  onPrimaryContainer: '#001e30',
  secondary: '#8f5c14',
  onSecondary: '#ffffff',
  // Paper marks whatever is selected with this pair, so it is the blue and not the ochre.
  secondaryContainer: '#c0e2ff',
  onSecondaryContainer: '#001e30',
  tertiary: '#c08331',
  onTertiary: '#241500',
  tertiaryContainer: '#fcefda',
  onTertiaryContainer: '#45392e',
  background: '#f9fdff',
  onBackground: '#171c20',
  surface: '#f9fdff',
  onSurface: '#171c20',
  surfaceVariant: '#e0f0ff',
  onSurfaceVariant: '#44505a',
  outline: '#727f8a',
  outlineVariant: '#d0dae3',
  inverseSurface: '#2e3133',
  inverseOnSurface: '#edf1f6',
  inversePrimary: '#90ceff',
  backdrop: 'rgba(15, 28, 38, 0.45)',
  elevation: {
    level0: 'transparent',
    level1: '#f4f7fa',
    level2: '#edf1f6',
    level3: '#e7eff7',
    level4: '#e4ecf4',
    level5: '#e1e9f1',
  },
  stop: '#dcedfc',
  draft: '#e9ecef',
  failed: '#fbe9e9',
  like: '#d32f2f',
  success: '#00794a',
  warning: '#ebac3e',
};

const dark: typeof light = {
  ...MD3DarkTheme.colors,
  ...constant,
  primary: '#8ccdf7',
  onPrimary: '#00344d',
  primaryContainer: '#0b4a6b',
  onPrimaryContainer: '#cbe7ff',
  secondary: '#f0bd76',
  onSecondary: '#442b00',
  secondaryContainer: '#0b4a6b',
  onSecondaryContainer: '#cbe7ff',
  tertiary: '#e0a85a',
  onTertiary: '#241500',
  tertiaryContainer: '#47361c',
  onTertiaryContainer: '#fcefda',
  background: '#0f1519',
  onBackground: '#e1e8ee',
  surface: '#0f1519',
  onSurface: '#e1e8ee',
  surfaceVariant: '#1d2f3c',
  onSurfaceVariant: '#b4c2cd',
  outline: '#82909b',
  outlineVariant: '#33414c',
  inverseSurface: '#e1e8ee',
  inverseOnSurface: '#232a2f',
  inversePrimary: '#00628d',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  elevation: {
    level0: 'transparent',
    level1: '#171f25',
    level2: '#1b252c',
    level3: '#202c34',
    level4: '#223038',
    level5: '#26343e',
  },
  stop: '#152c3c',
  draft: '#232a30',
  failed: '#3d2022',
  like: '#ff8a85',
  success: '#5fd6a0',
  warning: '#ebac3e',
};

// Paper would lay out Arabic or Hebrew from left to right, and shorten it at its beginning.
const anyDirection: object = { writingDirection: 'auto' };
const fonts = configureFonts({ config: anyDirection });

const themes = {
  light: { ...MD3LightTheme, roundness: 5, fonts, colors: light },
  dark: { ...MD3DarkTheme, roundness: 5, fonts, colors: dark },
};

type Colors = typeof light;

/** The smallest side of anything that can be pressed. */
export const TOUCH_SIZE = 44;

/** For a paragraph that a user wrote: it starts at the right if its script does. */
export const ownDirection = { textAlign: 'auto' } as const;

export const useSystemTheme = () => themes[useColorScheme() === 'dark' ? 'dark' : 'light'];

export const useColors = (): Colors => useTheme<typeof themes.light>().colors;

/** The same choice for the same id, on every device. */
export function pickFor<Choices extends readonly [unknown, ...unknown[]]>(
  id: string,
  choices: Choices,
): Choices[number] {
  const sum = [...id].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 9973, 0);
  return choices[sum % choices.length];
}
