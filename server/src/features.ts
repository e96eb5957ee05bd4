// Every feature of the server.

import { accounts } from './accounts';
import { basemap } from './basemap';
import { feed } from './feed';
import { filing } from './filing';
import type { Feature } from './http';
import { journeys } from './journeys';
import { invites } from './invites';
import { layers } from './layers';
import { offline } from './offline';
import { people } from './people';
import { photos } from './photos';
import { pictures } from './pictures';
import { reactions } from './reactions';
import { system } from './system';

export const features: Feature[] = [
  accounts,
  feed,
  filing,
  reactions,
  basemap,
  journeys,
  invites,
  layers,
  offline,
  people,
  photos,
  pictures,
  system,
];
