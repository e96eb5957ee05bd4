#!/usr/bin/env node
// The `travel-memory` command.

import { readSettings } from './settings';
import { startServer } from './start';

const server = await startServer(readSettings(process.env));
console.log(`Travel Memory is running at ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
