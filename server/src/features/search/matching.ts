// Which moments of a trail hold every word of a query, and which of them count as one result.

import { wordStart } from '@travel-memory/core';
import { NO_PLACE, type Moment, type Moments } from './moments';
import { NO_TERM, type Term } from './terms';

export type Match = {
  moment: Moment;
  photoCount: number;
  /** For each word, the field that holds it. */
  fields: Field[];
};

/** The most telling first. */
const FIELDS = ['writing', 'stop', 'district', 'town', 'album', 'month'] as const;
type Field = (typeof FIELDS)[number];
const LONG_START = 4;

/** What the other names and months of a term include if `word` finds them. */
export const otherNameStart = (word: string) =>
  word.length < LONG_START ? ` ${word} ` : wordStart(word);

function termsHolding(terms: Term[], word: string) {
  const [start, otherStart] = [wordStart(word), otherNameStart(word)];
  const held = new Uint8Array(terms.length);
  for (let at = 0; at < terms.length; at++) {
    const { words, others } = terms[at]!;
    if (words.includes(start) || (others !== '' && others.includes(otherStart))) held[at] = 1;
  }
  return held;
}

const holdsAnywhere = (held: Uint8Array, { writing, stop, district, town, album, month }: Moment) =>
  held[writing] || held[stop] || held[district] || held[town] || held[album] || held[month];

export const isAlbumMatch = (fields: Field[]) => fields.every((field) => field === 'album');

/** One result for an album, one for a note, and one for a day's photos in a town that match alike. */
function resultKey(moment: Moment, fields: Field[]) {
  if (isAlbumMatch(fields)) return moment.albumId;
  if (moment.kind === 'note') return moment.id;
  const told = fields.map((field) => (field === 'album' ? NO_TERM : moment[field]));
  return `${moment.day} ${moment.town} ${told.join()}`;
}

/** The first `most`, in timeline order. Nothing that the `unseen` people added takes part. */
export function matchesIn(
  { terms, moments }: Moments,
  words: string[],
  unseen: Set<string | null>,
  most: number,
): Match[] {
  const holders: Uint8Array[] = [];
  for (const word of words) {
    const held = termsHolding(terms, word);
    if (!held.includes(1)) return [];
    holders.push(held);
  }

  const results = new Map<string, Match>();
  const albumsFound = new Set<string>();
  for (let moment of moments) {
    // Albums come last, and many are named after the town that their photos were found by.
    if (moment.kind === 'album' && albumsFound.has(moment.albumId)) continue;
    if (unseen.size > 0) {
      if (unseen.has(moment.authorId)) continue;
      if (unseen.has(moment.placedBy)) moment = { ...moment, ...NO_PLACE };
    }
    if (!holders.every((held) => holdsAnywhere(held, moment))) continue;
    const fields = holders.map((held) => FIELDS.find((field) => held[moment[field]])!);
    albumsFound.add(moment.albumId);
    const key = resultKey(moment, fields);
    const result = results.get(key);
    if (result) result.photoCount += moment.photoCount;
    else if (results.size < most)
      results.set(key, { moment, photoCount: moment.photoCount, fields });
  }
  return [...results.values()];
}
