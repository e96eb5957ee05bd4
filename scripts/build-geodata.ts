// Turns the GeoNames, Natural Earth and time zone packages into the read-only files that the server queries.

import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { writeShapes } from './geodata/shapes';
import { writeTowns } from './geodata/towns';
import { writeZones } from './geodata/zones';

const dir = fileURLToPath(new URL('../dist/geodata', import.meta.url));

mkdirSync(dir, { recursive: true });
writeShapes(dir);
writeZones(dir);
writeTowns(dir);
