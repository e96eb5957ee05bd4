// Picks one of a layer's photos as its cover.

import type { Scope } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecyclingList } from '../../components/lists/RecyclingList';
import { formatDateTime } from '../../services/format';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import { QueryState } from '../../components/states/QueryState';
import { Sheet } from '../../components/overlays/Sheet';
import { Tap } from '../../components/controls/Tap';
import { useJourney } from '../../data/journey';
import { gridItem } from '../../services/keyboard';

type Props = { scope: Scope; onPick: (photoId: string) => void; onDismiss: () => void };

export function CoverPhotoSheet({ scope, onPick, onDismiss }: Props) {
  const { t } = useTranslation();
  const journey = useJourney(scope);
  return (
    <Sheet visible tall title={t('layers.cover.choose')} onDismiss={onDismiss}>
      <QueryState query={journey}>
        {(photos) => (
          <RecyclingList
            data={photos}
            numColumns={3}
            renderItem={({ item: { id, color, takenAt, utcOffsetMinutes } }) => (
              <Tap
                label={t('layers.cover.photo', { time: formatDateTime(takenAt, utcOffsetMinutes) })}
                {...gridItem}
                style={styles.tile}
                onPress={() => {
                  onDismiss();
                  onPick(id);
                }}>
                <Picture path={photoPath(id, 'thumb')} color={color} style={styles.picture} />
              </Tap>
            )}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, padding: 1 },
  picture: { flex: 1 },
});
