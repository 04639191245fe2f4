import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

import { NoticeBanner } from '@/components/layout/NoticeBanner';
import { SiblingSwitcher } from '@/components/students/SiblingSwitcher';
import { whenUndisturbed } from '@/src/state/touches';
import { useTheme, type Theme } from '@/src/theme/theme';

import { linking } from './links';
import { Navigators } from './Navigators';
import { NoticeTaps } from './NoticeTaps';
import { preloadHeavyParts } from './preload';
import { TabPreloader } from './TabPreloader';

const PRELOAD_DELAY_MS = 500;
// A fixed title keeps children's names out of the browser's history.
const DOCUMENT_TITLE = { enabled: false };

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.surface,
      text: colors.text,
      border: colors.cardEdge,
      notification: colors.bad,
    },
  };
}

export function AppNavigation(): ReactNode {
  // Screens cover the navigators' own grounds, so those can follow after the paint.
  const theme = useDeferredValue(useTheme());
  const [isReady, setIsReady] = useState(false);

  useEffect(() => whenUndisturbed(preloadHeavyParts, PRELOAD_DELAY_MS), []);

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <Navigators />
      <SiblingSwitcher />
      <NoticeBanner />
      {isReady && <NoticeTaps />}
      {isReady && <TabPreloader />}
    </NavigationContainer>
  );
}
