import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { ErrorBody } from '@/core/api/common';

import { Failure } from './failure';
import { serverAddress } from './server-address';

export const READ_TIMEOUT_MS = 8000;

type SessionHooks = {
  token: () => string | null;
  onFailure: (failure: Failure, studentId?: string) => void;
};

// Made at the first call, so that launch does not load axios before it has drawn the cache.
let client: AxiosInstance | undefined;
let session: SessionHooks | undefined;

export function connectClient(hooks: SessionHooks): void {
  session = hooks;
}

function toFailure(error: unknown): Failure {
  const response = isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
  if (!response) return new Failure('unreachable');
  // A proxy's own error page has no code, and must not be taken for the server's refusal.
  const body = response.data;
  return body?.code ? new Failure(body.code, body.message) : new Failure('server_error');
}

/** Calls the API as the signed-in account. Rejects with a `Failure`. */
export async function call<Answer>(
  config: AxiosRequestConfig,
  studentId?: string,
): Promise<Answer> {
  const token = session?.token();
  client ??= create({ baseURL: serverAddress, timeout: READ_TIMEOUT_MS });
  const outcome = await client
    .request<Answer>({
      ...config,
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    })
    // A Wi-Fi login page answers 200 to anything.
    .then(({ data }) => (typeof data === 'string' && data ? new Failure('unreachable') : data))
    .catch(toFailure);
  // What comes late for a session that has ended must not reach the next one.
  if (token && token !== session?.token()) throw new Failure('unauthenticated');
  if (!(outcome instanceof Failure)) return outcome;
  if (token) session?.onFailure(outcome, studentId);
  throw outcome;
}

/** Builds a path in which each id stays one segment, whatever it holds. */
export function path(literals: TemplateStringsArray, ...ids: string[]): string {
  return String.raw({ raw: literals }, ...ids.map(encodeURIComponent));
}
