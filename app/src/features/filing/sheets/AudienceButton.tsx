// Shows who will see the new trail, and opens the choice.

import type { ProposalPhoto } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { OutlinedButton } from '../../../components/controls/FilterButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { levelIcons, VisibilityPicker, type Audience } from '../../sharing';

type Props = {
  value: Audience;
  onChange: (value: Audience) => void;
  photos?: ProposalPhoto[];
  /** The picked photos whose place is to be hidden from their upload on. */
  hiddenIds?: string[];
  onHiddenChange?: (hiddenIds: string[]) => void;
};

export function AudienceButton({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [title, level] = [t('sharing.whoCanSee'), t(`sharing.levels.${value.visibility}`)];
  const close = () => setOpen(false);

  function choose(next: Audience) {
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
        visible={open}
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
    </>
  );
}
