// The bar at the top of a screen. Its lower edge shows loading, or the progress of uploads.

import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../navigation/routes';
import { useColors } from '../../theme';
import { IconButton } from '../controls/Button';
import { contentWidths, TOP_BAR_HEIGHT, type ContentWidth } from './layout';
import { useBarProgress } from './progress';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  loading?: boolean;
  width?: ContentWidth;
  /** In place of going back. */
  onBack?: () => void;
}>;

function ProgressLine({ loading }: { loading?: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const uploaded = useBarProgress();
  const shown = useIsFocused() && (loading || uploaded !== null);
  return (
    <View style={[styles.line, { backgroundColor: colors.elevation.level3 }]}>
      {shown && (
        <ProgressBar
          aria-label={t(uploaded === null ? 'common.loading' : 'common.uploading')}
          indeterminate={uploaded === null}
          // Easing each small step would keep the page drawing frames all through an upload.
          animatedValue={uploaded ?? undefined}
          aria-valuenow={uploaded === null ? undefined : Math.round(uploaded * 100)}
          style={[styles.line, { backgroundColor: colors.primaryContainer }]}
        />
      )}
    </View>
  );
}

export function TopBar({ title, subtitle, loading, width = 'full', onBack, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const { key } = useRoute();
  const { top } = useSafeAreaInsets();
  const first = useNavigationState((state) => state.routes[0]?.key === key);
  const back = onBack ?? (first ? undefined : () => go.goBack());

  useEffect(() => go.setOptions({ title }), [go, title]);

  return (
    <View style={{ paddingTop: top, backgroundColor: colors.surface }}>
      <View style={[styles.row, { maxWidth: contentWidths[width] }]}>
        {back && <IconButton icon="arrow-left" label={t('common.back')} onPress={back} />}
        <View style={[styles.titles, !back && styles.firstTitles, !children && styles.lastTitles]}>
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            variant="titleMedium"
            style={back ? styles.title : styles.firstTitle}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="bodySmall"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={{ color: colors.onSurfaceVariant }}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
      <ProgressLine loading={loading} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOP_BAR_HEIGHT - 2,
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    gap: 2,
  },
  titles: { flex: 1, paddingHorizontal: 4 },
  firstTitles: { paddingLeft: 10 },
  lastTitles: { paddingRight: 10 },
  title: { fontSize: 18, letterSpacing: 0 },
  firstTitle: { fontSize: 21, lineHeight: 28, letterSpacing: 0 },
  line: { height: 2 },
});
