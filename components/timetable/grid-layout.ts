import { isCancelled, isChanged, isRetimed } from '@/core/rules/page-lesson';
import { shortSubject } from '@/core/rules/short-names';
import type { GridCell, GridDay, WeekGrid } from '@/core/rules/week-grid';
import type { StudentSchedule } from '@/core/schedule/courses';
import { fitted } from '@/core/text/fit';
import { distinct } from '@/core/text/text';

// In points, at the usual text size.
const LINE = 14;
const NAME_SIZE = 11;
const NOTE_SIZE = 10;
const CELL_PADDING = 6;
const BAND = 18;
const MARGIN = 34;
const NARROWEST_DAY = 48;
const DAY_OFF = 30;
/** Rows share about a screen's height, within these bounds. */
const ROW = { lowest: 30, highest: 56, all: 420 };
export const GRID_GAP = 3;

export type CellLine = { text: string; isName: boolean; isStruck?: boolean };
export type Box = { top: number; height: number };
export type PlacedCell = GridCell & Box & { lines: CellLine[]; isNow: boolean };
export type PlacedDay = Pick<GridDay, 'page'> & { width: number; cells: PlacedCell[] };

export type GridLayout = {
  margin: number;
  height: number;
  rows: Box[];
  bands: (Box & { title: string })[];
  days: PlacedDay[];
};

function cellLines(
  schedule: StudentSchedule,
  cell: GridCell,
  width: number,
  isNow: boolean,
): CellLine[] {
  const { lessons, title } = cell;
  const name = (text: string, most: number, isStruck?: boolean): CellLine[] =>
    fitted(text, width / NAME_SIZE, most).map((line) => ({ text: line, isName: true, isStruck }));
  const note = (text?: string | false, most = 1): CellLine[] =>
    fitted(text || '', width / NOTE_SIZE, most).map((line) => ({ text: line, isName: false }));

  const [first] = lessons;
  if (!first) return note(title);
  const names = distinct(lessons.map((item) => shortSubject(schedule, item)));
  const isOff = (subject: string): boolean =>
    lessons.every((item) => isCancelled(item) || shortSubject(schedule, item) !== subject);
  const heading =
    names.length > 2
      ? [...name(String(lessons.length), 1), ...name('groups', 1)]
      : names.flatMap((subject) => name(subject, 4 - names.length, isOff(subject)));
  if (lessons.every(isCancelled)) return [...heading, ...note('Off')];

  const isAlone = lessons.length === 1;
  const isMoved = first.room?.isChanged || isRetimed(first);
  const change = isAlone ? (isMoved ? 'Moved' : 'Cover') : 'Change';
  return [
    ...heading,
    ...note(isAlone && first.room?.value, 2),
    ...note(isAlone && isRetimed(first) && first.lesson?.startTime),
    ...(lessons.some(isChanged) ? name(change, 1) : []),
    ...(lessons.some(({ isTest }) => isTest) ? name('Test', 1) : []),
    ...(isNow ? name('Now', 1) : []),
  ];
}

/** Flexbox has no cells that span rows, so the grid is measured here. Each row fits its fullest cell. */
export function gridLayout(
  grid: WeekGrid,
  width: number,
  textScale: number,
  isNow: (day: GridDay, cell: GridCell) => boolean,
): GridLayout {
  const margin = MARGIN * textScale;
  const schoolDays = grid.days.filter(({ cells }) => cells.length > 0).length;
  const free =
    width -
    margin -
    grid.days.length * GRID_GAP -
    (grid.days.length - schoolDays) * DAY_OFF * textScale;
  const dayWidth = Math.max(Math.floor(free / schoolDays), NARROWEST_DAY * textScale);

  const days = grid.days.map((day) => ({
    page: day.page,
    width: day.cells.length > 0 ? dayWidth : DAY_OFF * textScale,
    cells: day.cells.map((cell) => {
      const now = isNow(day, cell);
      return {
        ...cell,
        isNow: now,
        lines: cellLines(day.page.schedule, cell, dayWidth / textScale - 2, now),
      };
    }),
  }));
  const cells = days.flatMap((day) => day.cells);

  const rows: Box[] = [];
  const bands: GridLayout['bands'] = [];
  const usual = Math.min(Math.max(ROW.all / grid.rows.length, ROW.lowest), ROW.highest);
  let top = 0;
  for (const [index, { breakAbove }] of grid.rows.entries()) {
    const own = cells.filter(({ firstRow, lastRow }) => firstRow <= index && index <= lastRow);
    // A lesson that runs through a break would cover its name.
    if (breakAbove && own.every(({ firstRow }) => firstRow === index)) {
      bands.push({ title: breakAbove, top: top - GRID_GAP, height: BAND * textScale + GRID_GAP });
      top += BAND * textScale;
    }
    const needs = own.map(
      ({ lines, firstRow, lastRow }) =>
        (lines.length * LINE + CELL_PADDING) / (lastRow - firstRow + 1),
    );
    const height = Math.ceil(Math.max(usual, ...needs) * textScale);
    rows.push({ top, height });
    top += height + GRID_GAP;
  }

  const boxOf = ({ firstRow, lastRow }: GridCell): Box => {
    const start = rows[firstRow]?.top ?? 0;
    return { top: start, height: (rows[lastRow]?.top ?? 0) + (rows[lastRow]?.height ?? 0) - start };
  };
  return {
    margin,
    height: top - GRID_GAP,
    rows,
    bands,
    days: days.map((day) => ({
      ...day,
      cells: day.cells.map((cell) => ({ ...cell, ...boxOf(cell) })),
    })),
  };
}
