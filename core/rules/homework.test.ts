import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, datesBetween } from '@/core/schedule/calendar';
import { dateWithin, diary, entry, holiday, SEEDED, slot } from '@/core/testing/builders';

import { homeworkDueOn, homeworkId, homeworkOf } from './homework';
import { groupHomework, usesTicks } from './homework-groups';
import { dueLabel, wasSetWhileAway } from './homework-labels';
import { homeworkList } from './homework-list';
import { countLeft, tickState, withTickToggled } from './ticks';

const work = (id, date, homeworkDue, more = {}) =>
  entry(id, null, date, {
    homework: `Do ${id}`,
    homeworkDue,
    updatedAt: `${date}T12:00:00Z`,
    ...more,
  });
const morning = (date) => ({ date, time: '07:00' });
const itemOf = (...entries) => homeworkOf(diary({ entries }), entries[0]);

function listOn(year, today) {
  const groups = groupHomework([{ ...homeworkList(year, morning(today)), missed: [] }], today);
  return groups.map(({ title, items }) => [
    title,
    ...items.map(({ homework }) => homeworkId(homework)),
  ]);
}

test('on 31 January, work for 1 February is due tomorrow', () => {
  expect(dueLabel(itemOf(work('a', '2027-01-29', '2027-02-01')), '2027-01-31')).toBe(
    'due tomorrow',
  );
});

test('the list groups by due date, and reaches back 7 days undated and 14 in all', () => {
  const entries = [
    work('project', '2026-12-01', '2027-01-21'),
    work('gone', '2026-12-20', '2027-01-05'),
    work('oldest', '2026-12-20', '2027-01-06'),
    work('stale', '2027-01-12', null),
    work('undated', '2027-01-13', null),
    work('later', '2027-01-18', '2027-02-01'),
    work('yesterday', '2027-01-18', '2027-01-19'),
    work('today', '2027-01-19', '2027-01-20'),
    work('blank', '2027-01-19', '2027-01-20', { homework: ' ' }),
  ];
  expect(listOn(diary({ entries }), '2027-01-20')).toEqual([
    ['Today • Wednesday 20 January', 'today'],
    ['Tomorrow • Thursday 21 January', 'project'],
    ['Monday 1 February', 'later'],
    ['No due date', 'undated'],
    ['Earlier', 'yesterday', 'stale', 'oldest'],
  ]);
});

test('work written on a coming lesson is listed at once, and is due in it unless it says otherwise', () => {
  const ahead = { updatedAt: '2027-01-18T12:00:00Z' };
  const year = diary({
    entries: [
      work('for', '2027-01-21', null, ahead),
      work('after', '2027-01-21', '2027-01-22', ahead),
    ],
  });
  expect(listOn(year, '2027-01-18')).toEqual([
    ['Thursday 21 January', 'for'],
    ['Friday 22 January', 'after'],
  ]);
  expect(homeworkDueOn(year, '2027-01-21')).toMatchObject([{ setOn: '2027-01-18' }]);
});

test("work stays listed across a long holiday and across the year's end", () => {
  const holidays = datesBetween('2026-12-14', '2027-01-08').map((date) => holiday(date));
  const entries = [
    work('summer', '2026-06-29', '2026-09-02'),
    work('winter', '2026-12-11', '2027-01-11'),
    work('next', '2027-06-29', '2027-09-02'),
  ];
  const year = diary({ holidays, entries });
  const coming = (today) => homeworkList(year, morning(today)).coming.work.map(homeworkId);
  expect([coming('2026-09-02'), coming('2027-01-05')]).toEqual([['summer'], ['winter']]);
  expect(listOn(year, '2027-08-20')).toEqual([['Thursday 2 September', 'next']]);
});

test('work due today is past at the last bell', () => {
  const year = diary({
    entries: [work('a', '2027-01-07', '2027-01-08'), work('b', '2027-01-07', '2027-01-11')],
  });
  const at = (time) => homeworkList(year, { date: '2027-01-08', time });
  expect(at('09:44').pending.map(homeworkId)).toEqual(['a', 'b']);
  expect(at('09:44').coming).toMatchObject({ when: 'for Monday', work: [{ text: 'Do b' }] });
  expect(at('09:45').coming).toMatchObject({ when: 'by Monday', work: [{ text: 'Do b' }] });
  expect(at('09:45').past.map(homeworkId)).toEqual(['a']);
});

