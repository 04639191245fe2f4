import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, datesBetween, weekdayOf } from '@/core/schedule/calendar';
import { dateWithin, diary, entry, SEEDED } from '@/core/testing/builders';

import { dateOfLocal, localNoon } from './date-labels';
import { plannedReminders } from './reminders';
import { withTickToggled } from './ticks';

const MONDAY = '2027-01-11';
const work = (id, homeworkDue) => entry(id, '1-1', MONDAY, { homework: `Page ${id}`, homeworkDue });

function plan(...children) {
  const reminders = plannedReminders(children, 19 * 60 + 30, localNoon(MONDAY));
  for (const { at } of reminders) expect(new Date(at).toTimeString()).toMatch(/^19:30:00/);
  return reminders.map(({ at, body }) => [dateOfLocal(new Date(at)), body]);
}

test('an evening has a reminder exactly when unticked work is due on its next school day', () => {
  const nextWeekday = (date) => addDays(date, weekdayOf(date) < 5 ? 1 : 8 - weekdayOf(date));
  const items = fc.array(fc.tuple(dateWithin(MONDAY, 20).map(nextWeekday), fc.boolean()), {
    minLength: 1,
  });
  fc.assert(
    fc.property(items, (drawn) => {
      const entries = drawn.map(([due], index) => work(`${index}`, due));
      const ticks = withTickToggled({ entries: entries.filter((_, index) => drawn[index][1]) }, {});
      const expected = datesBetween(MONDAY, addDays(MONDAY, 29)).flatMap((date) => {
        const left = drawn.filter(([due, isTicked]) => due === nextWeekday(date) && !isTicked);
        return left.length > 0 ? [[date, `Asha: ${left.length} left`]] : [];
      });
      expect(plan({ name: 'Asha', diary: diary({ entries }), ticks })).toEqual(expected);
    }),
    SEEDED,
  );
});

test('it names only the children with work left, and hidden courses do not count', () => {
  const entries = [work('a', '2027-01-12')];
  const child = (name, records) => ({ name, diary: diary(records), ticks: {} });
  expect(
    plan(
      child('Asha', { entries }),
      child('Ben', { entries, hidden: ['1-1'] }),
      child('Cara', { entries }),
    ),
  ).toEqual([[MONDAY, 'Asha: 1 left • Cara: 1 left']]);
});
