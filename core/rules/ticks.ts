import type { Entry } from '@/core/api/diary';
import { fingerprint } from '@/core/text/text';

/** By entry id, the fingerprint of the homework as it read when it was ticked. */
export type Ticks = Record<string, string>;
export type TickState = 'open' | 'done' | 'updated';

/** One piece of work may stand in several entries. A tick on any of them is its tick. */
type Tickable = { entries: Entry[] };

function tickFor({ homework, homeworkDue }: Entry): string {
  return fingerprint(`${homeworkDue ?? ''}\n${homework}`);
}

export function tickState({ entries }: Tickable, ticks: Ticks): TickState {
  const ticked = entries.filter(({ id }) => Object.hasOwn(ticks, id));
  if (ticked.length === 0) return 'open';
  return ticked.some((entry) => ticks[entry.id] === tickFor(entry)) ? 'done' : 'updated';
}

export function withTickToggled(work: Tickable, ticks: Ticks): Ticks {
  const isDone = tickState(work, ticks) === 'done';
  const next = { ...ticks };
  for (const entry of work.entries) {
    if (isDone) delete next[entry.id];
    else next[entry.id] = tickFor(entry);
  }
  return next;
}

/** The one count behind every screen's figure. */
export function countLeft(work: Tickable[], ticks: Ticks): number {
  return work.filter((item) => tickState(item, ticks) !== 'done').length;
}
