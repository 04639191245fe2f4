import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, datesBetween } from '@/core/schedule/calendar';
import { isInHiddenCourse } from '@/core/schedule/courses';
import {
  change,
  dateWithin,
  diary,
  entry,
  holiday,
  schedule,
  SEEDED,
  slot,
  WEEK,
  weekPattern,
} from '@/core/testing/builders';

import { blankLabel, dayOff, holidayLabel, progressLabel, unusualHoursLabel } from './day-labels';
import { homeworkDueOn } from './homework';
import { lessonSentence } from './lesson-labels';
import { diaryPage, lessonsOf, needsChoice } from './page';
import { searchDiary } from './search';
import { pageAsText } from './share';

const MONDAY = '2027-01-11';
const ids = (lessons) => lessons.flatMap(({ entries }) => entries.map(({ id }) => id));
const sentences = (records, date = MONDAY) =>
  lessonsOf(diaryPage(diary(records), date)).map(lessonSentence);

test('each entry and each piece of work appears exactly once, on its own days', () => {
  const day = dateWithin('2027-01-25', 13);
  const subject = fc.constantFrom('Latin', 'French', 'Art');
  const slotId = fc.nat(33).map((index) => `s${index}`);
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
    .array(fc.tuple(fc.option(slotId), day, subject, fc.nat(3)), { maxLength: 150, size: 'max' })
    .map((rows) =>
      rows.map(([id, date, name, days], index) =>
        entry(`e${index}`, id, date, {
          subject: name,
          homework: `e${index}`,
          homeworkDue: addDays(date, days),
        }),
      ),
    );
  const holidays = fc.array(day.map(holiday), { maxLength: 3 });

  fc.assert(
    fc.property(
      fc.record({ slots, entries, holidays, hidden: fc.array(slotId, { maxLength: 1 }) }),
      (records) => {
        const year = diary(records);
        const own = records.entries.filter((one) => !isInHiddenCourse(year.schedule, one));
        for (const date of datesBetween('2027-01-25', '2027-02-07')) {
          const page = diaryPage(year, date);
          const lessons = [...lessonsOf(page), ...page.other];
          const work = [...page.alsoDue, ...lessons.flatMap(({ set, due }) => [...set, ...due])];
          const idsWhere = (test) =>
            own
              .filter(test)
              .map(({ id }) => id)
              .sort();
          expect(ids(lessons).sort()).toEqual(idsWhere((one) => one.date === date));
          expect(ids(work).sort()).toEqual(
            idsWhere((one) => one.date === date || one.homeworkDue === date),
          );
        }
      },
    ),
    SEEDED,
  );
});

test('when Monday period 1 becomes Art from 1 February, 11 January still shows Mathematics', () => {
  const slots = [
    slot('m1', 1, 1, 'Mathematics', { validTo: '2027-01-31' }),
    slot('m1', 1, 1, 'Art', { validFrom: '2027-02-01' }),
  ];
  expect(sentences({ slots })).toEqual(['Mathematics with Mrs Rao']);
  expect(sentences({ slots }, '2027-02-01')).toEqual(['Art with Mrs Rao']);
});

test("a cover lesson has its entry's subject on the page, in the list, in search and when shared", () => {
  const cover = entry('e', '1-1', MONDAY, {
    subject: 'Drama',
    homework: 'Learn lines',
    homeworkDue: '2027-01-12',
  });
  const year = diary({ entries: [cover] });
  const page = diaryPage(year, MONDAY);
  expect(lessonsOf(page)[0].subject).toMatchObject({ value: 'Drama', usual: 'Mathematics' });
  expect(homeworkDueOn(year, '2027-01-12')).toMatchObject([{ subject: 'Drama' }]);
  expect(searchDiary(year, 'drama')).toEqual([cover]);
  expect(pageAsText('Asha', page)).toContain('Drama instead of Mathematics');
});

test('a change stands beside the usual value, and a cancelled lesson keeps its homework', () => {
  const records = {
    slots: WEEK.map((own) => ({ ...own, room: 'Room 12' })),
    changes: [
      change('1-1', MONDAY, { room: 'Room 7', teacherId: 'das' }),
      change('1-2', MONDAY, { cancelled: true }),
    ],
    entries: [
      entry('e', '5-2', '2027-01-08', {
        subject: 'English',
        homework: 'Read',
        homeworkDue: MONDAY,
      }),
    ],
  };
  expect(sentences(records)).toEqual([
    'Mathematics with Mr Das instead of Mrs Rao, Room 7 instead of Room 12',
    'English with Mrs Rao, Room 12, cancelled',
  ]);
  const page = diaryPage(diary(records), MONDAY);
  expect(lessonsOf(page)[1].due).toMatchObject([{ text: 'Read' }]);
  expect(blankLabel(page, page.rows.at(-1), lessonsOf(page)[1])).toBeUndefined();
  expect(progressLabel(page, MONDAY)).toBe('0 of 1 written up');
  expect(unusualHoursLabel(page)).toBe('Ends 08:45, usually 09:45');
});

