// Builds whatever in dist/ is out of date. npm runs this after an install and before packing.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { install } from './install.js';
import { packages, root, tracked } from './state.js';

const parts = [
  { name: 'server', what: 'the server', inputs: ['server/src'] },
  {
    name: 'geodata',
    what: 'the place names and the base map',
    inputs: ['scripts/geodata', 'server/src/foundation/places'],
  },
  { name: 'web', what: 'the browser app (a minute or two)', inputs: ['app', 'scripts/web'] },
];

async function build({ name, what, inputs }) {
  const script = `scripts/build-${name}.ts`;
  const part = tracked({
    inputs: [...inputs, script, 'core/src', 'package-lock.json'],
    output: `dist/${name}`,
    record: `.cache/built-${name}`,
  });
  if (part.isCurrent()) return;

  console.error(`Building ${what}…`);
  const finish = part.begin();
  const child = spawn(process.execPath, ['--import', 'tsx', script], { cwd: root });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  if (code === 0) return finish();
  console.error(`${output}\nBuilding ${what} failed.`);
  process.exitCode = 1;
}

// For a global install from git, npm runs this without having installed the build tools.
if (!packages.exists()) install();
else if (['ci', 'install'].includes(process.env.npm_command)) packages.begin()();
await Promise.all(parts.map(build));
