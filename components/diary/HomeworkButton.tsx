import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Count } from '@/components/ui/Count';
import { useStudent } from '@/hooks/use-family';
import { useCountLeft, useHomeworkList } from '@/hooks/use-homework';

type Props = { onPress: () => void };

export function HomeworkButton({ onPress }: Props): ReactNode {
  const student = useStudent();
  const left = useCountLeft(student, useHomeworkList(student)?.pending);
  return (
    <Button
      kind="secondary"
      pinned
      label="Homework"
      aria-label={left ? `Homework, ${left} to do` : undefined}
      onPress={onPress}
    >
      <Count count={left} />
    </Button>
  );
}
