import { compareText, groupBy, keyOf } from '@/core/collections';

import { refusal } from '../places';
import type { LessonPeriod } from '../timetable/lesson-period';

const MOST_ROWS_AT_ONCE = 300;

/** A row of GPU001.TXT: one teacher's part in one period of a class. */
export type TeacherRow = { number: string; teacher: string; room: string; period: LessonPeriod };

const timeOf = ({ period }: TeacherRow): string => keyOf(period.weekday, period.period);

/** Two who ever teach a class one subject at once in two rooms have a group each, on every day. */
function rivalryIn(course: TeacherRow[]): (a: TeacherRow, b: TeacherRow) => boolean {
  const withRooms = groupBy(
    course.filter(({ room }) => room),
    ({ teacher }) => teacher,
  );
  const weeks = new Map([...withRooms].map(([teacher, rows]) => [teacher, groupBy(rows, timeOf)]));
  return (a, b) =>
    [...(weeks.get(a.teacher) ?? [])].some(([time, own]) => {
      const others = weeks.get(b.teacher)?.get(time);
      return others?.every((other) => own.every(({ room }) => room !== other.room));
    });
}

function areTogether(a: TeacherRow, b: TeacherRow): boolean {
  return a.room && b.room ? a.room === b.room : a.number === b.number;
}

function teamsIn(course: TeacherRow[]): TeacherRow[][] {
  const areRivals = rivalryIn(course);
  return [...groupBy(course, timeOf).values()].flatMap((rows) => {
    const surplus = rows[MOST_ROWS_AT_ONCE];
    if (surplus) {
      const cause = `Is one of over ${MOST_ROWS_AT_ONCE} rows for one class, subject and period`;
      throw refusal(surplus.period.place, cause);
    }
    const teams: TeacherRow[][] = [];
    // Those with a room come first, for those with none to join.
    rows.sort((a, b) => Number(!a.room) - Number(!b.room) || compareText(a.teacher, b.teacher));
    for (const row of rows) {
      const team = teams.find(
        (members) =>
          members.some((it) => areTogether(it, row)) && !members.some((it) => areRivals(it, row)),
      );
      if (team) team.push(row);
      else teams.push([row]);
    }
    return teams;
  });
}

/**
 * Untis writes a row for each teacher, and one lesson number covers both a team and parallel groups.
 * Rooms tell them apart: a team shares one, or only one of its teachers is given it.
 */
export function joinTeams(rows: TeacherRow[]): LessonPeriod[] {
  const courses = groupBy(rows, ({ period }) => keyOf(period.className, period.subjectKey));
  return [...courses.values()].flatMap(teamsIn).map((team) => ({
    ...(team[0] as TeacherRow).period,
    teacherIds: team.flatMap(({ teacher }) => teacher || []),
  }));
}
