import { minutesBetween } from '@/core/schedule/clock';
import type { Break, Hours, Period } from '@/core/schedule/periods';
import { joined } from '@/core/text/text';

import { isCancelled, isRetimed, type Detail, type PageLesson } from './page-lesson';

type Periods = Pick<Period, 'first' | 'last'>;

/** "P3–4". */
export function periodLabel({ first, last }: Periods): string {
  return last > first ? `P${first}–${last}` : `P${first}`;
}

/** "Period 3 to 4". */
export function spokenPeriod({ first, last }: Periods): string {
  return last > first ? `Period ${first} to ${last}` : `Period ${first}`;
}

export function hoursLabel({ startTime, endTime }: Hours): string {
  return `${startTime}–${endTime}`;
}

/** "Lunch • 1 h 10 min". */
export function breakLabel({ title, startTime, endTime }: Break): string {
  const minutes = minutesBetween(startTime, endTime);
  const length = joined(
    [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`],
    ' ',
  );
  return joined([title, length]);
}

/** A lesson's hours where they changed for the day. Otherwise the margin has said them. */
function changedHours(item: PageLesson): Detail | undefined {
  const { lesson } = item;
  return lesson && isRetimed(item)
    ? { value: hoursLabel(lesson), usual: hoursLabel(lesson.slot), isChanged: true }
    : undefined;
}

/** What stands under the subject. */
export function detailsOf(item: PageLesson): Detail[] {
  return [item.teacher, item.group, item.room, changedHours(item)].filter(
    (detail) => detail !== undefined,
  );
}

function inWords({ value, usual }: Detail): string {
  return usual ? `${value} instead of ${usual}` : value;
}

/** The lesson without its strokes and tags, for a screen reader or the share sheet. */
export function lessonSentence(item: PageLesson): string {
  const { subject, teacher, isTest } = item;
  return joined(
    [
      joined([inWords(subject), teacher && inWords(teacher)], ' with '),
      ...detailsOf(item)
        .filter((detail) => detail !== teacher)
        .map(inWords),
      isTest && 'test',
      isCancelled(item) && 'cancelled',
    ],
    ', ',
  );
}

/** The same with its place in the day. */
export function spokenLesson(item: PageLesson, bell?: string): string {
  const { lesson } = item;
  if (!lesson) return lessonSentence(item);
  const periods = spokenPeriod({ first: lesson.slot.period, last: lesson.slot.lastPeriod });
  return joined(
    [periods, `${lesson.startTime} to ${lesson.endTime}`, lessonSentence(item), bell],
    ', ',
  );
}

/** "Mathematics: Room 7 instead of Room 12". Undefined if it runs as usual. */
export function changeLabel(item: PageLesson): string | undefined {
  const { subject, lesson } = item;
  const changes = isCancelled(item)
    ? ['cancelled']
    : detailsOf(item)
        .filter(({ isChanged }) => isChanged)
        .map(inWords);
  const what = joined([joined(changes, ', '), lesson?.note]);
  return what || subject.isChanged ? joined([inWords(subject), what], ': ') : undefined;
}
