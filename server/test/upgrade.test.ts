// What the migrations since 0.1.0 do to its data, on either engine.

import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { scratchServer } from './support/scratch';

const UNDO_MIGRATIONS = [
  'alter table "photos" drop column "placedBy"',
  `delete from "kysely_migration" where "name" > '0011'`,
];

/** `statements` put rows back as 0.1.0 would have written them. */
async function upgrade(server, ...statements: string[]) {
  await server.runJobs();
  for (const statement of [...statements, ...UNDO_MIGRATIONS])
    await sql.raw(statement).execute(server.ctx.db);
  await server.restart();
  // The first request can still meet a connection to the server that has gone.
  await vi.waitFor(() => server.anonymous.get('/health'));
  await server.runJobs();
}

test('a home stays hidden, and a position that the owner set stays the owner’s', async () => {
  const HOME = { lat: 43.47412, lng: 11.86733 };
  const server = await scratchServer({ onDisk: true });
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { trail, album } = await createLayers(mara, { visibility: 'public' });
  await addCoEditor(mara, ken, album.id);
  const moved = await uploadPhoto(ken, album.id, { localTime: '2025-01-01T10:00:00' });
  await mara.patch(`/photos/${moved.id}`, { lat: 48.85, lng: 2.35 });
  for (const [index, user] of [mara, mara, mara, ken, ken].entries())
    await uploadPhoto(user, album.id, { localTime: `2026-0${index + 1}-01T10:00:00`, ...HOME });

  await upgrade(
    server,
    `update "photos" set "placePrivacy" = 'hidden' where "uploaderId" = '${ken.id}' and "lat" < 44`,
  );
  const photos = await ken.all(`/trails/${trail.id}/photos`);
  expect(photos.map((photo) => photo.placeHidden)).toEqual([false, true, true, true, true, true]);
  const placed = server.ctx.db.selectFrom('photos').where('placedBy', '=', mara.id);
  expect(await placed.select('id').execute()).toEqual([{ id: moved.id }]);
});
