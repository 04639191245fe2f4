import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useDayDownload, useHasWholeYear } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useHomeworkCount } from '@/hooks/use-homework';
import { useOpen } from '@/hooks/use-open';
import { useToday } from '@/hooks/use-school-time';

import { Tile } from './Tile';

export function HomeworkTile(): ReactNode {
  const open = useOpen();
  const student = useStudent();
  const count = useHomeworkCount(student);
  const hasWholeYear = useHasWholeYear([student]);
  useDayDownload(student, useToday());

  const soon = count?.soon && `${count.soon.count || 'None'} by ${count.soon.day}`;
  const gap = count ? 'Some not downloaded yet' : 'Not downloaded yet';
  return (
    <Tile
      label="Homework due"
      figure={count && String(count.toDo)}
      onPress={() => open.diary('Homework')}
    >
      <Text variant="captionStrong" color="accent">
        {hasWholeYear ? soon : gap}
      </Text>
    </Tile>
  );
}
