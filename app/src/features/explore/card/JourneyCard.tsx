// One trail in the feed: its cover, its route, its figures and its reactions.

import type { FeedCard } from '@travel-memory/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useGo } from '../../../navigation/routes';
import { useColors } from '../../../theme';
import { VisibilityBadge } from '../../sharing';
import { CommentsButton } from '../CommentsButton';
import { LikeButton } from '../LikeButton';
import { prefetchTrail } from '../useLookAhead';
import { CoverCaption } from './CoverCaption';
import { Highlights } from './Highlights';
import { hasRoute, RouteStrip } from './RouteStrip';
import { CARD_GAP, CARD_RADIUS, FOOTER_HEIGHT, ROUTE_HEIGHT, type CardSize } from './size';
import { useCardText } from './useCardText';

type Props = { card: FeedCard; size: CardSize };

export const JourneyCard = memo(function JourneyCard({
  card,
  size: { width, coverHeight },
}: Props) {
  const colors = useColors();
  const go = useGo();
  const { dates, figures } = useCardText(card);
  const routed = hasRoute(card);
  function open() {
    // It travels while the trail's screen is drawn.
    void prefetchTrail(card.id);
    go.push('Trail', { id: card.id });
  }

  return (
    <View
      role="article"
      aria-label={card.title}
      style={[styles.card, { width, backgroundColor: colors.elevation.level2 }]}>
      <View>
        <Highlights
          card={card}
          width={width}
          height={coverHeight + (routed ? 0 : ROUTE_HEIGHT)}
          onOpen={open}
        />
        <CoverCaption card={card} dates={dates} withDescription={!routed} onOpen={open} />
        {card.visibility === 'friends' && (
          <View style={styles.badge}>
            <VisibilityBadge visibility={card.visibility} />
          </View>
        )}
      </View>
      {routed && <RouteStrip card={card} />}
      <View style={styles.footer}>
        <Text
          variant="bodySmall"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.figures, { color: colors.onSurfaceVariant }]}>
          {figures}
        </Text>
        <CommentsButton trail={card} />
        <LikeButton trail={card} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    marginBottom: CARD_GAP,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: 10, right: 10, pointerEvents: 'none' },
  footer: {
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 6,
  },
  figures: { flex: 1, fontSize: 13, letterSpacing: 0 },
});
