// The cast of the route-by-role test, and the usual patterns of who gets what answer.

import { newId } from '../../src/foundation/ids';
import { hashPassword } from '../../src/foundation/sessions';
import { callerFor, PASSWORD, type Client } from './client';
import { createLayers, uploadPhoto } from './factories';
import type { TestServer } from './server';

/**
 * Each is named for what they are to the owner's trail. `coEditor` edits its album and `trailEditor`
 * all of it; `listed` is on its custom list; `follower`
 * is not followed back; the owner has blocked `blocked`, and `blocker` has blocked the owner;
 * `leaving` is pending deletion.
 */
export const members = [
  'owner',
  'coEditor',
  'trailEditor',
  'invitee',
  'listed',
  'friend',
  'follower',
  'stranger',
  'blocked',
  'blocker',
  'leaving',
] as const;
export type Role = (typeof members)[number] | 'signedOut';
export type Outcome = 'ok' | 400 | 401 | 403 | 404 | 409;
export type World = Awaited<ReturnType<typeof buildWorld>>;

const audiences: Record<string, Role[]> = {
  private: ['owner', 'coEditor', 'trailEditor'],
  custom: ['owner', 'coEditor', 'trailEditor', 'listed'],
  friends: ['owner', 'coEditor', 'trailEditor', 'friend'],
  public: [
    'owner',
    'coEditor',
    'trailEditor',
    'invitee',
    'listed',
    'friend',
    'follower',
    'stranger',
  ],
};

export type Expectation = (role: Role, visibility: string) => Outcome;
type Request = { id?: string; params?: Record<string, string>; query?: string; body?: unknown };
export type RoleTable = Record<
  /** Like `GET /trails/:id`. */
  string,
  { expect: Expectation; request?: (world: World, role: Role) => Request | Promise<Request> }
>;

export const anyone: Expectation = () => 'ok';
export const anyAccount: Expectation = (role) => (role === 'signedOut' ? 401 : 'ok');
/** Decides for active accounts; the signed-out get 401 and the leaving 403. */
export const amongMembers =
  (decide: Expectation): Expectation =>
  (role, visibility) =>
    role === 'signedOut' ? 401 : role === 'leaving' ? 403 : decide(role, visibility);
export const anyMember = amongMembers(anyone);
/** Those who see the trail succeed if named and get 403 if not. The rest get 404. */
export const amongViewers = (...allowed: Role[]) =>
  amongMembers((role, visibility) =>
    !audiences[visibility].includes(role) ? 404 : allowed.includes(role) ? 'ok' : 403,
  );
export const viewers = amongViewers(...members);
export const ownerOnly = amongViewers('owner');
export const editors = amongViewers('owner', 'coEditor', 'trailEditor');
/** For what only these can see at all. */
export const only = (...allowed: Role[]) =>
  amongMembers((role) => (allowed.includes(role) ? 'ok' : 404));
/** For the owner's profile. */
export const unblocked = amongMembers((role) => (role.startsWith('block') ? 404 : 'ok'));

let passwordHash: Promise<string> | undefined;

/** Accounts go straight into the database: hashing their passwords for every case would take minutes. */
async function insertCast({ ctx, url }: TestServer) {
  passwordHash ??= hashPassword(PASSWORD);
  const hash = await passwordHash;
  const users = members.map((role) => {
    const id = newId();
    const handle = `u${Buffer.from(id, 'base64url').toString('hex')}`;
    const leaving = role === 'leaving';
    return {
      id,
      handle,
      email: `${handle}@example.com`,
      displayName: role,
      passwordHash: hash,
      bio: '',
      searchText: handle,
      status: leaving ? 'pendingDeletion' : 'active',
      deletionRequestedAt: leaving ? ctx.now() : null,
      createdAt: ctx.now(),
    } as const;
  });
  await ctx.db.insertInto('users').values(users).execute();
  await ctx.db
    .insertInto('sessions')
    .values(users.map(({ id }) => ({ id, userId: id, usedAt: ctx.now() })))
    .execute();

  const cast = { signedOut: { id: '', handle: 'nobody', email: '', ...callerFor(url) } };
  for (const { id, handle, email, displayName } of users) {
    const token = await ctx.tokens.sign('access', id, 0);
    cast[displayName] = { id, handle, email, ...callerFor(url, () => token) };
  }
  return cast as Record<Role, Client & { id: string; handle: string; email: string }>;
}

export async function buildWorld(server: TestServer, visibility: string) {
  const { db, now } = server.ctx;
  const as = await insertCast(server);
  const { trail, subTrail, album } = await createLayers(as.owner, { visibility });
  const createdAt = now();
  const follow = (from: Role, to: Role, mutual = 0) => ({
    followerId: as[from].id,
    followeeId: as[to].id,
    mutual,
    createdAt,
  });
  const block = (from: Role, to: Role) => ({
    blockerId: as[from].id,
    blockedId: as[to].id,
    createdAt,
  });
  const inAlbum = { albumId: album.id, trailId: trail.id };
  const inviteId = newId();

  await db.transaction().execute(async (tx) => {
    await tx
      .insertInto('follows')
      .values([
        follow('owner', 'friend', 1),
        follow('friend', 'owner', 1),
        follow('follower', 'owner'),
        follow('owner', 'coEditor'),
        follow('owner', 'trailEditor'),
        follow('owner', 'invitee'),
      ])
      .execute();
    await tx
      .insertInto('blocks')
      .values([block('owner', 'blocked'), block('blocker', 'owner')])
      .execute();
    await tx
      .insertInto('trailViewers')
      .values({ trailId: trail.id, userId: as.listed.id })
      .execute();
    await tx
      .insertInto('albumEditors')
      .values({ ...inAlbum, userId: as.coEditor.id })
      .execute();
    await tx
      .insertInto('trailEditors')
      .values({ trailId: trail.id, userId: as.trailEditor.id })
      .execute();
    await tx
      .insertInto('invites')
      .values({
        ...inAlbum,
        id: inviteId,
        fromId: as.owner.id,
        toId: as.invitee.id,
        status: 'pending',
        createdAt,
      })
      .execute();
  });

  const photos = new Map<Role, Promise<{ id: string }>>();
  /** A photo with a time and a position, uploaded when first asked for. */
  function photo(by: Role = 'owner') {
    const meta = {
      localTime: '2026-05-05T08:10:00',
      lat: 44.135,
      lng: 9.684,
      camera: 'Test camera',
    };
    if (!photos.has(by)) photos.set(by, uploadPhoto(as[by], album.id, meta));
    return photos.get(by)!;
  }

  return { server, as, trail, subTrail, album, inviteId, photo };
}
