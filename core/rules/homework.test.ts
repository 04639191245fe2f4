import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '@/core/schedule/calendar';
import { dateWithin, diary, entry, SEEDED, slot } from '@/core/testing/builders';
import { fingerprint } from '@/core/text/text';

import {
  dueLabel,
  dueSoonLabel,
  groupHomework,
  homeworkCount,
  homeworkDueOn,
  listedHomework,
  tickState,
  withTickToggled,
} from './homework';

const work = (id, date, homeworkDue, more = {}) =>
  entry(id, null, date, { homework: `Do ${id}`, homeworkDue, ...more });
const morning = (date) => ({ date, time: '07:00' });

function listOn(year, today) {
  const { current, earlier } = groupHomework(
    listedHomework(year, today).map((homework) => ({ homework })),
    today,
  );
  return [...current, { title: 'Earlier', items: earlier }].map(({ title, items }) => [
    title,
    ...items.map(({ homework }) => homework.id),
  ]);
}

test('work set on 1 December and due on 15 January is under Tomorrow on the 14th, and counted', () => {
  const year = diary({ entries: [work('project', '2026-12-01', '2027-01-15')] });
  expect(listOn(year, '2027-01-14')).toEqual([['Tomorrow', 'project'], ['Earlier']]);
  expect(homeworkCount(year, {}, morning('2027-01-14'))).toEqual({
    toDo: 1,
    soon: { count: 1, day: 'tomorrow' },
  });
});

test('on 31 January, work for 1 February is due tomorrow', () => {
  expect(dueLabel(work('a', '2027-01-29', '2027-02-01'), '2027-01-31')).toBe('due tomorrow');
});

test('the list groups by due date, and reaches back 7 days undated and 14 in all', () => {
  const entries = [
    work('gone', '2026-12-20', '2027-01-05'),
    work('oldest', '2026-12-20', '2027-01-06'),
    work('stale', '2027-01-12', null),
    work('undated', '2027-01-13', null),
    work('later', '2027-01-18', '2027-02-01'),
    work('friday', '2027-01-18', '2027-01-22'),
    work('yesterday', '2027-01-18', '2027-01-19'),
    work('today', '2027-01-19', '2027-01-20'),
    work('blank', '2027-01-19', '2027-01-20', { homework: ' ' }),
    work('unset', '2027-01-21', '2027-01-22'),
  ];
  expect(listOn(diary({ entries }), '2027-01-20')).toEqual([
    ['Today', 'today'],
    ['Friday 22 January', 'friday'],
    ['Monday 1 February', 'later'],
    ['No due date', 'undated'],
    ['Earlier', 'yesterday', 'stale', 'oldest'],
  ]);
  expect(homeworkDueOn(diary({ entries }), ['2027-01-22'], '2027-01-20')).toMatchObject([
    { id: 'friday' },
  ]);
});

test('work due today leaves the count at the last bell', () => {
  const year = diary({
    entries: [work('a', '2027-01-07', '2027-01-08'), work('b', '2027-01-07', '2027-01-11')],
  });
  expect(dueSoonLabel(homeworkCount(year, {}, { date: '2027-01-08', time: '09:44' }))).toBe(
    '2 due by Monday',
  );
  expect(dueSoonLabel(homeworkCount(year, {}, { date: '2027-01-08', time: '09:45' }))).toBe(
    '1 due by Monday',
  );
  expect(dueSoonLabel(homeworkCount(year, {}, morning('2027-01-12')))).toBe(
    'Nothing due by tomorrow',
  );
});

test('a change of text or due date unticks work as updated; a change of topic does not', () => {
  const homework = work('a', '2027-01-07', '2027-01-08');
  const ticks = withTickToggled(homework, {});
  expect(tickState({ ...homework, topic: 'New topic' }, ticks)).toBe('done');
  expect(tickState({ ...homework, homeworkDue: '2027-01-09' }, ticks)).toBe('updated');
  const changed = { ...homework, homework: 'Do more' };
  expect(tickState(changed, ticks)).toBe('updated');
  expect(tickState(changed, withTickToggled(changed, ticks))).toBe('done');
  expect(withTickToggled(homework, ticks)).toEqual({});
  expect(tickState(work('constructor', '2027-01-07', null), {})).toBe('open');
});

test('"Not my lesson" takes a subject out of the list and the count', () => {
  const slots = [slot('latin', 1, 1, 'Latin'), slot('french', 1, 1, 'French')];
  const entries = ['latin', 'french'].map((id) =>
    work(id, '2027-01-11', '2027-01-18', { slotId: id }),
  );
  const year = diary({ slots, entries, foldedSubjects: [fingerprint('Latin')] });
  expect(listOn(year, '2027-01-12')).toEqual([['Monday 18 January', 'french'], ['Earlier']]);
  expect(homeworkCount(year, {}, morning('2027-01-12')).toDo).toBe(1);
});

test('before school, the count is the unticked work in the list, Earlier aside', () => {
  const rows = fc.array(
    fc.tuple(dateWithin('2027-01-01', 40), fc.option(fc.nat(30)), fc.boolean()),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(rows, dateWithin('2027-01-01', 50), (drawn, today) => {
      const entries = drawn.map(([date, days], index) =>
        work(`${index}`, date, days === null ? null : addDays(date, days)),
      );
      const ticks = entries
        .filter((_, index) => drawn[index][2])
        .reduce((held, own) => withTickToggled(own, held), {});
      const listed = listOn(diary({ entries }), today)
        .slice(0, -1)
        .flatMap(([, ...ids]) => ids);
      const { toDo, soon } = homeworkCount(diary({ entries }), ticks, morning(today));
      expect(new Set(listed).size).toBe(listed.length);
      expect(toDo).toBe(listed.filter((id) => !drawn[id][2]).length);
      expect(soon.count).toBeLessThanOrEqual(toDo);
    }),
    SEEDED,
  );
});
