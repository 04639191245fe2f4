import { RecordsError, schoolRowSchema, type RecordsProblem } from '../../records/document';
import { placeIn, refusal } from '../places';
import type { TableSettings, TableSource } from './header';
import { NOT_A_LIST, TABLE_LISTS, type TableList } from './lists';
import type { TablePart } from './table';

/** A CSV file or a sheet, before it is read. It has no list if its name is not that of one. */
export type FoundTable = {
  label: string;
  list: TableList | undefined;
  read(source: TableSource, settings: TableSettings): TablePart | Promise<TablePart>;
};

function tablesByList(tables: FoundTable[]): Map<TableList, FoundTable> {
  const found = new Map<TableList, FoundTable>();
  const problems: RecordsProblem[] = [];
  for (const table of tables) {
    const twin = table.list && found.get(table.list);
    const cause = twin ? `Holds the same list as ${twin.label}` : NOT_A_LIST;
    if (table.list && !twin) found.set(table.list, table);
    else problems.push({ ...placeIn(table.label), cause });
  }
  if (problems.length > 0) throw new RecordsError(problems);
  return found;
}

function timeZoneIn({ rows, placeOf }: TablePart): string | undefined {
  if (rows.length !== 1) {
    throw refusal(placeOf(null, null), `Must have one row, and has ${rows.length}`);
  }
  const [{ timeZone }] = rows as [{ timeZone?: string }];
  const { data, error } = schoolRowSchema.shape.timeZone.safeParse(timeZone);
  if (error) throw refusal(placeOf(0, 'timeZone'), error.issues[0]?.message ?? error.message);
  return data ?? undefined;
}

/** Reads every table, so that one refusal has the problems of them all. */
export async function readTables(
  tables: FoundTable[],
  settings: TableSettings,
): Promise<TablePart[]> {
  const tableOf = tablesByList(tables);
  const parts: TablePart[] = [];
  const problems: RecordsProblem[] = [];
  let { timeZone } = settings;

  for (const list of TABLE_LISTS) {
    const table = tableOf.get(list);
    if (!table) continue;
    try {
      const part = await table.read({ label: table.label, list }, { ...settings, timeZone });
      if (list.name === 'school') timeZone = timeZoneIn(part) ?? timeZone;
      parts.push(part);
    } catch (error) {
      if (!(error instanceof RecordsError)) throw error;
      problems.push(...error.problems);
    }
  }
  problems.push(...settings.ignored.unmet());
  if (problems.length > 0) throw new RecordsError(problems);
  return parts;
}
