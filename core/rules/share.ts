import { subjectLine } from '@/core/schedule/timetable';
import { joined } from '@/core/text/text';

import { fullDate, shortDate } from './date-labels';
import { taughtBy, unwrittenLabel, type DiaryPage, type Lesson, type PagePeriod } from './diary';
import { hasHomework, type Homework } from './homework';

function lessonLines(lesson: Lesson): string[] {
  return [
    joined([lesson.subject, taughtBy(lesson)], ', '),
    ...lesson.entries.flatMap((entry) => {
      const due = entry.homeworkDue ? ` (due ${shortDate(entry.homeworkDue)})` : '';
      return [entry.topic, hasHomework(entry) ? `Homework${due}: ${entry.homework}` : ''];
    }),
  ];
}

function periodLines(page: DiaryPage, period: PagePeriod): string[] {
  const unwritten = subjectLine(period.unwritten);
  return [
    `P${period.period} ${period.startTime}–${period.endTime}`,
    ...period.written.flatMap(lessonLines),
    ...(unwritten ? [unwritten, unwrittenLabel(page)] : []),
  ];
}

/** The page as plain text, for the share sheet. */
export function pageAsText(heading: string, page: DiaryPage, due: Homework[]): string {
  const section = (title: string, lines: string[]): string[] =>
    lines.length > 0 ? [title, ...lines] : [];
  return joined(
    [
      [heading, fullDate(page.date)],
      page.periods.length === 0 ? [page.holiday ?? 'No school'] : [],
      section(
        'Due this day',
        due.map(({ subject, homework }) => joined([subject, homework], ': ')),
      ),
      ...page.periods
        .filter(({ taken }) => taken.length > 0)
        .map((period) => periodLines(page, period)),
      section('Other', page.other.flatMap(lessonLines)),
    ].map((lines) => joined(lines, '\n')),
    '\n\n',
  );
}
