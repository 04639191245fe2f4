import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpen, type Open } from '@/hooks/use-open';
import { row } from '@/src/theme/spacing';

type Props = { label: string; onPress: (open: Open) => void };

/** A line on the page that leads to another screen. */
export function PageLink({ label, onPress }: Props): ReactNode {
  const open = useOpen();
  return (
    <Touchable onPress={() => onPress(open)} style={styles.link}>
      <Text variant="smallStrong" color="accent" shrink>
        {label}
      </Text>
      <Icon name="chevron-forward" size={12} color="accent" />
    </Touchable>
  );
}

// The target keeps its full height but lends the page back its empty edges.
const styles = StyleSheet.create({
  link: {
    ...row,
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '100%',
    marginVertical: -10,
    paddingVertical: 10,
  },
});
