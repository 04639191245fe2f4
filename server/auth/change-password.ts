import { newPasswordProblem } from '@/core/rules/passwords';

import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';
import type { Services } from '../http/services';
import { refuseProblems } from '../http/validation';
import type { Caller } from './caller';
import { hashPassword, passwordMatches } from './passwords';
import { writeAs } from './sessions';
import { countAttempt, forgetAttempts } from './throttle';

type Credentials = Pick<Tables['accounts'], 'email' | 'passwordHash'>;

function credentialsOf({ sql, schoolId, accountId }: Caller): Promise<Credentials> {
  return sql
    .selectFrom('accounts')
    .select(['email', 'passwordHash'])
    .where((eb) => eb.and({ schoolId, id: accountId }))
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
}

/** Ends the account's other sessions. Wrong guesses count against the same limits as sign-ins. */
export async function changePassword(
  services: Services,
  caller: Caller,
  { current, next, address }: Record<'current' | 'next' | 'address', string>,
): Promise<void> {
  refuseProblems({ next: newPasswordProblem(next, current) });
  const { email, passwordHash: checkedHash } = await credentialsOf(caller);
  await countAttempt(services, { email, address });
  if (!(await passwordMatches(checkedHash, current))) throw new ApiError('wrong_current_password');
  await forgetAttempts(services, { email, address });

  // Hashing is slow, so it is done before the school's lock is taken.
  const passwordHash = await hashPassword(next);
  await writeAs(services, caller, async (locked) => {
    const { sql, schoolId, accountId, tokenHash } = locked;
    if ((await credentialsOf(locked)).passwordHash !== checkedHash)
      throw new ApiError('wrong_current_password');
    await sql
      .updateTable('accounts')
      .set({ passwordHash })
      .where((eb) => eb.and({ schoolId, id: accountId }))
      .execute();
    await sql
      .deleteFrom('sessions')
      .where((eb) => eb.and({ schoolId, accountId }))
      .where('tokenHash', '!=', tokenHash)
      .execute();
  });
}
