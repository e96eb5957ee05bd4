// Names the new album that some photos are split into.

import { limits, newLayerSchema, type Album, type JourneyPhoto } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { formatDay } from '../../services/format';
import { toast } from '../../services/notices';
import { Sheet } from '../../components/overlays/Sheet';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { splitAlbum } from '../../data/layers';
import { useGo } from '../../navigation/routes';
import { placeLabels } from '../../services/placeLabel';

type Props = { album: Album; photos: JourneyPhoto[]; onDone: () => void; onDismiss: () => void };

/** Their place, unless the album has that name already; then their day. */
function suggestedTitle(album: Album, photos: JourneyPhoto[]) {
  const [first] = photos;
  const place = placeLabels(photos).find((name) => name !== album.title);
  return place ?? (first ? formatDay(first.takenAt, first.utcOffsetMinutes) : '');
}

export function SplitSheet({ album, photos, onDone, onDismiss }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const count = photos.length;
  const form = useForm({
    schema: newLayerSchema,
    initialValues: { title: suggestedTitle(album, photos) },
    async onSubmit({ title }) {
      const { id } = await splitAlbum(album.id, {
        title,
        photoIds: photos.map((photo) => photo.id),
      });
      onDone();
      toast(t('album.move.done', { count, title }), {
        label: t('album.split.open'),
        onPress: () => go.push('Album', { id }),
      });
    },
  });

  return (
    <Sheet
      visible
      title={t('album.split.title', { count })}
      onDismiss={onDismiss}
      footer={
        <Button
          mode="contained"
          loading={form.isSubmitting}
          disabled={form.isSubmitting}
          onPress={form.submitForm}>
          {t('layers.create.album')}
        </Button>
      }>
      <TextField
        form={form}
        name="title"
        label={t('layers.form.title')}
        hint={t('album.split.hint')}
        limit={limits.titleMax}
        selectTextOnFocus
      />
    </Sheet>
  );
}
