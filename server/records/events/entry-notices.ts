import { groupBy, keyOf } from '@/core/collections';
import { addDays, appliesOn, isInYear } from '@/core/schedule/calendar';

import { findRows } from '../../db/bulk';
import { isTakenBy, takersOf } from '../../db/classes';
import { yearOn } from '../../db/school-details';
import type { Tables } from '../../db/tables';
import type { NewEvent } from '../../events/raise';
import type { Load } from '../context';

/** Homework and remarks dated further back than this raise no notice. */
export const NEWS_DAYS = 7;

type News = { kind: 'homework' | 'test'; entry: Tables['entries'] };

/** A test's notice stands for its homework too. */
function newsIn({ plan, school, today }: Load): News[] {
  const [year, since] = [yearOn(school, today), addDays(today, -NEWS_DAYS)];
  return plan.entries.saved.flatMap(({ before, after: entry }): News | [] => {
    if (entry.date < since || !isInYear(entry.date, year)) return [];
    const isNewTest =
      entry.test && entry.date >= today && !(before?.test && before.date === entry.date);
    if (isNewTest) return { kind: 'test', entry };
    return entry.homework && !before?.homework ? { kind: 'homework', entry } : [];
  });
}

/** New homework and tests, for the students who take the lesson. */
export async function entryNotices(load: Load): Promise<NewEvent[]> {
  const news = newsIn(load);
  const members = await findRows(
    load,
    'memberships',
    'classKey',
    news.map(({ entry }) => entry.classKey),
  );
  const classes = groupBy(members, (member) => member.classKey);

  // The same work on both halves of a double lesson is one notice.
  const notices = new Map<string, NewEvent>();
  for (const { kind, entry } of news) {
    const { id: itemId, date, slotId, homework, homeworkDue } = entry;
    const subject = entry.subject ?? entry.slotSubject;
    const takers = takersOf(entry);
    for (const member of classes.get(entry.classKey) ?? []) {
      const key = keyOf(member.id, kind, subject, entry.teacherId, homework, homeworkDue ?? date);
      if (notices.has(key) || !appliesOn(member, date) || !isTakenBy(takers, member.id)) continue;
      notices.set(key, { kind, studentId: member.id, itemId, date, slotId, subject });
    }
  }
  return [...notices.values()];
}
