// The sheet for whichever change to a proposal is under way.

import type { PlanEdit, ProposalPhoto, ProposedAlbum, ProposedSubTrail } from '@travel-memory/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Sheet } from '../../../components/Sheet';
import { LayerRow } from '../cards/LayerRow';
import type { ShownProposal } from '../useProposal';
import { PhotosSheet } from './PhotosSheet';
import { RenameSheet } from './RenameSheet';

export type Editing =
  | { type: 'rename'; layer: ProposedAlbum }
  | { type: 'photos'; key: string }
  | { type: 'movePhotos'; photos: ProposalPhoto[]; from: ProposedAlbum; heading?: string }
  | { type: 'moveAlbums'; albums: ProposedAlbum[]; from: ProposedSubTrail; heading: string };

type Props = {
  editing: Editing;
  proposal: ShownProposal;
  onEditing: (editing?: Editing) => void;
  onDone: (edit: PlanEdit) => void;
};

export function EditSheet({ editing, proposal: { subTrails, target }, onEditing, onDone }: Props) {
  const { t } = useTranslation();
  const close = () => onEditing(undefined);
  const fresh = (title: string, onPress: () => void) => (
    <LayerRow layer={{ title, photos: [] }} icon="plus" onPress={onPress} />
  );

  if (editing.type === 'rename') {
    const { key, title } = editing.layer;
    return (
      <RenameSheet
        title={title}
        onDismiss={close}
        onSave={(next) => onDone({ type: 'rename', key, title: next })}
      />
    );
  }

  if (editing.type === 'photos') {
    const from = subTrails.flatMap(({ albums }) => albums).find(({ key }) => key === editing.key);
    if (!from) return null;
    return (
      <PhotosSheet
        album={from}
        onDismiss={close}
        onMove={(photos) => onEditing({ type: 'movePhotos', photos, from })}
      />
    );
  }

  if (editing.type === 'moveAlbums') {
    const { albums, from, heading } = editing;
    const move = (toKey?: string) =>
      onDone({ type: 'moveAlbums', albumKeys: albums.map(({ key }) => key), toKey });
    return (
      <Sheet visible title={heading} onDismiss={close}>
        <View>
          {albums.length < from.albums.length && fresh(t('filing.edit.newSubTrail'), () => move())}
          {subTrails
            .filter(({ key }) => key !== from.key)
            .map((subTrail) => (
              <LayerRow key={subTrail.key} layer={subTrail} onPress={() => move(subTrail.key)} />
            ))}
        </View>
      </Sheet>
    );
  }

  const { photos, from, heading } = editing;
  const move = (toKey?: string) =>
    onDone({ type: 'movePhotos', photoIds: photos.map(({ id }) => id), toKey });
  const splits = target.mayAdd !== 'nothing' && (from.saved || photos.length < from.photos.length);
  return (
    <Sheet
      visible
      title={heading ?? t('filing.edit.movePhotosTo', { count: photos.length })}
      onDismiss={close}>
      <View>
        {splits && fresh(t('filing.edit.newAlbum'), () => move())}
        {subTrails.map((subTrail) => {
          const others = subTrail.albums.filter(({ key }) => key !== from.key);
          return (
            <Fragment key={subTrail.key}>
              {others.length > 0 && (
                <Text variant="labelLarge" numberOfLines={1} style={styles.group}>
                  {subTrail.title}
                </Text>
              )}
              {others.map((album) => (
                <LayerRow key={album.key} layer={album} onPress={() => move(album.key)} />
              ))}
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { paddingLeft: 6, paddingTop: 10, paddingBottom: 2 },
});
