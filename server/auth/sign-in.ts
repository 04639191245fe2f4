import type { SignIn } from '@/core/api/profile';

import type { SchoolWrite } from '../db/database';
import type { Sql, Tables } from '../db/tables';
import { ApiError } from '../http/api-error';
import type { Services } from '../http/services';
import { readProfile } from '../reads/profile';
import { passwordMatches } from './passwords';
import { digest } from './secrets';
import { authenticate, refusalOf, startSession } from './sessions';
import { countAttempt, forgetAttempts } from './throttle';
import type { Attempt } from './throttle';

type Account = Tables['accounts'];

export function findAccountByEmail(sql: Sql, email: string): Promise<Account | undefined> {
  return sql.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

/** `proven` names the account under the school's lock, where no load can change it meanwhile. */
export async function signIn(
  services: Services,
  schoolId: string,
  proven: (write: SchoolWrite) => Promise<Account>,
): Promise<SignIn> {
  const accessToken = await services.db.writeSchool(schoolId, async (write) => {
    const account = await proven(write);
    const { active } = await write.sql
      .selectFrom('schools')
      .select('active')
      .where('id', '=', schoolId)
      .executeTakeFirstOrThrow();
    const refusal = refusalOf({ ...account, active });
    if (refusal) throw refusal;
    return startSession(write, account.id, services.now());
  });
  return {
    accessToken,
    profile: await readProfile(await authenticate(services, digest(accessToken))),
  };
}

export async function signInWithPassword(
  services: Services,
  attempt: Attempt,
  password: string,
): Promise<SignIn> {
  await countAttempt(services, attempt);
  const account = await findAccountByEmail(services.db.reader, attempt.email);
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!account || !matches) throw new ApiError('wrong_password');
  await forgetAttempts(services, attempt);

  return signIn(services, account.schoolId, async ({ sql }) => {
    const current = await findAccountByEmail(sql, attempt.email);
    if (current?.passwordHash !== account.passwordHash) throw new ApiError('wrong_password');
    return current;
  });
}
