// A trail's sub-trails and albums, to put in order by dragging or from each row's menu.

import type { Outline } from '@travel-memory/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, FlatList, StyleSheet, View } from 'react-native';
import { PopupMenu, type MenuItem } from '../../../components/controls/PopupMenu';
import { useAction } from '../../../data/action';
import { queryClient } from '../../../data/client';
import { editLayer } from '../../../data/layers';
import { outlineQuery } from '../../../data/outline';
import { useColors } from '../../../theme';
import { useOwnerActions } from '../useOwnerActions';
import {
  CARD_GAP,
  ROW_HEIGHT,
  rowsOf,
  stepsOf,
  withMove,
  type Move,
  type Row,
} from './arrangement';
import { OrganiseRow } from './OrganiseRow';
import { useDrag } from './useDrag';

type Props = { outline: Outline };

function useMoveLayer(trailId: string) {
  const { queryKey } = outlineQuery({ kind: 'trail', id: trailId });
  return useAction({
    // Quick moves reach the server in the order in which they were made.
    scope: { id: `organise:${trailId}` },
    mutationFn: ({ kind, id, ...place }: Move) => editLayer({ kind, id }, place),
    onMutate(move) {
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (outline) => outline && withMove(outline, move));
    },
  }).run;
}

export function OrganiseList({ outline }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const rows = useMemo(() => rowsOf(outline), [outline]);
  const move = useMoveLayer(outline.trail.id);
  const actions = useOwnerActions(outline);
  const { list, dragged, rowTop, lineTop, areaProps, listProps, handleProps } = useDrag(rows, move);

  function menuOf(row: Row): (MenuItem | false | undefined)[] {
    const scope = { kind: row.kind, id: row.layer.id };
    const { up, down } = stepsOf(rows, row);
    return [
      up && { label: t('layers.organise.up'), icon: 'arrow-up', onPress: () => move(up) },
      down && { label: t('layers.organise.down'), icon: 'arrow-down', onPress: () => move(down) },
      ...actions.editItems(scope),
      actions.deleteItem(scope),
    ];
  }

  function layoutOf(index: number) {
    const gap = rows[index]?.kind === 'subTrail' ? CARD_GAP : 0;
    return { index, offset: (rows[index]?.top ?? 0) - gap, length: ROW_HEIGHT + gap };
  }

  return (
    <View style={styles.area} {...areaProps}>
      <FlatList
        ref={list}
        {...listProps}
        data={rows}
        initialNumToRender={16}
        keyExtractor={({ layer }) => layer.id}
        getItemLayout={(_, index) => layoutOf(index)}
        contentContainerStyle={styles.list}
        renderItem={({ item: row }) => (
          <OrganiseRow
            row={row}
            faded={row.layer.id === dragged?.layer.id}
            handleProps={handleProps(row)}
            style={[
              row.kind === 'subTrail' && styles.opensCard,
              row.endsCard && styles.endsCard,
              { backgroundColor: row.kind === 'subTrail' ? colors.stop : colors.elevation.level2 },
            ]}
            menu={
              <PopupMenu
                label={t('layers.organise.options', { title: row.layer.title })}
                items={menuOf(row)}
              />
            }
          />
        )}
      />
      {dragged && (
        <View aria-hidden style={styles.above}>
          <Animated.View style={[styles.floating, { transform: [{ translateY: rowTop }] }]}>
            <OrganiseRow
              row={dragged}
              style={[styles.lifted, { backgroundColor: colors.primaryContainer }]}
            />
          </Animated.View>
          <Animated.View
            style={[
              styles.floating,
              styles.line,
              { backgroundColor: colors.primary, transform: [{ translateY: lineTop }] },
            ]}
          />
        </View>
      )}
      {actions.element}
    </View>
  );
}

const RADIUS = 15;

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  list: { paddingHorizontal: 16, paddingBottom: 24 },
  opensCard: { marginTop: CARD_GAP, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  endsCard: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  above: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  floating: { position: 'absolute', top: 0, left: 16, right: 16 },
  lifted: { marginLeft: 12, marginRight: -6, borderRadius: RADIUS },
  line: { top: -2, height: 4, borderRadius: 2 },
});
