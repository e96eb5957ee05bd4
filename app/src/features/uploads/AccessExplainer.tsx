// Says why a refused permission is needed, and leads to the settings where it can be given.

import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { create } from 'zustand';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useColors } from '../../theme';
import type { Denial } from './pick/types';

type Asking = { denial: Denial; answer: (goOn: boolean) => void };

const ICONS = { photos: 'image-off-outline', places: 'map-marker-off-outline' };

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
      <View style={[styles.row, { backgroundColor: colors.failed }]}>
        <Icon source={ICONS[denial]} size={28} color={colors.error} />
        <View style={styles.text}>
          <Text variant="titleSmall">{t(`uploads.access.${denial}.name`)}</Text>
          <Text variant="bodyMedium">{t(`uploads.access.${denial}.why`)}</Text>
        </View>
      </View>
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {t(`uploads.access.${denial}.how`)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 16, borderRadius: 16 },
  text: { flex: 1, gap: 2 },
});
