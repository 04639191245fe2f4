import { groupBy, keyOf } from '@/core/collections';

import { rowKey } from '../../db/bulk';
import type { Load } from '../context';
import { listed } from '../problems';
import type { AccessChanges, Tie } from '../report/access';
import { shareWord } from './identities';
import { CONFIRM_MANY, isMany } from './omissions';

const keyOfTie = ({ link }: Tie): string => rowKey('links', link);

const isParent = ({ link }: Tie): boolean => link.relation === 'parent';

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
  const kept = groupBy(
    access.after.filter((tie) => stored.has(keyOfTie(tie))),
    (tie) => tie.student.id,
  );
  for (const [studentId, ties] of groupBy(dropped, (tie) => tie.student.id)) {
    // The student's own link does not stand in for the parents'.
    const left = kept.get(studentId) ?? [];
    if (ties.some(isParent) ? left.some(isParent) : left.length > 0) continue;
    const index = load.records.links?.findIndex((row) => row.studentId === studentId) ?? -1;
    const accounts = listed(ties.map(({ account }) => `${account.displayName} (${account.id})`));
    const cause = `Would take ${ties[0]?.student.name} from ${left.length > 0 ? 'every parent' : 'everyone'} who is linked now: ${accounts}`;
    const wayOn = "List all of a student's links, or name those that end under deleted links";
    load.problems.add('links', index < 0 ? null : index, null, `${cause}. ${wayOn}`);
  }
}

function judgeManyDropped({ records, intent, problems }: Load, dropped: Tie[]): void {
  if (intent.withdrawMany || !isMany(dropped.length, records.links?.length ?? 0)) return;
  const links = listed(
    dropped.map(({ account, student }) => `${account.displayName} to ${student.name}`),
  );
  problems.add(
    'links',
    null,
    null,
    `Leaves out ${dropped.length} stored links: ${links}. ${CONFIRM_MANY}`,
  );
}

/** A column of emails that slips by a row would open each family's child to the next. */
function judgePassedEmails({ plan, records, problems }: Load, access: AccessChanges): void {
  const rewritten = plan.accounts.saved.flatMap(({ index, before, after }) =>
    before && index !== null && before.email !== after.email ? { index, before, after } : [],
  );
  const formerHolders = new Map(rewritten.map(({ before }) => [before.email, before]));
  const seen = new Set(
    access.before.map(({ account, student }) => keyOf(account.email, student.id)),
  );
  const strangers = groupBy(
    access.gained.filter(({ email, studentId }) => !seen.has(keyOf(email, studentId))),
    ({ email }) => email,
  );
  for (const { index, after } of rewritten) {
    const [holder, children] = [formerHolders.get(after.email), strangers.get(after.email)];
    if (!holder || !children || records.accounts?.[index]?.corrected) continue;
    const cause = `Is the email of ${holder.displayName}, who would see ${listed(children.map((child) => child.studentName))}`;
    problems.add(
      'accounts',
      index,
      'email',
      `${cause}. If it is really ${after.displayName}'s, set corrected`,
    );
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
  judgeManyDropped(load, dropped);
  judgePassedEmails(load, access);
  judgeStudentAccounts(load, access, dropped);
}
