// One photo in the grid, with its uploader's badge and, while selecting, its tick.

import type { JourneyPhoto, Person } from '@travel-memory/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/pictures/Avatar';
import { formatTime } from '../../services/format';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import { Tap } from '../../components/controls/Tap';
import { Tick } from '../../components/controls/Tick';
import { t } from '../../i18n';
import { gridItem } from '../../services/keyboard';
import { useColors } from '../../theme';

type Props = {
  photo: JourneyPhoto;
  uploader?: Person;
  /** Undefined outside selection. `locked` is someone else's photo, which the user may not change. */
  state?: 'selected' | 'unselected' | 'locked';
  onOpen: (photo: JourneyPhoto) => void;
  /** Left out for a photo that cannot be selected. */
  onToggle?: (photo: JourneyPhoto, extend?: boolean) => void;
};

export const PhotoTile = memo(function PhotoTile({
  photo,
  uploader,
  state,
  onOpen,
  onToggle,
}: Props) {
  const colors = useColors();
  const selected = state === 'selected';
  const label = t('album.photo', {
    name: uploader?.displayName ?? t('album.someone'),
    time: formatTime(photo.takenAt, photo.utcOffsetMinutes),
  });
  return (
    <Tap
      label={photo.caption ? `${label}: ${photo.caption}` : label}
      {...gridItem}
      {...(state && { role: 'checkbox', 'aria-checked': selected })}
      disabled={state === 'locked'}
      onPress={(event) => {
        const extend = 'shiftKey' in event && event.shiftKey === true;
        if (onToggle && (state || extend)) onToggle(photo, extend);
        else onOpen(photo);
      }}
      onLongPress={onToggle && (() => onToggle(photo))}
      style={[
        styles.tile,
        state === 'locked' && styles.locked,
        selected && [styles.selected, { backgroundColor: colors.primaryContainer }],
      ]}>
      <Picture
        path={photoPath(photo.id, 'thumb')}
        color={photo.color}
        loading="eager"
        style={[styles.tile, selected && styles.inset]}
      />
      {uploader && (
        <Avatar
          person={uploader}
          label={uploader.displayName}
          size={24}
          ring
          style={styles.badge}
        />
      )}
      {state && state !== 'locked' && <Tick checked={selected} />}
    </Tap>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1 },
  locked: { opacity: 0.35 },
  selected: { padding: 10 },
  inset: { borderRadius: 10 },
  badge: { position: 'absolute', right: 5, bottom: 5 },
});
