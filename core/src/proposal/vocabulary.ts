// The words and date formats that names are made of. The app supplies them in the user's language.

type Values<Name extends string> = Record<Name, string>;

const PAIRS = ['and', 'list', 'to', 'span'] as const;
const OF_PLACE = ['around', 'near', 'backIn', 'eveningIn', 'yearIn', 'homeIn'] as const;
const OF_WEEKDAY = ['morning', 'afternoon', 'evening', 'daytime'] as const;
const OF_YEAR = ['winter', 'spring', 'summer', 'autumn'] as const;
const PLAIN = [
  'untitled',
  'undated',
  'photos',
  'morePhotos',
  'before',
  'after',
  'home',
  'other',
] as const;

export const phraseNames = [...PAIRS, ...OF_PLACE, ...OF_WEEKDAY, ...OF_YEAR, ...PLAIN];

/** Each phrase, with the values that it takes. */
export type Phrases = Record<(typeof PAIRS)[number], Values<'first' | 'last'>> &
  Record<(typeof OF_PLACE)[number], Values<'place'>> &
  Record<(typeof OF_WEEKDAY)[number], Values<'weekday'>> &
  Record<(typeof OF_YEAR)[number], Values<'year'>> &
  Record<(typeof PLAIN)[number], Values<never>> & { dated: Values<'name' | 'date'> };

/** Saturday; Saturday 9 May; Sat 9 May; 9 May 2026; May; May 2026. */
export type DateStyle = 'weekday' | 'longDay' | 'shortDay' | 'date' | 'month' | 'monthYear';

/** Times are clock readings: format them in UTC. */
export type Vocabulary = {
  say<Phrase extends keyof Phrases>(phrase: Phrase, values: Phrases[Phrase]): string;
  date(clock: number, style: DateStyle): string;
  /** Like 3–9 May 2026. */
  dates(from: number, to: number): string;
};
