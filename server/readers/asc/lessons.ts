import { compareText, groupBy } from '@/core/collections';

import { quoted, refusal } from '../places';
import type { ExportedTeacher, LessonPeriod } from '../timetable/lesson-period';
import { USE_2012 } from './cards';
import { nameOf, referred, type Element, type Elements } from './elements';

type ClassLesson = Pick<
  LessonPeriod,
  'className' | 'subjectKey' | 'subject' | 'shortName' | 'group' | 'teacherIds'
>;
/** What a `lesson` is for each of its classes. Its cards say when and where. */
export type AscLesson = { isLong: boolean; classes: ClassLesson[] };

export function byAscId<T>(elements: Element[], toValue: (element: Element) => T): Map<string, T> {
  return new Map(elements.map((element) => [element.id ?? '', toValue(element)]));
}

/** aSc's own ids can change with each export, so a teacher's is the short name, or else the name. */
export function teachersIn(elements: Elements): Map<string, ExportedTeacher> {
  const teachers = elements('teacher');
  const shortKey = ({ short = '' }: Element): string => short.toLowerCase();
  const namesakes = groupBy(teachers, shortKey);
  return byAscId(teachers, (teacher) => {
    const isOwn = namesakes.get(shortKey(teacher))?.length === 1;
    const name = nameOf(teacher);
    return { id: (isOwn && teacher.short) || name, name, place: teacher.place };
  });
}

function classesIn(elements: Elements): Map<string, Element> {
  const classes = elements('class');
  for (const [name, [, twin]] of groupBy(classes, nameOf)) {
    if (twin) throw refusal(twin.place, `Two classes are named ${quoted(name)}. Rename one in aSc`);
  }
  return byAscId(classes, (it) => it);
}

function groupName(groups: Element[], { seminargroup = '' }: Element): string {
  const isWholeClass = groups.length === 0 || groups.some((group) => group.entireclass === '1');
  return isWholeClass ? seminargroup : groups.map(nameOf).sort(compareText).join(', ');
}

export function lessonsIn(
  elements: Elements,
  teachers: Map<string, ExportedTeacher>,
): Map<string, AscLesson> {
  const classes = classesIn(elements);
  const subjects = byAscId(elements('subject'), (it) => it);
  const allGroups = byAscId(elements('group'), (it) => it);

  return byAscId(elements('lesson'), (lesson) => {
    if (lesson.classids === undefined) throw refusal(lesson.place, `Has no classids. ${USE_2012}`);
    const [taught] = referred(lesson, 'subjectid', subjects);
    const subject = taught ? nameOf(taught) : '';
    const groups = referred(lesson, 'groupids', allGroups);
    const teacherIds = referred(lesson, 'teacherids', teachers).flatMap(({ id }) => id || []);
    return {
      isLong: Number(lesson.periodspercard) > 1,
      classes: referred(lesson, 'classids', classes).map((schoolClass) => ({
        className: nameOf(schoolClass),
        subjectKey: subject,
        subject,
        shortName: taught?.short ?? '',
        group: groupName(
          groups.filter(({ classid }) => classid === schoolClass.id),
          lesson,
        ),
        teacherIds,
      })),
    };
  });
}
