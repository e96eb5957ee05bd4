// Photos from named towns, and an English vocabulary, for trying out proposals.

import { DateTime } from 'luxon';
import {
  arrangePhotos,
  describePlan,
  type ProposalPhoto,
  type TripKind,
  type Vocabulary,
} from '../src';

const PHRASES = {
  and: '{first} and {last}',
  list: '{first}, {last}',
  before: 'Before the trip',
  after: 'After the trip',
  home: 'At home',
  homeIn: 'At home in {place}',
  other: 'Other photos',
  to: '{first} to {last}',
  span: '{first}–{last}',
  around: 'Around {place}',
  near: 'Near {place}',
  backIn: 'Back in {place}',
  eveningIn: 'An evening in {place}',
  yearIn: 'A year in {place}',
  morning: '{weekday} morning',
  afternoon: '{weekday} afternoon',
  evening: '{weekday} evening',
  daytime: '{weekday}',
  winter: 'Winter {year}',
  spring: 'Spring {year}',
  summer: 'Summer {year}',
  autumn: 'Autumn {year}',
  untitled: 'New trail',
  undated: 'Undated photos',
  photos: 'Photos',
  morePhotos: 'More photos',
  dated: '{name}, {date}',
};
const FORMATS = {
  weekday: 'cccc',
  longDay: 'cccc d LLLL',
  shortDay: 'ccc d LLL',
  date: 'd LLLL y',
  month: 'LLLL',
  monthYear: 'LLLL y',
};
const format = (clock: number, tokens: string) =>
  DateTime.fromMillis(clock, { zone: 'utc', locale: 'en' }).toFormat(tokens);

export const english: Vocabulary = {
  say: (phrase, values) => PHRASES[phrase].replace(/{(\w+)}/g, (_, name) => values[name]),
  date: (clock, style) => format(clock, FORMATS[style]),
  dates: (from, to) => `${format(from, 'd LLL')}–${format(to, 'd LLL y')}`,
};

export const TOWNS = {
  Tokyo: [35.68, 139.76, 'Tokyo', 'Japan'],
  Hakone: [35.23, 139.1, 'Kanagawa', 'Japan'],
  Nagoya: [35.17, 136.88, 'Aichi', 'Japan'],
  Kyoto: [35.01, 135.77, 'Kyoto', 'Japan'],
  Nara: [34.68, 135.83, 'Nara', 'Japan'],
  Osaka: [34.69, 135.5, 'Osaka', 'Japan'],
  Hiroshima: [34.39, 132.46, 'Hiroshima', 'Japan'],
  Genoa: [44.41, 8.93, 'Liguria', 'Italy'],
  Portofino: [44.3, 9.21, 'Liguria', 'Italy'],
  Vernazza: [44.135, 9.684, 'Liguria', 'Italy'],
  Manarola: [44.106, 9.728, 'Liguria', 'Italy'],
  Riomaggiore: [44.099, 9.738, 'Liguria', 'Italy'],
  Rome: [41.9, 12.48, 'Lazio', 'Italy'],
  Berlin: [52.52, 13.4, 'Berlin', 'Germany'],
  Potsdam: [52.4, 13.06, 'Brandenburg', 'Germany'],
  Prague: [50.08, 14.43, 'Prague', 'Czechia'],
  Vienna: [48.21, 16.37, 'Vienna', 'Austria'],
  Ludlow: [52.37, -2.72, 'England', 'United Kingdom'],
  Hobart: [-42.88, 147.33, 'Tasmania', 'Australia'],
} as const;
export type Town = keyof typeof TOWNS;

let serial = 0;

/** `count` photos from a local time on, `every` minutes apart. Without a town they have no GPS. */
export function taken(town: Town | null, at: string, count = 1, every = 10): ProposalPhoto[] {
  const [lat = null, lng = null, region = null, country = null] = town ? TOWNS[town] : [];
  return Array.from({ length: count }, (_, index) => ({
    id: `photo${String((serial += 1)).padStart(7, '0')}`,
    takenAt: Date.parse(`${at}Z`) + (index * every - 120) * 60_000,
    utcOffsetMinutes: 120,
    timeSource: 'exif',
    lat,
    lng,
    place: town && { name: town, region, country },
  }));
}

export const undated = (count: number, more: Partial<ProposalPhoto> = {}): ProposalPhoto[] =>
  taken(null, '2027-01-05T12:00', count).map((photo) => ({
    ...photo,
    timeSource: 'file',
    ...more,
  }));

/** `count` photos on the way from a town, each `metres` north of the last and in the next village. */
export const along = (town: Town, at: string, count: number, every: number, metres: number) =>
  taken(town, at, count, every).map((photo, index) => ({
    ...photo,
    lat: photo.lat! + (index * metres) / 111_000,
    place: { ...photo.place!, name: index < 4 ? town : `Village ${index >> 2}` },
  }));

export function propose(
  photos: ProposalPhoto[],
  options: Parameters<typeof arrangePhotos>[1] & { kind?: TripKind } = {},
) {
  const arranged = arrangePhotos(photos, { ...options, words: english });
  const proposal = describePlan(
    photos,
    { ...arranged, kind: options.kind },
    english,
    options.target,
  );
  const lines = proposal.subTrails
    .filter((subTrail) => subTrail.photos.length > 0)
    .map(({ title, albums }) => {
      const filled = albums.filter((album) => album.photos.length > 0);
      return `${title}: ${filled.map((album) => `${album.title} (${album.photos.length})`).join('; ')}`;
    });
  return { ...arranged, ...proposal, lines };
}
