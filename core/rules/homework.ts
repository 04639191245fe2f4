import type { SchoolDate } from '@/core/api/common';
import type { Entry } from '@/core/api/diary';
import { addDays } from '@/core/schedule/calendar';
import type { SchoolTime } from '@/core/schedule/clock';
import { isFoldedAway, lastBell, nextSchoolDay } from '@/core/schedule/timetable';
import { distinct, fingerprint } from '@/core/text/text';

import { comingDay, longDate, relativeDay } from './date-labels';
import { allEntries, perYear, subjectOf, type Diary } from './diary';

const UNDATED_DAYS = 7;
const EARLIER_DAYS = 14;

export type Homework = Entry & { homework: string };
/** By entry id, the fingerprint of the homework as it read when it was ticked. */
export type Ticks = Record<string, string>;
export type TickState = 'open' | 'done' | 'updated';

export function hasHomework(entry: Entry): entry is Homework {
  return Boolean(entry.homework?.trim());
}

function tickFor({ homework, homeworkDue }: Homework): string {
  return fingerprint(`${homeworkDue ?? ''}\n${homework}`);
}

export function tickState(homework: Homework, ticks: Ticks): TickState {
  if (!Object.hasOwn(ticks, homework.id)) return 'open';
  return ticks[homework.id] === tickFor(homework) ? 'done' : 'updated';
}

export function withTickToggled(homework: Homework, ticks: Ticks): Ticks {
  const { [homework.id]: _previous, ...others } = ticks;
  return tickState(homework, ticks) === 'done'
    ? others
    : { ...others, [homework.id]: tickFor(homework) };
}

export function dueLabel({ homeworkDue }: Homework, today: SchoolDate): string {
  return homeworkDue ? `due ${relativeDay(homeworkDue, today)}` : 'no due date';
}

const allHomework = perYear((year) => allEntries(year).filter(hasHomework));

/** The student's own homework that has been set by today. */
function homeworkSoFar(
  diary: Diary,
  today: SchoolDate,
  wanted: (entry: Entry) => boolean,
): Homework[] {
  return allHomework(diary).filter(
    (entry) => wanted(entry) && entry.date <= today && !isFoldedAway(diary, entry),
  );
}

export function homeworkDueOn(diary: Diary, dates: SchoolDate[], today: SchoolDate): Homework[] {
  return homeworkSoFar(diary, today, ({ homeworkDue }) => dates.includes(homeworkDue ?? ''));
}

/** What the Homework list holds, "Earlier" included. */
export function listedHomework(diary: Diary, today: SchoolDate): Homework[] {
  const oldest = addDays(today, -EARLIER_DAYS);
  return homeworkSoFar(diary, today, (entry) => (entry.homeworkDue ?? entry.date) >= oldest);
}

function earlierTest(today: SchoolDate): (homework: Homework) => boolean {
  const oldestUndated = addDays(today, -UNDATED_DAYS);
  return ({ homeworkDue, date }) => (homeworkDue ? homeworkDue < today : date < oldestUndated);
}

export type HomeworkGroups<Item> = { current: { title: string; items: Item[] }[]; earlier: Item[] };

/** Groups listed homework, of one child or of several, by due date. */
export function groupHomework<Item extends { homework: Homework }>(
  items: Item[],
  today: SchoolDate,
): HomeworkGroups<Item> {
  const isEarlier = earlierTest(today);
  const lastDay = ({ homework }: Item): SchoolDate => homework.homeworkDue ?? homework.date;
  const current = items.filter(({ homework }) => !isEarlier(homework));
  const titleOf = (due: SchoolDate | null): string => {
    if (due === null) return 'No due date';
    if (due === today) return 'Today';
    return due === addDays(today, 1) ? 'Tomorrow' : longDate(due);
  };
  const dueDates = distinct(current.flatMap(({ homework }) => homework.homeworkDue ?? [])).sort();

  return {
    current: [...dueDates, null]
      .map((due) => ({
        title: titleOf(due),
        items: current.filter(({ homework }) => homework.homeworkDue === due),
      }))
      .filter((group) => group.items.length > 0),
    earlier: items
      .filter(({ homework }) => isEarlier(homework))
      .sort((a, b) => Date.parse(lastDay(b)) - Date.parse(lastDay(a))),
  };
}

export type HomeworkCount = {
  toDo: number;
  /** How much of it is due by the next school day, and that day in words. */
  soon?: { count: number; day: string };
};

/** The one count behind the Dashboard, the list and the switcher. */
export function homeworkCount(diary: Diary, ticks: Ticks, now: SchoolTime): HomeworkCount {
  const isEarlier = earlierTest(now.date);
  const bell = lastBell(diary, now.date);
  const schoolIsOut = bell !== undefined && now.time >= bell;
  const toDo = listedHomework(diary, now.date).filter(
    (homework) =>
      !isEarlier(homework) &&
      !(schoolIsOut && homework.homeworkDue === now.date) &&
      tickState(homework, ticks) !== 'done',
  );
  const nextDay = nextSchoolDay(diary, now.date);
  if (!nextDay) return { toDo: toDo.length };
  const soon = toDo.filter(({ homeworkDue }) => homeworkDue !== null && homeworkDue <= nextDay);
  return { toDo: toDo.length, soon: { count: soon.length, day: comingDay(nextDay, now.date) } };
}

/** "2 due by tomorrow". */
export function dueSoonLabel({ soon }: HomeworkCount): string | undefined {
  return soon && `${soon.count || 'Nothing'} due by ${soon.day}`;
}

const SPOKEN_LENGTH = 120;

/** Names a checkbox by subject and text. A long text is cut, since it is read again just after. */
export function homeworkName(homework: Homework): string {
  return `${subjectOf(homework)}: ${homework.homework.slice(0, SPOKEN_LENGTH)}`;
}
