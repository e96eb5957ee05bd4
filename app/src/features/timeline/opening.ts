// The pictures that a timeline opens with, to fetch them before it is opened.

import { highlightsOf, storyOf, type JourneyPhoto } from '@travel-memory/core';
import { Dimensions } from 'react-native';
import { photoPath } from '../../data/pictures';
import { mosaicLayout } from './cards/mosaicLayout';
import { sizeFor } from './cards/PhotoTile';
import { CARD_MARGIN } from './rowContext';
import { tilesOf } from './rows';

/** A phone's whole width, and about that beside a map. */
const USUAL_WIDTH = 440;
/** Enough to hold the first stop of nearly any trail. */
const FIRST_PHOTOS = 500;

export function openingPictures(photos: readonly JourneyPhoto[]): string[] {
  const stop = storyOf(photos.slice(0, FIRST_PHOTOS))[0]?.entries[0];
  if (!stop) return [];
  const shown = highlightsOf(stop.shown, tilesOf(stop));
  const width = Math.min(Dimensions.get('window').width, USUAL_WIDTH) - 2 * CARD_MARGIN;
  const { frames } = mosaicLayout(shown, width);
  return shown.map((photo, at) =>
    photoPath(photo.id, stop.kind === 'ride' ? 'thumb' : sizeFor(photo, frames[at]!)),
  );
}
