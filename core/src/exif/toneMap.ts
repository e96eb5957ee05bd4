// Brings HDR and wide-gamut pixels to sRGB. Shown as they are stored, they look grey.

import type { HeifColors } from './heifColors';

/** Paper white, by ITU-R BT.2408: 203 nits in PQ, and 75% of the signal in HLG. */
const PQ_WHITE = 203 / 10_000;
const HLG_WHITE = 0.265;
/** Light up to this share of paper white is kept. The highlights above it share what is left. */
const KNEE = 0.6;
const LEVELS = 4095;

/** From a signal of 0 to 1, to light in which paper white is 1. */
const LIGHT = {
  sdr: (signal: number) => (signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4),
  pq(signal: number) {
    const power = signal ** (32 / 2523);
    const ratio = Math.max(power - 107 / 128, 0) / (2413 / 128 - (2392 / 128) * power);
    return ratio ** (8192 / 1305) / PQ_WHITE;
  },
  hlg(signal: number) {
    const upper = (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
    return (signal <= 0.5 ? signal ** 2 / 3 : upper) / HLG_WHITE;
  },
};

const TO_SRGB = {
  srgb: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  p3: [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983],
  bt2020: [1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1187],
} as const;

const srgbOf = (light: number) =>
  light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;

/** Changes RGBA pixels in place. */
export function toneMap(pixels: Uint8ClampedArray, { primaries, transfer }: HeifColors): void {
  const light = Float32Array.from({ length: 256 }, (_, code) => LIGHT[transfer](code / 255));
  const code = Uint8ClampedArray.from({ length: LEVELS + 1 }, (_, at) => srgbOf(at / LEVELS) * 255);
  const [rr, rg, rb, gr, gg, gb, br, bg, bb] = TO_SRGB[primaries];
  const knee = transfer === 'sdr' ? 1 : KNEE;
  for (let at = 0; at < pixels.length; at += 4) {
    const r = light[pixels[at]!]!;
    const g = light[pixels[at + 1]!]!;
    const b = light[pixels[at + 2]!]!;
    const red = Math.max(0, rr * r + rg * g + rb * b);
    const green = Math.max(0, gr * r + gg * g + gb * b);
    const blue = Math.max(0, br * r + bg * g + bb * b);
    // All three are scaled alike, so that a bright colour keeps its hue.
    const over = Math.max(red, green, blue) - knee;
    const scale = over > 0 ? (knee + ((1 - knee) * over) / (over + 1 - knee)) / (knee + over) : 1;
    pixels[at] = code[Math.round(red * scale * LEVELS)]!;
    pixels[at + 1] = code[Math.round(green * scale * LEVELS)]!;
    pixels[at + 2] = code[Math.round(blue * scale * LEVELS)]!;
  }
}
