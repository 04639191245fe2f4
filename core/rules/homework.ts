import type { SchoolDate } from '@/core/api/common';
import type { Entry } from '@/core/api/diary';
import type { UtcOffset } from '@/core/api/profile';
import { groupBy, keyOf, onceForEach, oncePer, type NonEmpty } from '@/core/collections';
import { schoolTime } from '@/core/schedule/clock';
import { isInHiddenCourse } from '@/core/schedule/courses';
import { distinct } from '@/core/text/text';

import { hasHomework, subjectOf, type Diary } from './diary';
import { hueOf } from './hues';

/** One piece of work, however many entries repeat it. */
export type Homework = {
  /** Oldest first. */
  entries: NonEmpty<Entry>;
  text: string;
  subject: string;
  hue: number;
  setOn: SchoolDate;
  due: SchoolDate | null;
};

type Setting = Pick<Homework, 'text' | 'setOn' | 'due'> & { entry: Entry };

/** Work written before its lesson, with no later date of its own, is work for that lesson. */
function settingOf(entry: Entry & { homework: string }, offsets: UtcOffset[]): Setting {
  const { date, homework: text, homeworkDue: due } = entry;
  if (due !== null && due > date) return { entry, text, setOn: date, due };
  const writtenOn = schoolTime(Date.parse(entry.updatedAt), offsets).date;
  return writtenOn < date
    ? { entry, text, setOn: writtenOn, due: date }
    : { entry, text, setOn: date, due };
}

/** A month's homework under its last day: when it is due, or else when it was set. */
const byLastDay = oncePer((offsets: UtcOffset[]) =>
  oncePer((month: Entry[]) =>
    groupBy(
      month.filter(hasHomework).map((entry) => settingOf(entry, offsets)),
      ({ due, setOn }) => due ?? setOn,
    ),
  ),
);

function indexesOf({ schedule, months }: Diary): Map<SchoolDate, Setting[]>[] {
  return [...months.values()].map(byLastDay(schedule.school.utcOffsets));
}

const homeworkEndingOn = onceForEach((diary: Diary, day: SchoolDate): Homework[] => {
  const settings = indexesOf(diary)
    .flatMap((index) => index.get(day) ?? [])
    .filter(({ entry }) => !isInHiddenCourse(diary.schedule, entry));
  const repeats = groupBy(settings, ({ entry, text, due }) =>
    keyOf(subjectOf(entry), text.trim(), due),
  );
  return [...repeats.values()].map((same) => {
    const [{ entry, ...work }, ...rest] = same;
    const subject = subjectOf(entry);
    return {
      ...work,
      entries: [entry, ...rest.map((other) => other.entry)],
      subject,
      hue: hueOf(diary.schedule, subject),
    };
  });
});

export const homeworkDueOn = onceForEach((diary: Diary, date: SchoolDate): Homework[] =>
  homeworkEndingOn(diary, date).filter(({ due }) => due !== null),
);

/** All that is due on or after a date, and undated work set since, in that order of days. */
export const homeworkSince = onceForEach((diary: Diary, first: SchoolDate): Homework[] =>
  distinct(indexesOf(diary).flatMap((index) => [...index.keys()].filter((day) => day >= first)))
    .sort()
    .flatMap((day) => homeworkEndingOn(diary, day)),
);

/** Undefined if the entry sets none, or belongs to a hidden course. */
export function homeworkOf(diary: Diary, entry: Entry): Homework | undefined {
  if (!hasHomework(entry)) return undefined;
  return homeworkEndingOn(diary, entry.homeworkDue ?? entry.date).find(({ entries }) =>
    entries.includes(entry),
  );
}

export function homeworkId({ entries }: Homework): string {
  return entries[0].id;
}
