// Renames a proposed album or sub-trail.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { titleError, TitleInput } from '../TitleInput';

type Props = { title: string; onSave: (title: string) => void; onDismiss: () => void };

export function RenameSheet({ title, onSave, onDismiss }: Props) {
  const { t } = useTranslation();
  const [value, setValue] = useState(title);
  const valid = !titleError(value);
  const save = () => valid && onSave(value);
  return (
    <Sheet
      visible
      title={t('filing.edit.renameNamed', { title })}
      onDismiss={onDismiss}
      footer={
        <Button mode="contained" disabled={!valid} onPress={save}>
          {t('common.save')}
        </Button>
      }>
      <TitleInput autoFocus value={value} onChange={setValue} onSubmitEditing={save} />
      <Text variant="bodySmall">{t('filing.edit.renameHint')}</Text>
    </Sheet>
  );
}
