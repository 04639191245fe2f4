import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WorkLeft } from '@/components/homework/WorkLeft';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Homework } from '@/core/rules/homework';
import type { LinkedStudent } from '@/src/state/family';
import { useTextScale } from '@/src/theme/text-scale';

import { Avatar } from './Avatar';
import { StaleMark } from './StaleMark';

type Props = { student: LinkedStudent; facts: string; work: Homework[] | undefined };

/** A child's name over a line about their coming day, with what is left to do for it. */
export function ChildSummary({ student, facts, work }: Props): ReactNode {
  const textScale = useTextScale();
  return (
    <Row>
      <Avatar student={student} size={32} />
      <View style={[styles.words, { flexBasis: 100 * textScale }]}>
        <Text variant="strong">{student.shortName}</Text>
        <Text variant="small" color="muted">
          {facts}
        </Text>
        <StaleMark student={student} />
      </View>
      {work && <WorkLeft student={student} work={work} />}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, maxWidth: '100%' } });
