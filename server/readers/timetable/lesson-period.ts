import type { BellTime } from '@/core/api/common';

import type { Place } from '../places';
import type { TimetableSource } from '../read-records';

/** Ten times the export of a school of 2,000. */
export const MOST_EXPORT_MEGABYTES = 30;

export type Bell = { startTime: BellTime; endTime: BellTime };

/** One period of one class's lesson, as any timetable program gives it. */
export type LessonPeriod = Bell & {
  className: string;
  /** Counted from 0 in the school's `weekNames`. Null for every week. */
  week: number | null;
  weekday: number;
  period: number;
  /** The name for the subject that every export has, whichever files come with it. */
  subjectKey: string;
  subject: string;
  shortName: string;
  group: string;
  teacherIds: string[];
  rooms: string[];
  place: Place;
};

export type ExportedTeacher = { id: string; name: string; place: Place };
/** A pause in the bell times, which belongs to no class. */
export type BellBreak = Bell & { name: string; place: Place };

export type ExportedTimetable = {
  source: TimetableSource;
  /** The file's name. */
  label: string;
  periods: LessonPeriod[];
  teachers: ExportedTeacher[];
  breaks: BellBreak[];
};
