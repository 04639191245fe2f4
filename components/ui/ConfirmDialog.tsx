import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/src/theme/spacing';

import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Overlay label={title} onClose={onClose} align="center">
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
          <Button kind="secondary" label="Cancel" onPress={onClose} />
          <Button kind="danger" label={confirmLabel} onPress={confirm} />
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 400, maxHeight: '88%' },
  content: { gap: space.md, padding: 6 },
});
