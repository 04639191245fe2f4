import { groupBy, keyOf } from '@/core/collections';

import type { BellBreak } from './lesson-period';
import type { ExportedLesson } from './lessons';

/** The break, if the day has lessons on both sides of it and none through it. */
function breakIn(day: ExportedLesson[], pause: BellBreak): ExportedLesson | undefined {
  const before = day.filter((lesson) => lesson.endTime <= pause.startTime);
  const after = day.filter((lesson) => lesson.startTime >= pause.endTime);
  const [next] = after;
  if (!next || before.length === 0 || before.length + after.length < day.length) return undefined;

  const { name, ...times } = pause;
  const period = Math.max(...before.map((lesson) => lesson.lastPeriod));
  return {
    ...next,
    ...times,
    subjectKey: name,
    subject: name,
    shortName: '',
    group: '',
    teacherIds: [],
    rooms: [],
    period,
    lastPeriod: period,
    isBreak: true,
  };
}

/** Gives the breaks of the bell times to each class on the days when it is at school for them. */
export function breaksAmong(
  lessons: ExportedLesson[],
  pauses: BellBreak[],
  weekCount: number,
): ExportedLesson[] {
  const days = groupBy(lessons, ({ className, weekday }) => keyOf(className, weekday));
  return [...days.values()].flatMap((day) =>
    pauses.flatMap((pause) => {
      const byWeek = Array.from({ length: Math.max(weekCount, 1) }, (_, week) =>
        breakIn(
          day.filter((lesson) => (lesson.week ?? week) === week),
          pause,
        ),
      );
      const [first] = byWeek;
      if (first && byWeek.every(Boolean)) return [{ ...first, week: null }];
      return byWeek.flatMap<ExportedLesson>((found, week) => (found ? { ...found, week } : []));
    }),
  );
}
