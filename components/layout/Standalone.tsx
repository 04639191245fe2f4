import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, GUTTER, space } from '@/src/theme/spacing';

import { KeyboardSpace } from './KeyboardSpace';

type Props = { children: ReactNode };

/** A screen outside the tabs: a narrow column in the middle. */
export function Standalone({ children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardSpace>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </KeyboardSpace>
  );
}

const styles = StyleSheet.create({
  content: {
    ...column,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: GUTTER,
  },
});
