// A trail's layers as one list of rows, and where a row can be moved to.

import type { Album, Outline, SubTrail } from '@travel-memory/core';
import { group } from 'd3-array';

export type Row = ({ kind: 'subTrail'; layer: SubTrail } | { kind: 'album'; layer: Album }) & {
  endsCard: boolean;
};

/** To a position among the sub-trails or, with `subTrailId`, among the albums of one. */
export type Move = { kind: Row['kind']; id: string; order: number; subTrailId?: string };

export function rowsOf({ subTrails, albums }: Outline): Row[] {
  const albumsOf = group(albums, ({ subTrailId }) => subTrailId);
  return subTrails.flatMap((subTrail): Row[] => {
    const own = albumsOf.get(subTrail.id) ?? [];
    return [
      { kind: 'subTrail', layer: subTrail, endsCard: own.length === 0 },
      ...own.map((layer): Row => ({ kind: 'album', layer, endsCard: layer === own.at(-1) })),
    ];
  });
}

const isSubTrail = (row: Row) => row.kind === 'subTrail';

/** What dropping the row at index `from` on index `to` means. Nothing if it stays where it is. */
export function dropAt(rows: Row[], from: number, to: number): Move | undefined {
  const moving = rows[from];
  if (!moving) return undefined;
  const { kind, layer } = moving;
  const others = rows.filter((row) => row !== moving);
  if (kind === 'subTrail') {
    const order = others.slice(0, to).filter(isSubTrail).length;
    return order === layer.order ? undefined : { kind, id: layer.id, order };
  }
  // No album can stand above the first sub-trail.
  const above = others.slice(0, Math.max(1, to));
  const heading = above.findLastIndex(isSubTrail);
  const [subTrailId, order] = [above[heading]?.layer.id, above.length - heading - 1];
  const stays = subTrailId === layer.subTrailId && order === layer.order;
  return stays ? undefined : { kind, id: layer.id, order, subTrailId };
}

/** One place up and one down. An album at the edge of its sub-trail steps into the next. */
export function stepsOf(rows: Row[], index: number): { up?: Move; down?: Move } {
  const isPeer = (row: Row) => rows[index]?.kind === 'album' || isSubTrail(row);
  const stepTo = (to: number) => (to < 0 ? undefined : dropAt(rows, index, to));
  return {
    up: stepTo(rows.findLastIndex((row, at) => at < index && isPeer(row))),
    down: stepTo(rows.findIndex((row, at) => at > index && isPeer(row))),
  };
}

function inserted<Layer extends { order: number }>(others: Layer[], layer: Layer, at: number) {
  return [...others.slice(0, at), layer, ...others.slice(at)].map((each, order) => ({
    ...each,
    order,
  }));
}

/** The order that the server will answer with, to show at once. */
export function withMove(outline: Outline, { id, order, subTrailId }: Move): Outline {
  const subTrail = outline.subTrails.find((each) => each.id === id);
  if (subTrail) {
    const others = outline.subTrails.filter((each) => each !== subTrail);
    return { ...outline, subTrails: inserted(others, subTrail, order) };
  }
  const album = outline.albums.find((each) => each.id === id);
  if (!album) return outline;
  const albums = outline.subTrails.flatMap((parent) => {
    const own = outline.albums.filter((each) => each.subTrailId === parent.id && each !== album);
    return parent.id === subTrailId
      ? inserted(own, { ...album, subTrailId }, order)
      : own.map((each, index) => ({ ...each, order: index }));
  });
  return { ...outline, albums };
}
