// A photo's caption, local time, place and uploader, in white on the viewer's dark ground.

import { fixedZone, pinOf, type JourneyPhoto, type Person } from '@travel-memory/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Avatar } from '../../components/pictures/Avatar';
import { Button } from '../../components/controls/Button';
import { useAccount } from '../../services/api';
import { formatDateTime, joined } from '../../services/format';
import { placeLabel } from '../../services/placeLabel';
import { ownDirection, useColors } from '../../theme';
import { useCorrect } from '../corrections';

type Props = {
  trailId: string;
  photo: JourneyPhoto;
  uploader?: Person;
  captionHeight: number;
  onShowOnMap: () => void;
  /** Only for those who may edit the photo. */
  onCaption?: () => void;
};

function Fact({ icon, text, note }: { icon: ReactNode; text: string; note?: string }) {
  const color = useColors().onOverlay;
  return (
    <View style={styles.fact}>
      {typeof icon === 'string' ? <Icon source={icon} size={20} color={color} /> : icon}
      <Text variant="bodyMedium" numberOfLines={2} style={[styles.words, { color }]}>
        {text}
        {!!note && <Text variant="bodySmall" style={[styles.note, { color }]}>{`  ${note}`}</Text>}
      </Text>
    </View>
  );
}

export function PhotoFacts({
  trailId,
  photo,
  uploader,
  captionHeight,
  onShowOnMap,
  onCaption,
}: Props) {
  const { t } = useTranslation();
  const color = useColors().onOverlay;
  const { caption, place, placeHidden, timeSource, takenAt, utcOffsetMinutes } = photo;
  const guessed =
    timeSource === 'file' || timeSource === 'upload' ? t(`viewer.guessed.${timeSource}`) : '';
  const located = pinOf(photo) !== null;
  const { correct } = useCorrect(trailId);
  const isMine = useAccount().id === photo.uploaderId;
  const town = place ? [photo.district, placeLabel(place), place.country] : [];
  const name = joined([...new Set([photo.stopName, ...town])], ', ');
  const pin = located ? 'map-marker-outline' : 'map-marker-off-outline';

  return (
    <View style={styles.facts}>
      {!!caption && (
        <ScrollView key={photo.id} style={[styles.caption, { maxHeight: captionHeight }]}>
          <Text variant="bodyLarge" selectable style={[ownDirection, { color }]}>
            {caption}
          </Text>
        </ScrollView>
      )}
      <Fact
        icon={guessed ? 'clock-alert-outline' : 'clock-outline'}
        text={formatDateTime(takenAt, utcOffsetMinutes)}
        note={guessed || fixedZone(utcOffsetMinutes)}
      />
      {photo.stalePin ? (
        <Fact
          icon="map-marker-question-outline"
          text={t('viewer.stale.title')}
          note={t('viewer.stale.note')}
        />
      ) : (
        <Fact
          icon={placeHidden ? 'lock-outline' : pin}
          text={name || t(located || placeHidden ? 'viewer.unnamedPlace' : 'viewer.noPlace')}
          note={placeHidden ? t('viewer.placeHidden') : undefined}
        />
      )}
      {photo.uploading && <Fact icon="cloud-upload-outline" text={t('viewer.uploading')} />}
      {uploader && (
        <Fact
          icon={<Avatar person={uploader} size={20} />}
          text={t('viewer.addedBy', { name: uploader.displayName })}
        />
      )}
      <View style={styles.actions}>
        {located && (
          <Button compact icon="map-outline" textColor={color} onPress={onShowOnMap}>
            {t('viewer.showOnMap')}
          </Button>
        )}
        {photo.stalePin && isMine && (
          <Button
            compact
            icon="check"
            textColor={color}
            onPress={() => correct([photo.id], { action: 'confirmPlace' })}>
            {t('viewer.stale.confirm')}
          </Button>
        )}
        {onCaption && (
          <Button compact icon="text" textColor={color} onPress={onCaption}>
            {t(caption ? 'corrections.menu.caption' : 'viewer.addCaption')}
          </Button>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6 },
  caption: { flexGrow: 0, marginBottom: 4 },
  fact: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
  note: { opacity: 0.85 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginLeft: -7 },
});
