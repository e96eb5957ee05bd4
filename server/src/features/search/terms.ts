// The texts, towns and months of a trail, each folded once however many moments share it.

import { DAY, placeKey, spacedWords, type PlaceName } from '@travel-memory/core';
import type { Context } from '../../foundation/context';

/** A text that moments share. Each field of a moment is the number of one. */
export type Term = {
  text: string;
  /** Found by the start of a word. */
  words: string;
  /** Found by a whole word or a long start: every city has some name that begins with "lun". */
  others: string;
  town?: PlaceName;
};

export const NO_TERM = 0;
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export function dictionary({ places, log }: Context) {
  const terms: Term[] = [{ text: '', words: '', others: '' }];
  const add = (term: Term) => terms.push(term) - 1;
  function once<Key>() {
    const numbers = new Map<Key, number>();
    return (key: Key, make: () => Term) =>
      numbers.get(key) ?? numbers.set(key, add(make())).get(key)!;
  }
  const [texts, towns, months] = [once<string>(), once<string>(), once<number>()];

  function otherNames(town: PlaceName) {
    try {
      return places.otherNames(town);
    } catch (error) {
      log.warn({ err: error }, 'Other names of a town could not be looked up');
      return [];
    }
  }

  return {
    terms,
    /** The text itself can be long, and is read only for a result. */
    note: (text: string) => add({ text: '', words: spacedWords(text), others: '' }),
    text: (text: string | null) =>
      text ? texts(text, () => ({ text, words: spacedWords(text), others: '' })) : NO_TERM,
    town: (town: PlaceName) =>
      towns(placeKey(town), () => ({
        text: town.name,
        words: spacedWords(placeKey(town)),
        others: spacedWords(otherNames(town).join(' ')),
        town,
      })),
    month(day: number) {
      const date = new Date(day * DAY);
      const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
      return months(year * 12 + month, () => {
        const name = MONTHS[month]!;
        return { text: '', words: '', others: spacedWords(`${name} ${name.slice(0, 3)} ${year}`) };
      });
    },
  };
}
