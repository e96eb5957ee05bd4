// Narrows a timeline to one person or to the starred photos. It is offered only where it would.

import type { JourneyPhoto, Outline, StoryFilter } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutlinedButton } from '../../components/controls/FilterButton';
import { PopupMenu } from '../../components/controls/PopupMenu';
import { IconTap } from '../../components/controls/Tap';
import { t } from '../../i18n';

type Choice = { key: string; filter: StoryFilter; label: string; icon: string };

function choicesOf(people: Outline['people'], photos: JourneyPhoto[]): Choice[] {
  const uploaderIds = new Set(photos.map((photo) => photo.uploaderId));
  const uploaders = uploaderIds.size > 1 ? people.filter(({ id }) => uploaderIds.has(id)) : [];
  const starred: Choice = {
    key: 'starred',
    filter: 'starred',
    label: t('trail.filter.starred'),
    icon: 'star-outline',
  };
  return [
    ...(photos.some((photo) => photo.starred) ? [starred] : []),
    ...uploaders.map(({ id, displayName }) => ({
      key: id,
      filter: { personId: id },
      label: t('trail.filter.by', { name: displayName }),
      icon: 'account-outline',
    })),
  ];
}

/** A choice lapses with its last photo. */
export function useFilter(outline?: Outline, photos?: JourneyPhoto[]) {
  const [key, choose] = useState<string>();
  const people = outline?.people;
  const choices = useMemo(() => choicesOf(people ?? [], photos ?? []), [people, photos]);
  return { choices, chosen: choices.find((choice) => choice.key === key), choose };
}

type Props = ReturnType<typeof useFilter>;

export function FilterMenu({ choices, chosen, choose }: Props) {
  if (choices.length === 0) return null;
  const label = t('trail.filter.label');
  const all = { key: undefined, label: t('trail.filter.all'), icon: 'image-multiple-outline' };
  return (
    <PopupMenu
      label={label}
      items={[all, ...choices].map(({ key, label, icon }) => ({
        label,
        icon,
        checked: key === chosen?.key,
        onPress: () => choose(key),
      }))}
      anchor={(open) => <IconTap icon="filter-variant" label={label} onPress={open} />}
    />
  );
}

export function FilterChip({ chosen, choose }: Props) {
  if (!chosen) return null;
  return (
    <View style={styles.chip}>
      <OutlinedButton
        icon="close"
        label={t('trail.filter.clear', { filter: chosen.label })}
        onPress={() => choose(undefined)}>
        {chosen.label}
      </OutlinedButton>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', marginHorizontal: 16, marginTop: 4 },
});
