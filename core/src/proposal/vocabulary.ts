// The words and date formats that names are made of. The app supplies them in the user's language.

type Values<Name extends string> = Record<Name, string>;

/** Each phrase, with the values that it takes. */
export type Phrases = Record<'and' | 'list' | 'to' | 'span', Values<'first' | 'last'>> &
  Record<'around' | 'near' | 'backIn' | 'eveningIn' | 'yearIn' | 'homeIn', Values<'place'>> &
  Record<'morning' | 'afternoon' | 'evening' | 'daytime', Values<'weekday'>> &
  Record<'winter' | 'spring' | 'summer' | 'autumn', Values<'year'>> &
  Record<
    'untitled' | 'undated' | 'photos' | 'morePhotos' | 'before' | 'after' | 'home' | 'other',
    Values<never>
  > & {
    dated: Values<'name' | 'date'>;
  };

/** Saturday; Saturday 9 May; Sat 9 May; 9 May 2026; May; May 2026. */
export type DateStyle = 'weekday' | 'longDay' | 'shortDay' | 'date' | 'month' | 'monthYear';

/** Times are clock readings: format them in UTC. */
export type Vocabulary = {
  say<Phrase extends keyof Phrases>(phrase: Phrase, values: Phrases[Phrase]): string;
  date(clock: number, style: DateStyle): string;
  /** Like 3–9 May 2026. */
  dates(from: number, to: number): string;
};
