import { QueryClientProvider } from '@tanstack/react-query';
import { hide } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashedScreen } from '@/app/crashed';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { ToastHost } from '@/components/layout/ToastHost';
import { launch } from '@/src/state/launch';
import { usePreferences } from '@/src/state/preferences';
import { queryClient } from '@/src/state/query-client';
import { noteTouch } from '@/src/state/touches';
import { loadFonts } from '@/src/theme/fonts';
import { themedStyles } from '@/src/theme/themed-styles';
import { ThemeProvider } from '@/src/theme/ThemeProvider';

import { SessionGate } from './SessionGate';

const preparing = Promise.all([loadFonts(), launch()]);

function Ground(): ReactNode {
  return (
    <View
      style={useStyles().ground}
      onLayout={() => hide()}
      onTouchStart={noteTouch}
      onTouchEnd={noteTouch}
    >
      <ErrorBoundary fallback={(reset) => <CrashedScreen onRetry={reset} />}>
        <SessionGate />
      </ErrorBoundary>
      <ToastHost />
    </View>
  );
}

/** The splash stays until the theme and the cache are read, so the first frame is already right. */
export function Root(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const mode = usePreferences((preferences) => preferences.theme);

  useEffect(() => {
    void preparing.then(() => setIsReady(true));
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isReady && (
        <QueryClientProvider client={queryClient}>
          <ThemeProvider mode={mode}>
            <Ground />
          </ThemeProvider>
        </QueryClientProvider>
      )}
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
}));
