// Lint is what keeps the layout: these imports must fail it, and their legal twins must not.

import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function isRefused(filePath: string, from: string) {
  const [result] = await eslint.lintText(`import '${from}';\n`, { filePath });
  return result.messages.some(({ ruleId }) => ruleId?.includes('no-restricted'));
}

test.each([
  ['app/src/data/new.ts', '../components/controls/Button', true],
  ['app/src/components/new.ts', '../data/client', false],
  ['app/src/services/new.ts', '../navigation/routes', true],
  ['app/src/features/trail/new.ts', '../../shell/tabs', true],
  ['app/src/features/trail/new.ts', '../map/JourneyMap', true],
  ['app/src/features/trail/new.ts', '../map', false],
  ['server/src/foundation/db/new.ts', '../../features/photos', true],
  ['server/src/features/layers/new.ts', '../photos/upload', true],
  ['server/src/features/layers/new.ts', '../photos', false],
  ['server/src/features/layers/new.ts', '../../start', true],
  ['server/src/foundation/db/migrations/9999-new.ts', '@travel-memory/core', true],
  ['server/src/foundation/db/migrations/9999-new.ts', '../chunks', true],
  ['server/src/foundation/db/migrations/9999-new.ts', './builder', false],
])('%s importing %s is refused: %s', async (file, from, refused) => {
  expect(await isRefused(file, from)).toBe(refused);
});
