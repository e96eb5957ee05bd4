// Says whether a later photo belongs in a saved album, whose name no longer follows its photos.

import { DAY, HOUR } from '../units';
import { partOfDay } from './grouping';
import { bucketsOf, lastOf } from './lists';
import type { PlanBuilder } from './planBuilder';
import { byShotTime, timeBetween, type Shot } from './shots';
import type { Grouping } from './types';
import type { Vocabulary } from './vocabulary';

/** A morning that runs a little past noon is still that morning. */
const RUNS_OVER = HOUR;

/**
 * An album takes photos from the days that it covers, or from its month in a trail of months.
 * One that we named after a part of the day takes none from another part.
 */
export function savedAlbumFit(
  builder: PlanBuilder,
  filed: Shot[],
  grouping: Grouping,
  words?: Vocabulary,
) {
  const albums = bucketsOf(filed, ({ photo }) => builder.albumOf(photo));
  const shotsIn = new Map(albums.map((shots) => [builder.albumOf(shots[0].photo), shots]));
  const monthOf = ({ day }: Shot) => new Date(day * DAY).toISOString().slice(0, 7);
  const albumsInMonth = new Map(
    bucketsOf(albums, ([first]) => monthOf(first)).map((all) => [monthOf(all[0][0]), all.length]),
  );
  const parts = new Map(
    albums.map((shots) => {
      const part = partOfDay(shots);
      const name = words?.say(part, { weekday: words.date(shots[0].day * DAY, 'weekday') });
      return [shots, builder.albumOf(shots[0].photo)?.title === name ? part : 'daytime'];
    }),
  );

  /** `beside` is a photo of the album. */
  return (shot: Shot, beside: Shot): boolean => {
    const album = builder.albumOf(beside.photo);
    const shots = shotsIn.get(album);
    if (!album?.saved || !shots) return true;
    const [first, last] = [shots[0], lastOf(shots)];
    if (shot.day < first.day || shot.day > last.day)
      return grouping === 'month' && albumsInMonth.get(monthOf(first)) === 1;
    const part = parts.get(shots);
    if (part === 'daytime') return true;
    const ends = [first, shot, last].sort(byShotTime) as [Shot, ...Shot[]];
    return partOfDay(ends) === part || timeBetween(shot.photo, beside.photo) < RUNS_OVER;
  };
}
