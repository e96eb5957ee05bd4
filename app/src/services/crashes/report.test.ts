import { withoutPrivateParts } from './report';

test.each([
  ['Invalid LatLng object: (43.46745, -11.8851)', 'Invalid LatLng object: ([hidden], [hidden])'],
  ['Unexpected token in "see you at 8" is not JSON', 'Unexpected token in [hidden]'],
  ['Refused Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln', 'Refused Bearer [hidden]'],
  [
    'Cannot read file:///photos/IMG_1.jpg for mara@example.com',
    'Cannot read [hidden] for [hidden]',
  ],
  [
    "Cannot create property 'x' on string 'Meet me at home'",
    "Cannot create property 'x' on string [hidden]",
  ],
  [
    "Cannot read properties of null (reading 'title')",
    "Cannot read properties of null (reading 'title')",
  ],
])('%s', (message, sent) => {
  expect(withoutPrivateParts(message)).toBe(sent);
});
