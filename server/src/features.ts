// Every feature of the server.

import { accounts } from './accounts';
import { basemap } from './basemap';
import type { Feature } from './http';
import { journeys } from './journeys';
import { layers } from './layers';
import { offline } from './offline';
import { people } from './people';
import { photos } from './photos';
import { pictures } from './pictures';
import { system } from './system';

export const features: Feature[] = [
  accounts,
  basemap,
  journeys,
  layers,
  offline,
  people,
  photos,
  pictures,
  system,
];
