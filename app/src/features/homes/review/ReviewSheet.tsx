// A map as strangers will see it, with Hide beside each stop that could be someone's door.

import type { JourneyPhoto, TelltaleStop } from '@travel-memory/core';
import { useEffect, useEffectEvent, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { QueryState } from '../../../components/states/QueryState';
import { PreviewMap } from '../../map';
import { StopRow, type StopActions } from './StopRow';

export type Preview = { photos: JourneyPhoto[]; stops: TelltaleStop[] };

export type ReviewProps = {
  /** The button that goes ahead. */
  confirmLabel: string;
  /** Also called unasked when no photo has a place, since there is then nothing to check. */
  onConfirm: () => void;
  onDismiss: () => void;
};

type Props = ReviewProps &
  StopActions & {
    query: ComponentProps<typeof QueryState<Preview>>['query'];
    picture: (photoId: string) => ReactNode;
    busy?: boolean;
  };

export function ReviewSheet({ query, busy, confirmLabel, onConfirm, onDismiss, ...row }: Props) {
  const { t } = useTranslation();
  const placeless = query.data?.stops.length === 0;
  const goAhead = useEffectEvent(onConfirm);
  useEffect(() => {
    if (placeless) goAhead();
  }, [placeless]);

  return (
    <Sheet
      visible
      tall
      title={t('homes.review.title')}
      onDismiss={onDismiss}
      footer={
        <>
          <Button onPress={onDismiss}>{t('common.cancel')}</Button>
          <Button mode="contained" disabled={!query.data || busy} onPress={onConfirm}>
            {confirmLabel}
          </Button>
        </>
      }>
      <QueryState query={query}>
        {({ photos, stops }) => (
          <>
            <View style={styles.map}>
              <PreviewMap label={t('homes.review.map')} photos={photos} />
            </View>
            <ScrollView tabIndex={0} style={styles.stops}>
              <Text variant="bodyMedium" style={styles.about}>
                {t('homes.review.about')}
              </Text>
              <View role="list">
                {stops.map((stop, index) => (
                  <StopRow key={index} stop={stop} {...row} />
                ))}
              </View>
            </ScrollView>
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 160 },
  stops: { flexGrow: 0, maxHeight: '60%' },
  about: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
});
