import { sql as raw } from 'kysely';
import type { AliasedRawBuilder } from 'kysely';

/** A `teacherName` column for a query on a table that has a `teacherId`. */
export function teacherName(
  table: 'entries' | 'remarks' | 'requests',
): AliasedRawBuilder<string | null, 'teacherName'> {
  const outer = raw.table(table);
  return raw<string | null>`(select name from teachers
    where teachers."schoolId" = ${outer}."schoolId" and teachers.id = ${outer}."teacherId")`.as(
    'teacherName',
  );
}
