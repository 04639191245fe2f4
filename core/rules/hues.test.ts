import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { schedule, SEEDED, slot } from '@/core/testing/builders';

import { hueOf } from './hues';

const slotsOf = (subjects) => subjects.map((subject) => slot(subject, 1, 1, subject));

test("a child's subjects share a hue only past ten, whatever is hidden and however the slots arrive", () => {
  const names = fc.uniqueArray(fc.string({ minLength: 1 }), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(names, fc.integer({ min: 1, max: 14 }), (subjects, count) => {
      const taken = subjects.slice(0, count);
      const huesWith = (slots) => {
        const own = schedule({ slots, hidden: subjects.slice(count) });
        return taken.map((subject) => hueOf(own, subject));
      };
      const hues = huesWith(slotsOf(subjects));
      expect(new Set(hues).size).toBe(Math.min(taken.length, 10));
      expect(hues.filter((hue) => !(hue >= 0 && hue < 10))).toEqual([]);
      expect(huesWith(slotsOf(subjects).reverse())).toEqual(hues);
    }),
    SEEDED,
  );
});

test('a subject that is not on the timetable takes the hue that is left', () => {
  const subjects = [...'abcdefghi'];
  const own = schedule({ slots: slotsOf(subjects) });
  expect(new Set([...subjects, 'Trip'].map((subject) => hueOf(own, subject))).size).toBe(10);
});
