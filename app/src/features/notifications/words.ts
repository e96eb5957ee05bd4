// What a notification says.

import type { Notification, Person } from '@travel-memory/core';
import { t } from '../../i18n';
import { isolated } from '../../i18n/direction';
import { listOf } from '../layers';

const MOST_NAMED = 3;

const quoted = (title: string) => `“${isolated(title)}”`;

/** Like "Ken, Jo and 2 others". */
function namesOf(people: Person[]) {
  const names = people.map(({ displayName }) => displayName);
  if (names.length <= MOST_NAMED) return listOf(names);
  const named = names.slice(0, MOST_NAMED - 1);
  return listOf([...named, t('notifications.otherPeople', { count: names.length - named.length })]);
}

function contributionOf({ joined = [], added = [], photoCount }: Notification, trail: string) {
  const same = joined.map(({ id }) => id).join() === added.map(({ id }) => id).join();
  const both = same ? 'joinedAndAdded' : 'both';
  const key = added.length === 0 ? 'joined' : joined.length === 0 ? 'added' : both;
  return t(`notifications.contributed.${key}`, {
    trail,
    joined: namesOf(joined),
    added: namesOf(added),
    photos: t('common.photos', { count: photoCount }),
  });
}

function albumsOf({ albumTitle, albumCount }: Notification, trail: string) {
  if (!albumTitle) return trail;
  const count = Math.max(albumCount, 1);
  const others = t('notifications.otherAlbums', { count: count - 1 });
  return t('notifications.albums', { count, album: quoted(albumTitle), others, trail });
}

export function sentenceOf(notification: Notification): string {
  // A list that an earlier version saved on the device has no counts.
  const { type, actor, title, photoCount = 0, noteCount = 0 } = notification;
  const trail = title === null ? t('notifications.aTrail') : quoted(title);
  if (type === 'contributed') return contributionOf(notification, trail);
  const things = listOf(
    [
      photoCount > 0 && t('common.photos', { count: photoCount }),
      noteCount > 0 && t('layers.notes', { count: noteCount }),
    ].flatMap((thing) => thing || []),
  );
  const count = photoCount + noteCount;
  const where = albumsOf(notification, trail);
  return t(`notifications.says.${type}`, { name: actor.displayName, trail, where, things, count });
}
