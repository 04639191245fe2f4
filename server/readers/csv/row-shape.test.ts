import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { read, refusal } from '../testing/files';

const ENTRIES = 'id,date,topic,homework\n';

describe("a row's width", () => {
  it.each([
    ['e1,2027-01-11,Fract', 'row 2: Has 3 cells, but the header has 4. Is the file cut off'],
    ['e1,2027-01-11,Halves, thirds,Page 4', 'row 2: Has 5 cells, but the header has 4. Put quotes'],
    ['e1,2027-01-11,Halves, thirds,', 'row 2: Has 5 cells, but the header has 4. Put quotes'],
  ])('is refused in %j', async (row, message) => {
    expect(await refusal({ 'entries.csv': ENTRIES + row })).toMatch(message);
  });

  it('may have empty cells after a last column that is never empty', async () => {
    const { document } = await read({ 'teachers.csv': 'id,name\nt1,Ms Hughes,,' });
    expect(document.teachers).toEqual([{ id: 't1', name: 'Ms Hughes' }]);
  });
});

describe('a quote over several lines', () => {
  const table = (homeworks, order) =>
    [
      ENTRIES.trim().split(','),
      ...homeworks.map((text, i) => [`e${i}`, '2027-01-11', 'Sums', text]),
    ]
      .map((cells) => order.map((index) => cells[index]).join(','))
      .join('\n');
  const columnOrder = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

  it('is refused if it runs from one ditto mark to the next', () =>
    fc.assert(
      fc.asyncProperty(columnOrder, fc.nat(3), async (order, between) => {
        const text = table(['Page 4', '"', ...Array(between).fill('Page 5'), '"'], order);
        expect(await refusal({ 'entries.csv': text })).toMatch('row 3, homework: Opens a quote');
      }),
      { seed: 1, numRuns: 40 },
    ));

  it('is read if it holds a real text, whatever its commas', () => {
    const line = fc.array(fc.constantFrom('Page 4', ' 5', ' and the rest'), { minLength: 1 });
    const lines = fc.array(line.map(String), { minLength: 2, maxLength: 4 });
    return fc.assert(
      fc.asyncProperty(columnOrder, lines, async (order, parts) => {
        const homework = parts.join('\n').trim();
        const { document } = await read({ 'entries.csv': table([`"${homework}"`], order) });
        expect(document.entries[0].homework).toBe(homework);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
