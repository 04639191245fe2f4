import type { SignIn } from '@/core/api/profile';

import { findRows } from '../../db/bulk';
import type { SchoolWrite } from '../../db/database';
import type { Tables } from '../../db/tables';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../http/services';
import { findAccountByEmail, signIn } from '../sign-in';
import { googleRefusal } from './client';
import type { GoogleIdentity } from './client';
import { spendNonce } from './flows';

/** By email the first time and by Google's own id after that, since an address can be reissued. */
async function accountOf(
  write: SchoolWrite,
  { sub, email }: GoogleIdentity,
): Promise<Tables['accounts']> {
  const [known] = await findRows(write, 'accounts', 'googleSubject', [sub]);
  if (known) return known;

  const account = await findAccountByEmail(write.sql, email);
  if (account && account.schoolId !== write.schoolId) throw new ApiError('unregistered_domain');
  if (!account || account.googleSubject) throw new ApiError('account_not_linked');
  await write.sql
    .updateTable('accounts')
    .set({ googleSubject: sub })
    .where('email', '=', email)
    .execute();
  return account;
}

export async function signInWithGoogle(
  services: Services,
  identity: GoogleIdentity,
): Promise<SignIn> {
  if (!(await spendNonce(services, identity.nonce))) throw googleRefusal();

  // Only `hd` shows a Workspace account. A personal one can have any address.
  const domain = await services.db.reader
    .selectFrom('googleDomains')
    .select('schoolId')
    .where('domain', '=', identity.hd ?? '')
    .executeTakeFirstOrThrow(() => new ApiError('unregistered_domain'));
  return signIn(services, domain.schoolId, (write) => accountOf(write, identity));
}
