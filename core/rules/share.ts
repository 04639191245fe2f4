import type { DayRow } from '@/core/schedule/periods';
import { joined } from '@/core/text/text';

import { fullDate, shortDate } from './date-labels';
import { blankLabel, dayOff, specialDayLabel, weekLabelOn } from './day-labels';
import { breakLabel, hoursLabel, lessonSentence, periodLabel } from './lesson-labels';
import type { DiaryPage } from './page';
import type { PageLesson } from './page-lesson';

function lessonLines(item: PageLesson, blank = ''): string[] {
  const { lesson, entries, set, due } = item;
  return [
    lessonSentence(item),
    lesson?.note ?? '',
    blank,
    ...entries.map(({ topic }) => topic),
    ...due.map(({ text }) => `Due in this lesson: ${text}`),
    ...set.map(
      (work) => `Homework${work.due ? ` (due ${shortDate(work.due)})` : ''}: ${work.text}`,
    ),
  ];
}

function rowLines(page: DiaryPage, row: DayRow<PageLesson>): string[] {
  if (row.kind === 'break') return [`${row.startTime} ${breakLabel(row)}`];
  return [
    `${periodLabel(row)} ${hoursLabel(row)}`,
    ...row.lessons.flatMap((item) => lessonLines(item, blankLabel(page, row, item))),
  ];
}

/** The page as plain text, for the share sheet. */
export function pageAsText(heading: string, page: DiaryPage): string {
  const { schedule, date, rows, other, alsoDue } = page;
  const section = (title: string, lines: string[]): string[] =>
    lines.length > 0 ? [title, ...lines] : [];
  return joined(
    [
      [heading, joined([fullDate(date), weekLabelOn(schedule, date)]), specialDayLabel(page)],
      rows.length === 0 ? [dayOff(schedule, date).title] : [],
      section(
        'Due this day',
        alsoDue.map(({ subject, text }) => `${subject}: ${text}`),
      ),
      ...rows.map((row) => rowLines(page, row)),
      section(
        'Other',
        other.flatMap((item) => lessonLines(item)),
      ),
    ].map((lines) => joined(lines, '\n')),
    '\n\n',
  );
}
