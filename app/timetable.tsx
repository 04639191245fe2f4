import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';

import { DayOffCard } from '@/components/diary/DayOffCard';
import { WeekStrip } from '@/components/diary/WeekStrip';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { PeriodList } from '@/components/timetable/PeriodList';
import { WeekGrid } from '@/components/timetable/WeekGrid';
import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Pending } from '@/components/ui/Pending';
import { Segmented } from '@/components/ui/Segmented';
import type { SchoolDate } from '@/core/api/common';
import { longDate } from '@/core/rules/date-labels';
import { isInYear, isSchoolDate, nearestInYear } from '@/core/schedule/calendar';
import { isSchoolDay, nextSchoolDay } from '@/core/schedule/timetable';
import type { TabParams } from '@/hooks/routes';
import { useSchedule } from '@/hooks/use-diary';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';

const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

type Props = BottomTabScreenProps<TabParams, 'Timetable'>;

export function TimetableScreen({ navigation, route }: Props): ReactNode {
  const { school } = useFamily();
  const { data: schedule, error, retry } = useSchedule(useStudent());
  const today = nearestInYear(useToday(), school);
  const [view, setView] = useState('day');
  const chosen = route.params?.date;
  const setChosen = (date: SchoolDate): void => navigation.setParams({ date });

  // On a day off, the week that matters is the one in which school starts again.
  const usual =
    !schedule || isSchoolDay(schedule, today) ? today : (nextSchoolDay(schedule, today) ?? today);
  const date = chosen && isSchoolDate(chosen) && isInYear(chosen, school) ? chosen : usual;

  return (
    <Screen
      title="Timetable"
      controls={
        <>
          <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
          {view === 'day' && <WeekStrip date={date} onPick={setChosen} />}
        </>
      }
    >
      <Body>
        {!schedule && <Pending what="the timetable" error={error} retry={retry} />}
        {schedule && view === 'week' && <WeekGrid schedule={schedule} date={date} />}
        {schedule &&
          view === 'day' &&
          (isSchoolDay(schedule, date) ? (
            <Card>
              <Label>{longDate(date)}</Label>
              <PeriodList schedule={schedule} date={date} detailed />
            </Card>
          ) : (
            <DayOffCard schedule={schedule} date={date} onTurn={setChosen} />
          ))}
      </Body>
    </Screen>
  );
}
