import { readJson } from '../readers/json/read-json';
import type { ReadRecords } from '../readers/read-records';
import { describeProblem, RecordsError } from '../records/document';

const MOST_PROBLEMS_SHOWN = 50;

export function explainRefusal(error: RecordsError, locate?: ReadRecords['locate']): Error {
  const lines = error.problems.map((problem) => describeProblem(locate?.(problem) ?? problem));
  const unshown = lines.splice(MOST_PROBLEMS_SHOWN).length;
  if (unshown) lines.push(`and at least ${unshown} more`);
  return new Error(['Nothing was loaded.', ...lines].join('\n  '));
}

export function readDocument(file: string): ReadRecords {
  try {
    return readJson(file);
  } catch (error) {
    throw error instanceof RecordsError ? explainRefusal(error) : error;
  }
}
