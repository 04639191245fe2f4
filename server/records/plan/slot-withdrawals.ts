import type { SchoolDate } from '@/core/api/common';
import { idsOf } from '@/core/collections';

import { findAll } from '../../db/bulk';
import { historiesOf } from '../../db/histories';
import { yearOn } from '../../db/school-details';
import { onwardsFrom } from '../../db/spans';
import type { Load } from '../context';
import type { Row } from '../document';
import { without } from '../history';
import { planOmission, speaksFrom } from './omissions';
import { isExported, slotLabel } from './slot-forms';
import type { SlotForm } from './slot-forms';

export function planEnd(load: Load, id: string, before: SlotForm[], from: SchoolDate): void {
  load.plan.slots.set(id, { index: null, before, after: without(before, onwardsFrom(from)) });
}

/** An export stands for the slots of the last export, and the office's rows for its own. */
export async function planWithdrawals(
  load: Load,
  allRows: Row<'slots'>[],
  maker: 'export' | 'office',
): Promise<void> {
  const { intent, plan, school, today } = load;
  const ofExport = maker === 'export';
  const rows = allRows.filter(({ id }) => isExported(id) === ofExport);
  if (ofExport ? !intent.timetable : rows.length === 0 && intent.timetable) return;

  const from = ofExport ? (intent.timetable?.from ?? today) : speaksFrom(load, rows);
  // The office's list may leave out any slot that begins later, and an export only next year's.
  const until = ofExport ? yearOn(school, from).academicYearEnd : from;
  const isCurrent = ({ validFrom, validTo }: SlotForm): boolean =>
    (validFrom <= from || validFrom <= until) && validTo >= from;
  const endsToday = (forms: SlotForm[]): boolean =>
    from === today && forms.at(-1)?.validTo === today;

  const named = new Set(idsOf(rows));
  const withdrawn = await planOmission(load, {
    list: 'slots',
    named,
    repeated: [...named].filter((id) => !plan.slots.has(id)).length,
    omitted: ofExport ? 'withdraw' : intent.omitted,
    findCurrent: async () =>
      [...historiesOf(await findAll(load, 'slots'))].flatMap(([id, forms]) => {
        const current = isExported(id) === ofExport && !endsToday(forms) && forms.find(isCurrent);
        return current ? { id, forms, current } : [];
      }),
    nameOf: ({ current }) => slotLabel(current),
  });
  for (const { id, forms } of withdrawn) planEnd(load, id, forms, from);
}
