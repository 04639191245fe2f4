import type { Notice, SchoolEvent } from '@/core/api/events';

import { fetchEvents, registerDevice } from './events-api';
import { onNotificationTap, type Tapped } from './notifications';

type Unsubscribe = () => void;

export interface PushChannel {
  register(token: string): Promise<void>;
  onMessage(handler: (event: SchoolEvent) => void): Unsubscribe;
  onTap(handler: (tapped: Tapped) => void): Unsubscribe;
}

/** Where this account has read up to. It outlives the app, so nothing is missed or repeated. */
export type EventCursor = { get: () => string | null; set: (cursor: string) => void };

const WAIT_SECONDS = 25;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Takes the next events and moves the cursor past them. */
export async function takeEvents(
  cursor: EventCursor,
  wait: number,
  signal?: AbortSignal,
): Promise<SchoolEvent[]> {
  const after = cursor.get();
  const page = await fetchEvents(after, wait, signal);
  // Another reader took these events meanwhile, or the account signed out.
  if (signal?.aborted || cursor.get() !== after) return [];
  cursor.set(page.cursor);
  return page.events;
}

/** Delivers the server's event log by long poll. No push vendor is involved. */
export class EventLogChannel implements PushChannel {
  private readonly tapHandlers = new Set<(tapped: Tapped) => void>();

  /** `onConnected` runs when changes may have passed unseen: at the first poll, and after an outage. */
  constructor(
    private readonly cursor: EventCursor,
    private readonly onConnected: () => void,
  ) {}

  register(token: string): Promise<void> {
    return registerDevice(token);
  }

  onMessage(handler: (event: SchoolEvent) => void): Unsubscribe {
    const listening = new AbortController();
    void this.poll(handler, listening.signal);
    return () => listening.abort();
  }

  onTap(handler: (tapped: Tapped) => void): Unsubscribe {
    this.tapHandlers.add(handler);
    const stop = onNotificationTap(handler);
    return () => {
      this.tapHandlers.delete(handler);
      stop();
    };
  }

  /** For the app's own banner, which the system knows nothing of. */
  tap(notice: Notice): void {
    this.tapHandlers.forEach((handler) => handler(notice));
  }

  private async poll(handler: (event: SchoolEvent) => void, signal: AbortSignal): Promise<void> {
    let failures = 0;
    while (!signal.aborted) {
      const isConnecting = failures > 0 || this.cursor.get() === null;
      try {
        const events = await takeEvents(this.cursor, isConnecting ? 0 : WAIT_SECONDS, signal);
        failures = 0;
        if (isConnecting && !signal.aborted) this.onConnected();
        events.forEach(handler);
      } catch {
        if (signal.aborted) return;
        // The jitter keeps a whole school from returning in the same second.
        const pause = Math.min(FIRST_PAUSE_MS * 2 ** failures++, LONGEST_PAUSE_MS);
        await new Promise((resolve) => setTimeout(resolve, pause * (0.5 + Math.random() / 2)));
      }
    }
  }
}
