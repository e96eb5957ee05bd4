// Every feature of the server.

import type { Feature } from '../foundation/http';
import { accounts } from './accounts';
import { basemap } from './basemap';
import { chat } from './chat';
import { deletion } from './deletion';
import { feed } from './feed';
import { filing } from './filing';
import { gpx } from './gpx';
import { homes } from './homes';
import { invites } from './invites';
import { journeys } from './journeys';
import { layers } from './layers';
import { notes } from './notes';
import { notifications } from './notifications';
import { offline } from './offline';
import { people } from './people';
import { photos } from './photos';
import { pictures } from './pictures';
import { placeSearch } from './placeSearch';
import { reactions } from './reactions';
import { repeats } from './repeats';
import { routePictures } from './routePictures';
import { search } from './search';
import { system } from './system';

export const features: Feature[] = [
  accounts,
  basemap,
  chat,
  deletion,
  feed,
  filing,
  gpx,
  homes,
  invites,
  journeys,
  layers,
  notes,
  notifications,
  offline,
  people,
  photos,
  pictures,
  placeSearch,
  reactions,
  repeats,
  routePictures,
  search,
  system,
];
