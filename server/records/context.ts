import type { SchoolDate } from '@/core/api/common';

import type { SchoolWrite } from '../db/database';
import type { SchoolDetails } from '../db/school-details';
import type { ListName, Records } from './document';
import type { Plan } from './plan/plan';
import type { Problems } from './problems';
import type { LoadProgress } from './result';

/** How the school means its document. */
export type Intent = {
  /** What becomes of the stored students, accounts and slots that its lists leave out. */
  omitted?: 'stay' | 'withdraw';
  /** Confirms a mass withdrawal. */
  withdrawMany?: boolean;
  /** The fields that each list's file has no column for. A stored record keeps their values. */
  absentFields?: Partial<Record<ListName, string[]>>;
  /** It holds a timetable program's export, which replaces the last from today or `from`. */
  timetable?: { source: 'untis' | 'asc'; from?: SchoolDate };
  /** Identifies the document's files. The school keeps it until its next change. */
  fingerprint?: string;
};

/** One load in progress. A step reports a bad row and goes on. */
export type Load = SchoolWrite & {
  records: Records;
  intent: Intent;
  passwordHashes: Map<string, string>;
  now: Date;
  today: SchoolDate;
  /** Undefined in the school's first load. */
  storedSchool: SchoolDetails | undefined;
  /** As the document leaves it. */
  school: SchoolDetails;
  /** Turns the text of the school's editor into plain text. */
  plainText: (text: string) => string;
  plan: Plan;
  problems: Problems;
  onProgress: (progress: LoadProgress) => void;
};
