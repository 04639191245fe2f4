import { z } from 'zod';

import { idSchema } from '@/core/api/common';
import type { BellTime } from '@/core/api/common';

import { isStorable, UNSTORABLE } from '../db/storable-text';

// The values that a row's fields can hold. Each refuses what is surely not meant.

// Ids become path segments and object keys, where these three mean something else.
const RESERVED_IDS = ['.', '..', '__proto__'];
// "Null" is a surname, and German for zero.
const NO_VALUE = /^\s*(NULL|null|\(null\)|\\N)\s*$/;
const SHEET_ERROR = /^\s*(#N\/A|#NAME\?|#(DIV\/0|REF|VALUE|NULL|NUM|SPILL|CALC|ERROR)!|#{4,})\s*$/;
const MASK = /^([*•●·#xX._-]+|\W*(redacted|hidden|masked|encrypted|unchanged)\W*)$/i;
const PASSWORD_HASH = /^\$(2[aby]|argon2(id?|d))\$/;
const EMAIL = /^[^\p{C}\p{Z}@,;:<>()[\]\\"]{1,64}@([\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,}$/u;
const PUBLIC_MAIL =
  /^((gmail|googlemail|outlook|hotmail|live|msn|yahoo|ymail|aol|icloud|gmx|protonmail|yandex|rediffmail|zoho|qq|163)\.(com?\.)?(com|net|[a-z]{2})|(me|mail)\.com|proton\.me|web\.de|mail\.ru|t-online\.de)$/;

function checkText(payload: z.core.ParsePayload<string>): void {
  const { value: input, issues } = payload;
  const refuse = (message: string): void => void issues.push({ code: 'custom', input, message });
  if (!isStorable(input)) refuse(UNSTORABLE);
  else if (NO_VALUE.test(input))
    refuse(`"${input.trim()}" is a database's word for no value. Leave it empty`);
  else if (SHEET_ERROR.test(input))
    refuse(`"${input.trim().slice(0, 8)}" is a spreadsheet's error. Mend the cell`);
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const text = z.string().check(checkText);

export const id = idSchema
  .check(checkText)
  .refine((value) => !RESERVED_IDS.includes(value), 'This word cannot be an id');
export const label = text.trim().max(200);
export const name = label.min(1, 'Must not be empty');
export const longText = text.max(10_000, 'Must be at most 10,000 characters');
export const weekday = z.int().min(1).max(7).describe('1 is Monday, 7 is Sunday.');
export const period = z.int().min(0).max(99);
export const flag = z.boolean().nullish();

export const email = text
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .refine(
    (value) => EMAIL.test(value),
    'Is not an email address. Look for a stray sign, a space or an invisible character',
  );

export const password = text
  .min(8, { error: 'Must be at least 8 characters', abort: true })
  .max(256, { abort: true })
  .refine(
    (value) => !MASK.test(value) && !PASSWORD_HASH.test(value),
    'Is masked or hashed, not a password. Leave it empty to keep the stored one',
  );

export const timeZone = name
  .refine((value) => !/^(?!UTC$)[A-Z]{2,4}$/i.test(value), {
    error: 'An abbreviation can mean several zones. Use an IANA name such as Europe/London',
    abort: true,
  })
  .refine(isTimeZone, 'Use an IANA name such as Asia/Kolkata');

export const percentage = z
  .number()
  .min(0)
  .max(100)
  .refine((value) => value <= 0 || value > 1, 'Is a percentage: write 90 for 90%, not 0.9');

export const schoolDomain = name
  .toLowerCase()
  .regex(z.regexes.domain, 'Use a domain such as school.example')
  .refine(
    (value) => !PUBLIC_MAIL.test(value),
    "Is a public mail domain. Give only the school's own Google Workspace domains",
  );

export const AT_NIGHT = 'Is before dawn. For the afternoon use the 24-hour clock: 13:00, not 1:00';

/** A day's first periods can be early, as at a boarding school. Its later ones cannot. */
export function isAtNight(row: { startTime?: BellTime | null; period?: number | null }): boolean {
  const dawn = (row.period ?? 0) > 3 ? '07:00' : '05:00';
  return (row.startTime ?? dawn) < dawn;
}
