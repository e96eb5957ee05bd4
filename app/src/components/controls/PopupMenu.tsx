// A menu beside the button that opens it, which works with a finger, a mouse and the keyboard.

import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../theme';
import { IconButton } from './Button';
import { noteModalClosing, whenModalsAllow } from '../overlays/modalTurns';
import { Overlay } from '../overlays/Overlay';

export type MenuItem = {
  label: string;
  icon?: string;
  onPress: () => unknown;
  /** Set, to true or false, on the items of a choice. */
  checked?: boolean;
  destructive?: boolean;
};

type Props = {
  label?: string;
  items: readonly (MenuItem | false | null | undefined)[];
  /** Three dots, unless given. */
  anchor?: (open: () => void) => ReactNode;
};

const WIDTH = 248;
const MARGIN = 8;

function Row({ item, onPress }: { item: MenuItem; onPress: () => void }) {
  const colors = useColors();
  const color = item.destructive ? colors.error : colors.onSurface;
  return (
    <TouchableRipple
      role="menuitem"
      aria-label={item.label}
      aria-current={item.checked}
      onPress={onPress}>
      <View style={styles.row}>
        {!!item.icon && <Icon source={item.icon} size={20} color={color} />}
        <Text variant="bodyLarge" style={[styles.text, { color }]}>
          {item.label}
        </Text>
        {item.checked && <Icon source="check" size={20} color={colors.primary} />}
      </View>
    </TouchableRipple>
  );
}

export function PopupMenu({ label, items, anchor }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const window = useWindowDimensions();
  const anchorView = useRef<View>(null);
  const [visible, setVisible] = useState(false);
  const [corner, setCorner] = useState({ right: window.width, bottom: 0 });
  const name = label ?? t('common.more');
  const shown = items.flatMap((item) => item || []);

  useLayoutEffect(() => {
    if (!visible) return;
    anchorView.current?.measureInWindow((x, y, width, height) =>
      setCorner({ right: x + width, bottom: y + height }),
    );
  }, [visible, window]);

  const open = () => setVisible(true);
  const choose = (item: MenuItem) => {
    setVisible(false);
    noteModalClosing();
    whenModalsAllow(item.onPress);
  };

  const height = shown.length * TOUCH_SIZE + 2 * MARGIN;
  const top = Math.max(MARGIN, Math.min(corner.bottom, window.height - height - 5 * MARGIN));
  const position = {
    top,
    left: Math.max(MARGIN, corner.right - WIDTH),
    maxHeight: window.height - top - MARGIN,
  };
  return (
    <View ref={anchorView} collapsable={false}>
      {anchor ? anchor(open) : <IconButton icon="dots-vertical" label={name} onPress={open} />}
      {visible && (
        <Overlay label={name} onDismiss={() => setVisible(false)} clear>
          <View
            style={[
              styles.menu,
              position,
              {
                backgroundColor: colors.elevation.level3,
                boxShadow: `0 2px 10px ${colors.backdrop}`,
              },
            ]}>
            <ScrollView role="menu" aria-label={name}>
              {shown.map((item, index) => (
                <Row key={index} item={item} onPress={() => choose(item)} />
              ))}
            </ScrollView>
          </View>
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: WIDTH, paddingVertical: MARGIN, borderRadius: 12 },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
  },
  text: { flex: 1, fontSize: 15, letterSpacing: 0.1 },
});
