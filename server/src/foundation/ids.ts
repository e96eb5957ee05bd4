// Ids are 12 random base64url characters.

import { randomBytes } from 'node:crypto';

export const newId = (): string => randomBytes(9).toString('base64url');
