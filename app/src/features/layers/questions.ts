// What is asked before a layer is deleted or merged away.

import type { Album, Contents, Outline } from '@travel-memory/core';
import type { Question } from '../../services/notices';
import { t } from '../../i18n';
import { listOf } from './words';

type Share = { name: string | null; count: number };

/** Like "12 are yours and 3 are by Ken". A null name is the user; empty if that is everyone. */
function whosePhotos(shares: Share[]) {
  if (shares.every(({ name }) => name === null)) return '';
  const parts = shares.map(({ name, count }) =>
    name === null
      ? t('layers.deletion.yours', { count })
      : t('layers.deletion.theirs', { count, name }),
  );
  return t('layers.deletion.whose', { shares: listOf(parts) });
}

export function deletionQuestion(title: string, contents: Contents, userId: string): Question {
  const { subTrailCount, albumCount, photoCount, withheldPhotoCount, noteCount, uploaders } =
    contents;
  const things = [
    subTrailCount > 0 && t('layers.subTrails', { count: subTrailCount }),
    albumCount > 0 && t('layers.albums', { count: albumCount }),
    photoCount > 0 && t('common.photos', { count: photoCount }),
    noteCount > 0 && t('layers.notes', { count: noteCount }),
  ].flatMap((thing) => thing || []);
  const whose = whosePhotos(
    uploaders.map(({ person, photoCount: count }) => ({
      name: person.id === userId ? null : person.displayName,
      count,
    })),
  );
  const paragraphs = [
    things.length > 0 && t('layers.deletion.takes', { things: listOf(things) }),
    whose,
    withheldPhotoCount > 0 && t('people.withheldPhotos', { count: withheldPhotoCount }),
  ].filter(Boolean);
  return {
    title: t('layers.deletion.title', { title }),
    message: paragraphs.join('\n\n') || t('layers.deletion.empty'),
    confirmLabel: t('common.delete'),
    destructive: true,
  };
}

export function mergeQuestion(outline: Outline, from: Album, into: Album): Question {
  const titles = { source: from.title, target: into.title };
  const names = outline.people
    .filter(({ id }) => from.editorIds.includes(id) && !into.editorIds.includes(id))
    .map(({ displayName }) => displayName);
  const lost =
    names.length > 0 ? t('layers.merge.editorsLost', { ...titles, names: listOf(names) }) : '';
  return {
    title: t('layers.merge.title', titles),
    message: `${t('layers.merge.message', titles)}\n\n${lost}`.trim(),
    confirmLabel: t('layers.merge.confirm'),
  };
}
