import { groupBy, idsOf } from '@/core/collections';

import { findAll, findRows } from '../../db/bulk';
import type { SchoolScope, Tables } from '../../db/tables';
import { DAY_MS, instant } from '../../db/time';
import { changed, raiseEvents } from '../../events/raise';
import type { AddressedEvent, NewEvent } from '../../events/raise';
import type { Load } from '../context';
import { changesSchool, touchedRows } from '../plan/plan';
import type { AccessChanges } from '../report/access';
import { findChangedStudents } from './changed-students';
import { entryNotices, NEWS_DAYS } from './entry-notices';

export function remarkNotice({ id, studentId }: Tables['remarks']): NewEvent {
  return { kind: 'remark', studentId, itemId: id };
}

/** Each event once for every account that is linked to its student. */
export async function toFamilies(
  scope: SchoolScope,
  events: NewEvent[],
): Promise<AddressedEvent[]> {
  const links = await findRows(
    scope,
    'links',
    'studentId',
    events.flatMap((event) => event.studentId ?? []),
  );
  const linksByStudent = groupBy(links, (link) => link.studentId);
  return events.flatMap((event) =>
    (linksByStudent.get(event.studentId ?? '') ?? []).map(({ accountId }) => ({
      accountId,
      event,
    })),
  );
}

function remarkNotices({ plan, now }: Load): NewEvent[] {
  const since = instant(now, -NEWS_DAYS * DAY_MS);
  return plan.remarks.saved.flatMap(({ before, after }) => {
    const isNews = before ? plan.rewrittenRemarks.has(after.id) : after.createdAt >= since;
    return isNews && !after.noticeAt ? remarkNotice(after) : [];
  });
}

async function findChangedProfiles(load: Load, { before }: AccessChanges): Promise<string[]> {
  const { plan } = load;
  if (changesSchool(load)) return idsOf(await findAll(load, 'accounts'));
  const students = new Set(idsOf(touchedRows(plan, 'students')));
  const links = [
    ...touchedRows(plan, 'links'),
    ...before.flatMap(({ link }) => (students.has(link.studentId) ? link : [])),
    ...(await findRows(load, 'links', 'studentId', plan.memberships.keys())),
  ];
  const accounts = new Set([
    ...links.map((link) => link.accountId),
    ...plan.accounts.saved.flatMap((change) => change.before?.id ?? []),
  ]);
  for (const { id } of plan.accounts.removed) accounts.delete(id);
  return [...accounts];
}

/** Turns a plan that has been applied into events for the accounts that it concerns. */
export async function raiseLoadEvents(
  load: Load,
  access: AccessChanges,
  timetableNotices: NewEvent[],
): Promise<void> {
  const profiles = await findChangedProfiles(load, access);
  const studentEvents = await toFamilies(load, [
    ...[...(await findChangedStudents(load))].map(changed),
    ...timetableNotices,
    ...(await entryNotices(load)),
    ...remarkNotices(load),
  ]);
  await raiseEvents(load, load.now, [
    ...profiles.map((accountId) => ({ accountId, event: changed(null) })),
    ...studentEvents,
  ]);
}
