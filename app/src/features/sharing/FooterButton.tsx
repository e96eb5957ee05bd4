// A screen's main button, which stays in reach at its foot.

import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';

type Props = { children: string; icon?: string; busy?: boolean; onPress: () => unknown };

export function FooterButton({ busy, onPress, ...button }: Props) {
  return (
    <Button
      mode="contained"
      loading={busy}
      style={styles.button}
      onPress={() => busy || onPress()}
      {...button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: 16, marginVertical: 10 },
});
