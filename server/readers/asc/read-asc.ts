import path from 'node:path';

import { byId } from '@/core/collections';

import { refusal } from '../places';
import { readText } from '../read-file';
import { MOST_EXPORT_MEGABYTES } from '../timetable/lesson-period';
import type { ExportedTimetable, LessonPeriod } from '../timetable/lesson-period';
import { bellFinder, breaksOf } from './bells';
import { daysOf, refuseLoneCards, refuseTerms, USE_2012, weeksOf } from './cards';
import { elementsOf, nameOf, referred, type Element, type Elements } from './elements';
import { byAscId, lessonsIn, teachersIn, type AscLesson } from './lessons';
import { weekdaysOf } from './weekdays';

/** A card stands for each of its classes, days and weeks, so a small file could make any number. */
const MOST_PERIODS = 500_000;

function periodsIn(
  elements: Elements,
  lessons: Map<string, AscLesson>,
  weekNames: readonly string[],
): LessonPeriod[] {
  const weekdays = weekdaysOf(elements('daysdef'));
  const bellOf = bellFinder(elements('period'));
  const allRooms = byAscId(elements('classroom'), (room) => room.short || nameOf(room));
  const placed: { card: Element; isLong: boolean }[] = [];
  const periods: LessonPeriod[] = [];

  for (const card of elements('card')) {
    const { place } = card;
    const days = daysOf(card, weekdays);
    if (days.length === 0) continue;
    const [lesson] = referred(card, 'lessonid', lessons);
    if (!lesson) throw refusal(place, `Has no lessonid. ${USE_2012}`);
    // A teacher's duty or a meeting.
    if (lesson.classes.length === 0) continue;

    placed.push({ card, isLong: lesson.isLong });
    const rooms = referred(card, 'classroomids', allRooms);
    const when = { period: Number(card.period), ...bellOf(card, lesson.isLong), rooms, place };
    for (const week of weeksOf(card, weekNames)) {
      for (const weekday of days) {
        for (const taught of lesson.classes) periods.push({ week, weekday, ...taught, ...when });
      }
    }
    if (periods.length > MOST_PERIODS) {
      throw refusal(place, `The classes have over ${MOST_PERIODS.toLocaleString('en')} periods`);
    }
  }
  refuseTerms(placed.map(({ card }) => card));
  refuseLoneCards(placed.flatMap(({ card, isLong }) => (isLong ? card : [])));
  return periods;
}

/** An "aSc Timetables 2012 XML" export. Undefined for another program's XML. */
export function readAsc(
  file: string,
  weekNames: readonly string[],
  encoding?: string,
): ExportedTimetable | undefined {
  const label = path.basename(file);
  const elements = elementsOf(label, readText(file, encoding, MOST_EXPORT_MEGABYTES));
  if (!elements) return undefined;
  const teachers = teachersIn(elements);
  return {
    source: 'asc',
    label,
    periods: periodsIn(elements, lessonsIn(elements, teachers), weekNames),
    teachers: [...byId([...teachers.values()]).values()].filter(({ id }) => id),
    breaks: breaksOf(elements('break')),
  };
}
