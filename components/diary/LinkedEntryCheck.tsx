import { useState, type ReactNode } from 'react';

import type { SchoolDate } from '@/core/api/common';
import { monthOf } from '@/core/schedule/calendar';
import { useDiary } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useMissingItem } from '@/hooks/use-missing-item';
import { showToast } from '@/src/state/toasts';

function Missing(): null {
  useMissingItem(useStudent(), () => showToast('That entry is no longer in the diary.'));
  return null;
}

type Props = { date: SchoolDate; entryId: string };

/** Says so if a link leads to an entry that is gone. Key it by the entry's id. */
export function LinkedEntryCheck({ date, entryId }: Props): ReactNode {
  const student = useStudent();
  const [linkedFor] = useState(student.id);
  const entries = useDiary(student)?.months.get(monthOf(date));
  const isThere = entries?.some((entry) => entry.id === entryId && entry.date === date);
  return !isThere && student.id === linkedFor ? <Missing /> : null;
}
