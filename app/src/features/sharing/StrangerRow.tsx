// Someone who cannot be invited until they are followed, with the button that does it.

import type { Person } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { PersonRow } from '../../components/lists/PersonRow';
import { useSetFollowing } from '../../data/people';

type Props = { person: Person };

export function StrangerRow({ person }: Props) {
  const { t } = useTranslation();
  const { run, isPending } = useSetFollowing(person.id);
  return (
    <PersonRow
      person={person}
      right={
        <Button
          compact
          accessibilityLabel={t('sharing.picker.followNamed', { name: person.displayName })}
          loading={isPending}
          onPress={() => run(true)}>
          {t('sharing.picker.follow')}
        </Button>
      }
    />
  );
}
