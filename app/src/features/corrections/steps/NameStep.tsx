// Names a stop, by typing or from the names nearby. One name joins neighbouring stops.

import { foldText, limits, stopNameField } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { ChoiceRow } from '../../../components/controls/ChoiceRow';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { useNameSuggestions } from '../../../data/maps';
import { correctPhotos } from '../../../data/photos';
import { spotIcons } from '../../map';
import { idsOf, midmost, type StepProps } from '../selection';
import { announce } from '../useCorrect';
import { StepSheet } from './StepSheet';

const schema = z.object({ name: stopNameField });

export function NameStep({ trailId, photos, onClose }: StepProps) {
  const { t } = useTranslation();
  const given = photos.find((photo) => photo.stopName)?.stopName ?? '';
  const suggestions = useNameSuggestions(midmost(photos).id).data?.items ?? [];
  const form = useForm({
    schema,
    initialValues: { name: given },
    async onSubmit({ name }) {
      const made = await correctPhotos(trailId, idsOf(photos), { action: 'nameStop', name });
      onClose();
      void announce(trailId, made, name ? 'nameStop' : 'clearName');
    },
  });
  const save = (name: string) =>
    !form.isSubmitting && form.setFieldValue('name', name).then(form.submitForm);
  const typed = form.dirty ? foldText(form.values.name) : '';
  return (
    <StepSheet
      title={t('corrections.menu.nameStop')}
      action={t('common.save')}
      ready={!!given || !!typed}
      busy={form.isSubmitting}
      onApply={form.submitForm}
      onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('corrections.name.label')}
        placeholder={t('corrections.name.placeholder')}
        hint={t('corrections.name.hint')}
        limit={limits.titleMax}
        selectTextOnFocus
        autoFocus
      />
      <View style={styles.choices}>
        {suggestions
          .filter(({ name }) => name !== given && foldText(name).includes(typed))
          .map(({ name, source }) => (
            <ChoiceRow
              key={name}
              label={name}
              hint={t(`map.spotSources.${source}`)}
              icon={spotIcons[source]}
              onPress={() => save(name)}
            />
          ))}
        {!!given && (
          <ChoiceRow
            label={t('corrections.name.remove')}
            icon="label-off-outline"
            onPress={() => save('')}
          />
        )}
      </View>
    </StepSheet>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -12, marginTop: -8 },
});
