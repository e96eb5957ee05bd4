// What can be done with the selected photos. A co-editor gets only what a co-editor may do.

import { limits, mayAddPhotos, type Album, type Outline, type Scope } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from '../../services/notices';
import { PopupMenu } from '../../components/controls/PopupMenu';
import { useAction } from '../../data/action';
import { editLayer, movePhotos } from '../../data/layers';
import { useAccount } from '../../services/api';
import { useColors } from '../../theme';
import { useConfirmedDelete, useCorrections } from '../corrections';
import { DestinationSheet } from '../layers';
import { BarAction } from './BarAction';
import { SplitSheet } from './SplitSheet';
import type { Selection } from './useSelection';

type Props = { album: Album; outline: Outline; selection: Selection };

export function SelectionBar({ album, outline, selection: { chosen, end } }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const me = useAccount();
  const [sheet, setSheet] = useState<'move' | 'split'>();
  const corrections = useCorrections(album.trailId);
  const confirmedDelete = useConfirmedDelete(outline);
  const owns = album.ownerId === me.id;
  const destinations = outline.albums.filter(
    (each) => each.id !== album.id && mayAddPhotos(me.id, outline.trail, [each]),
  );
  const photoIds = chosen.map(({ id }) => id);
  const count = chosen.length;
  const close = () => setSheet(undefined);

  const undo = useAction({ mutationFn: (ids: string[]) => movePhotos(album.id, ids) });
  const move = useAction({
    mutationFn: ({ to, ids }: { to: Album; ids: string[] }) => movePhotos(to.id, ids),
    onSuccess({ title }, { ids }) {
      end();
      const back = { label: t('album.move.undo'), onPress: () => undo.run(ids) };
      toast(
        t('album.move.done', { count: ids.length, title }),
        mayAddPhotos(me.id, outline.trail, [album]) ? back : undefined,
      );
    },
  });
  const setCover = useAction({
    mutationFn: (scope: Scope) => editLayer(scope, { coverPhotoId: photoIds[0] }),
    onSuccess() {
      end();
      toast(t('album.cover.done'));
    },
  });
  const coverScopes: Scope[] = [
    { kind: 'album', id: album.id },
    { kind: 'subTrail', id: album.subTrailId },
    { kind: 'trail', id: album.trailId },
  ];

  const most = limits.photosPerSelection;
  const onAll = (action: () => unknown) => ({
    disabled: count === 0 || move.isPending,
    onPress: () => (count > most ? toast(t('album.select.tooMany', { count: most })) : action()),
  });

  return (
    <View
      role="toolbar"
      aria-label={t('album.select.actions')}
      style={[styles.bar, { backgroundColor: colors.stop }]}>
      {destinations.length > 0 && (
        <BarAction icon="folder-move-outline" {...onAll(() => setSheet('move'))}>
          {t('album.actions.move')}
        </BarAction>
      )}
      {owns && (
        <BarAction icon="call-split" {...onAll(() => setSheet('split'))}>
          {t('album.actions.split')}
        </BarAction>
      )}
      {owns && (
        <PopupMenu
          label={t('album.actions.coverLabel')}
          items={coverScopes.map((scope) => ({
            label: t(`album.cover.${scope.kind}`),
            onPress: () => setCover.run(scope),
          }))}
          anchor={(open) => (
            <BarAction
              icon="image-frame"
              label={t('album.actions.coverLabel')}
              disabled={count !== 1}
              onPress={open}>
              {t('album.actions.cover')}
            </BarAction>
          )}
        />
      )}
      <BarAction
        icon="clock-edit-outline"
        label={t('album.actions.correctLabel')}
        {...onAll(() => corrections.open(photoIds))}>
        {t('album.actions.correct')}
      </BarAction>
      <BarAction
        icon="delete-outline"
        {...onAll(async () => (await confirmedDelete(chosen)) && end())}>
        {t('common.delete')}
      </BarAction>

      {sheet === 'move' && (
        <DestinationSheet
          title={t('album.move.title', { count })}
          choices={destinations}
          subTrails={outline.subTrails}
          onPick={(to) => move.run({ to, ids: photoIds })}
          onDismiss={close}
        />
      )}
      {sheet === 'split' && (
        <SplitSheet album={album} photos={chosen} onDone={end} onDismiss={close} />
      )}
      {corrections.element}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '95%',
    maxWidth: 440,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginVertical: 4,
    borderRadius: 18,
  },
});
