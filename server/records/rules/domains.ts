import type { Load } from '../context';

export async function judgeDomains({ sql, schoolId, records, problems }: Load): Promise<void> {
  if (!records.school?.googleDomains?.length) return;
  const taken = await sql
    .selectFrom('googleDomains')
    .select('domain')
    .where('domain', 'in', records.school.googleDomains)
    .where('schoolId', '!=', schoolId)
    .execute();
  for (const { domain } of taken) {
    problems.add('school', null, 'googleDomains', `"${domain}" belongs to another school`);
  }
}
