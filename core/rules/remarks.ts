import type { SchoolDate } from '@/core/api/common';
import type { UtcOffset } from '@/core/api/profile';
import type { Remark } from '@/core/api/remarks';
import { schoolTime } from '@/core/schedule/clock';
import { fingerprint } from '@/core/text/text';

export function withVersion(remark: Omit<Remark, 'version'>): Remark {
  return { ...remark, version: remarkVersion(remark) };
}

export function remarkVersion(remark: Pick<Remark, 'studentId' | 'category' | 'text'>): string {
  return fingerprint(JSON.stringify([remark.studentId, remark.category, remark.text]));
}

/** Leaves out of a newest-first list the remarks whose day has not come at the school. */
export function remarksSoFar(remarks: Remark[], today: SchoolDate, offsets: UtcOffset[]): Remark[] {
  const latest = remarks.findIndex(
    ({ createdAt }) => schoolTime(Date.parse(createdAt), offsets).date <= today,
  );
  return latest < 0 ? [] : remarks.slice(latest);
}
