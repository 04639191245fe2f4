import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { RecordsError } from '../../records/document';
import { IgnoredColumns } from '../table/ignored-columns';
import { listNamed } from '../table/lists';
import { damaged } from '../testing/damage';
import { examples } from '../testing/examples';
import { readCsv } from './read-csv';

function readAs(name, text) {
  const source = { label: name, list: listNamed(name.replace('.csv', '')) };
  return readCsv(source, text, { timeZone: 'Europe/London', ignored: new IgnoredColumns() });
}

it('reads a damaged file or names the place of its fault, and never fails otherwise', async () => {
  const files = fc.oneof(
    ...Object.entries(examples).map(([name, text]) => fc.tuple(fc.constant(name), damaged(text))),
  );
  const outcomes = fc.sample(files, { seed: 1, numRuns: 600 }).map(async ([name, text]) => {
    try {
      const { rows, placeOf } = await readAs(name, text);
      expect(rows.every((_, index) => placeOf(index, null).row > index + 1)).toBe(true);
      return 'read';
    } catch (error) {
      expect(error, JSON.stringify(text)).toBeInstanceOf(RecordsError);
      expect(error.problems.every(({ list }) => list === name)).toBe(true);
      return 'refused';
    }
  });
  expect(new Set(await Promise.all(outcomes))).toEqual(new Set(['read', 'refused']));
});

it.each([
  ['a header of separators', 'id,date', ',', 'row 1: Is too long for a row'],
  ['a row of separators', 'id,date\n', ',', 'row 2: Is too long for a row'],
  ['a quote that is never closed', 'id,date\n"', 'e1,2027-01-11\n', 'row 2: Is too long for a row'],
  ['rows of spaces', 'id,date\n', ' , , \n', 'row 5003: Is one of far too many'],
  ['wrong rows', 'id,date\n', 'e1\n', /row 21: Has 1 cell[^\n]*$/],
])('gives up early on %s', async (_, start, part, message) => {
  await expect(readAs('entries.csv', start + part.repeat(1e6))).rejects.toThrow(message);
});
