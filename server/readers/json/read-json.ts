import { RecordsError, type RecordsDocument } from '../../records/document';
import { parseJsonText } from '../../records/json';
import { readText } from '../read-file';
import type { ReadRecords } from '../read-records';

export function readJson(file: string, encoding?: string): ReadRecords {
  const locate: ReadRecords['locate'] = (problem) => ({
    ...problem,
    list: problem.list === 'document' ? file : `${file}: ${problem.list}`,
  });
  try {
    const document = parseJsonText(readText(file, encoding)) as RecordsDocument;
    return { document, locate, absentFields: {} };
  } catch (error) {
    throw error instanceof RecordsError ? new RecordsError(error.problems.map(locate)) : error;
  }
}
