// A trail's layers as one list of rows, and where a row can be moved to.

import type { Album, Outline, SubTrail } from '@travel-memory/core';

export const ROW_HEIGHT = 60;
/** Above each sub-trail's card. */
export const CARD_GAP = 12;

export type Row = ({ kind: 'subTrail'; layer: SubTrail } | { kind: 'album'; layer: Album }) & {
  /** From the top of the list to the top of the row, past any gap. */
  top: number;
  endsCard: boolean;
};

/** A position among the sub-trails or, with `subTrailId`, among the albums of one. */
export type Place = { order: number; subTrailId?: string };
export type Move = Place & { kind: Row['kind']; id: string };

export function rowsOf({ subTrails, albums }: Outline): Row[] {
  const albumsOf = new Map(subTrails.map(({ id }) => [id, [] as Album[]]));
  for (const album of albums) albumsOf.get(album.subTrailId)?.push(album);
  let top = -ROW_HEIGHT;
  return subTrails.flatMap((subTrail): Row[] => {
    const own = albumsOf.get(subTrail.id) ?? [];
    top += ROW_HEIGHT + CARD_GAP;
    return [
      { kind: 'subTrail', layer: subTrail, top, endsCard: own.length === 0 },
      ...own.map((layer, index): Row => {
        top += ROW_HEIGHT;
        return { kind: 'album', layer, top, endsCard: index === own.length - 1 };
      }),
    ];
  });
}

const placeOf = (row: Row): Place => ({
  order: row.layer.order,
  subTrailId: row.kind === 'album' ? row.layer.subTrailId : undefined,
});

/** Every place that `moving` could have, from the top down, with the height of its drop line. */
function placesFor(rows: Row[], moving: Row): (Place & { y: number })[] {
  if (moving.kind === 'subTrail') {
    const ends = rows.filter((row) => row.endsCard).map((row) => row.top + ROW_HEIGHT);
    return [0, ...ends].map((y, index) => ({
      order: index > moving.layer.order ? index - 1 : index,
      y: y + CARD_GAP / 2,
    }));
  }
  return rows.map((row) => {
    const y = row.top + ROW_HEIGHT;
    if (row.kind === 'subTrail') return { subTrailId: row.layer.id, order: 0, y };
    const { subTrailId, order } = row.layer;
    const passed = subTrailId === moving.layer.subTrailId && order >= moving.layer.order;
    return { subTrailId, order: passed ? order : order + 1, y };
  });
}

const samePlace = (a: Place, b: Place) => a.order === b.order && a.subTrailId === b.subTrailId;

const moveOf = ({ kind, layer }: Row, { order, subTrailId }: Place): Move => ({
  kind,
  id: layer.id,
  order,
  subTrailId,
});

/** Where a row that was dragged by `distance` would land. Nothing while that is where it is. */
export function dropAt(rows: Row[], moving: Row, distance: number) {
  const middle = moving.top + ROW_HEIGHT / 2 + distance;
  const nearest = placesFor(rows, moving).reduce((best, place) =>
    Math.abs(place.y - middle) < Math.abs(best.y - middle) ? place : best,
  );
  if (samePlace(nearest, placeOf(moving))) return undefined;
  return { y: nearest.y, move: moveOf(moving, nearest) };
}

/** One place up and one down. An album at the edge of its sub-trail steps into the next. */
export function stepsOf(rows: Row[], moving: Row): { up?: Move; down?: Move } {
  const others = placesFor(rows, moving).filter((place) => !samePlace(place, placeOf(moving)));
  const above = others.filter(({ y }) => y <= moving.top).pop();
  const below = others.find(({ y }) => y > moving.top);
  return { up: above && moveOf(moving, above), down: below && moveOf(moving, below) };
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
