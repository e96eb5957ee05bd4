// Tells the owner who can see their trail, with a way to change it. Nobody else gets it.

import { hasCoEditors, type Trail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { InlineNotice } from '../../components/states/InlineNotice';
import { useOutline } from '../../data/outline';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { levelIcons } from './levels';

type Props = { trail: Trail };

export function AudienceNotice({ trail }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const me = useAccount();
  const outline = useOutline({ kind: 'trail', id: trail.id }).data;
  if (trail.ownerId !== me.id) return null;

  const count = trail.allowedUserIds?.length ?? 0;
  const level = trail.visibility === 'custom' && count === 0 ? 'private' : trail.visibility;
  const coEdited = outline && hasCoEditors(outline);
  return (
    <InlineNotice
      icon={levelIcons[level]}
      text={t(`sharing.audience.${level === 'private' && coEdited ? 'coEditors' : level}`, {
        count,
      })}
      action={{
        label: t('sharing.audience.change'),
        spoken: t('sharing.audience.changeLabel'),
        onPress: () => go.navigate('Visibility', { id: trail.id }),
      }}
    />
  );
}
