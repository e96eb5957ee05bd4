// A trail or sub-trail before its first photo: what to do next, and the layers that it has so far.

import { mayAddPhotos, type Outline, type Scope } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { albumsIn } from '../../data/journey';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { useColors } from '../../theme';
import { useAddPhotos } from '../filing';
import { useQueue } from '../uploads';
import { PartTree } from './Parts';

type Props = { scope: Scope; outline: Outline; onWrite: () => void };

export function NoPhotos({ scope, outline, onWrite }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const userId = useAccount().id;
  const addPhotos = useAddPhotos(scope);
  const queue = useQueue({ albumIds: albumsIn(outline, scope).map((album) => album.id) });
  const uploading = queue.some(({ state }) => state !== 'failed');
  const { owner } = outline.trail;
  const mayAdd = mayAddPhotos(userId, outline.trail, albumsIn(outline, scope));
  const kind = scope.kind === 'trail' ? 'subTrail' : 'album';
  const hint = mayAdd
    ? t('trail.empty.editor')
    : t('trail.empty.viewer', { name: owner.displayName });

  return (
    <>
      <View style={[styles.card, { borderColor: colors.outline }]}>
        <Text variant="titleMedium" style={styles.text}>
          {t(uploading ? 'trail.empty.uploading' : 'trail.empty.title')}
        </Text>
        <Text variant="bodyMedium" style={[styles.text, { color: colors.onSurfaceVariant }]}>
          {uploading ? t('trail.empty.uploadingHint') : hint}
        </Text>
        {mayAdd && (
          <View style={styles.actions}>
            <Button mode="contained" icon="image-plus" onPress={addPhotos}>
              {t('trail.addPhotos')}
            </Button>
            <Button icon="pencil-outline" onPress={onWrite}>
              {t('notes.write')}
            </Button>
            {owner.id === userId && (
              <Button onPress={() => go.navigate('LayerForm', { kind, parentId: scope.id })}>
                {t(`trail.add.${kind}`)}
              </Button>
            )}
          </View>
        )}
      </View>
      <PartTree scope={scope} outline={outline} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 4,
    marginHorizontal: 16,
    marginVertical: 6,
    padding: 16,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 16,
  },
  text: { textAlign: 'center', letterSpacing: 0.1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 10,
  },
});
