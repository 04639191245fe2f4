import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { damaged } from '../readers/testing/damage';
import { RecordsError } from './document';
import { parseJson, parseJsonText } from './json';

const example = readFileSync(new URL('../../examples/update.json', import.meta.url), 'utf8');
const many = (count, item) => Array.from({ length: count }, (_, index) => item(index)).join(',');

it('reads a damaged document as JSON.parse does, or refuses it briefly', () => {
  const outcomes = fc.sample(damaged(example), { seed: 1, numRuns: 2000 }).map((text) => {
    try {
      const document = parseJsonText(text);
      expect(document).toEqual(JSON.parse(text));
      return 'read';
    } catch (error) {
      expect(error, text).toBeInstanceOf(RecordsError);
      expect(error.message.length).toBeLessThan(300);
      return 'refused';
    }
  });
  expect(new Set(outcomes)).toEqual(new Set(['read', 'refused']));
});

it('takes any text for text, whatever its quotes and brackets', () => {
  const text = fc.string({ unit: fc.constantFrom(...'"\\{}[]:,a') });
  fc.assert(
    fc.property(fc.array(fc.record({ id: text, topic: text })), (entries) => {
      expect(parseJsonText(JSON.stringify({ entries }))).toEqual({ entries });
    }),
    { seed: 1 },
  );
});

it('reads the densest documents that are right', () => {
  const holidays = `{"deleted":{"holidays":[${many(1e5, () => '{"date":"2027-01-26"}')}]}}`;
  const entries = `{"deleted":{"entries":[${many(1e5, () => '"a"')}]},"entries":[]}`;
  expect(parseJsonText(holidays).deleted.holidays).toHaveLength(1e5);
  expect(parseJsonText(entries).deleted.entries).toHaveLength(1e5);
});

it.each([
  ['too many rows for its size', `{"entries":[${many(1e4, () => '{}')}]}`],
  ['too many values for its size', `{"entries":[${many(3e4, () => '""')}]}`],
  ['too many items that are neither rows', `{"entries":[${many(1e4, () => '0.5')}]}`],
  ['too many unknown fields', `{"entries":[{${many(1e3, (i) => `"f${i}":0`)}}]}`],
  ['a name that is far too long', `{"${'a'.repeat(1e3)}":[]}`],
  ['a text that is far too long', `["${'a'.repeat(2e6)}"]`],
  ['lists or objects nested too deeply', '['.repeat(100)],
  ['"entries" twice, at position 26', '{"entries":[{"id":"e1"}],"entries":[]}'],
])('refuses a document with %s', (fault, text) => {
  expect(() => parseJsonText(text)).toThrow(`document: Has ${fault}`);
});

it('refuses bytes that are not UTF-8', () => {
  expect(() => parseJson(Buffer.from('["Zoë"]', 'latin1'))).toThrow('Is not JSON in UTF-8');
});
