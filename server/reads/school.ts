import type { School } from '@/core/api/profile';
import { addDays } from '@/core/schedule/calendar';

import type { Caller } from '../auth/caller';
import { findSchoolDetails } from '../db/school-details';
import type { SchoolDetails } from '../db/school-details';
import { spanOfYear } from '../db/spans';
import type { Span } from '../db/tables';
import { utcOffsetsBetween } from '../db/time';

function detailsOf(caller: Caller): Promise<SchoolDetails> {
  return caller.remember(['details'], async () => {
    const details = await findSchoolDetails(caller);
    if (!details) throw new Error('A school has accounts but no details');
    return details;
  });
}

export async function academicYearOf(caller: Caller): Promise<Span> {
  return spanOfYear(await detailsOf(caller));
}

export function readSchool(caller: Caller): Promise<School> {
  return caller.remember(['school'], async () => {
    const { googleDomains, ...school } = await detailsOf(caller);
    const { timeZone, academicYearStart, academicYearEnd } = school;
    const utcOffsets = timeZone
      ? utcOffsetsBetween(timeZone, addDays(academicYearStart, -366), addDays(academicYearEnd, 366))
      : [];
    return { ...school, utcOffsets };
  });
}
