import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { datesBetween } from '@/core/schedule/calendar';
import { classOn } from '@/core/schedule/timetable';
import { dateWithin, diary, entry, SEEDED, slot } from '@/core/testing/builders';
import { fingerprint } from '@/core/text/text';

import { diaryPage, progressLabel, taughtBy, unwrittenLabel } from './diary';
import { pageAsText } from './share';

const MONDAY = '2027-01-11';
const ids = (lessons) => lessons.flatMap(({ entries }) => entries.map(({ id }) => id));

test('each entry appears exactly once, on its own day', () => {
  const day = dateWithin('2027-01-25', 13);
  const subject = fc.constantFrom('Latin', 'French', 'Art');
  const slots = fc
    .array(
      fc.tuple(
        fc.integer({ min: 1, max: 7 }),
        fc.integer({ min: 1, max: 3 }),
        subject,
        fc.record({ validFrom: fc.option(day), validTo: fc.option(day), assigned: fc.boolean() }),
      ),
      { maxLength: 30, size: 'max' },
    )
    .map((rows) => rows.map((row, index) => slot(`s${index}`, ...row)));
  const entries = fc
    .array(fc.tuple(fc.option(fc.nat(33).map((index) => `s${index}`)), day), {
      maxLength: 150,
      size: 'max',
    })
    .map((rows) => rows.map((row, index) => entry(`e${index}`, ...row)));
  const holidays = fc.array(
    day.map((date) => ({ date, title: 'Holiday' })),
    { maxLength: 3 },
  );
  const foldedSubjects = fc.array(subject.map(fingerprint), { maxLength: 2 });

  fc.assert(
    fc.property(fc.record({ slots, entries, holidays, foldedSubjects }), (records) => {
      for (const date of datesBetween('2027-01-25', '2027-02-07')) {
        const { periods, other } = diaryPage(diary(records), date);
        const shown = ids([
          ...periods.flatMap(({ written, foldedLessons }) => [...written, ...foldedLessons]),
          ...other,
        ]);
        const written = records.entries.filter((own) => own.date === date).map(({ id }) => id);
        expect(shown.sort()).toEqual(written.sort());
      }
    }),
    SEEDED,
  );
});

test('when Monday period 1 becomes Art from 1 February, 11 January still shows Mathematics', () => {
  const slots = [
    slot('m1', 1, 1, 'Mathematics', { validTo: '2027-01-31' }),
    slot('m1', 1, 1, 'Art', { validFrom: '2027-02-01' }),
  ];
  const year = diary({ slots, entries: [entry('e', 'm1', MONDAY)] });
  expect(diaryPage(year, MONDAY).periods).toMatchObject([
    { written: [{ subject: 'Mathematics', entries: [{ id: 'e' }] }], unwritten: [] },
  ]);
  expect(diaryPage(year, '2027-02-01').periods).toMatchObject([
    { unwritten: [{ subject: 'Art' }] },
  ]);
});

test('after a move from 8-A to 8-B, each month is in its own class', () => {
  const year = diary({
    slots: [
      slot('a', 1, 1, 'Art', { validTo: '2027-01-31' }),
      slot('b', 1, 1, 'Biology', { section: 'B', validFrom: '2027-02-01' }),
    ],
  });
  expect([MONDAY, '2027-02-01'].map((date) => classOn(year, date).section)).toEqual(['A', 'B']);
});

test('a holiday has its title and no slots, and its entry goes under Other', () => {
  const year = diary({
    holidays: [{ date: '2027-01-26', title: 'Republic Day' }],
    entries: [entry('e', '2-1', '2027-01-26')],
  });
  const page = diaryPage(year, '2027-01-26');
  expect(page).toMatchObject({ holiday: 'Republic Day', periods: [] });
  expect(ids(page.other)).toEqual(['e']);
});

test('two entries for one slot both show, oldest first', () => {
  const page = diaryPage(
    diary({ entries: [entry('z', '1-1', MONDAY), entry('a', '1-1', MONDAY)] }),
    MONDAY,
  );
  expect(ids(page.periods[0].written)).toEqual(['z', 'a']);
  expect(progressLabel(page, MONDAY)).toBe('1 of 2 lessons written up');
});

test('a substitute is named, but a slot with no teacher has no substitute', () => {
  const cover = { teacherId: 'das', teacherName: 'Mr Das' };
  const slots = [slot('a', 1, 1, 'Art'), slot('b', 1, 2, 'Assembly', { teacherId: null })];
  const { periods } = diaryPage(
    diary({ slots, entries: [entry('1', 'a', MONDAY, cover), entry('2', 'b', MONDAY, cover)] }),
    MONDAY,
  );
  expect(periods.map(({ written }) => taughtBy(written[0]))).toEqual([
    'Mr Das (substitute)',
    'Mr Das',
  ]);
});

test('a month that is not on the phone never claims that nothing was written', () => {
  const page = diaryPage({ ...diary(), months: new Map() }, MONDAY);
  expect(unwrittenLabel(page)).toBe('Not downloaded yet');
  expect(progressLabel(page, MONDAY)).toBeUndefined();
  expect(unwrittenLabel(diaryPage(diary(), MONDAY))).toBe('No entry yet');
});

test('a page is shared as plain text', () => {
  const entries = [
    entry('a', '1-1', MONDAY, {
      topic: 'Inequalities',
      homework: 'x<5 and y>2',
      homeworkDue: '2027-01-12',
    }),
    entry('b', null, MONDAY, { subject: null, topic: 'Fire drill', teacherName: null }),
  ];
  const due = [entry('c', '5-1', '2027-01-08', { homework: 'Page 4' })];
  expect(pageAsText('Asha Rao', diaryPage(diary({ entries }), MONDAY), due)).toBe(
    [
      'Asha Rao\nMonday 11 January 2027',
      'Due this day\nMathematics: Page 4',
      'P1 08:00–08:45\nMathematics, Mrs Rao\nInequalities\nHomework (due Tue 12 Jan): x<5 and y>2',
      'P2 09:00–09:45\nEnglish\nNo entry yet',
      'Other\nFire drill',
    ].join('\n\n'),
  );
});
