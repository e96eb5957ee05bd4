// How text is compared: search and place look-ups ignore case, accents and spacing.

/** Letters that Unicode does not decompose, as people type them on a plain keyboard. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
/** Accents and Hebrew and Arabic vowel points. Marks that change a word in other scripts stay. */
const ACCENT = /[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]/g;

export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{Extended_Pictographic}/gu;
/** Scripts that put no space between words, or join small words to the next. */
const UNSPACED = /[\u0590-\u06ff\u0e00-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af]/;

/** Each word once, folded. An emoji is a word, and punctuation is none. */
export const foldedWords = (text: string): string[] => [...new Set(foldText(text).match(WORD))];

/** The words of a text with a space on both sides of each, for `includes`. */
export const spacedWords = (text: string) => ['', ...foldedWords(text), ''].join(' ');

/** What `spacedWords` includes if one of them begins with `word`: "art" must not find "party". */
export const wordStart = (word: string) => (UNSPACED.test(word) ? word : ` ${word}`);

/** Cuts a text into runs, and marks the words that a query finds. */
export function markWords(text: string, query: string) {
  const starts = foldedWords(query).map(wordStart);
  const runs = text.split(new RegExp(`(${WORD.source})`, 'u')).filter(Boolean);
  return runs.map((run) => {
    const words = spacedWords(run);
    return { text: run, marked: starts.some((start) => words.includes(start)) };
  });
}
