import type { UseQueryOptions } from '@tanstack/react-query';

import type { Month, SchoolDate } from '@/core/api/common';
import type { DiaryEntries } from '@/core/api/diary';
import { monthOf, monthsApart, monthsOfYear } from '@/core/schedule/calendar';
import { schoolTime } from '@/core/schedule/clock';
import { distinct } from '@/core/text/text';
import { failureCode } from '@/src/services/failure';
import { fetchVersions, monthResource, type Resource } from '@/src/services/student-api';

import { CHECKED_AT } from './cache-format';
import { eraseCached } from './cache-storage';
import { NEVER_FRESH } from './clock';
import { isLinked, linkedStudents, useStoredFamily } from './family';
import { forgetDenials, profileQuery, reloadProfile } from './profile';
import { queryClient, resourceQuery } from './query-client';
import { sendUnsentReads } from './reads';
import { studentKey, type Scope } from './scope';
import { useYears, yearOf } from './years';

const WHOLE_RESOURCES = ['timetable', 'attendance', 'remarks', 'requests'] as const;
const EMPTY_MONTH: DiaryEntries = { entries: [], version: 'empty' };

async function bringUpTo(scope: Scope, name: Resource, version: string): Promise<void> {
  if (!isLinked(scope)) return;
  const query = resourceQuery(scope, name);
  // Joins a screen's own fetch if one is under way.
  const held = await queryClient.ensureQueryData(query);
  if (held.version === version) return;
  await queryClient.cancelQueries(query);
  if (isLinked(scope)) await queryClient.fetchQuery({ ...query, staleTime: NEVER_FRESH });
}

function yearsMonths(): Month[] {
  const school = useStoredFamily.getState().family?.school;
  return school ? monthsOfYear(school) : [];
}

function today(): SchoolDate {
  return schoolTime(Date.now(), useStoredFamily.getState().family?.school.utcOffsets ?? []).date;
}

/** Of the months with no entries, the year's own are held as empty and the others are let go. */
async function clearMonthsExcept(scope: Scope, withEntries: Month[]): Promise<void> {
  const inYear = yearsMonths();
  const held = yearOf(useYears.getState(), scope).months;
  const clear = async (month: Month): Promise<void> => {
    const key = studentKey(scope, monthResource(month));
    if (!inYear.includes(month)) await eraseCached(key);
    else if (held.get(month)?.length !== 0) queryClient.setQueryData(key, EMPTY_MONTH);
  };
  const months = distinct([...inYear, ...held.keys()]);
  await Promise.all(months.filter((month) => !withEntries.includes(month)).map(clear));
}

/** Asks what changed and fetches only that. Resolves to the time as of which all is current. */
async function syncStudent(scope: Scope, signal: AbortSignal): Promise<number> {
  const failures: unknown[] = [];
  // One broken route must not hold back the rest, but with no connection there is no point.
  const note = (error: unknown): void => {
    if (failureCode(error) !== 'server_error') throw error;
    failures.push(error);
  };

  await sendUnsentReads(scope, signal).catch(note);
  const checkedAt = Date.now();
  const versions = await fetchVersions(scope.id);
  // No event tells of the next year taking over.
  const yearsEnd = useStoredFamily.getState().family?.school.academicYearEnd;
  if (yearsEnd && today() > yearsEnd) await queryClient.prefetchQuery(profileQuery);
  if (signal.aborted || !isLinked(scope)) return checkedAt;

  // They include last year's months that hold homework due in this one.
  const current = monthOf(today());
  const months = Object.keys(versions.months).sort(
    (a, b) => monthsApart(a, current) - monthsApart(b, current),
  );
  await clearMonthsExcept(scope, months);
  await Promise.all(
    WHOLE_RESOURCES.map((name) => bringUpTo(scope, name, versions[name]).catch(note)),
  );
  // One at a time, so that the download leaves room for whatever the user opens.
  for (const month of months) {
    const version = versions.months[month];
    if (version && !signal.aborted)
      await bringUpTo(scope, monthResource(month), version).catch(note);
  }

  if (failures.length > 0) throw failures[0];
  return checkedAt;
}

export function syncQuery(scope: Scope): UseQueryOptions<number> {
  return {
    queryKey: studentKey(scope, CHECKED_AT),
    queryFn: ({ signal }) => syncStudent(scope, signal),
    staleTime: NEVER_FRESH,
  };
}

/** Joins a sync that is under way. Never rejects: the offline bar shows a failure. */
export async function checkStudent(scope: Scope): Promise<void> {
  if (isLinked(scope)) await queryClient.prefetchQuery(syncQuery(scope));
}

/** For when something is known to have changed, which a sync under way may have missed. */
export async function refreshStudent(scope: Scope): Promise<void> {
  await queryClient.cancelQueries({ queryKey: studentKey(scope, CHECKED_AT) });
  await checkStudent(scope);
}

async function reloadFamily(sync: (scope: Scope) => Promise<void>): Promise<void> {
  forgetDenials();
  const monthsBefore = yearsMonths().join();
  await Promise.all([reloadProfile(), ...linkedStudents().map(sync)]);
  // Those syncs may have gone by the year's old dates.
  if (yearsMonths().join() !== monthsBefore)
    await Promise.all(linkedStudents().map(refreshStudent));
}

export const checkFamily = (): Promise<void> => reloadFamily(checkStudent);
export const refreshFamily = (): Promise<void> => reloadFamily(refreshStudent);
