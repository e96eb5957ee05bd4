// The viewer's top bar: close, the count, and what this person may do with the photo.

import { mayAddPhotos, type Outline } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../components/controls/Button';
import { localTime } from '../../services/format';
import { photoPath } from '../../data/pictures';
import { useAction } from '../../data/action';
import { freshAccessToken, useAccount } from '../../services/api';
import { useColors } from '../../theme';
import { useConfirmedDelete } from '../corrections';
import { savePhoto } from './savePhoto';
import { StarButton } from './StarButton';
import type { Position } from './usePosition';

type Props = {
  outline: Outline;
  position: Position;
  /** Only for those who may edit the photo. */
  onEdit?: () => void;
  onClose: () => void;
};

export function ViewerBar({ outline, position: { photo, photos, index }, onEdit, onClose }: Props) {
  const { t } = useTranslation();
  const color = useColors().onOverlay;
  const userId = useAccount().id;
  const deletePhotos = useConfirmedDelete(outline);
  const save = useAction({
    async mutationFn({ id, takenAt, utcOffsetMinutes }: Position['photo']) {
      await freshAccessToken();
      const name = localTime(takenAt, utcOffsetMinutes).toFormat("yyyy-LL-dd_HH-mm-ss'.jpg'");
      await savePhoto(photoPath(id, 'image'), name);
    },
  });
  const maySave = !!onEdit || mayAddPhotos(userId, outline.trail, outline.albums);

  async function remove() {
    if ((await deletePhotos([photo])) && photos.length === 1) onClose();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="close" iconColor={color} label={t('common.close')} onPress={onClose} />
      <Text
        role="heading"
        aria-live="polite"
        variant="titleMedium"
        numberOfLines={1}
        style={[styles.count, { color }]}>
        {t('viewer.position', { number: index + 1, count: photos.length })}
      </Text>
      {onEdit && <StarButton key={photo.id} photo={photo} />}
      {maySave && !photo.uploading && (
        <IconButton
          icon="tray-arrow-down"
          iconColor={color}
          label={t('viewer.save')}
          onPress={() => save.run(photo)}
        />
      )}
      {onEdit && (
        <>
          <IconButton
            icon="pencil-outline"
            iconColor={color}
            label={t('viewer.edit')}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-can-outline"
            iconColor={color}
            label={t('viewer.delete')}
            onPress={remove}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  count: { flex: 1, paddingLeft: 4 },
});
