import { joined } from '../services/format';
import { t } from '.';

const SALMA = 'سلمى';
const APART = `\u200e\u2068${SALMA}\u2069`;

test('a right-to-left name cannot reorder the words or the date beside it', () => {
  expect(t('people.blockTitle', { name: SALMA })).toBe(`Block ${APART}?`);
  expect(joined([SALMA, '', '2 Nov 2025'])).toBe(`${APART} · 2 Nov 2025`);
});

test('other text goes into a sentence as it was typed', () => {
  const name = '<Inês & 健> 🇯🇵 a/b';
  expect(t('people.blockTitle', { name })).toBe(`Block ${name}?`);
});
