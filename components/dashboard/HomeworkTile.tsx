import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useDayDownload, useHasWholeYear } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useCountLeft, useHomeworkList } from '@/hooks/use-homework';
import { useOpen } from '@/hooks/use-open';
import { useToday } from '@/hooks/use-school-time';

import { Tile } from './Tile';

export function HomeworkTile(): ReactNode {
  const open = useOpen();
  const student = useStudent();
  const today = useToday();
  const list = useHomeworkList(student);
  const left = useCountLeft(student, list?.pending);
  const leftSoon = useCountLeft(student, list?.coming?.work);
  const hasWholeYear = useHasWholeYear([student]);
  useDayDownload(student, today);

  const soon = list?.coming && `${leftSoon || 'None'} ${list.coming.when}`;
  const gap = list ? 'Some not downloaded yet' : 'Not downloaded yet';
  return (
    <Tile label="Homework due" figure={list && String(left)} onPress={() => open.diary('Homework')}>
      <Text variant="captionStrong" color="accent">
        {hasWholeYear ? soon : gap}
      </Text>
    </Tile>
  );
}
