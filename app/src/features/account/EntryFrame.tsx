// The page around both forms: the app's name over a coast, above the form or beside it.

import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../components/pictures/AppMark';
import { useShort, useWide } from '../../components/frame/layout';
import { useGo } from '../../navigation/routes';
import { useColors } from '../../theme';
import { RouteArt } from './RouteArt';

type Props = PropsWithChildren<{
  title: string;
  notice?: string;
  /** On a short screen, the form then takes the picture's room. */
  long?: boolean;
}>;

export function EntryFrame({ title, notice, long, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useWide();
  const cramped = useShort() && !wide && long;
  const go = useGo();
  const { top, bottom } = useSafeAreaInsets();
  const onBrand = { color: colors.onBrand };

  useEffect(() => go.setOptions({ title }), [go, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {!wide && <StatusBar style="light" />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, wide && styles.row]}>
        <View style={[wide && styles.fill, { backgroundColor: colors.brand, paddingTop: top }]}>
          <View style={[styles.brand, wide && styles.wideBrand, cramped && styles.slimBrand]}>
            <View style={styles.name}>
              <AppMark size={wide ? 72 : 52} />
              <Text
                variant={wide ? 'displaySmall' : 'headlineMedium'}
                style={[styles.title, onBrand]}>
                {t('common.appName')}
              </Text>
            </View>
            {!cramped && (
              <Text variant={wide ? 'titleLarge' : 'bodyLarge'} style={[styles.tagline, onBrand]}>
                {t('account.tagline')}
              </Text>
            )}
          </View>
          {!cramped && <RouteArt />}
        </View>
        <View role="main" style={[styles.side, wide && styles.wideSide, { paddingBottom: bottom }]}>
          <View role="form" aria-label={title} style={styles.form}>
            <Text role="heading" variant="headlineSmall" style={styles.heading}>
              {title}
            </Text>
            {!!notice && (
              <Text
                role="alert"
                variant="bodyMedium"
                style={[
                  styles.notice,
                  { backgroundColor: colors.tertiaryContainer, color: colors.onTertiaryContainer },
                ]}>
                {notice}
              </Text>
            )}
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  brand: { alignItems: 'center', gap: 4, paddingTop: 28, paddingHorizontal: 24 },
  wideBrand: { flex: 1, justifyContent: 'center', gap: 16 },
  slimBrand: { paddingTop: 8, paddingBottom: 8 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { fontWeight: '500', flexShrink: 1 },
  tagline: { textAlign: 'center', maxWidth: 420, letterSpacing: 0 },
  side: { alignItems: 'center' },
  wideSide: { width: 500, justifyContent: 'center' },
  form: { width: '100%', maxWidth: 420, padding: 24, gap: 4 },
  heading: { marginBottom: 12 },
  notice: { padding: 12, borderRadius: 10, marginBottom: 12, overflow: 'hidden' },
});
