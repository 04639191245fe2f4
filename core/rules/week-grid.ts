import type { SchoolDate } from '@/core/api/common';
import type { Slot } from '@/core/api/timetable';
import { compareText, groupBy } from '@/core/collections';
import { weekOf } from '@/core/schedule/calendar';
import { lessonsOn } from '@/core/schedule/lessons';
import { isLongGap, overlapInTime, type Hours } from '@/core/schedule/periods';
import { distinct } from '@/core/text/text';

import type { Diary } from './diary';
import { diaryPage, lessonsOf, type DiaryPage } from './page';
import type { PageLesson } from './page-lesson';

const MONDAY_TO_SATURDAY = 6;

/** Times are missing where the period only ever lies inside a longer lesson. */
export type GridRow = Partial<Hours> & { period: number; breakAbove?: string };

/** Rows count from 0, both ends included. With no lessons it is a break. */
export type GridCell = { firstRow: number; lastRow: number; lessons: PageLesson[]; title?: string };

export type GridDay = { page: DiaryPage; cells: GridCell[] };
export type WeekGrid = { rows: GridRow[]; days: GridDay[] };

function mostCommon(times: string[]): string | undefined {
  return [...groupBy(times, (time) => time).values()].sort((a, b) => b.length - a.length)[0]?.[0];
}

/** Each period that the week's lessons use, by the clock. */
function gridRows(pages: DiaryPage[]): GridRow[] {
  const all = pages.flatMap(({ schedule, date }) =>
    lessonsOn(schedule, date).map(({ slot }) => slot),
  );
  const slots = all.filter(({ kind }) => kind === 'lesson');
  // A break between two periods may carry the number of either, so lessons have the first word.
  const timeOf = (
    time: keyof Hours,
    edge: 'period' | 'lastPeriod',
    period: number,
  ): string | undefined => {
    const isWithinLesson = (own: Slot): boolean => slots.some((slot) => overlapInTime(slot, own));
    const among = (some: Slot[]): string | undefined => mostCommon(some.map((slot) => slot[time]));
    return (
      among(slots.filter((slot) => slot[edge] === period)) ??
      among(all.filter((slot) => slot[edge] === period && isWithinLesson(slot)))
    );
  };
  const periodsIn = ({ period, lastPeriod }: Slot): number[] =>
    Array.from({ length: lastPeriod - period + 1 }, (_, i) => period + i);
  const startOf = (period: number): string | undefined => timeOf('startTime', 'period', period);
  const order = (period: number): string => startOf(period) ?? order(period - 1);
  const rows = distinct(slots.flatMap(periodsIn))
    .map((period) => ({
      period,
      order: order(period),
      startTime: startOf(period),
      endTime: timeOf('endTime', 'lastPeriod', period),
    }))
    .sort((a, b) => compareText(a.order, b.order) || a.period - b.period);

  const breaks = pages.flatMap((page) => page.rows.filter((row) => row.kind === 'break'));
  return rows.map(({ period, startTime, endTime }, i) => {
    const from = rows[i - 1]?.endTime;
    if (!from || !startTime || !isLongGap(from, startTime)) return { period, startTime, endTime };
    const named = breaks.find((pause) =>
      overlapInTime(pause, { startTime: from, endTime: startTime }),
    );
    return { period, startTime, endTime, breakAbove: named?.title ?? 'Break' };
  });
}

/** Lessons that overlap share a cell, since a column is too narrow to set them side by side. */
function gridCells(page: DiaryPage, rows: GridRow[]): GridCell[] {
  const rowOf = (period?: number): number => rows.findIndex((row) => row.period === period);
  const spans = lessonsOf(page).map((item): GridCell => {
    const ends = [rowOf(item.lesson?.slot.period), rowOf(item.lesson?.slot.lastPeriod)];
    return { firstRow: Math.min(...ends), lastRow: Math.max(...ends), lessons: [item] };
  });
  const cells: GridCell[] = [];
  for (const span of spans.sort((a, b) => a.firstRow - b.firstRow)) {
    const last = cells.at(-1);
    if (!last || span.firstRow > last.lastRow) cells.push(span);
    else
      Object.assign(last, {
        lastRow: Math.max(last.lastRow, span.lastRow),
        lessons: [...last.lessons, ...span.lessons],
      });
  }

  // A break that takes whole periods, in which other days have lessons.
  for (const pause of page.rows.filter((row) => row.kind === 'break')) {
    const free = rows.flatMap(({ startTime, endTime }, i) => {
      const isInside = startTime
        ? pause.startTime <= startTime && startTime < pause.endTime
        : endTime && pause.startTime < endTime && endTime <= pause.endTime;
      return isInside && !cells.some(({ firstRow, lastRow }) => firstRow <= i && i <= lastRow)
        ? i
        : [];
    });
    const [firstRow] = free;
    if (firstRow === undefined) continue;
    const lastRow = free.findLast((row, i) => row === firstRow + i) ?? firstRow;
    cells.push({ firstRow, lastRow, lessons: [], title: pause.title });
  }
  return cells.sort((a, b) => a.firstRow - b.firstRow);
}

/** Monday to Saturday, plus Sunday if it has lessons. */
export function weekGrid(diary: Diary, date: SchoolDate): WeekGrid {
  const pages = weekOf(date)
    .map((day) => diaryPage(diary, day))
    .filter((page, i) => i < MONDAY_TO_SATURDAY || page.rows.length > 0);
  const rows = gridRows(pages);
  return { rows, days: pages.map((page) => ({ page, cells: gridCells(page, rows) })) };
}
