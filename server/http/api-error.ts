import type { ErrorCode } from '@/core/api/common';

const ERRORS: Record<ErrorCode, { status: number; message: string }> = {
  invalid: { status: 400, message: 'The request is not valid.' },
  unauthenticated: { status: 401, message: 'Sign in again.' },
  wrong_password: { status: 401, message: 'Wrong email or password.' },
  // Not a 401, which tells an app that its session has ended.
  wrong_current_password: { status: 403, message: 'That is not your current password.' },
  access_denied: { status: 403, message: 'Access denied' },
  unregistered_domain: { status: 403, message: 'Use your school account' },
  account_not_linked: { status: 403, message: 'Your account is not linked to an enrolled school' },
  account_disabled: { status: 403, message: 'This account is disabled. Contact the school.' },
  school_inactive: { status: 403, message: 'This school is not active.' },
  google_not_configured: { status: 400, message: 'This server has no Google sign-in set up.' },
  not_found: { status: 404, message: 'Not found.' },
  request_closed: { status: 409, message: 'This request is closed.' },
  request_answered: { status: 409, message: 'This request has a reply and cannot be deleted.' },
  too_large: { status: 413, message: 'The request is too large.' },
  too_many: { status: 429, message: 'Too many attempts. Try again later.' },
  server_error: { status: 500, message: 'Something went wrong on the server.' },
};

/** A refusal that the caller is told about. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message = ERRORS[code].message) {
    super(message);
    this.code = code;
    this.status = ERRORS[code].status;
  }
}

export class TooManyError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(now: Date, allowedFrom: string, message?: string) {
    super('too_many', message);
    this.retryAfterSeconds = Math.max(
      1,
      Math.ceil((Date.parse(allowedFrom) - now.getTime()) / 1000),
    );
  }
}
