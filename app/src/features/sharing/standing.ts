// What a co-editor or an invited person is to one album, or to a trail.

import type { CoEditor, Outline, Person } from '@travel-memory/core';
import type { SharedScope } from '../../data/invites';
import { t } from '../../i18n';

export type Standing = {
  person: Person;
  description: string;
  /** False while they have only been invited. */
  edits: boolean;
  /** There is nothing left here to invite them to. */
  complete: boolean;
  /** They have the whole trail, or an invite to it. */
  wholeTrail: boolean;
};

function describeInTrail({ albumIds, invitedAlbumIds, wholeTrail }: CoEditor, total: number) {
  const [edited, invited] = [albumIds.length, invitedAlbumIds.length];
  if (wholeTrail === 'editor') return t('sharing.coEditors.editsTrail');
  if (wholeTrail === 'invited')
    return edited > 0
      ? t('sharing.coEditors.editsAndInvitedToTrail', { count: edited, total })
      : t('sharing.coEditors.invitedToTrail');
  if (edited === total) return t('sharing.coEditors.editsAll');
  if (invited === total) return t('sharing.coEditors.invitedToAll');
  if (edited === 0) return t('sharing.coEditors.invitedToSome', { count: invited, total });
  const key = invited > 0 ? 'editsAndInvited' : 'editsSome';
  return t(`sharing.coEditors.${key}`, { count: edited, invited, total });
}

export function standingsOf(coEditors: CoEditor[], scope: SharedScope, outline: Outline) {
  return coEditors.flatMap((coEditor): Standing | [] => {
    const { person, albumIds, invitedAlbumIds } = coEditor;
    const wholeTrail = !!coEditor.wholeTrail;
    if (scope.kind === 'trail') {
      const description = describeInTrail(coEditor, outline.albums.length);
      const edits = coEditor.wholeTrail === 'editor' || albumIds.length > 0;
      return { person, description, edits, complete: wholeTrail, wholeTrail };
    }
    const edits = albumIds.includes(scope.id);
    if (!edits && !invitedAlbumIds.includes(scope.id)) return [];
    const description = t(`sharing.coEditors.${edits ? 'editor' : 'invited'}`);
    return { person, description, edits, complete: true, wholeTrail };
  });
}
