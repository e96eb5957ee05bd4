// What every screen stands on: the cache, navigation, the theme and the notices.

import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ComponentProps } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeHost } from '../components/overlays/NoticeHost';
import { queryClient } from '../data/client';
import '../i18n';
import { useSystemTheme } from '../theme';

type Props = ComponentProps<typeof NavigationContainer<ParamListBase>>;

export function Providers({ children, ...navigation }: Props) {
  const theme = useSystemTheme();
  const navigationTheme = useMemo(() => {
    const colors = { ...DefaultTheme.colors, background: theme.colors.background };
    return { ...DefaultTheme, dark: theme.dark, colors };
  }, [theme]);

  // Paper sits inside navigation, so that what its menus and dialogs hold can navigate.
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer theme={navigationTheme} {...navigation}>
          <PaperProvider theme={theme}>
            {children}
            <NoticeHost />
          </PaperProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
