import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { themedStyles } from '@/src/theme/themed-styles';

type Props = {
  label: string;
  onClose: () => void;
  align: ViewStyle['justifyContent'];
  children: ReactNode;
};

/** A modal dialog over a scrim. The scrim, the back button and Escape all close it. */
export function Overlay({ label, onClose, align, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.frame, { justifyContent: align }]} onAccessibilityEscape={onClose}>
        <Pressable
          testID="scrim"
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
