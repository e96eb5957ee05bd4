// The viewer's layout. On a phone the controls lie over the photo; on a wide screen, beside it.

import { mayEditPhoto, type Outline } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/Button';
import { useWide } from '../../components/frame/layout';
import { useAccount } from '../../services/api';
import { TOUCH_SIZE, useColors } from '../../theme';
import { useCorrections } from '../corrections';
import { Filmstrip } from './Filmstrip';
import { PhotoFacts } from './PhotoFacts';
import { Stage } from './Stage';
import type { Position } from './usePosition';
import { ViewerBar } from './ViewerBar';

type Props = { outline: Outline; position: Position; onShowOnMap: () => void; onClose: () => void };

const PANEL = { width: 340, share: 0.4 };
/** Half a line shows that there is more to scroll to. */
const CAPTION_OVER_PHOTO = 3.5 * 24;
const PADDING = 16;
const ROOM_FOR_FILMSTRIP = 560;

function Arrows({
  position: { photos, index, goTo },
  width,
}: {
  position: Position;
  width: number;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const arrows = [
    { to: index - 1, icon: 'chevron-left', label: t('viewer.previous'), left: PADDING },
    {
      to: index + 1,
      icon: 'chevron-right',
      label: t('viewer.next'),
      left: width - PADDING - TOUCH_SIZE,
    },
  ];
  return arrows
    .filter(({ to }) => to in photos)
    .map(({ to, left, ...arrow }) => (
      <View key={arrow.icon} style={[styles.arrow, { left }]}>
        <IconButton
          {...arrow}
          iconColor={colors.onOverlay}
          containerColor={colors.overlay}
          onPress={() => goTo(to)}
        />
      </View>
    ));
}

export function PhotoPager({ outline, position, onShowOnMap, onClose }: Props) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const userId = useAccount().id;
  const corrections = useCorrections(outline.trail.id);
  const [controls, setControls] = useState(true);
  const beside = useWide() || width > height;

  const { photo } = position;
  const editable = mayEditPhoto(userId, outline.trail, photo);
  const panelWidth = Math.min(PANEL.width, width * PANEL.share);
  const stageWidth = beside && controls ? width - panelWidth - right : width;
  const ground = { backgroundColor: colors.overlay, paddingRight: right };
  const frame = beside ? { left: stageWidth } : { paddingLeft: left };

  return (
    <>
      <Stage
        position={position}
        size={{ width: stageWidth, height }}
        onTap={() => setControls(!controls)}
        onClose={onClose}
      />
      {controls && beside && <Arrows position={position} width={stageWidth} />}
      {controls && (
        <View style={[StyleSheet.absoluteFill, styles.controls, frame]}>
          <View style={[ground, { paddingTop: top }]}>
            <ViewerBar
              outline={outline}
              position={position}
              onEdit={editable ? () => corrections.open([photo.id]) : undefined}
              onClose={onClose}
            />
          </View>
          <View style={[ground, beside && styles.grow, { paddingBottom: bottom }]}>
            <View style={[styles.details, beside && styles.grow]}>
              <PhotoFacts
                trailId={outline.trail.id}
                photo={photo}
                uploader={outline.people.find(({ id }) => id === photo.uploaderId)}
                captionHeight={beside ? height * 0.25 : CAPTION_OVER_PHOTO}
                onShowOnMap={onShowOnMap}
                onCaption={editable ? () => corrections.open([photo.id], 'caption') : undefined}
              />
              {height >= ROOM_FOR_FILMSTRIP && (
                <Filmstrip
                  position={position}
                  width={(beside ? panelWidth : width) - 2 * PADDING}
                  rows={beside ? Math.floor(height / 220) : 1}
                />
              )}
            </View>
          </View>
        </View>
      )}
      {corrections.element}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  details: {
    paddingHorizontal: PADDING,
    paddingVertical: 12,
    gap: 4,
    justifyContent: 'space-between',
  },
  grow: { flex: 1 },
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_SIZE / 2 },
});
