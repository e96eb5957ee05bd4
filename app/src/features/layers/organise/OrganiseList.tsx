// A trail's sub-trails and albums, to put in order by dragging or from each row's menu.

import type { Outline } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DragList from 'react-native-draglist';
import { PopupMenu, type MenuItem } from '../../../components/controls/PopupMenu';
import { useOwnerActions } from '../useOwnerActions';
import { dropAt, stepsOf, type Row } from './arrangement';
import { OrganiseRow } from './OrganiseRow';
import { useMoves } from './useMoves';

type Props = { outline: Outline };

export function OrganiseList({ outline }: Props) {
  const { t } = useTranslation();
  const { rows, move } = useMoves(outline);
  const actions = useOwnerActions(outline);

  function menuOf(row: Row, index: number): (MenuItem | false | undefined)[] {
    const scope = { kind: row.kind, id: row.layer.id };
    const { up, down } = stepsOf(rows, index);
    return [
      up && { label: t('layers.organise.up'), icon: 'arrow-up', onPress: () => move(up) },
      down && { label: t('layers.organise.down'), icon: 'arrow-down', onPress: () => move(down) },
      ...actions.editItems(scope),
      actions.deleteItem(scope),
    ];
  }

  return (
    <>
      <DragList
        data={rows}
        initialNumToRender={16}
        keyExtractor={({ layer }) => layer.id}
        onReordered={(from, to) => {
          const drop = dropAt(rows, from, to);
          if (drop) void move(drop);
        }}
        containerStyle={styles.area}
        contentContainerStyle={styles.list}
        renderItem={({ item: row, index, isActive, onDragStart, onDragEnd }) => (
          <OrganiseRow
            row={row}
            lifted={isActive}
            onGrab={onDragStart}
            onLetGo={onDragEnd}
            menu={
              <PopupMenu
                label={t('layers.organise.options', { title: row.layer.title })}
                items={menuOf(row, index)}
              />
            }
          />
        )}
      />
      {actions.element}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  list: { paddingHorizontal: 16, paddingBottom: 24 },
});
