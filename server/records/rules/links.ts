import { groupBy } from '@/core/collections';

import { rowKey } from '../../db/bulk';
import type { Load } from '../context';
import { listed } from '../problems';
import type { AccessChanges, Tie } from '../report/access';
import { shareWord } from './identities';

const keyOfTie = ({ link }: Tie): string => rowKey('links', link);

/** The links that go only because the list leaves them out. */
function droppedTies({ records, plan }: Load, { before }: AccessChanges): Tie[] {
  const removed = new Set(plan.links.removed.map((link) => rowKey('links', link)));
  for (const key of records.deleted?.links ?? []) removed.delete(rowKey('links', key));
  const withdrawn = plan.accounts.saved.flatMap(({ after }) => (after.withdrawn ? after : []));
  const leaving = new Set([...plan.accounts.removed, ...withdrawn].map(({ id }) => id));
  return before.filter(
    (tie) => removed.has(keyOfTie(tie)) && !tie.account.withdrawn && !leaving.has(tie.account.id),
  );
}

function judgeDroppedLinks(load: Load, access: AccessChanges, dropped: Tie[]): void {
  const stored = new Set(access.before.map(keyOfTie));
  const keepOne = new Set(
    access.after.flatMap((tie) => (stored.has(keyOfTie(tie)) ? tie.student.id : [])),
  );
  for (const [studentId, ties] of groupBy(dropped, (tie) => tie.student.id)) {
    if (keepOne.has(studentId)) continue;
    const index = load.records.links?.findIndex((row) => row.studentId === studentId) ?? -1;
    const accounts = listed(ties.map(({ account }) => `${account.displayName} (${account.id})`));
    const cause = `Would take ${ties[0]?.student.name} from everyone who is linked now: ${accounts}`;
    const wayOn = "List all of a student's links, or name those that end under deleted links";
    load.problems.add('links', index < 0 ? null : index, null, `${cause}. ${wayOn}`);
  }
}

/** Why these cannot be the links of one student's account, if so. */
function studentAccountFault(ties: Tie[], dropped: Tie[]): string | undefined {
  const [{ account, student, link }] = ties as [Tie];
  if (ties.length > 1) return `would see ${listed(ties.map((tie) => tie.student.name))}`;
  if (link.relation !== 'self') return `would be a parent of ${student.name}`;
  const former = dropped.find((tie) => tie.account.id === account.id)?.student.name;
  return former && !shareWord(former, student.name)
    ? `would pass from ${former} to ${student.name}`
    : undefined;
}

function judgeStudentAccounts(
  { plan, problems }: Load,
  { after }: AccessChanges,
  dropped: Tie[],
): void {
  const linkRows = new Map(plan.links.saved.map(({ after, index }) => [after.accountId, index]));
  const accountRows = new Map(
    plan.accounts.saved.flatMap(({ before, after, index }) =>
      before?.role === after.role ? [] : [[after.id, index] as const],
    ),
  );
  const returning = new Set(
    plan.students.saved.flatMap(({ before }) => (before?.withdrawn ? before.id : [])),
  );
  const ofStudents = after.filter(
    ({ account, student }) => account.role === 'student' && !student.withdrawn,
  );

  for (const [id, ties] of groupBy(ofStudents, (tie) => tie.account.id)) {
    const isTouched =
      linkRows.has(id) || accountRows.has(id) || ties.some((tie) => returning.has(tie.student.id));
    const fault = isTouched && studentAccountFault(ties, dropped);
    if (!fault) continue;
    const rule =
      "A student's account has one link, self. Mend the link or the role, or name the wrong link under deleted links";
    const cause = `The account of ${ties[0]?.account.displayName} ${fault}. ${rule}`;
    if (linkRows.has(id) || !accountRows.has(id))
      problems.add('links', linkRows.get(id) ?? null, 'accountId', cause);
    else problems.add('accounts', accountRows.get(id) ?? null, 'role', cause);
  }
}

export function judgeLinks(load: Load, access: AccessChanges): void {
  const dropped = droppedTies(load, access);
  judgeDroppedLinks(load, access, dropped);
  judgeStudentAccounts(load, access, dropped);
}
