import type { School } from '@/core/api/profile';

import type { SchoolScope } from './tables';

export type SchoolDetails = Omit<School, 'utcOffsets'> & { googleDomains: string[] };

/** Undefined until the school's first load. */
export async function findSchoolDetails({
  sql,
  schoolId,
}: SchoolScope): Promise<SchoolDetails | undefined> {
  const school = await sql
    .selectFrom('schools')
    .select('details')
    .where('id', '=', schoolId)
    .executeTakeFirst();
  return school?.details ? (JSON.parse(school.details) as SchoolDetails) : undefined;
}
