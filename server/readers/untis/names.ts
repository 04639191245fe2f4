import { joined } from '@/core/text/text';

import type { ExportedTeacher } from '../timetable/lesson-period';
import { readDif, type DifRow } from './dif';

// Both files begin with the short and the long name. A teacher's long name is the surname.
const [SHORT_NAME, LONG_NAME, FIRST_NAME, TITLE] = [0, 1, 28, 29];

async function namedRows(file: string | undefined, encoding?: string): Promise<[string, DifRow][]> {
  const rows = file ? await readDif(file, encoding, (cells) => cells.length > 1) : [];
  return rows.flatMap((row) => (row.cells[SHORT_NAME] ? [[row.cells[SHORT_NAME], row]] : []));
}

/** GPU004.TXT by short name. Its emails, phone numbers and birthdays are not taken. */
export async function readTeachers(
  file?: string,
  encoding?: string,
): Promise<Map<string, ExportedTeacher>> {
  return new Map(
    (await namedRows(file, encoding)).map(([id, { cells, place }]) => {
      const surname = cells[LONG_NAME];
      const name = surname ? joined([cells[TITLE], cells[FIRST_NAME], surname], ' ') : id;
      return [id, { id, name, place }];
    }),
  );
}

/** The long names of GPU006.TXT by short name. */
export async function readSubjects(
  file?: string,
  encoding?: string,
): Promise<Map<string, string | undefined>> {
  return new Map(
    (await namedRows(file, encoding)).map(([short, { cells }]) => [short, cells[LONG_NAME]]),
  );
}
