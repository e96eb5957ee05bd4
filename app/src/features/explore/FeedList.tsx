// A feed's cards, in as many columns as fit, under the "New trails" pill.

import { useScrollToTop } from '@react-navigation/native';
import type { FeedCard } from '@travel-memory/core';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from 'react-native-paper';
import { RecyclingList } from '../../components/lists/RecyclingList';
import { Button } from '../../components/controls/Button';
import { contentWidths, RAIL_WIDTH, useWide } from '../../components/frame/layout';
import { useDrawDistance } from '../../components/lists/drawDistance';
import { QueryState } from '../../components/states/QueryState';
import { useColors } from '../../theme';
import { CardSkeletons } from './card/CardSkeletons';
import { JourneyCard } from './card/JourneyCard';
import { hasRoute } from './card/RouteStrip';
import { CARD_GAP, cardSizeFor } from './card/size';
import type { Feed } from './useFeed';

type Props = { feed: Feed; empty: ReactElement; header?: ReactElement };

/** In screens' heights from the end. */
const NEXT_PAGE_WITHIN = 4;

const idOf = (card: FeedCard) => card.id;
const shapeOf = (card: FeedCard) => (hasRoute(card) ? 'routed' : 'plain');

/** From the window, not from layout, so that the first frame already has the right size. */
function useCardSize() {
  const { left, right } = useSafeAreaInsets();
  const beside = left + right + (useWide() ? RAIL_WIDTH : 0);
  const width = Math.min(useWindowDimensions().width - beside, contentWidths.wide);
  return useMemo(() => cardSizeFor(width), [width]);
}

export function FeedList({ feed, empty, header }: Props) {
  const { list, pages, hasNewer, refresh, refreshing, lookAhead, loadMore } = feed;
  const { t } = useTranslation();
  const colors = useColors();
  const size = useCardSize();
  const drawDistance = useDrawDistance();
  const renderCard = useCallback(
    ({ item }: { item: FeedCard }) => <JourneyCard card={item} size={size} />,
    [size],
  );
  useScrollToTop(list);

  const footer = pages.isFetchNextPageError ? (
    <Button onPress={loadMore}>{t('common.retry')}</Button>
  ) : pages.hasNextPage ? (
    !pages.isPaused && <CardSkeletons size={size} rows={1} />
  ) : (
    <Text variant="bodyMedium" style={[styles.end, { color: colors.onSurfaceVariant }]}>
      {t('explore.end')}
    </Text>
  );

  const skeleton = (
    <View style={styles.waiting}>
      <CardSkeletons size={size} rows={3} />
    </View>
  );

  return (
    <QueryState query={pages} skeleton={skeleton}>
      {({ cards, headAt }) => (
        <>
          <RecyclingList
            // The list holds its place through any change, so a feed with a new head needs a new one.
            key={headAt}
            ref={list}
            testID="feed"
            data={cards}
            drawDistance={drawDistance}
            numColumns={size.columns}
            renderItem={renderCard}
            keyExtractor={idOf}
            getItemType={shapeOf}
            onEndReached={loadMore}
            onEndReachedThreshold={NEXT_PAGE_WITHIN}
            onViewableItemsChanged={({ viewableItems }) =>
              lookAhead(viewableItems.map(({ index }) => index ?? 0))
            }
            refreshing={refreshing}
            onRefresh={refresh}
            ListHeaderComponent={cards.length > 0 ? header : null}
            ListEmptyComponent={empty}
            ListFooterComponent={(cards.length > 0 && footer) || null}
            contentContainerStyle={[styles.content, cards.length === 0 && styles.empty]}
          />
          {hasNewer && (
            <View style={styles.pill} aria-live="polite">
              <Button
                mode="contained"
                icon="arrow-up"
                elevation={3}
                loading={refreshing}
                onPress={refresh}>
                {t('explore.newTrails')}
              </Button>
            </View>
          )}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: CARD_GAP, paddingHorizontal: CARD_GAP / 2 },
  empty: { flexGrow: 1 },
  waiting: { flex: 1, paddingTop: CARD_GAP, overflow: 'hidden' },
  end: { textAlign: 'center', paddingTop: 4, paddingBottom: 24 },
  pill: { position: 'absolute', top: 10, alignSelf: 'center' },
});
