import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';

import { WeekStrip } from '@/components/diary/WeekStrip';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { DayView } from '@/components/timetable/DayView';
import { WeekBar } from '@/components/timetable/WeekBar';
import { WeekView } from '@/components/timetable/WeekView';
import { Pending } from '@/components/ui/Pending';
import { Segmented } from '@/components/ui/Segmented';
import type { SchoolDate } from '@/core/api/common';
import { isInYear, isSchoolDate, nearestInYear } from '@/core/schedule/calendar';
import { isSchoolDay, nextSchoolDay } from '@/core/schedule/lessons';
import type { TabParams } from '@/hooks/routes';
import { useDiary, useSchedule } from '@/hooks/use-diary';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';

const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

type Props = BottomTabScreenProps<TabParams, 'Timetable'>;

export function TimetableScreen({ navigation, route }: Props): ReactNode {
  const { school } = useFamily();
  const student = useStudent();
  const { data: schedule, error, retry } = useSchedule(student);
  const diary = useDiary(student);
  const today = nearestInYear(useToday(), school);
  const [view, setView] = useState('day');
  const chosen = route.params?.date;
  const setChosen = (date: SchoolDate): void => navigation.setParams({ date });

  // On a day off, the week that matters is the one in which school starts again.
  const usual =
    !schedule || isSchoolDay(schedule, today) ? today : (nextSchoolDay(schedule, today) ?? today);
  const date = chosen && isSchoolDate(chosen) && isInYear(chosen, school) ? chosen : usual;
  const Lessons = view === 'day' ? DayView : WeekView;

  return (
    <Screen
      title="Timetable"
      date={date}
      controls={
        <>
          <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
          {schedule && <WeekBar schedule={schedule} date={date} onTurn={setChosen} />}
          {view === 'day' && <WeekStrip date={date} onPick={setChosen} />}
        </>
      }
    >
      <Body>
        {diary ? (
          <Lessons diary={diary} date={date} onTurn={setChosen} />
        ) : (
          <Pending what="the timetable" error={error} retry={retry} />
        )}
      </Body>
    </Screen>
  );
}
