import { plannedReminders, type Reminder } from '@/core/rules/reminders';
import { scheduleReminders } from '@/src/services/notifications';

import { useClock } from './clock';
import { useStoredFamily } from './family';
import { marksOf, useMarks } from './marks';
import { settingsOf, useNotificationSettings } from './notification-settings';
import { showToast } from './toasts';
import { diaryOf, useYears, yearOf } from './years';

// So that a tick is drawn first, and a download's months are planned for together.
const PLANNING_DELAY_MS = 1000;

function currentReminders(): Reminder[] {
  const { family } = useStoredFamily.getState();
  const settings = family && settingsOf(useNotificationSettings.getState(), family.account);
  if (!family || !settings?.reminder) return [];
  const children = family.students.flatMap((student) => {
    const { ticks, choices } = marksOf(useMarks.getState(), student);
    const diary = diaryOf(family.school, yearOf(useYears.getState(), student), choices);
    return diary ? [{ name: student.shortName, diary, ticks }] : [];
  });
  return plannedReminders(children, settings.reminderMinute, new Date());
}

/** Hands the coming evenings to the system, which shows them whether or not the app runs. */
export function planReminders(): Promise<void> {
  return scheduleReminders(currentReminders());
}

/** The system shows none while the app is in view, and a browser none at all. */
function remindInApp(instant: number): void {
  const due = currentReminders().find(({ at }) => at === instant);
  if (due) showToast(`${due.title}. ${due.body}`);
}

/** Keeps the reminders right while the app is in view. Stopping it plans them one last time. */
export function keepReminders(minuteOfDay: number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const planSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void planReminders(), PLANNING_DELAY_MS);
  };
  const stops = [
    ...[useMarks, useYears, useStoredFamily].map((store) => store.subscribe(planSoon)),
    useClock.subscribe(({ instant }) => {
      if (instant === new Date(instant).setHours(0, minuteOfDay)) remindInApp(instant);
    }),
  ];
  planSoon();
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    void planReminders();
  };
}
