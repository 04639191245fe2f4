import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Disclosure } from '@/components/ui/Disclosure';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { subjectOf } from '@/core/rules/diary';
import { tickState, type Homework } from '@/core/rules/homework';
import { distinct } from '@/core/text/text';
import { useStudent } from '@/hooks/use-family';
import { useTicks } from '@/hooks/use-homework';
import { space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { HomeworkRows } from './HomeworkRows';

type Props = { due: Homework[] };

export function DueThisDay({ due }: Props): ReactNode {
  const styles = useStyles();
  const student = useStudent();
  const ticks = useTicks(student);
  const done = due.filter((homework) => tickState(homework, ticks) === 'done');
  return (
    <View style={styles.section}>
      <Disclosure
        style={styles.summary}
        summary={
          <>
            <Icon name="alarm-outline" size={18} color="accent" />
            <Row spread style={styles.words}>
              <Text variant="smallStrong" style={styles.subjects}>
                {`Due this day: ${distinct(due.map(subjectOf)).join(', ')}`}
              </Text>
              <Text variant="small" color="muted">{`${done.length} of ${due.length} done`}</Text>
            </Row>
          </>
        }
      >
        <HomeworkRows items={due.map((homework) => ({ student, homework }))} />
      </Disclosure>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { paddingHorizontal: space.md, backgroundColor: colors.note },
  summary: { paddingVertical: 6 },
  words: { flex: 1 },
  subjects: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
