// A phone's own map keeps its tiles by itself.

import type { JourneyPhoto } from '@travel-memory/core';

export const tilesUnder = (_photos: readonly JourneyPhoto[]): string[] => [];
