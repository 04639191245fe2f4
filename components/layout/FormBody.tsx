import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { column, GUTTER, space } from '@/src/theme/spacing';

import { bodyStyles } from './Body';

type Props = { footer: ReactNode; children: ReactNode };

/** Scrolling fields over a button that stays in view. Put it in a `KeyboardSpace`. */
export function FormBody({ footer, children }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);

  // The text fields come last in every form, so the end is where the typing is.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => scroller.current?.scrollToEnd());
    return () => shown.remove();
  }, []);

  return (
    <>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bodyStyles.content}
      >
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { ...column, gap: space.sm, paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
