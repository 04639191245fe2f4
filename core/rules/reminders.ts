import { schoolTime } from '@/core/schedule/clock';
import { joined } from '@/core/text/text';

import type { Diary } from './diary';
import { homeworkList } from './homework-list';
import type { NoticeText } from './notices';
import { countLeft, type Ticks } from './ticks';

/** How long the reminders go on if the app never runs. iOS holds 64 at most. */
const DAYS_AHEAD = 30;

export type Reminder = NoticeText & { at: number };
type Child = { name: string; diary: Diary; ticks: Ticks };

/** Names and counts only, because this shows on a lock screen. */
function workLeft({ name, diary, ticks }: Child, at: number): string | false {
  const { coming } = homeworkList(diary, schoolTime(at, diary.schedule.school.utcOffsets));
  const left = countLeft(coming?.work ?? [], ticks);
  return left > 0 && `${name}: ${left} left`;
}

/** One for each day from today on which work for the next school day is unticked at that minute. */
export function plannedReminders(children: Child[], minuteOfDay: number, now: Date): Reminder[] {
  return Array.from({ length: DAYS_AHEAD }, (_, days) => {
    const at = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + days,
      0,
      minuteOfDay,
    ).getTime();
    const body = joined(children.map((child) => workLeft(child, at)));
    return { at, title: 'Homework for the next school day', body };
  }).filter(({ body }) => body !== '');
}
