import fc from 'fast-check';
import { DateTime, FixedOffsetZone } from 'luxon';
import { describe, expect, test } from 'vitest';
import { anyJourney, photoAt, seeded, town } from '../../test/journeys';
import { daysOf } from './days';
import { isTimeGuessed } from './photo';
import { storyOf } from './story';

const stopsIn = (photos) => storyOf(photos).flatMap((day) => day.entries);

describe('days', () => {
  test('are the dates on the clock where each photo was taken', () => {
    fc.assert(
      fc.property(anyJourney, (photos) => {
        const days = daysOf(photos);
        expect(days.flatMap((day) => day.photos.map((photo) => [photo, day.date]))).toEqual(
          photos.map((photo) => {
            const zone = FixedOffsetZone.instance(photo.utcOffsetMinutes);
            return [photo, DateTime.fromMillis(photo.takenAt, { zone }).toISODate()];
          }),
        );
        days.slice(1).forEach((day, index) => expect(day.date).not.toBe(days[index].date));
      }),
      seeded,
    );
  });

  test('are numbered by the calendar, and an undated photo does not stretch the trip', () => {
    const story = storyOf([
      photoAt('2015-06-12T23:30-07:00'),
      photoAt('2015-06-13T00:30-07:00'),
      photoAt('2015-06-29T19:00-07:00'),
      photoAt('2027-01-06T09:00Z', { timeSource: 'upload' }),
    ]);
    expect(story.map((day) => day.number)).toEqual([1, 2, 18, null]);
    expect(story.slice(0, 3).map((day) => day.daysSkipped)).toEqual([0, 0, 15]);
  });

  test('are not numbered over years', () => {
    const days = daysOf([photoAt('2016-05-05T10:00Z'), photoAt('2026-05-05T10:00Z')]);
    expect(days.map((day) => day.number)).toEqual([null, null]);
  });
});

describe('a story', () => {
  test('tells every photo once, opens each album once, and never mixes hidden with shown', () => {
    fc.assert(
      fc.property(anyJourney, (photos) => {
        const stops = stopsIn(photos);
        expect(stops.flatMap((stop) => stop.photos)).toEqual(photos);
        expect(stops.filter((stop) => stop.opensAlbum).map((stop) => stop.first.albumId)).toEqual([
          ...new Set(photos.map((photo) => photo.albumId)),
        ]);
        for (const stop of stops) {
          expect(stop.photos.every((photo) => photo.placeHidden === stop.placeHidden)).toBe(true);
        }
      }),
      seeded,
    );
  });

  test('has clock changes that lead from the first known zone to the last', () => {
    fc.assert(
      fc.property(anyJourney, (photos) => {
        const sure = photos.filter((photo) => !isTimeGuessed(photo));
        fc.pre(sure.length > 0);
        expect(stopsIn(photos).reduce((sum, stop) => sum + stop.clockChangeMinutes, 0)).toBe(
          sure.at(-1).utcOffsetMinutes - sure[0].utcOffsetMinutes,
        );
      }),
      seeded,
    );
  });

  test('tells a place only when it has changed', () => {
    const stops = stopsIn(
      [
        ['Rome', 'Monti'],
        ['Rome', 'Monti'],
        [null, null],
        ['Rome', null],
        ['Rome', 'Monti'],
        ['Rome', 'Prati'],
        ['Pisa', null],
      ].map(([name, district], day) =>
        photoAt(`2026-05-1${day}T09:00Z`, { place: name && town(name), district }),
      ),
    );
    expect(stops.map((stop) => stop.arrivesIn)).toEqual([
      ...['country', null, null, null, null],
      ...['district', 'town'],
    ]);
  });

  test('filtered, shows just those photos, in the same stops and on the same days', () => {
    const placesOf = (story) =>
      story.flatMap(({ number, date, entries }) =>
        entries.flatMap(({ shown, photos }) =>
          shown.map((photo) => ({ photo, photos, number, date })),
        ),
      );
    fc.assert(
      fc.property(anyJourney, (journey) => {
        const photos = journey.map((photo) => ({ ...photo, starred: !!photo.caption }));
        const all = placesOf(storyOf(photos));
        expect(placesOf(storyOf(photos, [], 'starred'))).toEqual(
          all.filter(({ photo }) => photo.starred),
        );
        expect(placesOf(storyOf(photos, [], { personId: 'friend' }))).toEqual(
          all.filter(({ photo }) => photo.uploaderId === 'friend'),
        );
      }),
      { ...seeded, numRuns: 40 },
    );
  });

  test('places inserts by their time, on days of their own if need be, and counts days by photos', () => {
    const note = (time: string) => ({ ...photoAt(time), kind: 'note', authorId: 'owner' }) as const;
    const story = storyOf(
      ['05T09:00', '05T09:30', '07T09:00'].map((time) => photoAt(`2026-05-${time}Z`)),
      ['06T20:00', '05T09:00', '05T08:00', '01T12:00'].map((time) => note(`2026-05-${time}Z`)),
    );
    expect(story.map((day) => [day.number, day.entries.map(({ kind }) => kind)])).toEqual([
      [null, ['note']],
      [1, ['note', 'stop', 'note']],
      [2, ['note']],
      [3, ['stop']],
    ]);
  });

  test('names a stop after the district with most of its photos in its town', () => {
    const [stop] = stopsIn(
      [
        ['Genoa', 'Molo'],
        ['Genoa', null],
        ['Genoa', 'Prè'],
        ['Genoa', 'Prè'],
        ...Array(3).fill(['Pisa', 'Porta a Mare']),
      ].map(([name, district]) =>
        photoAt('2026-05-05T09:00+02:00', { place: town(name), district }),
      ),
    );
    expect(stop).toMatchObject({ place: { name: 'Genoa' }, district: 'Prè' });
  });

  test('shows a change of zone where it happens, and no leg to a guessed time', () => {
    const stops = stopsIn([
      photoAt('2026-05-05T09:00+02:00', { lat: 44.4, lng: 8.9, place: town('Genoa') }),
      photoAt('2026-05-05T13:00+03:00', { lat: 37.98, lng: 23.7, place: town('Athens') }),
      photoAt('2026-05-05T12:00Z', { timeSource: 'file' }),
    ]);
    expect(stops).toMatchObject([
      { place: { name: 'Genoa' }, leg: null, clockChangeMinutes: 0 },
      { place: { name: 'Athens' }, leg: { milliseconds: 10_800_000 }, clockChangeMinutes: 60 },
      { place: null, leg: null, clockChangeMinutes: 0 },
    ]);
  });
});
