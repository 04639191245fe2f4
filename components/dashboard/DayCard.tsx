import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DayNotes } from '@/components/diary/DayNotes';
import { HomeworkRows } from '@/components/homework/HomeworkRows';
import { ChoiceLink } from '@/components/subjects/ChoiceLink';
import { PeriodList } from '@/components/timetable/PeriodList';
import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Note } from '@/components/ui/Note';
import { Pending } from '@/components/ui/Pending';
import { Row } from '@/components/ui/Row';
import { Rule } from '@/components/ui/Rule';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dayHeading, shortDate } from '@/core/rules/date-labels';
import { holidayLabel, noLessonsLabel, weekLabelOn } from '@/core/rules/day-labels';
import type { Homework } from '@/core/rules/homework';
import { dueBy } from '@/core/rules/homework-list';
import { diaryPage, needsChoice, type DiaryPage } from '@/core/rules/page';
import { currentSchoolDay, hoursOn } from '@/core/schedule/bells';
import { joined } from '@/core/text/text';
import { useDiary, useSchedule } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useHomeworkList } from '@/hooks/use-homework';
import { useOpen } from '@/hooks/use-open';
import { useNow, useToday } from '@/hooks/use-school-time';
import { space } from '@/src/theme/spacing';

/** Work for the day that no lesson is for, and work that falls due on the days off before it. */
function AlsoDue({ page }: { page: DiaryPage }): ReactNode {
  const student = useStudent();
  const pending = useHomeworkList(student)?.pending ?? [];
  const work: Homework[] = [
    ...dueBy(pending, page.date).filter(({ due }) => due !== page.date),
    ...page.alsoDue,
  ];
  if (work.length === 0) return null;
  return (
    <View role="group" aria-label="Also due">
      <Rule />
      <Label style={styles.alsoDue}>Also due</Label>
      <HomeworkRows items={work.map((homework) => ({ student, homework }))} under={page.date} />
    </View>
  );
}

function Lessons({ page }: { page: DiaryPage }): ReactNode {
  const open = useOpen();
  const today = useToday();
  const { schedule, date } = page;
  const hours = hoursOn(schedule, date);
  const openTimetable = (): void =>
    open.tab('Timetable', { date: date === today ? undefined : date });
  return (
    // A finger can land anywhere on the card. Its heading is the button, since a button can hold no ticks.
    <Pressable accessible={false} tabIndex={-1} onPress={openTimetable}>
      <Card style={styles.card}>
        <Touchable onPress={openTimetable} style={styles.head}>
          <Row spread>
            <Label style={styles.title}>
              {joined([dayHeading(date, today, shortDate), weekLabelOn(schedule, date)])}
            </Label>
            {hours && <Text variant="smallPinned" color="muted">{`ends ${hours.endTime}`}</Text>}
          </Row>
        </Touchable>
        <DayNotes page={page} />
        {needsChoice(page) && <ChoiceLink />}
        <View>
          <PeriodList page={page} />
          <AlsoDue page={page} />
        </View>
      </Card>
    </Pressable>
  );
}

/** Today until the last bell, and then the next school day. */
export function DayCard(): ReactNode {
  const now = useNow();
  const student = useStudent();
  const { error, retry } = useSchedule(student);
  const diary = useDiary(student);
  if (!diary) return <Pending what="the timetable" error={error} retry={retry} />;

  const date = currentSchoolDay(diary.schedule, now);
  const holiday = holidayLabel(diary.schedule, now.date, date);
  return (
    <>
      {holiday && (
        <Note tone="info" icon="sunny-outline">
          {holiday}
        </Note>
      )}
      {date ? (
        <Lessons page={diaryPage(diary, date)} />
      ) : (
        <Card>
          <Label>Timetable</Label>
          <Text color="muted">{noLessonsLabel(diary.schedule, now.date)}</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: 0, paddingBottom: space.xs },
  head: { justifyContent: 'center', marginBottom: -space.sm, paddingVertical: space.sm },
  title: { letterSpacing: 0.6 },
  alsoDue: { marginTop: 10 },
});
