import { renderHook } from '@testing-library/react-native';
import * as Native from 'react-native';
import { useSystemTheme } from '.';

/** WCAG's relative luminance. */
function luminance(color: string) {
  const [red, green, blue] = [16, 8, 0].map((shift) => {
    const value = ((Number(Native.processColor(color)) >> shift) & 255) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: string[]) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

afterEach(() => jest.restoreAllMocks());

test.each(['light', 'dark'] as const)('in %s, every ink can be read on every ground', (scheme) => {
  jest.spyOn(Native, 'useColorScheme').mockReturnValue(scheme);
  const { dark, colors } = renderHook(useSystemTheme).result.current;
  expect(dark).toBe(scheme === 'dark');
  const all = { ...colors, ...colors.elevation };
  const grounds = [
    'background',
    'surfaceVariant',
    'tertiaryContainer',
    'stop',
    'draft',
    'failed',
    'level1',
    'level2',
    'level3',
  ];
  const faint = ['onSurface', 'onSurfaceVariant', 'primary', 'error'].flatMap((ink) =>
    grounds
      .filter((ground) => !(contrast(all[ink], all[ground]) >= 4.5))
      .map((ground) => `${ink} on ${ground}`),
  );
  expect(faint).toEqual([]);
});
