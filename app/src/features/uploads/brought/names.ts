// Which files of a pick belong together, going by their names: sidecars, and edits of an original.

import type { Sidecar } from '@travel-memory/core/exif';

type Named = { path: string };

/** Google cuts a sidecar's name to this length, and a photo's stem to one more. */
const CUT = 46;
const SUPPLEMENT = '.supplemental-metadata';
/** How Google Photos says "edited". The first is also Lightroom's, with or without its end. */
const EDITED = ['edited', 'bearbeitet', 'modifié', 'modificato', 'bewerkt', 'edytowane']
  .concat(['ha editado', 'editado', 'editat', 'redigert', 'redigerad', 'redigeret', 'muokattu'])
  .concat(['編集済み', '已修改', '수정됨', 'измененный']);
/** Android's gallery numbers an edited copy with a tilde. */
const EDIT_MARK = new RegExp(`([-_ ](${EDITED.join('|')}|edit(-\\d+)?)| \\(edited\\)|~\\d+)$`);
/** Apple puts an E before the number: `IMG_E2207`. */
const APPLE_EDIT = /^(img_|[a-z]{4})e(\d{4})$/;
/** What Google makes by itself. These share a photo's sidecar and do not replace it. */
const CREATION_MARK = /-(effects|smile|mix)$/;

/** `a(1).jpg` has the stem `a` and the number `(1)`. */
type Name = { folder: string; stem: string; number: string; extension: string };

/** macOS hands over accents as letters of their own. */
const plain = (text: string) => text.normalize('NFC').toLowerCase();

function numbered(text: string): Pick<Name, 'stem' | 'number'> {
  const number = / ?\(\d+\)$/.exec(text)?.[0] ?? '';
  return { stem: text.slice(0, text.length - number.length), number };
}

function nameOf(path: string): Name {
  const full = plain(path);
  const start = full.lastIndexOf('/') + 1;
  const extension = /\.\w{1,5}$/.exec(full)?.[0] ?? '';
  const rest = full.slice(start, full.length - extension.length);
  return { folder: full.slice(0, start), ...numbered(rest), extension };
}

function uneditedStem(stem: string): string {
  const whole = stem.replace(EDIT_MARK, '');
  if (whole !== stem || stem.length <= CUT) return whole;
  // The cut can fall within the mark.
  return stem.replace(/-([^-]+)$/, (mark, start) =>
    EDITED.some((word) => word.startsWith(start)) ? '' : mark,
  );
}

/** The number can stand on either side of the mark: `a-edited(1)`, `a(1)-edited`. */
function withStem(name: Name, stem: string): Name | null {
  if (stem === name.stem) return null;
  return { ...name, ...(name.number ? { stem } : numbered(stem)) };
}

const originalOf = (name: Name) =>
  withStem(name, uneditedStem(name.stem).replace(APPLE_EDIT, '$1$2'));
const sourceOf = (name: Name) => withStem(name, uneditedStem(name.stem).replace(CREATION_MARK, ''));
/** Without the extension, since the edit of a HEIC is a JPEG. */
const shotOf = ({ folder, stem, number }: Name) => `${folder}${stem}${number}`;

/** Pairs whose names say that one is an edit of the other. */
export function editsAmong<File extends Named>(files: File[]): { original: File; edit: File }[] {
  const names = files.map((file) => ({ file, name: nameOf(file.path) }));
  const byShot = new Map<string, File[]>();
  for (const { file, name } of names) {
    byShot.set(shotOf(name), [...(byShot.get(shotOf(name)) ?? []), file]);
  }
  return names.flatMap(({ file: edit, name }) => {
    const original = originalOf(name);
    const found = original && byShot.get(shotOf(original));
    return found?.map((file) => ({ original: file, edit })) ?? [];
  });
}

export const isSidecarName = (path: string): boolean => /\.(json|xmp)$/i.test(path);

/** Half of an emoji that the cut went through is dropped, or shows as one of these. */
const withoutHalf = (text: string) => text.replace(/[\ud800-\udbff\ufffd?]$/, '');
const cut = (text: string, length = CUT) => withoutHalf(text.slice(0, length));

function withoutSupplement(stem: string): string {
  const dot = stem.lastIndexOf('.');
  return dot > 0 && SUPPLEMENT.startsWith(stem.slice(dot)) ? stem.slice(0, dot) : withoutHalf(stem);
}

/** The names that a photo's Takeout file may be filed under, likeliest first. */
function takeoutKeys({ stem, number, extension }: Name, ofAnyType: boolean): string[] {
  const keys = (name: string, end: string) =>
    [name, cut(name).replace(/\.$/, '')].map((start) => `${start}|${end}`);
  return [
    `title|${stem}${number}${extension}`,
    ...keys(stem + extension, number),
    // The photo had a number in its name before Google saw it.
    ...(number ? [`${stem}${number}${extension}|`] : []),
    ...(number && stem.length + number.length <= CUT ? keys(stem + number + extension, '') : []),
    `${stem}|${number}`,
    ...(ofAnyType ? [`shot|${stem}${number}`] : []),
  ];
}

/** A large export comes in several ZIP files, each with its own copy of the folders. */
const foldersOf = ({ folder }: Name) => [folder, `…/${folder.split('/').at(-2)}/`];

function keysOfTakeoutFile(name: Name, { title = '' }: Sidecar): string[] {
  const photo = withoutSupplement(name.stem);
  const { stem, number } = nameOf(photo);
  const keys = [`${photo}|${name.number}`, `shot|${stem}${number}${name.number}`];
  // Long names that begin alike are cut to the same, and only the title tells their files apart.
  const titled = nameOf(title);
  const whole = titled.stem + titled.number;
  if (whole.length > CUT) keys.push(`title|${cut(whole, CUT + 1)}${titled.extension}`);
  return keys;
}

/** Gives the function that finds a photo's sidecar. One from XMP adds to one from Takeout. */
export function sidecarFinder(sidecars: (Named & { sidecar: Sidecar })[]) {
  const [xmp, takeout] = [new Map<string, Sidecar>(), new Map<string, Sidecar>()];
  for (const { path, sidecar } of sidecars) {
    const name = nameOf(path);
    if (name.extension === '.xmp') xmp.set(shotOf(name), sidecar);
    else {
      for (const folder of foldersOf(name)) {
        for (const key of keysOfTakeoutFile(name, sidecar)) {
          if (!name.number || !takeout.has(folder + key)) takeout.set(folder + key, sidecar);
        }
      }
    }
  }

  /** Takeout gives an edited copy no file of its own. */
  function findInTakeout(name: Name, isSource = false): Sidecar | undefined {
    const keys = takeoutKeys(name, isSource);
    const own = foldersOf(name)
      .flatMap((folder) => keys.map((key) => takeout.get(folder + key)))
      .find(Boolean);
    const source = !own && sourceOf(name);
    return source ? findInTakeout(source, true) : own;
  }

  return (path: string): Sidecar | undefined => {
    if (sidecars.length === 0) return undefined;
    const name = nameOf(path);
    const fromXmp = xmp.get(shotOf(name) + name.extension) ?? xmp.get(shotOf(name));
    const fromTakeout = findInTakeout(name);
    if (!fromXmp || !fromTakeout) return fromXmp ?? fromTakeout;
    const given = Object.entries(fromXmp).filter(([, value]) => value !== undefined);
    return { ...fromTakeout, ...Object.fromEntries(given) };
  };
}
