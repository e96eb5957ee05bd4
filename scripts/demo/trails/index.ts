// Every sample trail, in the order of posting: the last leads the feed.

import { coastWeek, europe, northernLights } from './europe';
import { everyday } from './everyday';
import { honshu, world } from './world';

/** Takes from each list in turn, so that the feed is varied. */
const mixed = europe.flatMap((trail, index) => [trail, world[index], everyday[index]]);

export const sampleTrails = [
  ...mixed.filter((trail) => trail !== undefined).reverse(),
  northernLights,
  honshu,
  coastWeek,
];
