import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/ui/Label';
import type { Homework } from '@/core/rules/homework';
import { useStudent } from '@/hooks/use-family';
import { themedStyles } from '@/src/theme/themed-styles';

import { HomeworkRows } from './HomeworkRows';

type Props = { due: Homework[] };

/** The day's work that none of its lessons is for. */
export function DueThisDay({ due }: Props): ReactNode {
  const student = useStudent();
  return (
    <View role="group" aria-label="Due this day" style={useStyles().block}>
      <Label>Due this day</Label>
      <HomeworkRows items={due.map((homework) => ({ student, homework }))} under={due[0]?.due} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { paddingHorizontal: 14, paddingTop: 10, backgroundColor: colors.note },
}));
