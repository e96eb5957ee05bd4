// Writes a photo's caption. What is typed is kept until it is saved.

import { captionField, limits } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { RestoredNotice } from '../../../components/forms/RestoredNotice';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { editPhoto } from '../../../data/photos';
import type { StepProps } from '../selection';
import { StepSheet } from './StepSheet';

const schema = z.object({ caption: captionField });

export function CaptionStep({ photos: [photo], onClose }: StepProps) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { caption: photo.caption },
    draft: `caption ${photo.id}`,
    onSubmit: async (_, changes) => 'caption' in changes && editPhoto(photo.id, changes),
    onDone: () => onClose(),
  });
  return (
    <StepSheet
      title={t('corrections.menu.caption')}
      action={t('common.save')}
      busy={form.isSubmitting}
      onApply={form.submitForm}
      onClose={onClose}>
      {form.restored && <RestoredNotice onDiscard={form.resetForm} />}
      <TextField
        form={form}
        name="caption"
        label={t('corrections.caption.label')}
        limit={limits.captionMax}
        multiline
        autoFocus
      />
    </StepSheet>
  );
}
