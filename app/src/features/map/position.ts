// Coordinates as text.

import { positionOf, type LatLng } from '@travel-memory/core';

export const positionLabel = ({ lat, lng }: LatLng) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

const degrees = (letters: string) => String.raw`([-−+]?\d+\.\d+)\s*°?\s*([${letters}])?`;
const POSITION = new RegExp(String.raw`^\(?${degrees('NS')}[,;\s]+${degrees('EW')}\)?$`);

const signed = (number = '', letter = '') =>
  Number(number.replace('−', '-')) * (/[SW]/.test(letter) ? -1 : 1);

/** Decimal degrees as map apps copy them: "43.4674, -11.8851" or "43.4674° N, 11.8851° W". */
export function parsePosition(text: string): LatLng | null {
  const parts = POSITION.exec(text.trim().toUpperCase());
  return parts && positionOf({ lat: signed(parts[1], parts[2]), lng: signed(parts[3], parts[4]) });
}
