// Completes the page's style sheet with Roboto, and with the icons that the bundles name.

import { readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { filesIn, writeHashed } from './files';

const require = createRequire(import.meta.url);
const subsetFont = require('subset-font') as (
  font: Buffer,
  characters: string,
  options: { targetFormat: 'woff2' },
) => Promise<Buffer>;

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WEIGHTS = [400, 500, 700];

/** One rule per script and weight. A browser fetches a file only when it shows one of its characters. */
async function robotoRules(out: string) {
  const sheets = WEIGHTS.map((weight) =>
    readFile(require.resolve(`@fontsource/roboto/${weight}.css`), 'utf8'),
  );
  const rules = (await Promise.all(sheets)).join('').match(/@font-face[^}]+}/g) ?? [];
  return Promise.all(
    rules.map(async (rule) => {
      const [name = ''] = /roboto[\w-]+\.woff2/.exec(rule) ?? [];
      const font = await readFile(require.resolve(`@fontsource/roboto/files/${name}`));
      return rule.replace(/src:[^;]+/, `src: url(${await writeHashed(out, name, font)})`);
    }),
  );
}

/** Any string in the bundles that is an icon's name counts, which takes in Paper's own icons too. */
async function iconRules(out: string) {
  const glyphs = require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`) as Record<
    string,
    number
  >;
  const bundles = await Promise.all(
    (await filesIn(out, /\.js$/)).map((file) => readFile(file, 'utf8')),
  );
  const strings = new Set(bundles.join('').match(/(?<=["'`])[a-z0-9-]+(?=["'`])/g));
  const used = Object.entries(glyphs).filter(([name]) => strings.has(name));

  const font = await readFile(require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`));
  const characters = String.fromCodePoint(...used.map(([, code]) => code));
  const subset = await subsetFont(font, characters, { targetFormat: 'woff2' });
  const url = await writeHashed(out, 'icons.woff2', subset);
  return [
    `@font-face{font-family:icons;font-display:block;src:url(${url})}`,
    ...used.map(
      ([name, code]) => `[data-icon="${name}"]::before{content:"\\${code.toString(16)}"/""}`,
    ),
  ];
}

export async function writeStyleSheet(out: string) {
  const base = join(out, 'page.css');
  const rules = [
    await readFile(base, 'utf8'),
    ...(await robotoRules(out)),
    ...(await iconRules(out)),
  ];
  const url = await writeHashed(out, 'page.css', rules.join('\n'));
  await rm(base);
  const page = join(out, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('/page.css', url));
}
