// Asks for a local date and time, typed or picked.

import { formatClock, parseClock } from '@travel-memory/core';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { IconButton } from '../../../components/controls/Button';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { t as translate } from '../../../i18n';
import { StepSheet } from './StepSheet';

type Props = {
  /** The clock reading to start from. */
  clock: number;
  onSave: (localTime: string) => unknown;
  onClose: () => void;
};

const Pickers = lazy(() => import('./Pickers'));

const schema = z.object({
  date: z
    .string()
    .trim()
    .refine(
      (date) => parseClock(`${date}T00:00`) !== null,
      translate('corrections.setTime.dateHint'),
    ),
  time: z
    .string()
    .trim()
    .regex(/^([01]?\d|2[0-3]):[0-5]\d(:[0-5]\d)?$/, translate('corrections.setTime.timeHint'))
    .transform((time) => time.replace(/^\d:/, '0$&')),
});

const fields = [
  { name: 'date', icon: 'calendar', picker: 'pickDate' },
  { name: 'time', icon: 'clock-outline', picker: 'pickTime' },
] as const;

export function TimeSheet({ clock, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<'date' | 'time'>();
  const shown = formatClock(clock);
  const form = useForm({
    schema,
    initialValues: { date: shown.slice(0, 10), time: shown.slice(11, 16) },
    async onSubmit({ date, time }) {
      // An untouched time keeps its seconds, and with them its turn in a burst.
      await onSave(`${date}T${time === shown.slice(11, 16) ? shown.slice(11) : time}`);
    },
  });
  const { date, time } = form.values;

  return (
    <StepSheet
      title={t('corrections.menu.setTime')}
      action={t('common.save')}
      busy={form.isSubmitting}
      onApply={form.submitForm}
      onClose={onClose}>
      {fields.map(({ name, icon, picker }) => (
        <View key={name}>
          <TextField
            form={form}
            name={name}
            label={t(`corrections.setTime.${name}`)}
            hint={t(`corrections.setTime.${name}Hint`)}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
          <View style={styles.picker}>
            <IconButton
              icon={icon}
              label={t(`corrections.setTime.${picker}`)}
              onPress={() => setPicking(name)}
            />
          </View>
        </View>
      ))}
      {picking && (
        <Suspense>
          <Pickers
            field={picking}
            from={parseClock(`${date}T${time}`) ?? parseClock(date) ?? clock}
            onPick={(text) => {
              void form.setFieldValue(picking, text);
              setPicking(undefined);
            }}
            onDismiss={() => setPicking(undefined)}
          />
        </Suspense>
      )}
    </StepSheet>
  );
}

const styles = StyleSheet.create({
  picker: { position: 'absolute', top: 9, right: 4 },
});
