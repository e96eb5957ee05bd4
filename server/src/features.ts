// Every feature of the server.

import { accounts } from './accounts';
import type { Feature } from './http';
import { journeys } from './journeys';
import { layers } from './layers';
import { system } from './system';

export const features: Feature[] = [accounts, journeys, layers, system];
