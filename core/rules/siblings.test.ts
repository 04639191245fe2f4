import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEEDED } from '@/core/testing/builders';

import { activeAmong, classOn, toSiblings } from './siblings';

const family = (...names) =>
  names.map((name, index) => ({ id: `s${index}`, name, className: `${index % 2}`, section: 'A' }));
const labels = (siblings) => siblings.map(({ shortName, initials }) => `${shortName}/${initials}`);

test('children go by first name and initials, with more only where two would match', () => {
  expect(labels(toSiblings(family('Zoë Weiß-Öz', 'Madonna'), []))).toEqual(['Zoë/ZW', 'Madonna/M']);
  expect(labels(toSiblings(family('Anaya Nair', 'Arjun Nair'), []))).toEqual([
    'Anaya/An',
    'Arjun/Ar',
  ]);
  expect(labels(toSiblings(family('Sam Lee', 'Sam Roy'), []))).toEqual(['Sam L./SL', 'Sam R./SR']);
  expect(labels(toSiblings(family('Sam Lee', 'Sam Lee'), []))).toEqual([
    'Sam 0-A/S1',
    'Sam 1-A/S2',
  ]);
});

test('no two children ever share a short name, initials or colour', () => {
  const name = fc
    .tuple(
      fc.constantFrom('Sam', 'sam', 'Sara', 'Sl', 'Anna', 'An', '李'),
      fc.constantFrom('', ' Lee', ' Lu', ' Nair', ' Ann Lee'),
    )
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(name, { minLength: 1, maxLength: 8 }), (names) => {
      const siblings = toSiblings(family(...names), []);
      for (const field of ['shortName', 'initials', 'colour']) {
        expect(new Set(siblings.map((sibling) => sibling[field])).size).toBe(names.length);
      }
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('a child keeps their colour as others come and go', () => {
  const [a, b, c, d] = family('A', 'B', 'C', 'D');
  const later = toSiblings([d, b, c], toSiblings([a, b, c], []));
  expect(later.map(({ colour }) => colour)).toEqual([0, 1, 2]);
  expect(toSiblings([c], later)[0].colour).toBe(2);
});

test('a saved student who is no longer linked gives way to the first', () => {
  expect(activeAmong(family('A', 'B'), 's1').name).toBe('B');
  expect(activeAmong(family('A', 'B'), 'gone').name).toBe('A');
});

test('after a planned move from 8-A to 8-B, each date has its own class', () => {
  const classes = [
    { className: '8', section: 'A', validFrom: '2026-10-01', validTo: '2027-01-31' },
    { className: '8', section: 'B', validFrom: '2027-02-01', validTo: null },
  ];
  const dates = ['2026-09-01', '2027-01-31', '2027-02-01'];
  expect(dates.map((date) => classOn({ ...classes[0], classes }, date))).toEqual([
    '8-A',
    '8-A',
    '8-B',
  ]);
});