test('a change of text or due date unticks work as updated; a change of topic does not', () => {
  const written = work('a', '2027-01-07', '2027-01-08');
  const ticks = withTickToggled(itemOf(written), {});
  expect(tickState(itemOf({ ...written, topic: 'New topic' }), ticks)).toBe('done');
  expect(tickState(itemOf({ ...written, homeworkDue: '2027-01-09' }), ticks)).toBe('updated');
  const changed = itemOf({ ...written, homework: 'Do more' });
  expect(tickState(changed, ticks)).toBe('updated');
  expect(tickState(changed, withTickToggled(changed, ticks))).toBe('done');
  expect(withTickToggled(itemOf(written), ticks)).toEqual({});
  expect(tickState(itemOf(work('constructor', '2027-01-07', null)), {})).toBe('open');
});

test('the same text, subject and due date is one item, whose tick outlasts either entry', () => {
  const [first, second] = ['a', 'b'].map((id) =>
    work(id, '2027-01-07', '2027-01-08', { homework: 'Page 4' }),
  );
  const others = [
    { ...first, id: 'c', subject: 'Art' },
    { ...first, id: 'd', homeworkDue: '2027-01-11' },
  ];
  expect(
    homeworkList(diary({ entries: [first, second, ...others] }), morning('2027-01-07')).pending.map(
      homeworkId,
    ),
  ).toEqual(['a', 'c', 'd']);
  expect(tickState(itemOf(second), withTickToggled(itemOf(first, second), {}))).toBe('done');
  expect(tickState(itemOf(first, second), withTickToggled(itemOf(second), {}))).toBe('done');
});

test('the same undated words on two days are two pieces of work', () => {
  const entries = ['2027-01-06', '2027-01-07'].map((date) =>
    work(date, date, null, { homework: 'Read aloud' }),
  );
  expect(listOn(diary({ entries }), '2027-01-07')).toEqual([
    ['No due date', '2027-01-06', '2027-01-07'],
  ]);
});

test('a hidden course leaves the list', () => {
  const slots = [slot('latin', 1, 1, 'Latin'), slot('french', 1, 1, 'French')];
  const entries = ['latin', 'french'].map((id) =>
    work(id, '2027-01-11', '2027-01-18', { slotId: id }),
  );
  expect(listOn(diary({ slots, entries, hidden: ['latin'] }), '2027-01-12')).toEqual([
    ['Monday 18 January', 'french'],
  ]);
});

test.each([
  ['absent', '2027-01-07', true],
  ['excused', '2027-01-08', true],
  ['late', '2027-01-08', false],
  ['absent', '2027-01-06', false],
])('work of a day marked %s, seen on %s, was set while away: %s', (status, today, wasAway) => {
  const item = itemOf(work('a', '2027-01-07', '2027-01-11'));
  expect(wasSetWhileAway(item, [{ date: '2027-01-07', status }], today)).toBe(wasAway);
});

test('a family uses ticks if it has ticked recent work, not one piece months ago', () => {
  const entries = [
    work('old', '2026-10-01', '2026-10-02'),
    work('recent', '2027-01-05', '2027-01-06'),
  ];
  const list = homeworkList(diary({ entries }), morning('2027-01-11'));
  expect(entries.map((own) => usesTicks(list, withTickToggled(itemOf(own), {})))).toEqual([
    false,
    true,
  ]);
});

test('the count is the unticked work in the list, Earlier aside, and no work that is due is left out', () => {
  const rows = fc.array(
    fc.tuple(dateWithin('2027-01-01', 40), fc.option(fc.nat(30)), fc.boolean()),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(rows, dateWithin('2027-01-01', 50), (drawn, today) => {
      const entries = drawn.map(([date, days], index) =>
        work(`${index}`, date, days === null ? null : addDays(date, days)),
      );
      const year = diary({ entries });
      const ticks = entries
        .filter((_, index) => drawn[index][2])
        .reduce((held, own) => withTickToggled(homeworkOf(year, own), held), {});
      const listed = listOn(year, today).flatMap(([title, ...ids]) =>
        title === 'Earlier' ? [] : ids,
      );
      expect(new Set(listed).size).toBe(listed.length);
      expect(listed).toEqual(
        expect.arrayContaining(
          entries.filter(({ homeworkDue }) => homeworkDue >= today).map(({ id }) => id),
        ),
      );
      expect(countLeft(homeworkList(year, morning(today)).pending, ticks)).toBe(
        listed.filter((id) => !drawn[id][2]).length,
      );
    }),
    SEEDED,
  );
});
