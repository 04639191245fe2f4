import { RecordsError, type RecordsProblem } from '../records/document';

const LONGEST_EXCERPT = 60;

/** Where the office finds something. `list` is the file, with its sheet or card if it has them. */
export type Place = Omit<RecordsProblem, 'cause'>;

export function placeIn(
  list: string,
  row: number | null = null,
  field: string | null = null,
): Place {
  return { list, row, field };
}

export function refusal(place: Place, cause: string): RecordsError {
  return new RecordsError([{ ...place, cause }]);
}

/** As much of a file's text as a message repeats. */
export function excerpt(text: string): string {
  return text.trim().slice(0, LONGEST_EXCERPT);
}

export function quoted(text: string): string {
  return JSON.stringify(excerpt(text));
}
