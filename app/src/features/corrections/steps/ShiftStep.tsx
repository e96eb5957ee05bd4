// Moves the times of a selection by the same amount.

import { DAY, HOUR, MINUTE } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { formatDateTime } from '../../../services/format';
import { TextField } from '../../../components/forms/TextField';
import { Toggle } from '../../../components/controls/Toggle';
import { useForm } from '../../../components/forms/useForm';
import { correctPhotos } from '../../../data/photos';
import { t as translate } from '../../../i18n';
import { idsOf, type StepProps } from '../selection';
import { announce } from '../useCorrect';
import { Preview, StepSheet } from './StepSheet';

const amount = z
  .string()
  .trim()
  .regex(/^\d{0,5}$/, translate('corrections.shift.wholeNumber'))
  .transform(Number);

const schema = z
  .object({ days: amount, hours: amount, minutes: amount })
  .transform(({ days, hours, minutes }) => days * DAY + hours * HOUR + minutes * MINUTE);

export function ShiftStep({ trailId, photos, onClose }: StepProps) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<'earlier' | 'later'>('later');
  const sign = direction === 'later' ? 1 : -1;
  const form = useForm({
    schema,
    initialValues: { days: '', hours: '', minutes: '' },
    async onSubmit(span) {
      if (span === 0) return;
      const correction = { action: 'shift', milliseconds: sign * span } as const;
      const made = await correctPhotos(trailId, idsOf(photos), correction);
      onClose();
      void announce(trailId, made, 'shift');
    },
  });
  const span = schema.safeParse(form.values).data;
  const [{ takenAt, utcOffsetMinutes }] = useState(photos[0]);

  return (
    <StepSheet
      title={t('corrections.menu.shift', { count: photos.length })}
      action={t('corrections.shift.apply')}
      ready={span !== 0}
      busy={form.isSubmitting}
      onApply={form.submitForm}
      onClose={onClose}>
      <Toggle
        value={direction}
        options={[
          { value: 'earlier', label: t('corrections.shift.earlier') },
          { value: 'later', label: t('corrections.shift.later') },
        ]}
        onChange={setDirection}
      />
      <View style={styles.amounts}>
        {(['days', 'hours', 'minutes'] as const).map((name) => (
          <View key={name} style={styles.amount}>
            <TextField
              form={form}
              name={name}
              label={t(`corrections.shift.${name}`)}
              inputMode="numeric"
            />
          </View>
        ))}
      </View>
      <Preview>
        {t('corrections.preview', {
          before: formatDateTime(takenAt, utcOffsetMinutes),
          after: formatDateTime(takenAt + sign * (span ?? 0), utcOffsetMinutes),
        })}
      </Preview>
    </StepSheet>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', gap: 8 },
  amount: { flex: 1 },
});
