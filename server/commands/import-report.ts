import { groupBy } from '@/core/collections';

import type { ReadRecords } from '../readers/read-records';
import { describeProblem } from '../records/document';
import type { Access, LoadProgress, LoadResult } from '../records/result';

const QUIET_MS = 2000;

const count = (value: number): string => value.toLocaleString('en');

/** A line as each list ends, and every few seconds within a long one. */
export function progressReporter(): (progress: LoadProgress) => void {
  let lastLineAt = Date.now();
  return ({ list, done, total }) => {
    if (done < total && Date.now() - lastLineAt < QUIET_MS) return;
    lastLineAt = Date.now();
    console.error(`Checked ${list}: ${count(done)} of ${count(total)}`);
  };
}

function countsTable(counts: LoadResult['counts']): string[] {
  const line = (name: string, cells: string[]): string =>
    name.padEnd(12) + cells.map((cell) => cell.padStart(10)).join('');
  const lines = Object.entries(counts)
    .map(([list, { added, changed, removed }]) => ({ list, values: [added, changed, removed] }))
    .filter(({ values }) => values.some(Boolean))
    .map(({ list, values }) => line(list, values.map(count)));
  return lines.length > 0 ? [line('', ['added', 'changed', 'removed']), ...lines] : [];
}

function section(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [`${heading}:`, ...lines.map((line) => `  ${line}`)] : [];
}

function accessLines(verb: string, access: Access[]): string[] {
  return [...groupBy(access, ({ displayName, email }) => `${displayName} <${email}>`)].map(
    ([account, children]) =>
      `${account} ${verb} ${children.map((child) => `${child.studentName} (${child.studentId})`).join(', ')}`,
  );
}

export function describeResult(
  result: LoadResult,
  locate: ReadRecords['locate'],
  dryRun = false,
): string {
  const table = countsTable(result.counts);
  const { groupPlaces, ...erased } = result.erased;
  const outcome = dryRun ? 'This was a dry run: nothing was changed.' : 'Imported.';
  const unchanged =
    result.notes.length > 0 ? 'No changes.' : 'No changes: these records are already loaded.';
  return [
    ...table,
    ...section('Who sees whom', [
      ...accessLines('gains', result.gained),
      ...accessLines('loses', result.lost),
    ]),
    ...section(
      'Withdrawn',
      result.withdrawn.map(({ list, id, name }) => `${list}: ${name} (${id})`),
    ),
    ...section(
      'Erased with the deleted students and accounts',
      Object.entries({ ...erased, 'places in groups': groupPlaces }).flatMap(([what, total]) =>
        total ? `${what}: ${count(total)}` : [],
      ),
    ),
    ...section(
      'Worth a look',
      result.notes.map((note) => describeProblem(note.row === null ? note : locate(note))),
    ),
    table.length > 0 ? outcome : unchanged,
  ].join('\n');
}
