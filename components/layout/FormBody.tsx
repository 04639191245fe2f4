import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { useReveal } from '@/hooks/use-reveal';
import { column, GUTTER, space } from '@/src/theme/spacing';

import { bodyStyles } from './Body';

type Props = { footer: ReactNode; children: ReactNode };

/** Scrolling fields over a button that stays in view. Put it in a `KeyboardSpace`. */
export function FormBody({ footer, children }: Props): ReactNode {
  const { scroller, reveal } = useReveal();

  // The keyboard leaves little room, so the field being typed in goes to the top of it.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => shown.remove();
  }, [reveal]);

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
