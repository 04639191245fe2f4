import { compareText, groupBy, keyOf } from '@/core/collections';
import { distinct } from '@/core/text/text';

import { isBreakName } from './break-names';
import type { LessonPeriod } from './lesson-period';

/** A lesson or a break, over all its consecutive periods. Its lists are sorted. */
export type ExportedLesson = LessonPeriod & { lastPeriod: number; isBreak: boolean };

const sorted = (texts: string[]): string[] => distinct(texts).sort(compareText);

/** What a lesson is, apart from its period. A room, a row's place and the program's ids are not. */
export function identityOf(lesson: ExportedLesson): string {
  const { className, week, weekday, subjectKey, group, teacherIds } = lesson;
  return keyOf(className, week, weekday, subjectKey, group, teacherIds[0]);
}

function toLesson(period: LessonPeriod): ExportedLesson {
  const isBreak = isBreakName(period.subject) || isBreakName(period.subjectKey);
  // Those who supervise a break teach nobody.
  const teacherIds = isBreak ? [] : sorted(period.teacherIds);
  return { isBreak, lastPeriod: period.period, ...period, teacherIds };
}

/** Makes one of the rows that give the same lesson in the same period. */
function united(rows: ExportedLesson[]): ExportedLesson {
  const first = rows[0] as ExportedLesson;
  const rooms = sorted(rows.flatMap((row) => row.rooms));
  return {
    ...first,
    teacherIds: sorted(rows.flatMap((row) => row.teacherIds)),
    rooms: first.isBreak && rooms.length > 1 ? [] : rooms,
  };
}

/** A lesson that moves to another room starts anew there, so each period shows its own. */
function continues(earlier: ExportedLesson, later: ExportedLesson): boolean {
  return later.period === earlier.lastPeriod + 1 && keyOf(earlier.rooms) === keyOf(later.rooms);
}

export function lessonsOf(periods: LessonPeriod[]): ExportedLesson[] {
  return [...groupBy(periods.map(toLesson), identityOf).values()].flatMap((rows) => {
    const byPeriod = [...groupBy(rows, (row) => String(row.period)).values()].map(united);
    const lessons: ExportedLesson[] = [];
    for (const next of byPeriod.sort((a, b) => a.period - b.period)) {
      const last = lessons.at(-1);
      if (last && continues(last, next)) {
        const teacherIds = sorted([...last.teacherIds, ...next.teacherIds]);
        Object.assign(last, { lastPeriod: next.period, endTime: next.endTime, teacherIds });
      } else lessons.push(next);
    }
    return lessons;
  });
}
