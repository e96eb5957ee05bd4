import { parsePosition } from './position';

test.each([
  ['43.4674, 11.8851', { lat: 43.4674, lng: 11.8851 }],
  [' (-33.86,151.2) ', { lat: -33.86, lng: 151.2 }],
  ['33.45° s, 70.66° W', { lat: -33.45, lng: -70.66 }],
  ['40.7 −74.0', { lat: 40.7, lng: -74 }],
  ['143.4, 11.8', null],
  ['43.4674', null],
  ['Paris 16', null],
])('reads "%s"', (text, position) => {
  expect(parsePosition(text)).toEqual(position);
});
