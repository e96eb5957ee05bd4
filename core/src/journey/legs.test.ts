import { sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyJourney, photoAt, seeded } from '../../test/journeys';
import { isLocated, metresBetween } from '../geo/sphere';
import { DAY, HOUR, MINUTE } from '../units';
import { isTimeGuessed } from './photo';
import { storyOf } from './story';

const FLORENCE = { lat: 43.7731, lng: 11.256 };
const OLTRARNO = { lat: 43.7571, lng: 11.25 };
const ROME = { lat: 41.8986, lng: 12.4769 };
const LOS_ANGELES = { lat: 33.94, lng: -118.41 };
const AUCKLAND = { lat: -37.01, lng: 174.79 };

const stopsIn = (photos) => storyOf(photos).flatMap((day) => day.entries);
const lastLeg = (...photos) => stopsIn(photos).at(-1).leg;
const at = (time: string, fields = {}) => photoAt(`2026-05-${time}+02:00`, fields);

test('a night is not travel, unless it was spent on the way', () => {
  expect(lastLeg(at('05T16:00', FLORENCE), at('06T10:17', OLTRARNO))).toBeNull();
  expect(lastLeg(at('06T01:00', FLORENCE), at('06T10:17', OLTRARNO))).toBeNull();
  expect(lastLeg(at('05T16:00', FLORENCE), at('06T10:17', ROME))).toMatchObject({
    metres: expect.closeTo(231_000, -3),
    milliseconds: null,
  });
  const sleeper = lastLeg(at('05T21:00', ROME), at('06T09:00', { lat: 48.19, lng: 16.38 }));
  expect(sleeper.milliseconds).toBe(12 * HOUR);
});

test.each([{}, { ...OLTRARNO, timeSource: 'file' }])(
  'a photo that is not on the route does not erase a distance: %o',
  (fields) => {
    expect(lastLeg(at('05T09:00', FLORENCE), at('05T11:00', fields), at('05T13:00', ROME))).toEqual(
      lastLeg(at('05T09:00', FLORENCE), at('05T13:00', ROME)),
    );
  },
);

test('a flight over the date line takes hours, not days, and goes the short way', () => {
  const [, landed] = storyOf([
    photoAt('2026-05-04T22:00-07:00', LOS_ANGELES),
    photoAt('2026-05-06T04:00+12:00', AUCKLAND),
  ]);
  expect(landed).toMatchObject({
    daysSkipped: 0,
    entries: [{ leg: { metres: expect.closeTo(10_490_000, -5), milliseconds: 11 * HOUR } }],
  });
  const [west, east] = [179.95, -179.95].map((lng) => ({ lat: 0, lng }));
  expect(lastLeg(at('05T08:00', west), at('05T08:45', east))).toMatchObject({
    metres: expect.closeTo(11_119.5, 0),
    milliseconds: 45 * MINUTE,
  });
});

test('a day is skipped only if a whole one passed, and a gap of two is never missed', () => {
  fc.assert(
    fc.property(anyJourney, (photos) => {
      storyOf(photos).forEach(({ first, daysSkipped }, index, days) => {
        const waited = first.takenAt - (days[index - 1]?.photos.at(-1) ?? first).takenAt;
        expect(daysSkipped * DAY).toBeLessThanOrEqual(waited);
        expect((daysSkipped + 3) * DAY).toBeGreaterThan(waited);
      });
    }),
    seeded,
  );
});

test('legs and walks cover the way from end to end, in no more time than there was', () => {
  fc.assert(
    fc.property(anyJourney, (photos) => {
      const route = photos.filter(isLocated).filter((photo) => !isTimeGuessed(photo));
      fc.pre(route.length > 0);
      const stops = stopsIn(photos);
      const legs = stops.flatMap(({ leg, covered }) => [leg, covered]).filter(Boolean);
      // What is left out: a stop's own width, and short moves over a night.
      expect(sum(legs, (leg) => leg.metres) + stops.length * 5500).toBeGreaterThan(
        metresBetween(route[0], route.at(-1)),
      );
      expect(sum(legs, (leg) => leg.milliseconds)).toBeLessThanOrEqual(
        photos.at(-1).takenAt - photos[0].takenAt,
      );
    }),
    seeded,
  );
});
