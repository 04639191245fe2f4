import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

type Props = { children: ReactNode };

/** Wraps a whole screen and ends it at the keyboard. Edge-to-edge Android no longer does this itself. */
export function KeyboardSpace({ children }: Props): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.space}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ space: { flex: 1 } });
