// What its author, and the trail's owner, can do with a saved note.

import {
  mayAddPhotos,
  mayEditPhoto,
  shownClock,
  type Note,
  type NoteEdit,
  type Outline,
} from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { MenuItem } from '../../components/controls/PopupMenu';
import { useAction } from '../../data/action';
import { deleteNote, editNote, restoreNote } from '../../data/notes';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { toast } from '../../services/notices';
import { TimeSheet } from '../corrections';
import { DestinationSheet } from '../layers';
import { draftOf } from './drafts';

export function useNoteMenu(outline: Outline | undefined) {
  const { t } = useTranslation();
  const go = useGo();
  const userId = useAccount().id;
  const [open, setOpen] = useState<{ sheet: 'time' | 'move'; note: Note }>();
  const close = () => setOpen(undefined);
  const restore = useAction({ mutationFn: restoreNote });
  const remove = useAction({
    mutationFn: deleteNote,
    onSuccess: (_, { id }) =>
      toast(t('notes.deleted'), { label: t('notes.undo'), onPress: () => restore.run(id) }),
  });
  const move = useAction({
    mutationFn: ({ id, ...edit }: NoteEdit & { id: string }) => editNote(id, edit),
    onSuccess: () => toast(t('notes.moved')),
  });

  const otherAlbums = ({ albumId }: Note, { trail, albums }: Outline) =>
    albums.filter((album) => album.id !== albumId && mayAddPhotos(userId, trail, [album]));

  const menuOf = useLatestCallback((note: Note, now: Outline): MenuItem[] => {
    if (!mayEditPhoto(userId, now.trail, { uploaderId: note.authorId })) return [];
    const { id, trailId } = note;
    return [
      note.authorId === userId && {
        label: t('notes.edit'),
        icon: 'pencil-outline',
        onPress: () => go.navigate('Note', { trailId, id }),
      },
      {
        label: t('notes.changeTime'),
        icon: 'clock-outline',
        onPress: () => setOpen({ sheet: 'time', note }),
      },
      otherAlbums(note, now).length > 0 && {
        label: t('notes.move'),
        icon: 'folder-move-outline',
        onPress: () => setOpen({ sheet: 'move', note }),
      },
      {
        label: t('notes.delete'),
        icon: 'delete-outline',
        destructive: true,
        onPress: () => remove.run(note),
      },
    ].flatMap((item) => item || []);
  });

  const sheets =
    open?.sheet === 'time' ? (
      <TimeSheet
        clock={shownClock(draftOf(open.note))}
        onSave={(localTime) => editNote(open.note.id, { localTime }).then(close)}
        onClose={close}
      />
    ) : (
      open &&
      outline && (
        <DestinationSheet
          title={t('notes.move')}
          choices={otherAlbums(open.note, outline)}
          subTrails={outline.subTrails}
          onPick={(album) => move.run({ id: open.note.id, albumId: album.id })}
          onDismiss={close}
        />
      )
    );
  return { menuOf, sheets };
}
