// The hints that someone has waved away in a trail, kept on their device.

import { loadDraft, saveDraft } from '../../services/drafts';

export const dismissalsOf = (trailId: string) => `hints ${trailId}`;

export const cameraSubject = (camera: string) => `camera ${camera}`;

/** For cameras whose clocks were found right before their photos were uploaded. */
export async function trustCameras(trailId: string, cameras: string[]) {
  if (cameras.length === 0) return;
  const before = (await loadDraft<string[]>(dismissalsOf(trailId))) ?? [];
  await saveDraft(dismissalsOf(trailId), [...new Set([...before, ...cameras.map(cameraSubject)])]);
}
