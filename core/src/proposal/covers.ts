// Covers chosen in a proposal. A choice stays with its photo, so it outlasts merging and regrouping.

import type { LayerKind } from '../api/uploads';
import type { Proposal } from './describe';
import type { ProposalPhoto } from './types';

/** The newest last. */
export type CoverChoices = { kind: LayerKind; photoId: string }[];
export type CoveredLayer = { kind: LayerKind; photos: readonly ProposalPhoto[]; saved: boolean };

const holds = (layer: CoveredLayer, { kind, photoId }: CoverChoices[number]) =>
  kind === layer.kind && layer.photos.some(({ id }) => id === photoId);

/** A saved layer keeps the cover that it has. */
export const chosenCover = (choices: CoverChoices, layer: CoveredLayer): string | undefined =>
  layer.saved ? undefined : choices.findLast((choice) => holds(layer, choice))?.photoId;

/** Without a photo, the layer goes back to its automatic cover. */
export function chooseCover(choices: CoverChoices, layer: CoveredLayer, photoId?: string) {
  const others = choices.filter((choice) => !holds(layer, choice));
  return photoId ? [...others, { kind: layer.kind, photoId }] : others;
}

/** The layers that each chosen photo is to be the cover of. */
export function coversByPhoto(choices: CoverChoices, { subTrails }: Proposal, isNew: boolean) {
  const layers: CoveredLayer[] = [
    { kind: 'trail', photos: subTrails.flatMap(({ photos }) => photos), saved: !isNew },
    ...subTrails,
    ...subTrails.flatMap(({ albums }) => albums),
  ];
  const covers: Record<string, LayerKind[]> = {};
  for (const layer of layers) {
    const photoId = chosenCover(choices, layer);
    if (photoId) (covers[photoId] ??= []).push(layer.kind);
  }
  return covers;
}
