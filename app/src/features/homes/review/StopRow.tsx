// A stop to check before strangers see it: why it is listed, what they would see, and Hide.

import type { TelltaleStop } from '@travel-memory/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from 'react-native-paper';
import { joined } from '../../../services/format';
import { useColors } from '../../../theme';
import { ReasonRow } from '../ReasonRow';
import { nameOf } from '../words';

export type StopActions = {
  onHide: (stop: TelltaleStop) => unknown;
  /** For a stop whose hiding has not taken effect yet. */
  undoFor?: (stop: TelltaleStop) => (() => void) | undefined;
};

type Props = StopActions & { stop: TelltaleStop; picture: (photoId: string) => ReactNode };

export function StopRow({ stop, picture, onHide, undoFor }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { placeHidden, photoIds, othersCount } = stop;
  const why = joined(
    stop.reasons.map((reason) => t(`homes.review.reasons.${reason}`, { count: stop.days })),
  );
  const spokenAs = { stop: joined([nameOf(stop), why], ', ') };
  const button = (name: 'hide' | 'undo', onPress?: false | (() => unknown)) =>
    onPress
      ? {
          label: t(`homes.review.${name}`),
          spoken: t(`homes.review.${name}Label`, spokenAs),
          onPress,
        }
      : undefined;
  const [photoId] = photoIds;

  return (
    <ReasonRow
      leading={photoId && picture(photoId)}
      title={nameOf(stop)}
      reasons={[
        why,
        placeHidden && t(stop.lat === null ? 'homes.review.nowhere' : 'homes.review.hidden'),
        !placeHidden && !!photoId && t('homes.review.exact', { count: photoIds.length }),
        !placeHidden && othersCount > 0 && t('homes.review.others', { count: othersCount }),
      ]}
      action={
        placeHidden
          ? button('undo', undoFor?.(stop))
          : button('hide', !!photoId && (() => onHide(stop)))
      }
      mark={placeHidden && <Icon source="lock" size={22} color={colors.primary} />}
    />
  );
}
