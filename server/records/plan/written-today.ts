import { sql as raw } from 'kysely';

import { appliesOn } from '@/core/schedule/calendar';

import { findRows, forValues } from '../../db/bulk';
import { formOn, oneDay } from '../../db/spans';
import type { Load } from '../context';
import type { Row } from '../document';
import { withForm, without } from '../history';
import { narrowed } from './groups';
import { coincide, isExported } from './slot-forms';
import type { SlotForm } from './slot-forms';

/** Today's forms of the slots that have an entry today, in the classes whose slots change. */
async function findWritten(load: Load): Promise<SlotForm[]> {
  const { schoolId, today, plan } = load;
  const forms = [...plan.slots.values()].flatMap(({ before, after }) => [...before, ...after]);
  const entries = await forValues<{ slotId: string }>(
    load,
    forms.map((form) => form.classKey),
    (isAmong) => raw`select "slotId" from entries where "schoolId" = ${schoolId}
      and "classKey" ${isAmong} and date = ${today} and "slotId" is not null`,
  );
  const slots = await findRows(
    load,
    'slots',
    'id',
    entries.map((entry) => entry.slotId),
  );
  return slots.filter((form) => appliesOn(form, today));
}

/**
 * A lesson that is written up today stays as it was, and an undated change to it begins tomorrow,
 * as does a slot that takes its place. Only a narrowing of who sees it holds at once.
 */
export async function keepWrittenLessons(
  load: Load,
  rowsById: Map<string, Row<'slots'>[]>,
): Promise<void> {
  const { plan, records, intent, today } = load;
  const deleted = new Set(records.deleted?.slots);
  const isDated = (id: string): boolean =>
    [
      isExported(id) && intent.timetable?.from,
      ...(rowsById.get(id) ?? []).flatMap((row) => [row.validFrom, row.validTo]),
    ].some((date) => date && date <= today);

  const replaced: SlotForm[] = [];
  for (const form of await findWritten(load)) {
    if (deleted.has(form.id) || isDated(form.id)) continue;
    const kept = { ...form, ...oneDay(today) };
    const revision = plan.slots.get(form.id);
    if (revision) {
      const changed = formOn(revision.after, today) ?? form;
      revision.after = withForm(revision.after, { ...kept, ...narrowed(form, changed) });
    }
    if (formOn(revision?.after ?? [form], today)?.validTo === today) replaced.push(kept);
  }

  for (const [id, revision] of plan.slots) {
    const arriving = !formOn(revision.before, today) && formOn(revision.after, today);
    if (arriving && !isDated(id) && replaced.some((form) => coincide(form, arriving))) {
      revision.after = without(revision.after, oneDay(today));
    }
  }
}
