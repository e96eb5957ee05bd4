// Reading a trail whole, and what is inside one of its layers.

import type { Contents, Outline } from '@travel-memory/core';
import { sql } from 'kysely';
import { canSeeUser, coEditing } from '../../foundation/access';
import type { Db, Row } from '../../foundation/db';
import {
  albumViews,
  editorsOf,
  personColumns,
  personView,
  subTrailView,
  trailView,
} from '../../foundation/views';
import { notesIn, photosIn, type Subject } from './subject';

export async function readOutline(db: Db, userId: string, trail: Row<'trails'>): Promise<Outline> {
  const involved = sql<string>`(
    select "ownerId" from "trails" where "id" = ${trail.id}
    union select "userId" from ${coEditing} as "editors" where "trailId" = ${trail.id}
    union select "authorId" from "notes" where "trailId" = ${trail.id} and "withheld" = 0
    union select "uploaderId" from "photos" where "trailId" = ${trail.id} and "withheld" = 0)`;
  const [subTrails, albums, people, editors] = await Promise.all([
    db
      .selectFrom('subTrails')
      .selectAll()
      .where('trailId', '=', trail.id)
      .orderBy('order')
      .execute(),
    db
      .selectFrom('albums')
      .innerJoin('subTrails', 'subTrails.id', 'albums.subTrailId')
      .selectAll('albums')
      .where('albums.trailId', '=', trail.id)
      .orderBy('subTrails.order')
      .orderBy('albums.order')
      .execute(),
    db
      .selectFrom('users')
      .select(personColumns)
      .where('id', 'in', involved)
      .where(canSeeUser(userId))
      .orderBy('handle')
      .execute(),
    editorsOf(db, userId, trail.id),
  ]);
  const editorIds = editors.flatMap((seat) => (seat.albumId ? [] : seat.userId));
  return {
    trail: { ...(await trailView(db, userId, trail)), ...(editorIds.length > 0 && { editorIds }) },
    subTrails: subTrails.map((row) => subTrailView(trail, row)),
    albums: await albumViews(db, userId, trail, albums),
    people: people.map(personView),
  };
}

/** For the owner, who learns of withheld photos only how many there are. */
export async function readContents(db: Db, subject: Subject): Promise<Contents> {
  const uploaders = await db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.uploaderId')
    .select(personColumns)
    .select((eb) => eb.fn.countAll<number>().as('photoCount'))
    .where(photosIn(subject))
    .where('photos.withheld', '=', 0)
    .groupBy(personColumns)
    .orderBy('photoCount', 'desc')
    .orderBy('users.handle')
    .execute();
  const { trail, subTrail, album } = subject;
  const count = async (table: 'subTrails' | 'albums') => {
    const { rows } = await db
      .selectFrom(table as 'albums')
      .select((eb) => eb.fn.countAll<number>().as('rows'))
      .where(subTrail ? 'subTrailId' : 'trailId', '=', (subTrail ?? trail).id)
      .executeTakeFirstOrThrow();
    return rows;
  };
  const withheld = await db
    .selectFrom('photos')
    .select((eb) => eb.fn.countAll<number>().as('rows'))
    .where(photosIn(subject))
    .where('withheld', '=', 1)
    .executeTakeFirstOrThrow();
  const notes = await db
    .selectFrom('notes')
    .select((eb) => eb.fn.countAll<number>().as('rows'))
    .where(notesIn(subject))
    .executeTakeFirstOrThrow();
  return {
    subTrailCount: subTrail || album ? 0 : await count('subTrails'),
    albumCount: album ? 0 : await count('albums'),
    photoCount: uploaders.reduce((sum, { photoCount }) => sum + photoCount, 0),
    withheldPhotoCount: withheld.rows,
    noteCount: notes.rows,
    uploaders: uploaders.map((row) => ({ person: personView(row), photoCount: row.photoCount })),
  };
}
