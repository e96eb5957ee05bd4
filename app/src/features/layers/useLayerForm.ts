// The values of the form for a layer, their draft, and what saving them does.

import { newLayerSchema, type Layer, type Scope, type Trail } from '@travel-memory/core';
import { useState } from 'react';
import { toast } from '../../services/notices';
import { useForm } from '../../components/forms/useForm';
import { createLayer, editLayer, setCoverPicture } from '../../data/layers';
import { t } from '../../i18n';
import { useGo } from '../../navigation/routes';
import { messageOf } from '../../services/api';
import { settled, type Audience } from '../sharing';
import { usePickedCover, type PickedPicture } from './usePickedCover';
import { screenOf } from './words';

/** With `layer` the form edits it. Otherwise it makes a new one, inside `parent` if there is one. */
export type Subject = { kind: Scope['kind']; layer?: Layer | Trail; parent?: Layer };

/** What is left undefined has not been touched, so an old draft cannot undo a later change to it. */
type Values = {
  title: string;
  description: string;
  coverPhotoId?: string | null;
  audience?: Audience;
};

/** The layer is saved by now, so a failure must not keep the form open to make a second one. */
async function savePicture(scope: Scope, picture: PickedPicture) {
  try {
    await setCoverPicture(scope, picture.form);
  } catch (error) {
    toast(t('layers.cover.notSaved', { reason: messageOf(error) }), {
      label: t('common.retry'),
      onPress: () => savePicture(scope, picture),
    });
  }
}

export function useLayerForm({ kind, layer, parent }: Subject) {
  const go = useGo();
  const draft = `layer:${kind}:${layer?.id ?? `new:${parent?.id ?? ''}`}`;
  const [picture, setPicture] = usePickedCover(draft);
  const [initialValues] = useState<Values>({
    title: layer?.title ?? '',
    description: layer?.description ?? '',
  });

  const form = useForm({
    schema: newLayerSchema,
    initialValues,
    draft,
    async onSubmit(words, { audience, coverPhotoId }) {
      const sharing = audience && settled(audience);
      // The form may have opened on an old copy, so words that were left alone are not sent back.
      const reworded = (name: keyof typeof words) =>
        words[name] === initialValues[name] ? undefined : words[name];
      const edit = { title: reworded('title'), description: reworded('description'), coverPhotoId };
      const { id } = layer
        ? await editLayer({ kind, id: layer.id }, { ...edit, ...sharing })
        : await createLayer(kind, parent?.id ?? '', { ...words, ...sharing });
      if (picture) await savePicture({ kind, id }, picture);
      setPicture(undefined);
      if (layer) go.goBack();
      else go.replace(screenOf[kind], { id });
    },
  });

  return {
    form,
    picture,
    changed: form.dirty || !!picture,
    /** A picture from the device, the id of one of the layer's photos, or null for automatic. */
    chooseCover(choice: PickedPicture | string | null) {
      const fromDevice = typeof choice === 'object' && choice !== null;
      setPicture(fromDevice ? choice : undefined);
      void form.setFieldValue('coverPhotoId', fromDevice || !layer ? undefined : choice);
    },
    discard() {
      setPicture(undefined);
      form.resetForm();
    },
  };
}
