import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { schedule, SEEDED, slot } from '@/core/testing/builders';
import { fingerprint } from '@/core/text/text';

import {
  choicesOfFoldedSubjects,
  isDecided,
  offerOn,
  slotsClash,
  withCourseToggled,
} from './choices';
import { courseKey } from './courses';

const TODAY = '2027-01-11';
const SLOTS = [
  ...[1, 3].flatMap((weekday) => [
    slot('roy', weekday, 1, 'French', { teacherId: 'roy' }),
    slot('petit', weekday, 1, 'French', { teacherId: 'petit' }),
    slot('latin', weekday, 1, 'Latin'),
  ]),
  slot('support', 1, 1, 'Support', { assigned: true }),
  slot('lunch', 1, 5, 'Lunch', { kind: 'break' }),
  slot('choir', 2, 8, 'Choir'),
  slot('art', 4, 1, 'Art', { week: 'A' }),
  slot('music', 4, 1, 'Music', { week: 'B' }),
];

const idsOf = (courses) => courses.map(({ slots }) => slots[0].id);
const hiddenBy = (choices, slots = SLOTS) => [...schedule({ slots, choices }).hidden.keys()];

function tapped(ids, slots = SLOTS) {
  const offer = offerOn(slots, TODAY);
  const courses = [...offer.blocks.flat(), ...offer.others];
  return ids.reduce(
    (held, id) => withCourseToggled(offer, held, courses[idsOf(courses).indexOf(id)]),
    {},
  );
}

test('breaks and assigned slots are not asked about, and lessons of different weeks do not clash', () => {
  const { blocks, others } = offerOn(SLOTS, TODAY);
  expect(blocks.map(idsOf)).toEqual([['roy', 'petit', 'latin']]);
  expect(idsOf(others)).toEqual(['choir', 'art', 'music']);
});

test.each([
  [[], []],
  [['roy'], ['petit', 'latin']],
  [['roy', 'latin'], ['petit']],
  [
    ['roy', 'latin', 'roy'],
    ['roy', 'petit'],
  ],
  [['roy', 'roy'], []],
  [['choir'], ['choir']],
  [['choir', 'choir'], []],
])('tapping %j hides %j', (taps, hidden) => {
  expect(hiddenBy(tapped(taps))).toEqual(hidden);
});

test('a course that the school adds, or assigns to the student, shows whatever was chosen', () => {
  const slots = [
    ...SLOTS.map((own) => ({ ...own, assigned: own.id === 'latin' })),
    slot('greek', 1, 1, 'Greek'),
  ];
  const choices = tapped(['roy']);
  expect(hiddenBy(choices, slots)).toEqual(['petit']);
  expect(isDecided(offerOn(slots, TODAY).blocks[0], choices)).toBe(false);
});

test("last year's choice hides nothing in the next class", () => {
  expect(
    hiddenBy(
      tapped(['roy']),
      SLOTS.map((own) => ({ ...own, className: '9' })),
    ),
  ).toEqual([]);
});

test('a choice hides a rival that has ended, but not a course that no longer clashes', () => {
  const slots = [
    slot('french', 1, 1, 'French'),
    slot('greek', 1, 1, 'Greek', { validTo: '2026-12-18' }),
    slot('art', 1, 1, 'Art', { validTo: '2026-12-18' }),
    slot('art', 2, 1, 'Art', { validFrom: '2026-12-19' }),
  ];
  expect(hiddenBy(tapped(['french', 'french'], slots), slots)).toEqual(['greek']);
});

test('one stray clash does not join two blocks, and each takes one tap', () => {
  const slots = [1, 2].flatMap((weekday) =>
    ['a', 'b', 'c'].map((name) => slot(name + weekday, weekday, 1, name + weekday)),
  );
  slots.push(slot('a1', 5, 1, 'a1'), slot('a2', 5, 1, 'a2'));
  const { blocks } = offerOn(slots, TODAY);
  expect(blocks.map(idsOf)).toEqual([
    ['a1', 'b1', 'c1'],
    ['a2', 'b2', 'c2'],
  ]);
  expect(blocks.map((block) => isDecided(block, tapped(['a1', 'b2'], slots)))).toEqual([
    true,
    true,
  ]);
});

test('a tick hides exactly what clashes with it, and a second tap undoes it', () => {
  const timetables = fc
    .array(
      fc.tuple(
        fc.integer({ min: 1, max: 3 }),
        fc.nat(2),
        fc.constantFrom(...'abcdefg'),
        fc.record({ week: fc.constantFrom(null, 'A', 'B') }),
      ),
      { minLength: 12, maxLength: 16 },
    )
    .map((rows) => rows.map((row, index) => slot(`s${index}`, ...row)));
  let ticks = 0;
  fc.assert(
    fc.property(timetables, (slots) => {
      const offer = offerOn(slots, TODAY);
      for (const course of offer.blocks.flat()) {
        const choices = withCourseToggled(offer, {}, course);
        const clashing = slots.filter(
          (own) =>
            courseKey(own) !== course.key && course.slots.some((taken) => slotsClash(own, taken)),
        );
        const subjects = clashing.map(({ subject }) => subject);
        expect(hiddenBy(choices, slots)).toEqual(
          slots.filter(({ subject }) => subjects.includes(subject)).map(({ id }) => id),
        );
        expect(withCourseToggled(offer, choices, course)).toEqual({});
        ticks++;
      }
    }),
    SEEDED,
  );
  expect(ticks).toBeGreaterThan(300);
});

test('a folded subject becomes hidden courses, but hides no lesson that was in view', () => {
  const slots = [...SLOTS, slot('latin', 5, 1, 'Latin')];
  const choices = choicesOfFoldedSubjects(slots, ['French', 'Latin', 'Support'].map(fingerprint));
  expect(hiddenBy(choices, slots)).toEqual(['roy', 'petit']);
});
