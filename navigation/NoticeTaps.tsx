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
        if (notice.kind === 'reminder') return open.diary('Homework', { who: 'everyone' });
        const student = notice.studentId;
        if (!studentOf(notice)) showToast('Access denied');
        else if (notice.kind === 'timetable')
          open.diary('Diary', { student, date: notice.lessons[0]?.date });
        else if (notice.kind === 'homework' || notice.kind === 'test')
          open.diary('Diary', { student, date: notice.date, entry: notice.itemId });
        else
          open.more(notice.kind === 'remark' ? 'Remark' : 'Request', {
            student,
            id: notice.itemId,
          });
      }),
    [open],
  );
  return null;
}
