// One row of Settings: a button, or with `checked` a switch.

import { StyleSheet, View } from 'react-native';
import { Icon, List } from 'react-native-paper';
import { useColors } from '../../theme';

type Props = {
  icon: string;
  title: string;
  description?: string;
  checked?: boolean;
  destructive?: boolean;
  onPress: () => unknown;
};

export function Row({ icon, title, description, checked, destructive, onPress }: Props) {
  const colors = useColors();
  return (
    <List.Item
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      title={title}
      titleStyle={destructive && { color: colors.error }}
      description={description}
      descriptionNumberOfLines={4}
      left={({ style, color }) => (
        <List.Icon icon={icon} style={style} color={destructive ? colors.error : color} />
      )}
      right={({ color }) =>
        checked !== undefined && (
          <View style={styles.mark}>
            <Icon
              source={checked ? 'toggle-switch' : 'toggle-switch-off-outline'}
              size={44}
              color={checked ? colors.primary : color}
            />
          </View>
        )
      }
      onPress={() => onPress()}
    />
  );
}

const styles = StyleSheet.create({
  mark: { justifyContent: 'center' },
});
