// A trail's heart and like count.

import type { Trail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { useLike } from '../../data/likes';
import { useColors } from '../../theme';
import { CountButton } from './CountButton';

type Props = { trail: Trail };

export function LikeButton({ trail }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { liked, count, toggle } = useLike(trail);
  return (
    <CountButton
      icon={liked ? 'heart' : 'heart-outline'}
      color={liked ? colors.like : undefined}
      count={count}
      label={t(liked ? 'explore.unlike' : 'explore.like', { count })}
      onPress={toggle}
    />
  );
}
