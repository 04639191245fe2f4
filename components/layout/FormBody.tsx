import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { useReveal } from '@/hooks/use-reveal';
import { column, GUTTER, space } from '@/src/theme/spacing';

import { bodyStyles } from './Body';

type Props = {
  /** Stands above the fields, and is scrolled to when it appears. */
  lead?: ReactNode;
  footer?: ReactNode;
  /** For a conversation: opens at the end, and returns there when something is added. */
  followsEnd?: boolean;
  children: ReactNode;
};

/** Scrolling fields over a button that stays in view. Put it in a `KeyboardSpace`. */
export function FormBody({ lead, footer, followsEnd, children }: Props): ReactNode {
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
        onContentSizeChange={() => followsEnd && scroller.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={bodyStyles.content}
      >
        {lead && <View ref={reveal}>{lead}</View>}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { ...column, gap: space.sm, paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
