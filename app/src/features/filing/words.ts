// The words of suggested names, and the lines that describe a set of photos.

import { isDated, type Phrases, type ProposalPhoto, type Vocabulary } from '@travel-memory/core';
import { formatDateRange, formatDay, formatTime, localTime } from '../../services/format';
import { t } from '../../i18n';

type Moment = Pick<ProposalPhoto, 'takenAt' | 'utcOffsetMinutes'>;

function datesOf(first: Moment, last: Moment, year: boolean) {
  const span = {
    startAt: new Date(first.takenAt).toISOString(),
    endAt: new Date(last.takenAt).toISOString(),
    startOffsetMinutes: first.utcOffsetMinutes,
    endOffsetMinutes: last.utcOffsetMinutes,
  };
  return formatDateRange(span, { year });
}

const inUtc = (takenAt: number) => ({ takenAt, utcOffsetMinutes: 0 });

export const vocabulary: Vocabulary = {
  // These names are saved, so they get none of the marks that keep a line's direction on screen.
  say: (phrase: keyof Phrases, values: object) =>
    t(`filing.names.${phrase}`, { replace: values, interpolation: { escapeValue: false } }),
  date: (clock, style) => localTime(clock, 0).toFormat(t(`filing.dateFormats.${style}`)),
  dates: (from, to) => datesOf(inUtc(from), inUtc(to), true),
};

export const countOf = (photos: readonly unknown[]) => t('common.photos', { count: photos.length });

export const momentOf = ({ takenAt, utcOffsetMinutes }: Moment) =>
  `${formatDay(takenAt, utcOffsetMinutes)}, ${formatTime(takenAt, utcOffsetMinutes)}`;

/** Like "3–6 May", of photos in capture order. With `hours`, one day is "Tue 5 May, 08:10–09:45". */
export function periodOf(photos: ProposalPhoto[], { year = false, hours = false } = {}) {
  const [first, last] = [photos.find(isDated), photos.findLast(isDated)];
  if (!first || !last) return t('filing.proposal.noDate');
  const dates = datesOf(first, last, year);
  if (!hours || dates !== datesOf(first, first, year)) return dates;
  const end =
    momentOf(first) === momentOf(last) ? '' : `–${formatTime(last.takenAt, last.utcOffsetMinutes)}`;
  return momentOf(first) + end;
}
