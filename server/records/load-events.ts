import { groupBy } from '@/core/collections';
import { appliesOn } from '@/core/schedule/calendar';

import { classKey, isTakenBy, takersOf } from '../db/classes';
import { overlap } from '../db/spans';
import type { Tables } from '../db/tables';
import { changed, raiseEvents } from '../events/raise';
import type { AddressedEvent, NewEvent } from '../events/raise';
import type { Load } from './context';

type Membership = Tables['memberships'];

function homeworkNotices({ effects }: Load, memberships: Membership[]): NewEvent[] {
  const classes = groupBy(memberships, classKey);
  return effects.newHomework.flatMap((entry) => {
    const { id: itemId, date, slotId } = entry;
    const subject = entry.subject ?? entry.slotSubject;
    const takers = takersOf(entry);
    return (classes.get(classKey(entry)) ?? [])
      .filter((member) => appliesOn(member, date) && isTakenBy(takers, member.id))
      .map((member) => ({ kind: 'homework', studentId: member.id, itemId, date, slotId, subject }));
  });
}

function changedStudents({ effects, year }: Load, memberships: Membership[]): Set<string> {
  const members = memberships.filter(
    (member) =>
      effects.everyStudent || (effects.classes.has(classKey(member)) && overlap(member, year)),
  );
  return new Set([...effects.students, ...members.map((member) => member.id)]);
}

/** Turns a load's effects into events for the accounts that they concern. */
export async function raiseLoadEvents(load: Load): Promise<void> {
  const { sql, schoolId, effects } = load;
  const memberships = await sql
    .selectFrom('memberships')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .execute();
  const links = await sql
    .selectFrom('links')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .execute();
  const accounts = await sql
    .selectFrom('accounts')
    .select('id')
    .where('schoolId', '=', schoolId)
    .execute();

  const linksByStudent = groupBy(links, (link) => link.studentId);
  const accountsOf = (studentId: string | null): string[] =>
    linksByStudent.get(studentId ?? '')?.map((link) => link.accountId) ?? [];

  const profiles = new Set([
    ...effects.profiles,
    ...[...effects.profilesOfStudents].flatMap(accountsOf),
  ]);
  const profileEvents: AddressedEvent[] = accounts
    .filter(({ id }) => effects.everyProfile || profiles.has(id))
    .map(({ id }) => ({ accountId: id, event: changed(null) }));

  const studentEvents = [
    ...[...changedStudents(load, memberships)].map(changed),
    ...homeworkNotices(load, memberships),
    ...effects.newRemarks.map(({ id, studentId }): NewEvent => ({
      kind: 'remark',
      studentId,
      itemId: id,
    })),
  ].flatMap((event) => accountsOf(event.studentId).map((accountId) => ({ accountId, event })));

  await raiseEvents(load, load.now, [...profileEvents, ...studentEvents]);
}
