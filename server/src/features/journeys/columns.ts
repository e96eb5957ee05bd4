// Keeps a stretch of a journey as compressed columns, and joins stretches into the very JSON that
// `packJourney` would give for all their photos.

import { packJourney, type JourneyPhoto, type PackedJourney } from '@travel-memory/core';
import { sum } from 'd3-array';
import { gzipOf, partOf, sizeOf, type Part } from './gzip';

/** What the stretches before this one have left for it in the same column. */
type Joining = { offset: number; total: number; table: Map<string, number> };
/** Gives its items, without brackets. */
type Cut = { size: number; items: (joining: Joining) => Part[] };
type Kind<Column> = {
  cut: (column: Column) => Cut;
  /** For a column that is left out when no photo has it. */
  blank?: (count: number) => Column;
};
type Tabled = { values: unknown[]; indexes: number[] };

const itemsOf = (list: unknown[]) => partOf(JSON.stringify(list).slice(1, -1));

const plain: Kind<unknown[]> = {
  cut(column) {
    const part = itemsOf(column);
    return { size: sizeOf(part), items: () => [part] };
  },
};

/** Only the first difference depends on what came before. */
const differences: Kind<(number | null)[]> = {
  cut(column) {
    const at = column.findIndex((step) => step !== null);
    if (at < 0) return plain.cut(column);
    const [before, after] = [itemsOf(column.slice(0, at)), itemsOf(column.slice(at + 1))];
    const [first, last] = [column[at]!, sum(column)];
    return {
      size: sizeOf(before) + sizeOf(after),
      items(joining) {
        const step = first - joining.total;
        joining.total = last;
        return [before, String(step), after];
      },
    };
  },
};

/** Written again only when `key` is not what it was the last time. */
function remembered() {
  let last: { key: string; part: Part } | undefined;
  return (key: string, list: () => unknown[]) => [
    (last = last?.key === key ? last : { key, part: itemsOf(list()) }).part,
  ];
}

const tabled: Kind<Tabled> = {
  cut(column) {
    const values = column.values.map((value) => JSON.stringify(value));
    const [indexes, write] = [Uint16Array.from(column.indexes), remembered()];
    return {
      size: 2 * indexes.byteLength + 2 * sum(values, (value) => value.length),
      items({ table }) {
        const places = values.map(
          (value) => table.get(value) ?? table.set(value, table.size).size - 1,
        );
        return write(places.join(), () => Array.from(indexes, (index) => places[index]));
      },
    };
  },
  blank: (count) => ({ values: [null], indexes: Array<number>(count).fill(0) }),
};

/** Indexes of photos, or lists of them. */
const indexed: Kind<(number | number[])[]> = {
  cut(column) {
    const write = remembered();
    const from = (offset: number) => (item: number | number[]) =>
      Array.isArray(item) ? item.map((index) => index + offset) : item + offset;
    return {
      size: 16 * column.flat().length,
      items: ({ offset }) => write(String(offset), () => column.map(from(offset))),
    };
  },
};

const KINDS: { [Name in keyof PackedJourney]-?: unknown } = {
  id: plain,
  albumId: tabled,
  uploaderId: tabled,
  takenAt: differences,
  utcOffsetMinutes: plain,
  timeSource: tabled,
  lat: differences,
  lng: differences,
  place: tabled,
  district: tabled,
  placeHidden: indexed,
  width: plain,
  height: plain,
  color: plain,
  caption: plain,
  grade: plain,
  starred: indexed,
  uploading: indexed,
  placeStale: indexed,
  stacks: indexed,
  stopName: tabled,
};
const COLUMNS = Object.entries(KINDS) as [keyof PackedJourney, Kind<unknown>][];

export type Stretch = {
  count: number;
  /** In bytes of memory, roughly. */
  size: number;
  cuts: Map<string, Cut>;
  /** The columns that `packJourney` gave it. */
  own: Set<string>;
};

export function stretchOf(photos: JourneyPhoto[]): Stretch {
  const packed = packJourney(photos);
  const cuts = new Map(
    COLUMNS.map(([name, { cut, blank }]) => [
      name,
      cut(packed[name] ?? blank?.(photos.length) ?? []),
    ]),
  );
  const size = sum(cuts.values(), (cut) => cut.size + 500);
  return { count: photos.length, size, cuts, own: new Set(Object.keys(packed)) };
}

/** As gzip. */
export function joinStretches(given: Stretch[]): Buffer[] {
  const stretches = given.length > 0 ? given : [stretchOf([])];
  const parts: Part[] = [];
  for (const [name, kind] of COLUMNS) {
    if (!stretches.some(({ own }) => own.has(name))) continue;
    const isTabled = kind === tabled;
    const joining: Joining = { offset: 0, total: 0, table: new Map() };
    parts.push(`${parts.length > 0 ? ',' : '{'}"${name}":${isTabled ? '{"indexes":' : ''}[`);
    let comma = '';
    for (const { cuts, count } of stretches) {
      for (const part of cuts.get(name)!.items(joining)) {
        if (!part) continue;
        parts.push(comma, part);
        comma = ',';
      }
      joining.offset += count;
    }
    parts.push(']');
    if (isTabled) parts.push(partOf(`,"values":[${[...joining.table.keys()].join()}]}`));
  }
  return gzipOf([...parts, '}']);
}
