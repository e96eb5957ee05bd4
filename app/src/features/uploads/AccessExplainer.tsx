// Says why a refused permission is needed, and leads to the settings where it can be given.

import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { create } from 'zustand';
import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { useColors } from '../../theme';
import type { Denial } from './pick/types';

type Asking = { denial: Denial; answer: (goOn: boolean) => void };

const useAsking = create<{ asking?: Asking }>(() => ({}));

/** Resolves true when the user wants to go on without the permission. */
export const explainDenial = (denial: Denial): Promise<boolean> =>
  new Promise((resolve) => {
    const answer = (goOn: boolean) => {
      useAsking.setState({ asking: undefined });
      resolve(goOn);
    };
    useAsking.setState({ asking: { denial, answer } });
  });

export function AccessExplainer() {
  const { t } = useTranslation();
  const colors = useColors();
  const { asking } = useAsking();
  if (!asking) return null;
  const { denial, answer } = asking;
  // Red for the permission that nothing works without, and amber for the one that can be left off.
  const look = {
    photos: { icon: 'alert-circle', color: colors.error, tint: colors.failed },
    places: {
      icon: 'map-marker-off',
      color: colors.onTertiaryContainer,
      tint: colors.tertiaryContainer,
    },
  }[denial];

  function openSettings() {
    answer(false);
    void Linking.openSettings();
  }

  return (
    <Sheet
      visible
      title={t(`uploads.access.${denial}.title`)}
      onDismiss={() => answer(false)}
      footer={
        <>
          {denial === 'places' && (
            <Button onPress={() => answer(true)}>{t('uploads.access.withoutPlaces')}</Button>
          )}
          <Button mode="contained" onPress={openSettings}>
            {t('uploads.access.openSettings')}
          </Button>
        </>
      }>
      <TouchableRipple
        role="button"
        borderless
        onPress={openSettings}
        style={[styles.card, { backgroundColor: look.tint }]}>
        <View style={styles.row}>
          <Icon source={look.icon} size={26} color={look.color} />
          <View style={styles.text}>
            <Text variant="titleSmall">{t(`uploads.access.${denial}.name`)}</Text>
            <Text variant="bodyMedium">{t(`uploads.access.${denial}.why`)}</Text>
          </View>
          <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {t(`uploads.access.${denial}.how`)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, paddingRight: 8 },
  text: { flex: 1, gap: 2 },
});
