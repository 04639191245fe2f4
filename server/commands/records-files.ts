import type { ReadRecords } from '../readers/read-records';
import { readText } from '../readers/read-text';
import { describeProblem, type RecordsDocument, type RecordsError } from '../records/document';

const MOST_PROBLEMS_SHOWN = 50;

/** The document is unchecked: the loader does that. */
export function readDocument(file: string, encoding?: string): ReadRecords {
  const text = readText(file, encoding);
  try {
    return {
      document: JSON.parse(text) as RecordsDocument,
      absentFields: {},
      locate: (problem) => ({ ...problem, list: `${file}: ${problem.list}` }),
    };
  } catch (cause) {
    throw new Error(`${file} is not JSON`, { cause });
  }
}

export function explainRefusal(error: RecordsError, locate?: ReadRecords['locate']): Error {
  const lines = error.problems.map((problem) => describeProblem(locate?.(problem) ?? problem));
  const unshown = lines.splice(MOST_PROBLEMS_SHOWN).length;
  if (unshown) lines.push(`and at least ${unshown} more`);
  return new Error(['Nothing was loaded.', ...lines].join('\n  '));
}
