import { expect, test } from 'vitest';
import { taken, type Town } from '../../test/proposals';
import { isLocated } from '../geo/sphere';
import { awayFromHome } from './away';

/** One day each, as `town photos`. */
function endsOf(...days: string[]) {
  const photos = days.flatMap((day, index) => {
    const [town, count] = day.split(' ');
    return taken(town as Town, `2026-05-1${index}T09:00`, Number(count));
  });
  const trip = awayFromHome(photos.filter(isLocated));
  return `${trip[0]?.place?.name}–${trip.at(-1)?.place?.name}`;
}

test.each([
  [['Ludlow 3', 'Genoa 20', 'Rome 20'], 'Genoa–Rome'],
  [['Genoa 20', 'Rome 20', 'Ludlow 2'], 'Genoa–Rome'],
  [['Berlin 2', 'Potsdam 2', 'Tokyo 20', 'Kyoto 20', 'Berlin 1'], 'Tokyo–Kyoto'],
  [['Genoa 2', 'Rome 30', 'Portofino 2'], 'Rome–Rome'],
])('the days at home are no part of %j', (days, ends) => {
  expect(endsOf(...days)).toBe(ends);
});

test.each([
  ['as busy as the rest', ['Berlin 5', ...Array<string>(7).fill('Rome 5')], 'Berlin–Rome'],
  ['in the same country', ['Tokyo 3', 'Kyoto 20', 'Nara 20'], 'Tokyo–Nara'],
  ['nearer than the next stage', ['Prague 3', 'Vienna 20', 'Rome 20'], 'Prague–Rome'],
])('a first stop is not home when it is %s', (_, days, ends) => {
  expect(endsOf(...days)).toBe(ends);
});
