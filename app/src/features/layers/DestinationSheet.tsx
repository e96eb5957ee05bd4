// Asks where something should go: one of a trail's sub-trails, or one of its albums.

import type { Album, SubTrail } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { RecyclingList } from '../../components/lists/RecyclingList';
import { Sheet } from '../../components/overlays/Sheet';
import { useColors } from '../../theme';
import { LayerLine } from './LayerLine';

type Props<Choice> = {
  title: string;
  choices: Choice[];
  /** Albums are listed under the names of these. */
  subTrails?: SubTrail[];
  onPick: (choice: Choice) => void;
  onDismiss: () => void;
};

/** Up to this many fit a sheet that is only as tall as its rows. */
const FEW = 12;

export function DestinationSheet<Choice extends Album | SubTrail>({
  choices,
  subTrails,
  onPick,
  ...sheet
}: Props<Choice>) {
  const colors = useColors();
  const parentOf = (choice?: Choice) =>
    choice && 'subTrailId' in choice ? choice.subTrailId : undefined;

  const row = (choice: Choice, index: number) => {
    const parentId = parentOf(choice);
    const heading =
      parentId !== parentOf(choices[index - 1]) && subTrails?.find(({ id }) => id === parentId);
    return (
      <View key={choice.id}>
        {heading && (
          <Text
            variant="labelLarge"
            numberOfLines={1}
            style={[styles.heading, { color: colors.onSurfaceVariant }]}>
            {heading.title}
          </Text>
        )}
        <TouchableRipple
          borderless
          role="button"
          style={styles.row}
          onPress={() => {
            sheet.onDismiss();
            onPick(choice);
          }}>
          <LayerLine layer={choice} />
        </TouchableRipple>
      </View>
    );
  };

  return (
    <Sheet visible tall={choices.length > FEW} {...sheet}>
      {choices.length > FEW ? (
        <RecyclingList
          data={choices}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => row(item, index)}
        />
      ) : (
        <View>{choices.map(row)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 16 },
  heading: { paddingTop: 8, paddingBottom: 2 },
  row: { flexDirection: 'row', paddingVertical: 8, borderRadius: 10 },
});
