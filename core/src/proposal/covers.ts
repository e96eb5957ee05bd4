// A proposal's covers. A choice stays with its photo, so it outlasts merging and regrouping.

import { greatest, range } from 'd3-array';
import type { LayerKind } from '../api/uploads';
import { POOR_SCORE } from '../look';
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

/** By photo id, for those that have been judged. */
export type Scores = Readonly<Record<string, number>>;

const FEW_CANDIDATES = 12;
const MOST_CANDIDATES = 48;

/** A few photos from across the layer, and more for as long as all of them turn out poor. */
export function coverCandidates({ photos }: CoveredLayer, scores: Scores): string[] {
  for (let wanted = FEW_CANDIDATES; ; wanted *= 2) {
    const count = Math.min(wanted, photos.length);
    const ids = range(count).map((at) => photos[Math.floor((at * photos.length) / count)]!.id);
    const allPoor = ids.every((id) => (scores[id] ?? Infinity) <= POOR_SCORE);
    if (!allPoor || wanted >= MOST_CANDIDATES) return ids;
  }
}

/** The best candidate so far. Undefined until one has been judged. */
export const automaticCover = (layer: CoveredLayer, scores: Scores): string | undefined =>
  greatest(coverCandidates(layer, scores), (id) => scores[id] ?? NaN);

/** The layers that each chosen photo is to be the cover of. */
export const coversByPhoto = (choices: CoverChoices, proposal: Proposal, isNew: boolean) =>
  layersByCover(proposal, isNew, (layer) => chosenCover(choices, layer));

/** The same for automatic covers. A poor one is left to the server, which sees every photo. */
export const automaticCoversByPhoto = (scores: Scores, proposal: Proposal, isNew: boolean) =>
  layersByCover(proposal, isNew, (layer) => {
    const id = layer.saved ? undefined : automaticCover(layer, scores);
    return id && scores[id]! > POOR_SCORE ? id : undefined;
  });

function layersByCover(
  { subTrails }: Proposal,
  isNew: boolean,
  coverOf: (layer: CoveredLayer) => string | undefined,
) {
  const layers: CoveredLayer[] = [
    { kind: 'trail', photos: subTrails.flatMap(({ photos }) => photos), saved: !isNew },
    ...subTrails,
    ...subTrails.flatMap(({ albums }) => albums),
  ];
  const covers: Record<string, LayerKind[]> = {};
  for (const layer of layers) {
    const photoId = coverOf(layer);
    if (photoId) (covers[photoId] ??= []).push(layer.kind);
  }
  return covers;
}
