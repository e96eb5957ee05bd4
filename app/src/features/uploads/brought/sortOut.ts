// Goes through a pick before it is queued: sidecars join their photos, and some photos stay behind.

import { limits } from '@travel-memory/core';
import { range } from 'd3-array';
import { mapInTurns } from '../../../services/turns';
import { inspect, inspectSidecar } from '../images/process';
import { releasePicked } from '../pick/copies';
import { withoutSideFiles } from '../pick/sideFiles';
import type { PickedFile } from '../pick/types';
import { editsAmong, isSidecarName, sidecarFinder } from './names';

/** Why a photo was left out: its edit came too, or Google Photos had it in the bin or archive. */
export type LeftOut = Record<'originals' | 'putAway', PickedFile[]>;

/** A larger file is some other JSON, such as a location history. */
const MOST_SIDECAR_BYTES = 2 ** 21;
const SIDECARS_AT_ONCE = 50;

type Located = PickedFile & { path: string };

async function readSidecar({ path, bytes, content }: Located) {
  const fits = content && bytes <= MOST_SIDECAR_BYTES;
  const sidecar = fits && (await inspectSidecar(content).catch(() => null));
  return sidecar ? [{ path, sidecar }] : [];
}

async function readSidecars(files: Located[]) {
  const read = await mapInTurns(range(0, files.length, SIDECARS_AT_ONCE), (start) =>
    Promise.all(files.slice(start, start + SIDECARS_AT_ONCE).map(readSidecar)),
  );
  return read.flat(2);
}

/** The file's own time, to the second. Undefined for a file that could not be uploaded. */
async function momentOf({ content, bytes, pickerTags }: PickedFile) {
  if (!content || bytes > limits.fileBytes) return undefined;
  const facts = await inspect(content, { picker: pickerTags }).catch(() => undefined);
  return facts && (facts.capture.localTime?.slice(0, 19) ?? null);
}

/** Names alone prove nothing: a camera's numbers come round again. */
async function isEditOf(edit: PickedFile, original: PickedFile): Promise<boolean> {
  const moment = await momentOf(edit);
  const other = moment && (await momentOf(original));
  if (other) return moment === other;
  const beside = edit.sidecar?.time?.localTime;
  return moment !== undefined && !!beside && beside === original.sidecar?.time?.localTime;
}

export async function sortOut(picked: PickedFile[]): Promise<LeftOut & { photos: PickedFile[] }> {
  const all = picked.map((file) => ({ ...file, path: file.path ?? `/${file.name}` }));
  const files = withoutSideFiles(all);
  const sidecarOf = sidecarFinder(
    await readSidecars(all.filter(({ path }) => isSidecarName(path))),
  );
  await mapInTurns(files, (file) => (file.sidecar = sidecarOf(file.path)));
  const taken = new Set(files);
  releasePicked(all.filter((file) => !taken.has(file)));

  const wanted = files.filter(({ sidecar }) => !sidecar?.putAway);
  const originals = new Set<PickedFile>();
  await mapInTurns(editsAmong(wanted), async ({ original, edit }) => {
    if (!(await isEditOf(edit, original))) return;
    originals.add(original);
    edit.sidecar ??= original.sidecar;
  });
  return {
    photos: wanted.filter((file) => !originals.has(file)),
    originals: [...originals],
    putAway: files.filter(({ sidecar }) => sidecar?.putAway),
  };
}
