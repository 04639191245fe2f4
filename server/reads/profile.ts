import type { Account, Profile } from '@/core/api/profile';

import { visibleStudents } from '../auth/access';
import type { Caller } from '../auth/caller';
import { nearestForm, validityOf } from '../db/spans';
import { ApiError } from '../http/api-error';
import { readSchool, schoolToday } from './school';

function readAccount({ sql, schoolId, accountId, remember }: Caller): Promise<Account> {
  return remember(['account', accountId], () =>
    sql
      .selectFrom('accounts')
      .select(['id', 'role', 'email', 'displayName', 'schoolId'])
      .where('schoolId', '=', schoolId)
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(() => new ApiError('unauthenticated')),
  );
}

export async function readProfile(caller: Caller): Promise<Profile> {
  const school = await readSchool(caller);
  const { today } = await schoolToday(caller);
  const students = (await visibleStudents(caller)).flatMap(({ id, name, rollNo, memberships }) => {
    const current = nearestForm(memberships, today);
    if (!current) return [];
    return {
      id,
      schoolId: school.id,
      name,
      className: current.className,
      section: current.section,
      rollNo,
      classes: memberships.map(({ className, section, ...days }) => ({
        className,
        section,
        ...validityOf(days),
      })),
    };
  });
  return { account: await readAccount(caller), students, school };
}
