import type { Database } from '../db/database';
import { recordIdSchema } from '../records/document';
import { digest, newSecret } from './secrets';

// The prefix makes a leaked key recognisable, and keeps a leading dash off command lines.
function newKey(): string {
  return `school_${newSecret()}`;
}

/** Returns the school's key. Only its hash is kept, so it cannot be shown again. */
export async function enrolSchool(db: Database, schoolId: string, key = newKey()): Promise<string> {
  if (!recordIdSchema.safeParse(schoolId).success) {
    throw new Error(`"${schoolId}" cannot be a school's id. Use a name of 1 to 128 characters.`);
  }
  await db.write((sql) =>
    sql
      .insertInto('schools')
      .values({ id: schoolId, keyHash: digest(key), sequence: 0, revision: 0, active: 1 })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`The school "${schoolId}" is already enrolled.`)),
  );
  return key;
}

/** Returns a new key. The old one stops working at once. */
export async function replaceSchoolKey(db: Database, schoolId: string): Promise<string> {
  const key = newKey();
  await db.writeSchool(schoolId, ({ sql }) =>
    sql
      .updateTable('schools')
      .set({ keyHash: digest(key) })
      .where('id', '=', schoolId)
      .execute(),
  );
  return key;
}

export async function schoolOfKey(db: Database, key: string): Promise<string | undefined> {
  const school = await db.reader
    .selectFrom('schools')
    .select('id')
    .where('keyHash', '=', digest(key))
    .executeTakeFirst();
  return school?.id;
}
