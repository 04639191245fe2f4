import { byId, idsOf } from '@/core/collections';

import { findRows } from '../../db/bulk';
import type { Tables } from '../../db/tables';
import { dateAt, instant } from '../../db/time';
import type { Load } from '../context';
import type { Row } from '../document';
import { inParts, keepingAbsent, planSave } from './compare';

type Remark = Tables['remarks'];

function planRemark(
  load: Load,
  row: Row<'remarks'>,
  index: number,
  before: Remark | undefined,
): void {
  const { schoolId, school, plainText, today } = load;
  const { id, studentId, category, teacherId = null } = row;
  const text = plainText(row.text);
  if (!text) load.problems.add('remarks', index, 'text', 'Has markup but no text');

  // Markup that was stored before the school set its textFormat is not another text.
  const isRewritten =
    before &&
    (before.studentId !== studentId ||
      before.category !== category ||
      (before.text !== text && before.text !== row.text));
  if (isRewritten) load.plan.rewrittenRemarks.add(id);
  const rewrittenAt = isRewritten ? instant(load.now) : (before?.rewrittenAt ?? null);
  const givenReadAt = row.readAt && instant(row.readAt);
  const keptReadAt = isRewritten ? null : (before?.readAt ?? null);

  const created = new Date(row.createdAt);
  const isAhead = created > load.now && dateAt(school.timeZone, created) > today;
  planSave(load, 'remarks', index, before, {
    ...keepingAbsent(load, 'remarks', row, before, {
      schoolId,
      id,
      studentId,
      category,
      text,
      teacherId,
    }),
    createdAt: instant(created),
    readAt: givenReadAt && givenReadAt > (rewrittenAt ?? '') ? givenReadAt : keptReadAt,
    rewrittenAt,
    noticeAt: isAhead || before?.noticeAt ? instant(created) : null,
  });
}

export async function planRemarks(load: Load): Promise<void> {
  const { records, plan } = load;
  plan.remarks.removed = await findRows(load, 'remarks', 'id', records.deleted?.remarks ?? []);
  await inParts(load, 'remarks', records.remarks ?? [], async (part, firstIndex) => {
    const stored = byId(await findRows(load, 'remarks', 'id', idsOf(part)));
    part.forEach((row, offset) => planRemark(load, row, firstIndex + offset, stored.get(row.id)));
  });
}
