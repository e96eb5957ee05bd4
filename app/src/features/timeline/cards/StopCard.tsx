// A stop as a card. Once opened, this is only the card's head: lines of photos and an end follow.

import type { StoryStop } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { PopupMenu } from '../../../components/controls/PopupMenu';
import { IconTap, Tap } from '../../../components/controls/Tap';
import { t } from '../../../i18n';
import { ownDirection, TOUCH_SIZE, useColors } from '../../../theme';
import { stopDetail, stopTitle, timeLabel } from '../labels';
import { CARD_MARGIN, CARD_PADDING, PHOTO_GAP, useRowContext } from '../rowContext';
import type { RowOf } from '../rows';
import { Mosaic } from './Mosaic';
import { PhotoTile } from './PhotoTile';
import { PILL_OVERHANG, TimePill } from './TimePill';

type Props = { stop: StoryStop; open: boolean };

const RADIUS = 16;

function iconOf({ placeHidden, centre }: StoryStop) {
  if (placeHidden) return 'lock';
  return centre ? 'map-marker' : 'clock-outline';
}

export function StopCard({ stop, open }: Props) {
  const colors = useColors();
  const { showOnMap, setOpen, menuOf } = useRowContext();
  const title = stopTitle(stop);
  const [arrival, departure] = [timeLabel(stop.first), timeLabel(stop.last)];
  const stayed = !open && departure !== arrival;
  const menu = menuOf(stop);
  const menuLabel = t('timeline.stopMenu', { stop: title });
  return (
    <View
      style={[
        styles.card,
        styles.top,
        !open && styles.bottom,
        stayed && styles.abovePill,
        { backgroundColor: colors.stop },
      ]}>
      <TimePill time={arrival} edge="top" />
      <View style={styles.head}>
        <Icon source={iconOf(stop)} size={22} color={colors.primary} />
        <View style={styles.titles}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="bodySmall" style={[styles.detail, { color: colors.onSurfaceVariant }]}>
            {stopDetail(stop)}
          </Text>
        </View>
        {open && (
          <IconTap
            icon="unfold-less-horizontal"
            label={t('timeline.showFewer')}
            onPress={() => setOpen(stop, false)}
          />
        )}
        {stop.centre && (
          <IconTap
            icon="map-outline"
            label={t('timeline.showStopOnMap', { stop: title })}
            onPress={() => showOnMap(stop)}
          />
        )}
        {menu.length > 0 && (
          <PopupMenu
            label={menuLabel}
            items={menu}
            anchor={(show) => <IconTap icon="dots-vertical" label={menuLabel} onPress={show} />}
          />
        )}
      </View>
      {!open && <Mosaic stop={stop} />}
      {stayed && <TimePill time={departure} edge="bottom" />}
    </View>
  );
}

/** A line of an opened stop: square photos, or one photo beside its caption. */
export function StopLine({ photos }: Pick<RowOf<'photos'>, 'photos'>) {
  const colors = useColors();
  const { photosWidth, columns } = useRowContext();
  const pitch = Math.floor((photosWidth + PHOTO_GAP) / columns);
  const side = pitch - PHOTO_GAP;
  const caption = photos[0]?.caption;
  return (
    <View style={[styles.card, { backgroundColor: colors.stop }]}>
      <View style={[styles.line, { minHeight: pitch }]}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={index}
            photo={photo}
            frame={{ left: index * pitch, top: 0, width: side, height: side }}
            showTime
          />
        ))}
        {!!caption && (
          <Text variant="bodyMedium" style={[styles.caption, ownDirection, { marginLeft: pitch }]}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

export function StopEnd({ stop }: Pick<Props, 'stop'>) {
  const colors = useColors();
  const { setOpen } = useRowContext();
  const label = t('timeline.showFewer');
  return (
    <View style={[styles.card, styles.bottom, styles.abovePill, { backgroundColor: colors.stop }]}>
      <Tap label={label} onPress={() => setOpen(stop, false)} style={styles.fewer}>
        <Icon source="chevron-up" size={20} color={colors.onPrimaryContainer} />
        <Text variant="labelLarge" style={{ color: colors.onPrimaryContainer }}>
          {label}
        </Text>
      </Tap>
      <TimePill time={timeLabel(stop.last)} edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN, paddingHorizontal: CARD_PADDING },
  top: {
    marginTop: PILL_OVERHANG + 2,
    paddingTop: 10,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  bottom: {
    marginBottom: 2,
    paddingBottom: CARD_PADDING,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  abovePill: { marginBottom: PILL_OVERHANG + 2, paddingBottom: PILL_OVERHANG + 6 },
  head: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 4,
  },
  titles: { flex: 1, marginLeft: 8 },
  title: { lineHeight: 21, letterSpacing: 0 },
  detail: { letterSpacing: 0.1 },
  line: { justifyContent: 'center' },
  caption: { padding: 8, letterSpacing: 0.1 },
  fewer: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