test('work goes under the lesson of its own course, and stays in one block if there is none', () => {
  const slots = [1, 5].flatMap((day) =>
    ['das', 'rao'].map((teacherId) => slot(teacherId + day, day, 1, 'French', { teacherId })),
  );
  const due = (id, slotId, subject) =>
    entry(id, slotId, '2027-01-08', { subject, homework: id, homeworkDue: MONDAY });
  const page = diaryPage(
    diary({ slots, entries: [due('verbs', 'rao5', 'French'), due('form', null, 'Trip')] }),
    MONDAY,
  );
  expect(lessonsOf(page).map(({ teacherId, due }) => [teacherId, ...ids(due)])).toEqual([
    ['das'],
    ['rao', 'verbs'],
  ]);
  expect(ids(page.alsoDue)).toEqual(['form']);
  expect(needsChoice(page, page.rows[0])).toBe(true);
  const chosen = diaryPage(diary({ slots, hidden: ['das1'] }), MONDAY);
  expect(needsChoice(chosen, chosen.rows[0])).toBe(false);
});

test('a holiday has its title and no slots, and its entry goes under Other', () => {
  const year = diary({
    holidays: [holiday('2027-01-26', 'Republic Day')],
    entries: [entry('e', '2-1', '2027-01-26')],
  });
  const page = diaryPage(year, '2027-01-26');
  expect(page.rows).toEqual([]);
  expect(ids(page.other)).toEqual(['e']);
  expect(dayOff(year.schedule, page.date).title).toBe('Republic Day');
  expect(holidayLabel(year.schedule, page.date, '2027-01-27')).toBe('Holiday today: Republic Day');
  expect(holidayLabel(year.schedule, '2027-01-25', '2027-01-27')).toBe(
    'Holiday tomorrow: Republic Day',
  );
});

test('a class with no slots has no timetable yet, and still has weekends', () => {
  const days = [MONDAY, '2027-01-10'].map((date) => dayOff(schedule({ slots: [] }), date).title);
  expect(days).toEqual(['No timetable yet', 'No school']);
});

test('two entries for one slot both show, and one with nothing in it is no entry yet', () => {
  const blank = { topic: ' ', subject: 'English' };
  const entries = [
    entry('z', '1-1', MONDAY),
    entry('a', '1-1', MONDAY),
    entry('b', '1-2', MONDAY, blank),
    entry('c', null, MONDAY, blank),
  ];
  const page = diaryPage(diary({ entries }), MONDAY);
  expect(ids([...lessonsOf(page), ...page.other])).toEqual(['z', 'a']);
  expect(blankLabel(page, page.rows.at(-1), lessonsOf(page)[1])).toBe('No entry yet');
  expect(progressLabel(page, MONDAY)).toBe('1 of 2 written up');
});

test('a substitute is named, but a slot with no teacher has no substitute', () => {
  const cover = { subject: null, teacherId: 'das', teacherName: 'Mr Das' };
  const slots = [slot('a', 1, 1, 'Art'), slot('b', 1, 2, 'Assembly', { teacherId: null })];
  const entries = [entry('1', 'a', MONDAY, cover), entry('2', 'b', MONDAY, cover)];
  expect(sentences({ slots, entries })).toEqual([
    'Art with Mr Das (substitute)',
    'Assembly with Mr Das',
  ]);
});

test('many groups of one subject share a line until one is written up', () => {
  const slots = [...'abcdef'].map((id) => slot(id, 1, 1, 'Mathematics', { group: id }));
  expect(sentences({ slots, entries: [entry('e', 'f', MONDAY)] })).toEqual([
    'Mathematics with Mrs Rao, f',
    'Mathematics, 5 groups',
  ]);
});

test('a month that is not on the phone never claims that nothing was written', () => {
  const page = diaryPage({ ...diary(), months: new Map() }, MONDAY);
  expect(blankLabel(page, page.rows[0], lessonsOf(page)[0])).toBe('Not downloaded yet');
  expect(progressLabel(page, MONDAY)).toBeUndefined();
});

test('a page is shared as plain text', () => {
  const saturday = '2027-01-16';
  const year = diary({
    weekPatterns: [weekPattern({ weekNames: ['A', 'B'] })],
    specialDays: [{ date: saturday, follows: 1, week: 'A', title: 'Open day' }],
    entries: [
      entry('c', '5-1', '2027-01-15', { homework: 'Page 4', homeworkDue: saturday }),
      entry('d', null, '2027-01-15', { subject: 'Art', homework: 'Apron', homeworkDue: saturday }),
      entry('a', '1-1', saturday, {
        topic: 'Inequalities',
        homework: 'x<5 and y>2',
        homeworkDue: '2027-01-18',
      }),
      entry('b', null, saturday, { subject: 'Safety', topic: 'Fire drill', teacherName: null }),
    ],
  });
  expect(pageAsText('Asha Rao', diaryPage(year, saturday)).split('\n\n')).toEqual([
    "Asha Rao\nSaturday 16 January 2027 • Week A\nOpen day • Monday's timetable",
    'Due this day\nArt: Apron',
    'P1 08:00–08:45\nMathematics with Mrs Rao\nInequalities\nDue in this lesson: Page 4\nHomework (due Mon 18 Jan): x<5 and y>2',
    '08:45 Break • 15 min',
    'P2 09:00–09:45\nEnglish with Mrs Rao\nNo entry yet',
    'Other\nSafety\nFire drill',
  ]);
});
