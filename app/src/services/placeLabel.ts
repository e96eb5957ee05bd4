// A place's name as people read it. Where the town is a guess, it says so.

import { distinctPlaces, type JourneyPhoto, type PlaceName } from '@travel-memory/core';
import { t } from '../i18n';
import { joined } from './format';

/** "Imlil" or "Near Imlil". */
export const placeLabel = ({ name, near }: PlaceName): string =>
  near ? t('map.near', { place: name }) : name;

/** "Cliffs of Moher, Doolin", or the town alone. */
export const spotLabel = ({ stopName, place }: Pick<JourneyPhoto, 'stopName' | 'place'>) =>
  joined([...new Set([stopName, place && placeLabel(place)])], ', ');

/** Each town of these photos or stops once, in the order of arrival. */
export const placeLabels = (items: readonly { place: PlaceName | null }[]): string[] =>
  distinctPlaces(items.flatMap(({ place }) => place ?? [])).map(placeLabel);
