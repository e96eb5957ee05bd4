// Shows who will see the new trail, and opens the choice. Public stands only once its map is checked.

import { pinOf } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { OutlinedButton } from '../../../components/controls/FilterButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { PickedReview, type PickedPhotos } from '../../homes';
import { audienceOf, levelIcons, VisibilityPicker, type Audience } from '../../sharing';
import { PhotoThumb } from '../thumbs';

type Props = PickedPhotos & { value: Audience; onChange: (value: Audience) => void };

export function AudienceButton({ value, onChange, ...picked }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [beforePublic, setBeforePublic] = useState(audienceOf());
  const [checkedIds, setCheckedIds] = useState(new Set<string>());
  const [title, level] = [t('sharing.whoCanSee'), t(`sharing.levels.${value.visibility}`)];
  const close = () => setOpen(false);
  // Photos that are picked later bring the map back.
  const reviewing =
    value.visibility === 'public' &&
    picked.photos.some((photo) => pinOf(photo) && !checkedIds.has(photo.id));

  function choose(next: Audience) {
    if (value.visibility !== 'public') setBeforePublic(value);
    setCheckedIds(new Set());
    onChange(next);
    if (next.visibility !== 'custom') close();
  }

  return (
    <>
      <OutlinedButton
        icon={levelIcons[value.visibility]}
        label={`${title}: ${level}`}
        onPress={() => setOpen(true)}>
        {level}
      </OutlinedButton>
      <Sheet
        visible={open && !reviewing}
        title={title}
        onDismiss={close}
        footer={
          value.visibility === 'custom' && (
            <Button mode="contained" onPress={close}>
              {t('common.done')}
            </Button>
          )
        }>
        <VisibilityPicker value={value} onChange={choose} />
      </Sheet>
      {reviewing && (
        <PickedReview
          {...picked}
          picture={(id) => <PhotoThumb id={id} />}
          confirmLabel={t('homes.review.choosePublic')}
          onConfirm={() => setCheckedIds(new Set(picked.photos.map(({ id }) => id)))}
          onDismiss={() => onChange(beforePublic)}
        />
      )}
    </>
  );
}
