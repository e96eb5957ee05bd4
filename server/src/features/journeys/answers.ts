// A layer's journey as one viewer gets it, compressed. Only a piece that holds both photos that are
// wanted and photos that are not has to be packed again.

import { sum } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { KEPT_FOR } from './cache';
import { joinStretches, stretchOf, type Stretch } from './columns';
import { photosOf, type Piece } from './pieces';

/** Without `albumIds`, every album. */
export type Cut = { albumIds?: string[]; blockedIds: string[] };
export type Answer = { chunks: Buffer[]; length: number };

const BYTES_KEPT = 12 * 2 ** 20;
/** Up to this size an answer is one buffer. A longer one shares the memory of its pieces. */
export const CHUNK_BYTES = 512 * 1024;

/** Makes a value once, however many ask for it meanwhile. */
const cacheOf = <Value extends object>(sizeOf: (value: Value) => number) =>
  new LRUCache<string, Value, () => Promise<Value>>({
    ...KEPT_FOR,
    maxSize: BYTES_KEPT,
    sizeCalculation: (value, key) => Math.min(BYTES_KEPT, 500 + key.length + sizeOf(value)),
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => context(),
  });

export function createAnswers() {
  const stretches = cacheOf<Stretch>(({ size }) => size);
  const answers = cacheOf<Answer>(({ length }) => length);

  async function cutPiece(piece: Piece, albums: Set<string> | undefined, blockedIds: string[]) {
    const wanted = piece.albumIds.filter((id) => albums?.has(id) ?? true);
    const blocked = piece.uploaderIds.filter((id) => blockedIds.includes(id));
    if (wanted.length === 0) return [];
    if (wanted.length === piece.albumIds.length && blocked.length === 0) return piece.stretch;
    const context = async () =>
      stretchOf(
        (await photosOf(piece)).filter(
          (photo) => (albums?.has(photo.albumId) ?? true) && !blocked.includes(photo.uploaderId),
        ),
      );
    return stretches.forceFetch(JSON.stringify([piece.id, wanted, blocked]), { context });
  }

  async function join(pieces: Piece[], { albumIds, blockedIds }: Cut): Promise<Answer> {
    const albums = albumIds && new Set(albumIds);
    const cut = [];
    for (const piece of pieces) cut.push(await cutPiece(piece, albums, blockedIds));
    const chunks = joinStretches(cut.flat());
    const length = sum(chunks, (chunk) => chunk.length);
    return { chunks: length <= CHUNK_BYTES ? [Buffer.concat(chunks)] : chunks, length };
  }

  return (pieces: Piece[], cut: Cut) =>
    answers.forceFetch(JSON.stringify([pieces.map(({ id }) => id), cut]), {
      context: () => join(pieces, cut),
    });
}
