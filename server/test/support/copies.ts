// Very many photos, written straight into the database as copies of one that was uploaded.

import { sql } from 'kysely';
import { shownColumns } from '../../src/features/homes';
import { transact, type Db, type Row } from '../../src/foundation/db';
import { newId } from '../../src/foundation/ids';
import { claimTrail, summarise } from '../../src/foundation/summaries';

type Photo = Row<'photos'>;
const AT_ONCE = 5000;
const MOVED = ['lendsClockAt', 'borrowsClockAt', 'lendsZoneAt', 'borrowsZoneAt', 'cameraAt'];
/** The times that a copy gets anew, unless `vary` gives them. */
export const OWN_IN_COPIES = ['takenAt', 'localTime', ...MOVED];

/** Answers with their ids. They are a minute apart unless `vary` says otherwise. */
export async function copyPhoto(
  db: Db,
  photoId: string,
  count: number,
  vary: (index: number, original: Photo) => Partial<Photo> = () => ({}),
) {
  const photos = db.selectFrom('photos').selectAll();
  const original = await photos.where('id', '=', photoId).executeTakeFirstOrThrow();
  const { trailId, uploaderId } = original;
  const onSqlite = !(await sql`select version()`.execute(db).catch(() => null));
  const ids = Array.from({ length: count }, newId);

  function differences(index: number) {
    const id = ids[index];
    const takenAt = original.takenAt + (index + 1) * 60_000;
    const localTime = new Date(takenAt + original.utcOffsetMinutes * 60_000).toISOString();
    const own: Partial<Photo> = {
      id,
      clientId: id,
      sha256: null,
      takenAt,
      localTime: localTime.slice(0, -1),
    };
    for (const link of MOVED)
      own[link] = original[link] && original[link] + takenAt - original.takenAt;
    Object.assign(own, vary(index, original));
    return Object.assign(
      own,
      shownColumns(Object.assign(Object.create(original), own), uploaderId),
    );
  }

  for (let from = 0; from < count; from += AT_ONCE) {
    const rows = ids.slice(from, from + AT_ONCE).map((_, at) => differences(from + at));
    const json = JSON.stringify(rows);
    const names = Object.keys(original);
    const given = (name: string) =>
      onSqlite ? sql`"given"."value" ->> ${sql.lit(name)}` : sql.id('given', name);
    const values = names.map((name) => (name in rows[0] ? given(name) : sql.id('photos', name)));
    const source = onSqlite
      ? sql`jsonb_each(${json})`
      : sql`json_populate_recordset(null::"photos", ${json})`;
    await transact(db, async (tx) => {
      await claimTrail(tx, trailId);
      await sql`insert into "photos" (${sql.join(names.map((name) => sql.id(name)))})
        select ${sql.join(values)} from "photos", ${source} as "given"
        where "photos"."id" = ${photoId}`.execute(tx);
      if (from + AT_ONCE >= count) await summarise(tx, trailId);
    });
  }
  await db
    .updateTable('users')
    .set((eb) => ({ storedBytes: eb('storedBytes', '+', count * original.bytes) }))
    .where('id', '=', uploaderId)
    .execute();
  return ids;
}

const ENDS_OF_THE_EARTH = [
  { lat: 40.4168, lng: -3.7038, placeName: 'Madrid', country: 'Spain' },
  { lat: -41.2866, lng: 174.7756, placeName: 'Wellington', country: 'New Zealand' },
];
/** For `vary`: the longest route that so many photos can make, placed by hand. */
export const toAndFro = (index: number, { uploaderId }: Photo) => ({
  ...ENDS_OF_THE_EARTH[index % 2],
  placedBy: uploaderId,
});
