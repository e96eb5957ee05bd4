// Makes a fresh clone ready to run: installs the packages, then builds. Each only when needed.

import { install } from './install.js';
import { packages } from './state.js';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Travel Memory needs Node 20.19 or later. This is ${process.version}.`);
  process.exit(1);
}

if (!packages.isCurrent()) install();
await import('./build.js');
