// Tells a title that we suggested from one that a person typed.

import { foldText } from '../text';
import { DAY } from '../units';
import type { ProposalPhoto } from './types';
import { phraseNames, type Vocabulary } from './vocabulary';

const BLANKS = { first: '', last: '', place: '', weekday: '', year: '', name: '', date: '' };
/** Thirty days apart, these fall in every month and on every weekday. */
const SAMPLE_DAYS = Array.from({ length: 13 }, (_, index) => index * 30 * DAY);

const wordsIn = (text: string) => foldText(text).match(/\p{L}+/gu) ?? [];

/** Ours are made of nothing but our phrases, dates and the places of the trail's photos. */
export function suggestedTitles(photos: readonly ProposalPhoto[], words: Vocabulary) {
  const places = new Set(photos.flatMap(({ place }) => place ?? []));
  const known = new Set(
    [
      ...phraseNames.map((phrase) => words.say(phrase, BLANKS)),
      ...SAMPLE_DAYS.flatMap((day) => [words.date(day, 'longDay'), words.date(day, 'shortDay')]),
      ...[...places].map(({ name, region, country }) => [name, region, country].join(' ')),
    ].flatMap(wordsIn),
  );
  // An emoji or an exclamation mark is a person's too.
  return (title: string) =>
    /^[\p{L}\p{M}\d\s,.'’&()/–-]+$/u.test(title) && wordsIn(title).every((word) => known.has(word));
}
