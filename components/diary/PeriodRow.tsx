import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Slot } from '@/core/api/timetable';
import type { PagePeriod } from '@/core/rules/diary';
import { canFold, subjectLine, subjectsOf, type BellState } from '@/core/schedule/timetable';

import { EntryTargetContext } from './entry-target';
import { LessonHeading } from './LessonHeading';
import { LessonView } from './LessonView';
import { FoldedSubjects, NotMyLesson } from './NotMyLesson';
import { PaperRow } from './Paper';

type Props = { period: PagePeriod; bell: BellState | undefined; unwrittenLabel: string };

export function PeriodRow({ period, bell, unwrittenLabel }: Props): ReactNode {
  const { written, unwritten, folded, foldedLessons } = period;
  const target = use(EntryTargetContext);
  // A search result still shows when its subject is folded away.
  const sought = foldedLessons.find(({ entries }) => entries.some(({ id }) => id === target?.id));
  // Ten teachers on lunch duty are parallel too, but there is nothing to choose between.
  const hasChoice = subjectsOf([...period.taken, ...folded]).length > 1;
  const foldable = (slots: Slot[]): string[] =>
    subjectsOf(slots.filter((slot) => canFold(slot, period)));

  return (
    <PaperRow period={period}>
      {written.map((lesson, index) => (
        <LessonView
          key={lesson.slot?.id}
          lesson={lesson}
          period={period}
          bell={index === 0 ? bell : undefined}
        >
          {period.isParallel && lesson.slot && <NotMyLesson subjects={foldable([lesson.slot])} />}
        </LessonView>
      ))}
      {unwritten.length > 0 && (
        <View>
          <LessonHeading
            period={period}
            subject={subjectLine(unwritten)}
            teacher={period.unwrittenTeacher}
            bell={written.length === 0 ? bell : undefined}
          />
          <Text color="muted">{unwrittenLabel}</Text>
          {hasChoice && <NotMyLesson subjects={foldable(unwritten)} />}
        </View>
      )}
      {sought && <LessonView lesson={sought} period={period} />}
      {folded.length > 0 && <FoldedSubjects subjects={subjectsOf(folded)} />}
    </PaperRow>
  );
}
