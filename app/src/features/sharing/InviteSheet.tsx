// Picks people whom the owner follows, and invites them all.

import { limits } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { toast } from '../../services/notices';
import { useAction } from '../../data/action';
import { invite, type SharedScope } from '../../data/invites';
import { PeopleSheet } from './PeopleSheet';
import type { Standing } from './standing';

type Props = { scope: SharedScope; standings: Standing[]; onDismiss: () => void };

export function InviteSheet({ scope, standings, onDismiss }: Props) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<string[]>([]);
  const seated = new Map(
    standings.filter(({ complete }) => complete).map((each) => [each.person.id, each.description]),
  );
  // After a failure part of the way, those who were invited drop out of the choice.
  const chosen = picked.filter((id) => !seated.has(id));
  const send = useAction({
    mutationFn: (userIds: string[]) => invite(scope, userIds),
    onSuccess(_, { length: count }) {
      onDismiss();
      toast(t('sharing.coEditors.sent', { count }));
    },
  });

  return (
    <PeopleSheet
      title={t('sharing.coEditors.invite')}
      among="followed"
      chosen={chosen}
      most={limits.editorsPerAlbum - seated.size}
      obstacleOf={({ id }) => seated.get(id)}
      onChange={setPicked}
      onDismiss={onDismiss}
      footer={
        <Button
          mode="contained"
          loading={send.isPending}
          disabled={chosen.length === 0 || send.isPending}
          onPress={() => send.run(chosen)}>
          {t('sharing.coEditors.send', { count: chosen.length })}
        </Button>
      }
    />
  );
}
