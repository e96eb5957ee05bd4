// Chooses a position, by the name of a town, stop or landmark, a tap on the map, or pasted coordinates.

import { placeKey, type LatLng, type NamedSpot, type Place } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { List, Text } from 'react-native-paper';
import { joined } from '../../services/format';
import { Button } from '../../components/controls/Button';
import { SearchField } from '../../components/forms/SearchField';
import { Sheet } from '../../components/overlays/Sheet';
import { usePlaceNear, usePlaceSearch, useSpotSearch } from '../../data/maps';
import { messageOf } from '../../services/api';
import { spotLabel } from '../../services/placeLabel';
import { useColors } from '../../theme';
import { TOWN_ZOOM, WORLD } from './framing';
import { MapFrame } from './MapFrame';
import { plotOf } from './plot';
import { createCursor } from './replay/useReplay';
import { parsePosition, positionLabel } from './position';
import { useCamera } from './useCamera';
import { spotIcons, whereIs } from './words';

type Props = {
  visible: boolean;
  /** Where the map starts. */
  near?: LatLng | null;
  /** A town is not close enough: picking one only takes the map there. */
  exact?: boolean;
  onPick: (at: LatLng, place: Place | null) => void;
  onDismiss: () => void;
};

const NO_ROUTE = plotOf([]);
const SHORTEST_SEARCH = 2;

function Picker({ near, exact, onPick, onDismiss }: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const [start] = useState(
    near ? { centre: { lat: near.lat, lng: near.lng }, zoom: TOWN_ZOOM } : WORLD,
  );
  const camera = useCamera(NO_ROUTE, start);
  const [cursor] = useState(createCursor);
  const [text, setText] = useState('');
  const [choice, setChoice] = useState<{ at: LatLng; town?: Place; spot?: string }>();
  /** Stops and landmarks are looked for around the last place that was chosen. */
  const [around, setAround] = useState(near ? start.centre : undefined);
  const typed = parsePosition(text);
  const searching = !typed && text.trim().length >= SHORTEST_SEARCH;
  const search = usePlaceSearch(searching ? text.trim() : '');
  const spots = useSpotSearch(searching ? text.trim() : '', around).data?.items ?? [];
  const named = usePlaceNear(choice?.town ? undefined : choice?.at);
  const place = choice?.town ?? named.data?.place ?? null;
  const towns = search.data?.items;

  function choose({ lat, lng }: LatLng, town?: Place, spot?: string) {
    setAround({ lat, lng });
    Keyboard.dismiss();
    setText('');
    const at = exact && town ? null : { lat, lng };
    setChoice(at ? { at, town, spot } : undefined);
    cursor.setState({ at });
    if (town) camera.steer.go({ centre: { lat, lng }, zoom: TOWN_ZOOM });
  }

  function chooseExact({ lat, lng, name }: LatLng & Partial<NamedSpot>) {
    choose({ lat, lng }, undefined, name);
    camera.steer.go({ centre: { lat, lng }, zoom: TOWN_ZOOM });
  }

  const position = choice && positionLabel(choice.at);
  const footer = (
    <>
      <View aria-live="polite" style={styles.choice}>
        <Text variant={choice ? 'titleSmall' : 'bodyMedium'} numberOfLines={2}>
          {spotLabel({ stopName: choice?.spot, place }) ||
            (position ?? t(exact ? 'map.picker.exactHint' : 'map.picker.hint'))}
        </Text>
        {place && (
          <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
            {joined([whereIs(place), !choice?.town && position])}
          </Text>
        )}
      </View>
      <Button
        mode="contained"
        disabled={!choice}
        onPress={() => choice && onPick(choice.at, place)}>
        {t('map.picker.use')}
      </Button>
    </>
  );

  return (
    <Sheet visible tall title={t('map.picker.title')} footer={footer} onDismiss={onDismiss}>
      <SearchField
        value={text}
        label={t('map.picker.search')}
        onChange={setText}
        onSubmit={() => {
          if (typed) chooseExact(typed);
          else if (searching && !search.isPlaceholderData && towns?.[0]) choose(towns[0], towns[0]);
          else if (searching && towns?.length === 0 && spots[0]) chooseExact(spots[0]);
        }}
        style={styles.search}
      />
      <View style={styles.fill}>
        <MapFrame
          label={t('map.picker.label')}
          plot={NO_ROUTE}
          camera={camera}
          cursor={cursor}
          zoomButtons
          onPressGround={choose}
        />
        {typed && (
          <List.Item
            role="button"
            title={positionLabel(typed)}
            style={[styles.results, { backgroundColor: colors.elevation.level1 }]}
            onPress={() => chooseExact(typed)}
          />
        )}
        {searching && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[styles.results, { backgroundColor: colors.elevation.level1 }]}>
            {towns?.map((town) => (
              <List.Item
                key={placeKey(town)}
                role="button"
                title={town.name}
                description={whereIs(town)}
                onPress={() => choose(town, town)}
              />
            ))}
            {spots.map((spot) => (
              <List.Item
                key={spot.name}
                role="button"
                title={spot.name}
                description={t(`map.spotSources.${spot.source}`)}
                right={(props) => <List.Icon {...props} icon={spotIcons[spot.source]} />}
                onPress={() => chooseExact(spot)}
              />
            ))}
            {(search.error ?? (towns?.length === 0 && spots.length === 0)) && (
              <Text style={styles.note}>
                {search.error ? messageOf(search.error) : t('map.picker.nothing')}
              </Text>
            )}
          </ScrollView>
        )}
      </View>
    </Sheet>
  );
}

/** Starts afresh each time that it is shown. */
export const PlacePicker = ({ visible, ...props }: Props) => visible && <Picker {...props} />;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: 12, marginBottom: 12 },
  results: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '100%' },
  note: { padding: 16, paddingTop: 4 },
  choice: { flex: 1, justifyContent: 'center', paddingLeft: 4 },
});
