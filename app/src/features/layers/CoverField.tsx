// Shows the cover that a layer will have, and offers the three ways to choose one.

import type { Layer, Scope } from '@travel-memory/core';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Cover } from '../../components/pictures/Cover';
import { OutlinedButton } from '../../components/controls/FilterButton';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import { PopupMenu } from '../../components/controls/PopupMenu';
import { useColors } from '../../theme';
import { pickPicture } from '../uploads';
import { CoverPhotoSheet } from './CoverPhotoSheet';
import type { PickedPicture } from './usePickedCover';

type Props = {
  kind: Scope['kind'];
  layer?: Layer;
  picture?: PickedPicture;
  /** A newly chosen photo, or null for the automatic cover. */
  photoId?: string | null;
  onChoose: (choice: PickedPicture | string | null) => void;
};

export function CoverField({ kind, layer, picture, photoId, onChoose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [browsing, setBrowsing] = useState(false);
  const saved = photoId === undefined || layer?.cover?.automatic ? layer?.cover : null;
  const chosen = !!picture || !!photoId || saved?.automatic === false;

  function preview() {
    const style = StyleSheet.absoluteFill;
    if (picture) return <Image source={picture.uri} accessibilityLabel="" style={style} />;
    if (photoId) return <Picture path={photoPath(photoId, 'thumb')} style={style} />;
    if (layer && saved) return <Cover layer={layer} style={style} />;
    return <Icon source="image-outline" size={32} color={colors.onSurfaceVariant} />;
  }

  async function pickFromDevice() {
    const picked = await pickPicture();
    if (picked) onChoose(picked);
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.elevation.level2 }]}>
      <View style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}>{preview()}</View>
      <View style={styles.side}>
        <Text variant="titleSmall">{t(`layers.cover.${chosen ? 'chosen' : 'automatic'}`)}</Text>
        <PopupMenu
          label={t('layers.cover.change')}
          anchor={(open) => (
            <OutlinedButton icon="chevron-down" onPress={open}>
              {t('layers.cover.change')}
            </OutlinedButton>
          )}
          items={[
            !!layer?.photoCount && {
              label: t('layers.cover.fromPhotos'),
              icon: 'image-multiple-outline',
              onPress: () => setBrowsing(true),
            },
            { label: t('layers.cover.fromDevice'), icon: 'image-plus', onPress: pickFromDevice },
            chosen && {
              label: t('layers.cover.useAutomatic'),
              icon: 'auto-fix',
              onPress: () => onChoose(null),
            },
          ]}
        />
      </View>
      {browsing && layer && (
        <CoverPhotoSheet
          scope={{ kind, id: layer.id }}
          onPick={onChoose}
          onDismiss={() => setBrowsing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: 15, overflow: 'hidden' },
  preview: {
    width: '40%',
    maxWidth: 200,
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
  },
  side: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', gap: 8, padding: 14 },
});
