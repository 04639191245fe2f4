import type { ReactNode } from 'react';

import { DayOffCard } from '@/components/diary/DayOffCard';
import { ChoiceLink } from '@/components/subjects/ChoiceLink';
import { Note } from '@/components/ui/Note';
import type { SchoolDate } from '@/core/api/common';
import { weekNotes } from '@/core/rules/day-labels';
import type { Diary } from '@/core/rules/diary';
import { needsChoice } from '@/core/rules/page';
import { weekGrid } from '@/core/rules/week-grid';
import { mondayOf, nearestInYear } from '@/core/schedule/calendar';

import { WeekGrid } from './WeekGrid';

type Props = { diary: Diary; date: SchoolDate; onTurn: (date: SchoolDate) => void };

export function WeekView({ diary, date, onTurn }: Props): ReactNode {
  const { schedule } = diary;
  const grid = weekGrid(diary, date);
  if (grid.rows.length === 0) {
    return (
      <DayOffCard
        schedule={schedule}
        date={nearestInYear(mondayOf(date), schedule.school)}
        onTurn={onTurn}
      />
    );
  }
  return (
    <>
      {weekNotes(grid.days.map(({ page }) => page)).map((note) => (
        <Note key={note} tone="info">
          {note}
        </Note>
      ))}
      {grid.days.some(({ page }) => needsChoice(page)) && <ChoiceLink />}
      <WeekGrid grid={grid} />
    </>
  );
}
