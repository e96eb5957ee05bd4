// A trail's comment count, which opens the thread.

import type { Trail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/routes';
import { CountButton } from './CountButton';

type Props = { trail: Trail };

export function CommentsButton({ trail: { id, commentCount: count } }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <CountButton
      icon="comment-outline"
      count={count}
      label={t('explore.comments', { count })}
      onPress={() => go.push('Comments', { id })}
    />
  );
}
