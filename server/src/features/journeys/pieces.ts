// A journey is held as pieces of about a thousand photos, compressed. A change is paid for by
// reading the piece that it fell in, and others are served between one piece and the next.

import { gunzipSync } from 'node:zlib';
import { STACK_PAUSE, unpackJourney, type PackedJourney } from '@travel-memory/core';
import { bisector } from 'd3-array';
import type { Context } from '../../foundation/context';
import { newId } from '../../foundation/ids';
import { giveWay } from '../../foundation/turns';
import { briefOf, type Brief } from './brief';
import { joinStretches, stretchOf, type Stretch } from './columns';
import { readRows, toJourney, type JourneyTrail, type SortKey } from './read';

export type Piece = {
  id: string;
  /** It holds what follows the piece before, up to this. The final piece is open-ended. */
  last: SortKey;
  albumIds: string[];
  uploaderIds: string[];
  stretch: Stretch;
  brief: Brief;
};

export const MOST_IN_PIECE = 1200;
const USUAL_IN_PIECE = 800;
/** Reading this few takes no longer than any other request. */
const FEW = 200;

/** At a pause if there is one, so that no stack is cut in two. */
function lengthOfFirst(rows: SortKey[]) {
  if (rows.length < MOST_IN_PIECE) return rows.length;
  const pause = rows.findIndex(
    (row, at) => at >= USUAL_IN_PIECE && row.takenAt - rows[at - 1]!.takenAt > STACK_PAUSE,
  );
  return pause < 0 ? USUAL_IN_PIECE : pause;
}

export async function readPieces(
  ctx: Context,
  trail: JourneyTrail,
  { after, until }: { after?: SortKey; until?: SortKey } = {},
) {
  const pieces: Piece[] = [];
  for (let rows: Awaited<ReturnType<typeof readRows>> = []; ;) {
    if (trail.photoCount > FEW) await giveWay();
    const limit = MOST_IN_PIECE - rows.length;
    const range = { after: rows.at(-1) ?? after, until, limit };
    rows = rows.concat(await readRows(ctx, trail.id, range));
    if (rows.length === 0) return pieces;
    const own = rows.splice(0, lengthOfFirst(rows));
    const { takenAt, createdAt, id } = own.at(-1)!;
    const photos = toJourney(own);
    pieces.push({
      id: newId(),
      last: { takenAt, createdAt, id },
      albumIds: [...new Set(photos.map((photo) => photo.albumId))],
      uploaderIds: [...new Set(photos.map((photo) => photo.uploaderId))],
      stretch: stretchOf(photos),
      brief: briefOf(photos),
    });
    if (rows.length === 0) return pieces;
  }
}

type Moment = Omit<SortKey, 'id'>;
const byMoment = bisector(
  ({ last }: Piece, at: Moment) => last.takenAt - at.takenAt || last.createdAt - at.createdAt,
);

/** Reads again each run of pieces that one of `changes` may lie in. There is at least one piece. */
export async function mendPieces(
  ctx: Context,
  trail: JourneyTrail,
  pieces: Piece[],
  changes: Moment[],
) {
  const final = pieces.length - 1;
  const outdated = pieces.map(() => false);
  for (const change of changes) {
    const first = Math.min(final, byMoment.left(pieces, change));
    outdated.fill(true, first, byMoment.right(pieces, change) + 1);
  }
  const mended: Piece[] = [];
  for (const [at, piece] of pieces.entries()) {
    if (!outdated[at]) mended.push(piece);
    else if (!outdated[at + 1]) {
      const range = { after: mended.at(-1)?.last, until: at === final ? undefined : piece.last };
      mended.push(...(await readPieces(ctx, trail, range)));
    }
  }
  return mended;
}

export async function photosOf({ stretch }: Piece) {
  if (stretch.count > FEW) await giveWay();
  const json = gunzipSync(Buffer.concat(joinStretches([stretch]))).toString();
  return unpackJourney(JSON.parse(json) as PackedJourney);
}
