// Says what came along with a pick and what was left out of it, each with the way to change that.

import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HintBanner } from '../../corrections';
import { takeBatch } from '../usePhotoPicker';
import { matches, useQueue, type QueueFilter } from '../useQueue';
import { bringsCaption, dropCaptions, keepCaptions, useCaptions } from './captions';
import { giveUp, useLeftOut, withdraw, type Left } from './leftOut';

type Props = QueueFilter & { style?: StyleProp<ViewStyle> };

const ICONS = { originals: 'image-edit-outline', putAway: 'archive-outline' };

function addAfterAll(offers: Left[]) {
  withdraw(offers);
  for (const { files, destination } of offers) takeBatch(files, destination);
}

export function BroughtAlong({ style, ...filter }: Props) {
  const { t } = useTranslation();
  const { arrived, answered } = useCaptions();
  const captioned = [
    ...useQueue(filter).filter((item) => bringsCaption(item) && !answered.has(item.id)),
    ...arrived.filter(({ albumId }) => matches({ destination: { albumId } }, filter)),
  ].map(({ id }) => id);
  const left = useLeftOut().all.filter((offer) => matches(offer, filter));
  if (captioned.length === 0 && left.length === 0) return null;

  return (
    <View role="status" style={[styles.notices, style]}>
      {groups(left, ({ why }) => why).map(([why, offers]) => {
        const count = offers.reduce((sum, { files }) => sum + files.length, 0);
        return (
          <HintBanner
            key={why}
            settled
            icon={ICONS[why]}
            text={t(`brought.${why}.text`, { count })}
            remedy={t(`brought.${why}.remedy`)}
            onPress={() => addAfterAll(offers)}
            onDismiss={() => giveUp(offers)}
          />
        );
      })}
      {captioned.length > 0 && (
        <HintBanner
          settled
          icon="text-box-outline"
          text={t('brought.captions.text', { count: captioned.length })}
          remedy={t('brought.captions.remedy')}
          onPress={() => dropCaptions(captioned)}
          onDismiss={() => keepCaptions(captioned)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: 4 } });
