// Every feature of the server.

import { accounts } from './accounts';
import { basemap } from './basemap';
import { chat } from './chat';
import { deletion } from './deletion';
import { feed } from './feed';
import { filing } from './filing';
import type { Feature } from './http';
import { journeys } from './journeys';
import { invites } from './invites';
import { layers } from './layers';
import { notifications } from './notifications';
import { offline } from './offline';
import { people } from './people';
import { photos } from './photos';
import { pictures } from './pictures';
import { reactions } from './reactions';
import { search } from './search';
import { system } from './system';

export const features: Feature[] = [
  accounts,
  basemap,
  chat,
  deletion,
  feed,
  filing,
  invites,
  journeys,
  layers,
  notifications,
  offline,
  people,
  photos,
  pictures,
  reactions,
  search,
  system,
];
