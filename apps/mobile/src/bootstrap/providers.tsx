import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSession } from '@/features/auth/services/session';
import { ConfirmHost, ToastHost, useColor } from '@/shared/ui';
import { signedOutQueries } from './start-app';

const HERO_CONFIG = { devInfo: { stylingPrinciples: false } };

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useSession(({ latest }) => latest?.account.queryClient ?? signedOutQueries);
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const background = useColor('ground');
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background } }),
    [base, background],
  );
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <HeroUINativeProviderRaw config={HERO_CONFIG}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider value={theme}>
              <StatusBar style="auto" />
              <View className="flex-1 items-center bg-ground">
                <View className="w-full max-w-[560px] flex-1">{children}</View>
              </View>
              <ConfirmHost />
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </HeroUINativeProviderRaw>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
