// What a co-editor or an invited person is to one album, or to all the albums of a trail.

import type { CoEditor, Person } from '@travel-memory/core';
import { t } from '../../i18n';

export type Standing = {
  person: Person;
  description: string;
  /** False while they have only been invited. */
  edits: boolean;
  /** There is no album left to invite them to. */
  complete: boolean;
};

function describe(edited: number, invited: number, total: number) {
  if (total === 1) return t(`sharing.coEditors.${edited ? 'editor' : 'invited'}`);
  if (edited === total) return t('sharing.coEditors.editsAll');
  if (invited === total) return t('sharing.coEditors.invitedToAll');
  if (edited === 0) return t('sharing.coEditors.invitedToSome', { count: invited, total });
  const key = invited > 0 ? 'editsAndInvited' : 'editsSome';
  return t(`sharing.coEditors.${key}`, { count: edited, invited, total });
}

export function standingsOf(coEditors: CoEditor[], albumIds: string[]): Standing[] {
  const albums = new Set(albumIds);
  return coEditors.flatMap(({ person, ...seats }) => {
    const edited = seats.albumIds.filter((id) => albums.has(id)).length;
    const invited = seats.invitedAlbumIds.filter((id) => albums.has(id)).length;
    if (edited + invited === 0) return [];
    return {
      person,
      description: describe(edited, invited, albums.size),
      edits: edited > 0,
      complete: edited + invited === albums.size,
    };
  });
}
