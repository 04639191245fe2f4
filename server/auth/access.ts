import { idsOf } from '@/core/collections';

import { findHistories } from '../db/histories';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';
import type { Caller } from './caller';

/** A student whom the caller may see. Reads take one of these, never a bare id. */
export type VisibleStudent = Pick<Tables['students'], 'id' | 'name' | 'rollNo'> & {
  memberships: Tables['memberships'][];
};

/** The one place that decides whom an account may see. In the order of their first load. */
export function visibleStudents(caller: Caller): Promise<VisibleStudent[]> {
  const { sql, schoolId, accountId } = caller;
  return caller.remember(['students', accountId], async () => {
    const students = await sql
      .selectFrom('links')
      .innerJoin('students', (join) =>
        join
          .onRef('students.schoolId', '=', 'links.schoolId')
          .onRef('students.id', '=', 'studentId'),
      )
      .select(['id', 'name', 'rollNo'])
      .where('links.schoolId', '=', schoolId)
      .where('accountId', '=', accountId)
      .where('withdrawn', '=', 0)
      .orderBy('position')
      .execute();
    const histories = await findHistories(caller, 'memberships', idsOf(students));
    return students.map((student) => ({
      ...student,
      memberships: histories.get(student.id) ?? [],
    }));
  });
}

/** An item of a student who is not linked is refused as `not_found`, as if it did not exist. */
export async function requireStudent(
  caller: Caller,
  studentId: string | undefined,
  refusal: 'access_denied' | 'not_found' = 'access_denied',
): Promise<VisibleStudent> {
  const student = (await visibleStudents(caller)).find(({ id }) => id === studentId);
  if (!student) throw new ApiError(refusal);
  return student;
}
