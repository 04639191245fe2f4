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

export type NoticeToggle = Exclude<Notice['kind'], 'test'>;

export function toggleOf({ kind }: Notice): NoticeToggle {
  return kind === 'test' ? 'homework' : kind;
}

/** Notices with one key say the same and open the same page, as both halves of a double do. */
export function noticeKey(notice: Notice): string {
  const { kind, studentId } = notice;
  if (kind === 'timetable') return notice.id;
  const about = 'date' in notice ? [notice.date, notice.subject ?? notice.itemId] : notice.itemId;
  return JSON.stringify([kind, studentId, about]);
}

/** The latest notice of each key, in their order. */
export function withoutRepeats(notices: Notice[]): Notice[] {
  const latest = new Set(new Map(notices.map((notice) => [noticeKey(notice), notice])).values());
  return notices.filter((notice) => latest.has(notice));
}
