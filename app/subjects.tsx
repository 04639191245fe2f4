import type { ReactNode } from 'react';

import { ListBody } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { CourseCard } from '@/components/subjects/CourseCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { nearestInYear } from '@/core/schedule/calendar';
import { isDecided, offerOn } from '@/core/schedule/choices';
import { counted } from '@/core/text/text';
import { useDiary } from '@/hooks/use-diary';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useResource } from '@/hooks/use-resource';
import { useToday } from '@/hooks/use-school-time';

export function SubjectsScreen(): ReactNode {
  const student = useStudent();
  const today = nearestInYear(useToday(), useFamily().school);
  const { data: timetable, error, retry } = useResource(student, 'timetable');
  const schedule = useDiary(student)?.schedule;

  const offer = offerOn(timetable?.slots ?? [], today);
  const left = offer.blocks.filter(
    (block) => schedule && !isDecided(block, schedule.choices),
  ).length;
  const cards = [...offer.blocks, offer.others].filter((courses) => courses.length > 0);
  const advice =
    offer.blocks.length > 0
      ? `These lessons run at the same time. Tick the ones ${student.shortName} takes, and the rest leave the diary and homework.`
      : `Untick a lesson that ${student.shortName} doesn't take, and it leaves the diary and homework.`;

  return (
    <Screen
      title="My subjects"
      eyebrow={left > 0 ? `${student.shortName} • ${counted(left, 'choice')} left` : undefined}
      hasBack
    >
      {schedule ? (
        <ListBody
          key={student.id}
          data={cards}
          keyOf={([first]) => first?.key ?? ''}
          renderRow={(courses) => (
            <CourseCard schedule={schedule} offer={offer} courses={courses} />
          )}
          header={
            cards.length > 0 ? (
              <Text variant="small" color="muted">
                {advice}
              </Text>
            ) : null
          }
          empty={
            <EmptyState
              icon="checkmark-done"
              title="Nothing to choose"
              message="Lessons that the school leaves to each student show here."
            />
          }
          firstRows={2}
        />
      ) : (
        <Pending what="the timetable" error={error} retry={retry} />
      )}
    </Screen>
  );
}
