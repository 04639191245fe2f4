import type { ErrorCode } from '@/core/api/common';

/** `unreachable`: no answer in time. `server_error`: a 5xx. The rest are the server's refusals. */
export type FailureCode = ErrorCode | 'unreachable';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string = code,
  ) {
    super(message);
  }
}

export function failureCode(error: unknown): FailureCode | undefined {
  return error instanceof Failure ? error.code : undefined;
}

const MESSAGES: Partial<Record<FailureCode, string>> = {
  unreachable: "Can't reach the school's server. Check your connection.",
  server_error: "The school's server had a problem.",
  unauthenticated: 'Your session has ended. Sign in again.',
  wrong_password: 'Wrong password or email.',
  unregistered_domain: 'Use your school account',
  account_not_linked: 'Your account is not linked to an enrolled school',
  account_disabled: 'This account is disabled. Ask the school office.',
  access_denied: 'Access denied',
  google_not_configured: "Google sign-in isn't set up on this server. Use your email and password.",
  not_found: 'This is no longer there.',
  request_closed: 'The school has closed this request.',
  request_answered: "The school has replied, so this request can't be deleted.",
  too_many: 'Too many tries. Wait a while, then try again.',
};

export function failureMessage(error: unknown): string {
  if (!(error instanceof Failure)) return 'Something went wrong.';
  return MESSAGES[error.code] ?? error.message;
}
