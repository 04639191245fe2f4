import path from 'node:path';

import type { Part } from '../parts';
import { placeIn, quoted, refusal } from '../places';
import type { Bell, ExportedTimetable } from '../timetable/lesson-period';
import { bellsOf } from './bells';
import { readDif, type DifRow } from './dif';
import { readSubjects, readTeachers } from './names';
import { joinTeams, type TeacherRow } from './teams';

const FIELDS = 'lesson number, class, teacher, subject, room, day, period';
const TEACHER = 2;

type Lookups = { bells: Map<number, Bell>; subjects: Map<string, string | undefined> };

const isNumber = (text = ''): boolean => /^\d+(\.0+)?$/.test(text);
const isLessonRow = (cells: string[]): boolean =>
  isNumber(cells[0]) || cells.filter(isNumber).length > 1;

/** Only a timetable that is kept in minutes gives each lesson a length, as hh:mm. */
function fillsPeriod(length: string, { startTime, endTime }: Bell): boolean {
  const msOf = (time: string): number => Date.parse(`1970-01-01T${time.padStart(5, '0')}Z`);
  return !length || msOf(length) === msOf(endTime) - msOf(startTime);
}

function toTeacherRow({ cells, place }: DifRow, { bells, subjects }: Lookups): TeacherRow[] {
  const [
    number = '',
    className,
    teacher = '',
    short = '',
    room = '',
    day = '',
    period,
    length = '',
  ] = cells;
  if (period === undefined || cells.some((cell) => /[\r\n]/.test(cell))) {
    throw refusal(place, `Is not a row of an Untis timetable: ${FIELDS}`);
  }
  // A teacher's duty or a meeting.
  if (!className) return [];

  const wrong = (field: string, text: string, cause: string): Error =>
    refusal({ ...place, field }, `${quoted(text)} ${cause}`);
  const weekday = Number(day);
  if (!isNumber(day) || weekday < 1 || weekday > 7)
    throw wrong('day', day, 'is not 1 (Monday) to 7');
  const bell = isNumber(period) && bells.get(Number(period));
  if (!bell) throw wrong('period', period, 'has no bell times in periods.csv');
  if (!fillsPeriod(length, bell)) {
    const cause = "is not its period's length. Timetables in minutes are not supported";
    throw wrong('length', length, cause);
  }

  const lesson = {
    className,
    week: null,
    weekday,
    period: Number(period),
    startTime: bell.startTime,
    endTime: bell.endTime,
    place,
    subjectKey: short,
    subject: subjects.get(short) || short,
    shortName: short,
    group: '',
    teacherIds: [],
    rooms: room.split('~').filter(Boolean),
  };
  return [{ number, teacher, room, period: lesson }];
}

function fileNumbered(files: string[], number: string): string | undefined {
  const [file, twin] = files.filter((it) => path.basename(it).toUpperCase().includes(number));
  if (twin) throw refusal(placeIn(twin), `Is the same export as ${file}`);
  return file;
}

/** `files` are GPU001.TXT and, for full names, any GPU004.TXT and GPU006.TXT. */
export async function readUntis(
  files: string[],
  periods?: Part,
  encoding?: string,
): Promise<ExportedTimetable> {
  const file = fileNumbered(files, 'GPU001');
  if (!file) {
    const place = periods?.placeOf(null, null) ?? placeIn(files.join(', '));
    throw refusal(place, "Is read only together with Untis's timetable, GPU001.TXT");
  }
  const label = path.basename(file);
  if (!periods) {
    const cause = 'Has no bell times. Add periods.csv, with the columns period, startTime, endTime';
    throw refusal(placeIn(label), cause);
  }

  const subjects = await readSubjects(fileNumbered(files, 'GPU006'), encoding);
  const teachers = await readTeachers(fileNumbered(files, 'GPU004'), encoding);
  const lookups = { bells: bellsOf(periods), subjects };
  const rows = await readDif(file, encoding, isLessonRow);
  const lessons = joinTeams(rows.flatMap((row) => toTeacherRow(row, lookups)));
  for (const { cells, place } of rows) {
    const id = cells[TEACHER];
    if (id && !teachers.has(id)) teachers.set(id, { id, name: id, place });
  }
  return { source: 'untis', label, periods: lessons, teachers: [...teachers.values()], breaks: [] };
}
