// The way to Notifications, with how many are unread.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { IconButton } from '../../components/controls/Button';
import { useUnread } from '../../data/notifications';
import { useGo } from '../../navigation/routes';

const MOST_SHOWN = 99;

export function NotificationBell() {
  const { t } = useTranslation();
  const go = useGo();
  const count = useUnread('notifications');
  const shown = count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count ? t('notifications.titleUnread', { shown }) : t('notifications.title')}
        onPress={() => go.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.corner}>
          <Badge size={18} style={styles.badge}>
            {shown}
          </Badge>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On Android only a view lets touches through, and a badge is text.
  corner: { position: 'absolute', top: 3, right: 2, pointerEvents: 'none' },
  badge: { fontSize: 11 },
});
