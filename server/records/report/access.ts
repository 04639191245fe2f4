import { byId, compareText, idsOf, keyOf } from '@/core/collections';

import { findAll, findRows } from '../../db/bulk';
import type { SchoolDetails } from '../../db/school-details';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import { asPlanned } from '../plan/compare';
import { changesSchool, touchedRows } from '../plan/plan';
import type { Access } from '../result';

type Link = Tables['links'];
export type Tie = { link: Link; account: Tables['accounts']; student: Tables['students'] };

export type AccessChanges = {
  /** The links of everyone whom the plan touches, as they are and as they will be. */
  before: Tie[];
  after: Tie[];
  gained: Access[];
  lost: Access[];
};

async function findLinksTouched(load: Load): Promise<Link[]> {
  const { plan } = load;
  if (changesSchool(load, 'active')) return findAll(load, 'links');
  const changed = touchedRows(plan, 'links');
  const ofStudents = await findRows(load, 'links', 'studentId', [
    ...idsOf(touchedRows(plan, 'students')),
    ...changed.map((link) => link.studentId),
  ]);
  return findRows(load, 'links', 'accountId', [
    ...idsOf(touchedRows(plan, 'accounts')),
    ...[...changed, ...ofStudents].map((link) => link.accountId),
  ]);
}

function tiesOf(
  links: Link[],
  accounts: Tables['accounts'][],
  students: Tables['students'][],
): Tie[] {
  const [accountsById, studentsById] = [byId(accounts), byId(students)];
  return links.flatMap((link) => {
    const [account, student] = [accountsById.get(link.accountId), studentsById.get(link.studentId)];
    return account && student ? { link, account, student } : [];
  });
}

/** By email too: whoever has an account's new address gains its children. */
function accessThrough(ties: Tie[], school: SchoolDetails | undefined): Map<string, Access> {
  const open = ties.filter(
    ({ account, student }) =>
      school?.active && !account.disabled && !account.withdrawn && !student.withdrawn,
  );
  return new Map(
    open.map(({ account: { id: accountId, displayName, email }, student }) => [
      keyOf(accountId, email, student.id),
      { accountId, displayName, email, studentId: student.id, studentName: student.name },
    ]),
  );
}

function onlyIn(these: Map<string, Access>, others: Map<string, Access>): Access[] {
  return [...these]
    .filter(([key]) => !others.has(key))
    .sort(([a], [b]) => compareText(a, b))
    .map(([, access]) => access);
}

/** Who gains and who loses which child, by whatever means. */
export async function findAccessChanges(load: Load): Promise<AccessChanges> {
  const { plan } = load;
  const stored = await findLinksTouched(load);
  const planned = asPlanned(plan, 'links', stored);
  const links = [...stored, ...planned];
  const accounts = await findRows(
    load,
    'accounts',
    'id',
    links.map((link) => link.accountId),
  );
  const students = await findRows(
    load,
    'students',
    'id',
    links.map((link) => link.studentId),
  );

  const before = tiesOf(stored, accounts, students);
  const after = tiesOf(
    planned,
    asPlanned(plan, 'accounts', accounts),
    asPlanned(plan, 'students', students),
  );
  const [had, has] = [accessThrough(before, load.storedSchool), accessThrough(after, load.school)];
  return { before, after, gained: onlyIn(has, had), lost: onlyIn(had, has) };
}
