import { idsOf } from '@/core/collections';

import { findAll } from './bulk';
import { takersOf } from './classes';
import type { SchoolScope } from './tables';

/** Takes deleted students out of every group, so that the next child with the id inherits none. */
export async function dropDeletedMembers(scope: SchoolScope): Promise<void> {
  const { sql, schoolId } = scope;
  const known = new Set(idsOf(await findAll(scope, 'students')));
  for (const table of ['slots', 'entries'] as const) {
    const groups = await sql
      .selectFrom(table)
      .select('studentIds')
      .distinct()
      .where('schoolId', '=', schoolId)
      .where('studentIds', 'is not', null)
      .execute();
    for (const group of groups) {
      const members = takersOf(group) ?? [];
      if (members.every((id) => known.has(id))) continue;
      await sql
        .updateTable(table)
        .set({ studentIds: JSON.stringify(members.filter((id) => known.has(id))) })
        .where((eb) => eb.and({ schoolId, ...group }))
        .execute();
    }
  }
}
