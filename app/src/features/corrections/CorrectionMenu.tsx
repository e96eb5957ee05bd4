// The list of corrections for a photo or a selection.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Sheet } from '../../components/overlays/Sheet';
import { useCamera } from '../../data/photos';
import { useColors } from '../../theme';
import { ChoiceRow, type Choice } from '../../components/controls/ChoiceRow';
import type { Step, StepProps } from './selection';
import { useMenuChoices } from './useMenuChoices';

type Props = StepProps & {
  wholeCamera: boolean;
  onWholeCamera: (photoIds: string[] | undefined) => void;
  onStep: (step: Step) => void;
};

function Group({ title, choices }: { title?: string; choices: Choice[] }) {
  const colors = useColors();
  if (choices.length === 0) return null;
  return (
    <View style={styles.group}>
      {!!title && (
        <Text
          role="heading"
          variant="labelLarge"
          style={[styles.title, { color: colors.onSurfaceVariant }]}>
          {title}
        </Text>
      )}
      {choices.map((choice) => (
        <ChoiceRow key={choice.label} {...choice} />
      ))}
    </View>
  );
}

export function CorrectionMenu({ wholeCamera, onWholeCamera, onStep, ...selection }: Props) {
  const { t } = useTranslation();
  const { photos, onClose } = selection;
  const [firstChosenId] = useState(photos[0].id);
  const camera = useCamera(firstChosenId).data;
  const choices = useMenuChoices(selection, camera, onStep);
  const count = camera?.photoIds.length ?? 0;
  const widen = count > 1 && {
    label: t('corrections.wholeCamera'),
    hint: t('corrections.wholeCameraHint', { camera: camera?.camera, count }),
    icon: 'camera-outline',
    checked: wholeCamera,
    onPress: () => onWholeCamera(wholeCamera ? undefined : camera?.photoIds),
  };
  return (
    <Sheet visible title={t('corrections.title', { count: photos.length })} onDismiss={onClose}>
      <Group choices={widen ? [...choices.caption, widen] : choices.caption} />
      <Group title={t('corrections.time')} choices={choices.time} />
      <Group title={t('corrections.place')} choices={choices.place} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -12 },
  title: { paddingHorizontal: 12, paddingBottom: 2 },
});
