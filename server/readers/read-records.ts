import type { ListName, RecordsDocument, RecordsProblem } from '../records/document';

export type TimetableSource = 'untis' | 'asc';

/** What the readers make of a school's files. */
export type ReadRecords = {
  /** Unchecked: the loader does that. */
  document: RecordsDocument;
  /** The way from a problem in the document back to the file that the office can mend. */
  locate(problem: RecordsProblem): RecordsProblem;
  /** The fields that each list's table has no column for. */
  absentFields: Partial<Record<ListName, string[]>>;
  /** The program whose export gave slots. Their ids begin with this name and a colon. */
  timetableSource?: TimetableSource;
};
