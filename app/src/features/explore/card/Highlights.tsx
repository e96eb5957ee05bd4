// A card's cover, with a few photos from across the trip to swipe to. Those load only once the
// reader shows interest.

import { useRecyclingState } from '@shopify/flash-list';
import type { FeedCard } from '@travel-memory/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/Button';
import { Cover } from '../../../components/pictures/Cover';
import { Picture } from '../../../components/pictures/Picture';
import { photoPath } from '../../../data/pictures';
import { isMetered } from '../../../services/api';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { CARD_RADIUS } from './size';

type Props = { card: FeedCard; width: number; height: number; onOpen: () => void };

export function Highlights({ card, width, height, onOpen }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const pager = useRef<ScrollView>(null);
  /** A tap focuses the cover too, and must leave the connection to the trail that it opens. */
  const touched = useRef(false);
  const [page, setPage] = useRecyclingState(0, [card.id]);
  const [interest, setInterest] = useRecyclingState<'none' | 'touch' | 'mouse'>(
    'none',
    [card.id],
    () => {
      if (page > 0) pager.current?.scrollTo({ x: 0, animated: false });
    },
  );
  const others = card.digest.highlights.filter(({ id }) => id !== card.cover?.id);
  const size = { width, height };
  const showInterest = (kind: 'touch' | 'mouse') => interest !== kind && setInterest(kind, true);

  const arrow = (step: 1 | -1) => (
    <IconButton
      icon={step > 0 ? 'chevron-right' : 'chevron-left'}
      label={t(step > 0 ? 'explore.next' : 'explore.previous')}
      iconColor={colors.onOverlay}
      containerColor={colors.overlay}
      onPress={() => pager.current?.scrollTo({ x: (page + step) * width })}
      style={[styles.arrow, step > 0 ? styles.next : styles.previous]}
    />
  );

  return (
    <View
      style={size}
      onPointerEnter={({ nativeEvent }) => {
        touched.current = nativeEvent.pointerType !== 'mouse';
        if (!touched.current) showInterest('mouse');
      }}
      onTouchMove={() => !isMetered() && showInterest('touch')}
      onPointerLeave={() => interest === 'mouse' && showInterest('touch')}>
      <ScrollView
        ref={pager}
        testID="highlights"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          const now = Math.round(nativeEvent.contentOffset.x / width);
          if (now !== page) setPage(now, true);
          if (interest === 'none' && nativeEvent.contentOffset.x > 0) showInterest('touch');
        }}>
        <Pressable
          role="link"
          aria-label={t('explore.open', { title: card.title })}
          onPress={onOpen}
          onFocus={() => !touched.current && showInterest('mouse')}
          style={styles.cover}>
          <Cover layer={card} size="card" style={size} />
        </Pressable>
        {others.map(({ id, color }, index) => (
          <View key={index} style={[size, { backgroundColor: color }]}>
            {interest !== 'none' && index <= page && (
              <Pressable aria-hidden tabIndex={-1} onPress={onOpen}>
                <Picture path={photoPath(id, 'card')} style={size} />
              </Pressable>
            )}
          </View>
        ))}
      </ScrollView>
      {others.length > 0 && (
        <View style={[styles.dots, { backgroundColor: colors.overlay }]}>
          {[card, ...others].map((_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: index === page ? colors.onOverlay : colors.outline },
              ]}
            />
          ))}
        </View>
      )}
      {interest === 'mouse' && page > 0 && arrow(-1)}
      {interest === 'mouse' && page < others.length && arrow(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  // So that the focus ring follows the card's corners.
  cover: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  dots: {
    position: 'absolute',
    top: 14,
    left: 14,
    flexDirection: 'row',
    gap: 4,
    padding: 5,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  dot: { width: 5, height: 5, borderRadius: 3 },
  arrow: { position: 'absolute', top: '42%', marginTop: -TOUCH_SIZE / 2 },
  previous: { left: 8 },
  next: { right: 8 },
});
