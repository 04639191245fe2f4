// Only text and integers, which both databases store and compare alike.
export type Flag = 0 | 1;
/** ISO 8601 in UTC with milliseconds, so that text order is time order. */
export type Instant = string;
export type Json = string;

export type InSchool = { schoolId: string };
export type Identified = InSchool & { id: string };
