import { classLabel, inClass, storedTakers } from '../../db/classes';
import { nearestForm, overlap } from '../../db/spans';
import type { Span, Tables } from '../../db/tables';
import type { Load } from '../context';
import type { Row } from '../document';
import { spelledWeek } from './calendar';
import { keepingAbsent, lacksColumn } from './compare';

export type SlotForm = Tables['slots'];

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Whether a timetable program's export made the slot, and not the office. */
export function isExported(slotId: string): boolean {
  return /^(untis|asc):/.test(slotId);
}

export function slotLabel(form: SlotForm): string {
  return `${form.subject} in ${classLabel(form)} on ${WEEKDAYS[form.weekday - 1]} P${form.period}`;
}

/** Whether one class would have both at once, on some date. */
export function coincide(a: SlotForm, b: SlotForm): boolean {
  return (
    a.classKey === b.classKey &&
    a.weekday === b.weekday &&
    (a.week === null || b.week === null || a.week === b.week) &&
    a.period <= b.lastPeriod &&
    b.period <= a.lastPeriod &&
    a.kind === b.kind &&
    overlap(a, b) !== undefined
  );
}

export function isFromExport({ intent }: Load, row: Row<'slots'>): boolean {
  return intent.timetable !== undefined && isExported(row.id);
}

/** Whether the row's file has no way to name students. */
export function keepsGroup(load: Load, row: Row<'slots'>): boolean {
  return !row.wholeClass && (isFromExport(load, row) || lacksColumn(load, 'slots', 'studentIds'));
}

/** What a row says of its slot, whose stored forms fill in what the row's file cannot say. */
export function contentOf(
  load: Load,
  row: Row<'slots'>,
  forms: readonly SlotForm[],
): Omit<SlotForm, keyof Span> {
  const { id, className, weekday, period, startTime, endTime } = row;
  const stored = nearestForm(forms, row.validFrom ?? load.today);
  const fromExport = isFromExport(load, row);
  const { section, ...optional } = keepingAbsent(
    load,
    'slots',
    row,
    fromExport ? undefined : stored,
    {
      section: row.section ?? '',
      kind: row.kind ?? 'lesson',
      week: row.week ? spelledWeek(load, row.week) : null,
      subject: row.subject,
      shortName: row.shortName || null,
      group: row.group || null,
      room: row.room || null,
      teacherId: row.teacherId ?? null,
    },
  );
  const schoolClass = inClass({ className, section });
  const keepsLength =
    stored && row.lastPeriod === undefined && lacksColumn(load, 'slots', 'lastPeriod');
  // An export that has only the short name leaves a full one as it is.
  const keepsName = fromExport && stored?.shortName === row.subject;
  return {
    schoolId: load.schoolId,
    id,
    ...(stored?.classKey === schoolClass.classKey ? inClass(stored) : schoolClass),
    weekday,
    period,
    lastPeriod: keepsLength
      ? period + stored.lastPeriod - stored.period
      : (row.lastPeriod ?? period),
    startTime,
    endTime,
    ...optional,
    ...(keepsName && { subject: stored.subject, shortName: stored.shortName }),
    studentIds:
      storedTakers(row.studentIds) ?? (keepsGroup(load, row) && stored ? stored.studentIds : null),
  };
}
