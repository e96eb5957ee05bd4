// The Create tab: a trail from photos, an empty one, and whatever was left unfinished.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Screen } from '../../components/frame/Screen';
import { useGo } from '../../navigation/routes';
import { useColors } from '../../theme';
import { canDrop, DropZone, NEW_TRAIL_DRAFT, usePhotoPicker } from '../uploads';
import { StartCard } from './cards/StartCard';
import { TrailArt } from './cards/TrailArt';
import { UnfinishedCard } from './cards/UnfinishedCard';
import { useHeldPhotos } from './held';

const NEW = { draftId: NEW_TRAIL_DRAFT };

export function CreateScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const pick = usePhotoPicker();
  const held = useHeldPhotos();
  const started = held.some(([draftId]) => draftId === NEW_TRAIL_DRAFT);
  const propose = () => go.navigate('Proposal');

  return (
    <Screen title={t('filing.create.title')} scroll padded>
      <DropZone destination={NEW} onDrop={propose} />
      <StartCard
        icon="image-plus"
        title={t('filing.create.fromPhotos')}
        hint={t(started ? 'filing.create.addsToDraft' : 'filing.create.fromPhotosHint')}
        art={<TrailArt />}
        onPress={async () => (await pick(NEW)) > 0 && propose()}
      />
      <StartCard
        icon="pencil-outline"
        title={t('filing.create.emptyTrail')}
        hint={t('filing.create.emptyTrailHint')}
        onPress={() => go.navigate('LayerForm', { kind: 'trail' })}
      />
      {held.map(([draftId, items]) => (
        <UnfinishedCard key={draftId} draftId={draftId} items={items} />
      ))}
      {canDrop && (
        <Text variant="bodyMedium" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
          {t('filing.create.dropHint')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center', padding: 8 },
});
