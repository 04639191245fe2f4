import { Platform } from 'react-native';

import type { EventPage } from '@/core/api/events';

import { call, READ_TIMEOUT_MS } from './client';

/** Waits up to `wait` seconds for events. With no cursor it answers at once with the current one. */
export function fetchEvents(
  after: string | null,
  wait: number,
  signal?: AbortSignal,
): Promise<EventPage> {
  const timeout = wait * 1000 + READ_TIMEOUT_MS;
  return call({ url: '/events', params: { after, wait }, timeout, signal });
}

export function registerDevice(token: string): Promise<void> {
  return call({ method: 'POST', url: '/devices', data: { token, platform: Platform.OS } });
}
