// The photos that cannot be on the map, and the way to give them a place.

import type { JourneyPhoto } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RecyclingList } from '../../../components/lists/RecyclingList';
import { Button } from '../../../components/controls/Button';
import { OutlinedButton } from '../../../components/controls/FilterButton';
import { formatCount } from '../../../services/format';
import { useColors } from '../../../theme';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';

export type PlaceStep = 'setPlace' | 'suggestPlaces';

type Props = {
  photos: JourneyPhoto[];
  /** Those of them that this user may give a place. */
  editable: JourneyPhoto[];
  onOpen: (photo: JourneyPhoto) => void;
  onSetPlace: (photoIds: string[], step: PlaceStep) => void;
};

const TILE = 64;

export function NoLocation({ photos, editable, onOpen, onSetPlace }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);
  const ids = editable.map((photo) => photo.id);
  const picked = ids.filter((id) => chosen?.has(id));
  const allPicked = picked.length === ids.length;

  function toggle({ id }: JourneyPhoto) {
    const changed = new Set(chosen);
    if (!changed.delete(id)) changed.add(id);
    setChosen(changed);
  }
  function finish(photoIds: string[], step: PlaceStep = 'setPlace') {
    setChosen(null);
    onSetPlace(photoIds, step);
  }

  return (
    <View testID="no-location" style={styles.section}>
      <View style={styles.head}>
        <Text role="heading" variant="titleSmall">
          {t('map.noLocation.title')}
        </Text>
        <Text style={{ color: colors.onSurfaceVariant }}>{` · ${formatCount(photos.length)}`}</Text>
      </View>
      <View style={styles.row}>
        <View style={styles.strip}>
          <RecyclingList
            horizontal
            data={photos}
            keyExtractor={(photo) => photo.id}
            showsHorizontalScrollIndicator={false}
            renderItem={({ item }) => (
              <View style={styles.tile}>
                <PhotoTile photo={item} onPress={onOpen} />
              </View>
            )}
          />
        </View>
        {ids.length > 0 && (
          <OutlinedButton
            icon="map-marker-plus-outline"
            onPress={() => (ids.length > 1 ? setChosen(new Set()) : finish(ids))}>
            {t('map.noLocation.setPlace')}
          </OutlinedButton>
        )}
      </View>
      {chosen && (
        <PhotoSheet
          title={t('map.noLocation.choose')}
          photos={editable}
          chosen={chosen}
          onPress={toggle}
          onDismiss={() => setChosen(null)}
          footer={
            <>
              <Button onPress={() => setChosen(new Set(allPicked ? [] : ids))}>
                {t(allPicked ? 'map.noLocation.none' : 'map.noLocation.all')}
              </Button>
              <Button
                mode="contained"
                disabled={picked.length === 0}
                onPress={() => finish(picked)}>
                {t('map.noLocation.setPlaceFor', { count: picked.length })}
              </Button>
            </>
          }>
          <Button
            mode="outlined"
            icon="map-marker-question-outline"
            onPress={() => finish(ids, 'suggestPlaces')}
            style={styles.suggest}>
            {t('map.noLocation.suggest')}
          </Button>
        </PhotoSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 16, paddingVertical: 8, gap: 4 },
  head: { flexDirection: 'row', alignItems: 'baseline' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  strip: { flex: 1, height: TILE, marginLeft: -2 },
  suggest: { marginBottom: 8 },
  tile: { width: TILE },
});
