import type { Entry } from '@/core/api/diary';
import { isInYear, nearestInYear } from '@/core/schedule/calendar';

import { useFamily } from './use-family';
import { useOpen } from './use-open';

/** Opens the page where an entry was written or, for last year's homework, the one where it is due. */
export function useOpenEntry(): (entry: Entry, student?: string) => void {
  const open = useOpen();
  const { school } = useFamily();
  return ({ id, date, homeworkDue }, student) =>
    open.page(
      isInYear(date, school)
        ? { student, date, entry: id }
        : { student, date: nearestInYear(homeworkDue ?? date, school) },
    );
}
