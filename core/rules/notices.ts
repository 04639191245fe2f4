import type { Notice } from '@/core/api/events';

export type NoticeText = { title: string; body: string };

/** Never quotes the school's text, because this may show on a lock screen. */
export function noticeText(notice: Notice, childName: string): NoticeText {
  switch (notice.kind) {
    case 'remark':
      return { title: `New remark for ${childName}`, body: 'Tap to read it.' };
    case 'reply':
      return { title: `New reply about ${childName}`, body: 'The school answered your request.' };
    case 'homework':
      return { title: `New homework for ${childName}`, body: notice.subject ?? 'Tap to see it.' };
    case 'test':
      return { title: `New test for ${childName}`, body: notice.subject ?? 'Tap to see it.' };
    case 'timetable':
      return { title: `Timetable change for ${childName}`, body: 'Tap to see the day.' };
  }
}
