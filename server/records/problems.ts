import { RecordsError } from './document';
import type { RecordsProblem } from './document';

/** Enough to mend a document by. Stopping here refuses a large, wholly wrong one quickly. */
export const MOST_PROBLEMS = 1000;

const LONGEST_NAME = 60;
const MOST_NAMED = 20;

/** An unknown list or field is named as it came, which may be at any length. */
function shortened(name: string): string {
  return name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME).toWellFormed()}…` : name;
}

/** For a cause that names people or records. */
export function listed(names: readonly string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** `index` is the row's place in its list, from 0. */
export function problemAt(
  list: string,
  index: number | null,
  field: string | null,
  cause: string,
): RecordsProblem {
  const row = index === null ? null : index + 1;
  return { list: shortened(list), row, field: field && shortened(field), cause };
}

export class Problems {
  private readonly found: RecordsProblem[] = [];

  add(list: string, index: number | null, field: string | null, cause: string): void {
    this.found.push(problemAt(list, index, field, cause));
    if (this.found.length >= MOST_PROBLEMS) this.throwIfAny();
  }

  throwIfAny(): void {
    if (this.found.length > 0) throw new RecordsError(this.found);
  }
}

export function documentError(cause: string): RecordsError {
  return new RecordsError([{ list: 'document', row: null, field: null, cause }]);
}
