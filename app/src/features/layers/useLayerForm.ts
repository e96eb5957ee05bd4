// The values of the form for a layer, their draft, and what saving them does.

import {
  newLayerSchema,
  type Layer,
  type Scope,
  type Trail,
  type TrailEdit,
} from '@travel-memory/core';
import { useState } from 'react';
import { toast } from '../../services/notices';
import { useForm } from '../../components/forms/useForm';
import { editLayer, setCoverPicture } from '../../data/layers';
import { t } from '../../i18n';
import { useGo } from '../../navigation/routes';
import { hasStatus, messageOf } from '../../services/api';
import { audienceOf, settled, type Audience } from '../sharing';
import { cancelUnanswered, createOnce } from './newLayer';
import { usePickedCover, type PickedPicture } from './usePickedCover';
import { screenOf } from './words';

/** With `layer` the form edits it. Otherwise it makes a new one, inside `parent` if there is one. */
export type Subject = { kind: Scope['kind']; layer?: Layer | Trail; parent?: Layer };

type Values = {
  title: string;
  description: string;
  /** Undefined until a cover is chosen. */
  coverPhotoId?: string | null;
  audience: Audience;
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
  const [pictureOnOpening] = useState(picture);
  const initialValues: Values = {
    title: layer?.title ?? '',
    description: layer?.description ?? '',
    audience: audienceOf(layer && 'visibility' in layer ? layer : undefined),
  };

  async function edit(id: string, changes: TrailEdit): Promise<Layer> {
    try {
      return await editLayer({ kind, id }, changes);
    } catch (error) {
      if (!changes.coverPhotoId || !hasStatus(error, 404)) throw error;
      // A photo that has gone since it was chosen must not keep the rest from being saved.
      const saved = await editLayer({ kind, id }, { ...changes, coverPhotoId: undefined });
      toast(t('layers.cover.photoGone'));
      return saved;
    }
  }

  const form = useForm({
    schema: newLayerSchema,
    initialValues,
    draft,
    async onSubmit(words, { audience, ...changes }) {
      const sharing = audience && settled(audience);
      const create = () => createOnce({ kind, parent }, { ...words, ...sharing });
      const { id } = await (layer ? edit(layer.id, { ...changes, ...sharing }) : create());
      if (picture) await savePicture({ kind, id }, picture);
      setPicture(undefined);
      return id;
    },
    onDone: (id) => (layer ? go.goBack() : go.replace(screenOf[kind], { id })),
  });

  return {
    form,
    picture,
    changed: form.dirty || !!picture,
    restored: form.restored || (!!picture && picture === pictureOnOpening),
    /** A picture from the device, the id of one of the layer's photos, or null for automatic. */
    chooseCover(choice: PickedPicture | string | null) {
      const fromDevice = typeof choice === 'object' && choice !== null;
      setPicture(fromDevice ? choice : undefined);
      void form.setFieldValue('coverPhotoId', fromDevice || !layer ? undefined : choice);
    },
    discard() {
      setPicture(undefined);
      form.resetForm();
      if (!layer) void cancelUnanswered({ kind, parent });
    },
  };
}
