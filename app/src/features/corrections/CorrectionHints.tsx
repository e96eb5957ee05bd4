// Banners over a layer's photos about times and places that look wrong, each with its remedy.

import type { Scope } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button, IconButton } from '../../components/Button';
import { useDraft } from '../../components/useDraft';
import { useOutline } from '../../data/outline';
import { usePhotoHints } from '../../data/photos';
import { useAccount } from '../../services/api';
import { useColors } from '../../theme';
import { useCorrect } from './useCorrect';
import { useCorrections } from './useCorrections';

type Props = { scope: Scope };

type Hint = {
  /** What a dismissal covers: these photos or this camera, and no later ones. */
  subjects: string[];
  icon: string;
  text: string;
  remedy: string;
  onPress: () => void;
};

function Banner({ hint, onDismiss }: { hint: Hint; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { tertiaryContainer, onTertiaryContainer: color } = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: tertiaryContainer }]}>
      <View style={styles.icon}>
        <Icon source={hint.icon} size={20} color={color} />
      </View>
      <View style={styles.words}>
        <Text variant="bodyMedium" style={[styles.text, { color }]}>
          {hint.text}
        </Text>
        <Button compact onPress={hint.onPress} style={styles.remedy}>
          {hint.remedy}
        </Button>
      </View>
      <IconButton
        icon="close"
        size={20}
        iconColor={color}
        label={t('corrections.hints.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

function Hints({ trailId, scope }: Props & { trailId: string }) {
  const { t } = useTranslation();
  const { data } = usePhotoHints(trailId, scope);
  const { open, element } = useCorrections(trailId);
  const { correct } = useCorrect(trailId);
  const [dismissed, setDismissed] = useState<string[]>();
  useDraft(`hints ${trailId}`, dismissed, setDismissed);
  if (!data) return null;

  const { blankedIds, undatedIds, namedCount, unzonedCameras } = data;
  const dating = namedCount > 0 ? 'dateFromNames' : 'dateFromAlbum';
  const hints: Hint[] = [
    {
      subjects: blankedIds.map((id) => `place ${id}`),
      icon: 'map-marker-off-outline',
      text: t('corrections.hints.blanked', { count: blankedIds.length }),
      remedy: t('corrections.menu.setPlace'),
      onPress: () => open(blankedIds, 'setPlace'),
    },
    {
      subjects: undatedIds.map((id) => `time ${id}`),
      icon: 'calendar-question',
      text: t('corrections.hints.undated', { count: undatedIds.length }),
      remedy: t(`corrections.menu.${dating}`),
      onPress: () => correct(undatedIds, { action: dating }),
    },
    ...unzonedCameras.map(({ camera, photoId }) => ({
      subjects: [`camera ${camera}`],
      icon: 'camera-timer',
      text: t('corrections.hints.unzoned', { camera }),
      remedy: t('corrections.menu.matchClock'),
      onPress: () => open([photoId], 'matchClock'),
    })),
  ];
  const seen = new Set(dismissed);
  // One at a time, so that the photos stay in view.
  const hint = hints.find(({ subjects }) => subjects.some((subject) => !seen.has(subject)));
  return (
    <>
      {hint && (
        <Banner
          hint={hint}
          onDismiss={() => setDismissed([...new Set([...seen, ...hint.subjects])])}
        />
      )}
      {element}
    </>
  );
}

export function CorrectionHints({ scope }: Props) {
  const userId = useAccount().id;
  const outline = useOutline(scope).data;
  const contributes = outline?.people.some((person) => person.id === userId);
  return outline && contributes ? <Hints trailId={outline.trail.id} scope={scope} /> : null;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', marginHorizontal: 16, marginVertical: 6, borderRadius: 12 },
  icon: { padding: 12 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 16,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingTop: 12 },
  remedy: { marginLeft: -8 },
});
