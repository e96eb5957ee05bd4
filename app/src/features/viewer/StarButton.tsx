// A star puts a photo first for covers, highlights and its stack.

import type { JourneyPhoto } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/Button';
import { useAction } from '../../data/action';
import { editPhoto } from '../../data/photos';
import { useColors } from '../../theme';

/** Give it the photo's id as its key, so that a star on its way stays with its photo. */
export function StarButton({ photo }: { photo: JourneyPhoto }) {
  const { t } = useTranslation();
  const [sent, setSent] = useState<boolean>();
  const star = useAction({
    mutationFn: (starred: boolean) => editPhoto(photo.id, { starred }),
    // Quick taps arrive in their order.
    scope: { id: `star ${photo.id}` },
    onMutate: setSent,
    onSettled: (_photo, _error, starred) => setSent((now) => (now === starred ? undefined : now)),
  });
  const starred = sent ?? !!photo.starred;
  return (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      iconColor={useColors().onOverlay}
      label={t(starred ? 'viewer.unstar' : 'viewer.star')}
      onPress={() => star.run(!starred)}
    />
  );
}
