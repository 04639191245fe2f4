import { z } from 'zod';

export const idSchema = z.string().min(1).max(128);
export const schoolDateSchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Use YYYY-MM');
export const bellTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use HH:mm');
export const instantSchema = z.iso.datetime({ offset: true });
export const versionSchema = z.string().describe('Opaque. Changes whenever the content does.');

/** Dates, both included. Null is an open end. */
export const validitySchema = z.object({
  validFrom: schoolDateSchema.nullable(),
  validTo: schoolDateSchema.nullable(),
});

export const errorCodeSchema = z.enum([
  'invalid',
  'unauthenticated',
  'wrong_password',
  'wrong_current_password',
  'access_denied',
  'unregistered_domain',
  'account_not_linked',
  'account_disabled',
  'school_inactive',
  'google_not_configured',
  'not_found',
  'request_closed',
  'request_answered',
  'too_large',
  'too_many',
  'server_error',
]);
export const errorSchema = z.object({ code: errorCodeSchema, message: z.string() });

/** `YYYY-MM-DD` on the school's calendar. It never passes through UTC. */
export type SchoolDate = string;
/** `YYYY-MM`. */
export type Month = string;
/** `HH:mm` on the school's clock. */
export type BellTime = string;
export type Validity = z.infer<typeof validitySchema>;
export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorBody = z.infer<typeof errorSchema>;
