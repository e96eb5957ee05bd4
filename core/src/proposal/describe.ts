// Turns a plan into what the user reads: a title and the photos in order for each layer.

import { limits } from '../limits';
import { bucketsOf } from './lists';
import { namerFor, type Namer } from './names';
import { byDateKnown, shotsOfTrail, type Shot } from './shots';
import { NEW_TRAIL } from './types';
import type { FilingTarget, Grouping, Plan, ProposalPhoto, TripKind } from './types';
import type { Vocabulary } from './vocabulary';

type ProposedLayer = {
  kind: 'subTrail' | 'album';
  key: string;
  saved: boolean;
  title: string;
  /** The picked photos that go here, dated ones first and in capture order. */
  photos: ProposalPhoto[];
};
export type ProposedAlbum = ProposedLayer;
export type ProposedSubTrail = ProposedLayer & { albums: ProposedAlbum[] };
export type Proposal = { title: string; subTrails: ProposedSubTrail[] };

type Unnamed = { layer: ProposedLayer; shots: Shot[]; parent: unknown };

function withinLimit(title: string): string {
  const characters = [...title];
  if (characters.length <= limits.titleMax) return title;
  return `${characters.slice(0, limits.titleMax - 1).join('')}…`;
}

/** Gives each layer without a title a suggested one, and tells equal ones apart. */
function fillTitles(layers: Unnamed[], suggest: (shots: Shot[]) => string, namer: Namer) {
  const named = layers.map((entry) => ({
    ...entry,
    name: entry.layer.title || suggest(entry.shots),
  }));
  const saved = named.filter(({ layer }) => layer.saved);
  for (const namesakes of bucketsOf(named, ({ name }) => name)) {
    const given: string[] = [];
    for (const [index, { layer, shots, parent, name }] of namesakes.entries()) {
      if (layer.title) continue;
      // A saved "Kyoto, Wed 6 May" is a namesake of the next day in Kyoto.
      const alone =
        !namesakes.some((other) => other.layer !== layer && other.parent === parent) &&
        !saved.some((other) => other.parent === parent && other.name.includes(name));
      const title = alone && index === 0 ? name : namer.again(name, shots, alone && index === 1);
      const count = given.filter((other) => other === title).length + 1;
      given.push(title);
      layer.title = withinLimit(count > 1 ? `${title} (${count})` : title);
    }
  }
}

export function describePlan(
  photos: readonly ProposalPhoto[],
  { plan, grouping, kind = 'trip' }: { plan: Plan; grouping: Grouping; kind?: TripKind },
  words: Vocabulary,
  target: FilingTarget = NEW_TRAIL,
): Proposal {
  const all = shotsOfTrail(target.photos, photos);
  const namer = namerFor(all, grouping, words);
  const photoById = new Map(photos.map((photo) => [photo.id, photo]));
  const shotById = new Map(all.map((shot) => [shot.photo.id, shot]));

  const unnamed = (layer: ProposedLayer, parent: unknown) => ({
    layer,
    parent,
    shots: layer.photos.map(({ id }) => shotById.get(id)).filter((shot) => !!shot),
  });

  const subTrails = plan.map(({ key, saved, title, albums: planned }) => {
    const albums = planned.map((album) => ({
      kind: 'album' as const,
      key: album.key,
      saved: album.saved,
      title: album.title ?? '',
      photos: album.photoIds
        .map((id) => photoById.get(id))
        .filter((photo) => !!photo)
        .sort(byDateKnown),
    }));
    const inside = albums.flatMap((album) => album.photos).sort(byDateKnown);
    return { kind: 'subTrail' as const, key, saved, title: title ?? '', photos: inside, albums };
  });

  fillTitles(
    subTrails.map((subTrail) => unnamed(subTrail, subTrail)),
    namer.subTrail,
    namer,
  );
  fillTitles(
    subTrails.flatMap((subTrail) => subTrail.albums.map((album) => unnamed(album, subTrail))),
    namer.album,
    namer,
  );
  return { title: withinLimit(namer.trail(kind)), subTrails };
}
