// The choice between timeline and map.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import type { JourneyView } from '../useLink';

type Props = { view: JourneyView; onChange: (view: JourneyView) => void };

export function ViewToggle({ view, onChange }: Props) {
  const { t } = useTranslation();
  const labelStyle = styles.label;
  return (
    <View style={styles.frame}>
      <SegmentedButtons
        value={view}
        onValueChange={onChange}
        buttons={[
          {
            value: 'timeline',
            label: t('trail.timeline'),
            icon: 'timeline-clock-outline',
            labelStyle,
          },
          { value: 'map', label: t('trail.map'), icon: 'map-outline', labelStyle },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  // Brings the buttons up to a thumb's size.
  label: { lineHeight: 26 },
});
