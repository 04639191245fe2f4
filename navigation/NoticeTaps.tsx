import { useEffect } from 'react';

import { useOpen } from '@/hooks/use-open';
import { pushChannel, studentOf } from '@/src/state/news';
import { closeSwitcher } from '@/src/state/switcher';
import { showToast } from '@/src/state/toasts';

/** Switches to the student whom a tapped notification concerns, and opens its item. */
export function NoticeTaps(): null {
  const open = useOpen();
  useEffect(
    () =>
      pushChannel.onTap((notice) => {
        closeSwitcher();
        const { studentId: student, itemId } = notice;
        if (!studentOf(notice)) showToast('Access denied');
        else if (notice.kind === 'homework')
          open.diary('Diary', { student, date: notice.date, entry: itemId });
        else open.more(notice.kind === 'remark' ? 'Remark' : 'Request', { student, id: itemId });
      }),
    [open],
  );
  return null;
}
