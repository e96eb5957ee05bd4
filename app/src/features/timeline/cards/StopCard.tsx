// A stop or a walk as a card, and a ride as photos along the leg. Once opened, this is only the
// card's head: lines of photos and an end follow.

import type { StoryStop } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Tap } from '../../../components/controls/Tap';
import { t } from '../../../i18n';
import { ownDirection, TOUCH_SIZE, useColors } from '../../../theme';
import { timeLabel } from '../labels';
import { CARD_MARGIN, CARD_PADDING, CARD_RADIUS, PHOTO_GAP, useRowContext } from '../rowContext';
import type { RowOf } from '../rows';
import { Captions } from './Captions';
import { Mosaic } from './Mosaic';
import { DottedLine } from './Passage';
import { PhotoTile } from './PhotoTile';
import { StopBar } from './StopBar';
import { PILL_OVERHANG, TimePill } from './TimePill';

type Props = { row: RowOf<'stop'> };

function Ride({ row }: Props) {
  return (
    <View style={[styles.card, styles.ride]}>
      <StopBar row={row} />
      <View style={styles.alongLeg}>
        <DottedLine />
        <Mosaic stop={row.entry} />
      </View>
      <View style={styles.besideLeg}>
        <Captions stop={row.entry} />
      </View>
    </View>
  );
}

export function StopCard({ row }: Props) {
  const colors = useColors();
  const { entry: stop, open } = row;
  if (stop.kind === 'ride' && !open) return <Ride row={row} />;
  const [arrival, departure] = [timeLabel(stop.shown[0]!), timeLabel(stop.shown.at(-1)!)];
  const stayed = !open && departure !== arrival;
  return (
    <View
      style={[
        styles.card,
        styles.top,
        open ? styles.belowPill : styles.bottom,
        stayed && styles.abovePill,
        { backgroundColor: colors.stop },
      ]}>
      {!open && <Mosaic stop={stop} />}
      <TimePill time={arrival} edge="top" />
      <StopBar row={row} />
      {!open && <Captions stop={stop} />}
      {stayed && <TimePill time={departure} edge="bottom" />}
    </View>
  );
}

/** A line of an opened stop: square photos, or one photo beside its caption. */
export function StopLine({ photos }: Pick<RowOf<'photos'>, 'photos'>) {
  const colors = useColors();
  const { photosWidth, columns } = useRowContext();
  const pitch = (photosWidth + PHOTO_GAP) / columns;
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

export function StopEnd({ stop }: { stop: StoryStop }) {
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
      <TimePill time={timeLabel(stop.shown.at(-1)!)} edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN },
  top: {
    marginTop: PILL_OVERHANG + 7,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  bottom: {
    marginBottom: 2,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  belowPill: { paddingTop: 8 },
  abovePill: { marginBottom: PILL_OVERHANG + 2, paddingBottom: 8 },
  ride: { marginBottom: 4 },
  alongLeg: { flexDirection: 'row', marginBottom: 4 },
  besideLeg: { marginLeft: TOUCH_SIZE - CARD_PADDING },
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
