// A place's name as people read it. Where the town is a guess, it says so.

import { distinctPlaces, type PlaceName } from '@travel-memory/core';
import { t } from '../i18n';

/** "Imlil" or "Near Imlil". */
export const placeLabel = ({ name, near }: PlaceName): string =>
  near ? t('map.near', { place: name }) : name;

/** Each town of these photos or stops once, in the order of arrival. */
export const placeLabels = (items: readonly { place: PlaceName | null }[]): string[] =>
  distinctPlaces(items.flatMap(({ place }) => place ?? [])).map(placeLabel);
