import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { classOn } from '@/core/rules/siblings';
import { joined } from '@/core/text/text';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';
import { openSwitcher } from '@/src/state/switcher';
import { row, space } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';

import { Avatar } from './Avatar';

export function StudentCard(): ReactNode {
  const student = useStudent();
  const hasSiblings = useFamily().students.length > 1;
  const today = useToday();
  const textScale = useTextScale();
  return (
    <Card look="lead" style={styles.card}>
      <Avatar student={student} size={44} />
      <View style={[styles.words, { flexBasis: 110 * textScale }]}>
        <Text variant="heading" color="onLead">
          {student.name}
        </Text>
        <Text variant="small" color="onLead">
          {joined([`Class ${classOn(student, today)}`, student.rollNo && `Roll ${student.rollNo}`])}
        </Text>
      </View>
      {hasSiblings && (
        <Button
          small
          icon="swap-horizontal"
          label="Switch"
          aria-label="Switch student"
          onPress={openSwitcher}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...row, flexWrap: 'wrap', gap: space.md, paddingVertical: space.md },
  words: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
