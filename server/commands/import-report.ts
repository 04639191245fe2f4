import type { LoadProgress, LoadResult } from '../records/load';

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

export function describeResult({ counts }: LoadResult, dryRun = false): string {
  const line = (name: string, cells: string[]): string =>
    name.padEnd(12) + cells.map((cell) => cell.padStart(10)).join('');
  const lines = Object.entries(counts)
    .map(([list, { added, changed, removed }]) => ({ list, values: [added, changed, removed] }))
    .filter(({ values }) => values.some(Boolean))
    .map(({ list, values }) => line(list, values.map(count)));

  if (lines.length === 0) return 'No changes: these records are already loaded.';
  const outcome = dryRun ? 'This was a dry run: nothing was changed.' : 'Imported.';
  return [line('', ['added', 'changed', 'removed']), ...lines, outcome].join('\n');
}
