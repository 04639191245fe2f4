import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, datesBetween } from '@/core/schedule/calendar';

import { EARLIEST, formOn, LATEST } from '../db/spans';
import { revise, without } from './history';

const SETTINGS = { seed: 20270111, numRuns: 2000 };
const DAYS = datesBetween('2027-01-01', '2027-01-14');

const day = fc.constantFrom(...DAYS);
const content = fc.record({ subject: fc.constantFrom('Art', 'Maths', 'Music') });

/** The rows that a sound document can hold for one slot. */
const statements = fc
  .uniqueArray(
    fc.record({
      content,
      validFrom: fc.option(day, { freq: 2 }),
      validTo: fc.option(day, { freq: 2 }),
    }),
    {
      minLength: 1,
      maxLength: 3,
      selector: (row) => row.validFrom,
    },
  )
  .map((rows) =>
    rows.map((row) => {
      const start = row.validFrom ?? '';
      const end = row.validTo ?? '';
      const overlaps = rows.some(
        ({ validFrom }) => validFrom && validFrom > start && validFrom <= end,
      );
      return overlaps || end < start ? { ...row, validTo: null } : row;
    }),
  );

/** What any series of loads and deletions leaves. */
const histories = fc
  .array(fc.tuple(fc.option(statements), day, fc.boolean()), { maxLength: 5 })
  .map((loads) =>
    loads.reduce<any[]>(
      (history, [rows, today, reachesBack]) =>
        rows
          ? revise(history, rows, { today, reachesBack })
          : without(history, { validFrom: today, validTo: LATEST }),
      [],
    ),
  );

const subjectOn = (history: any[], date: string) => formOn(history, date)?.subject;

describe('a history', () => {
  it('stays in order, never overlaps, and joins equal neighbours', () => {
    fc.assert(
      fc.property(histories, (history) => {
        history.forEach((form, i) => {
          expect(form.validFrom <= form.validTo).toBe(true);
          const next = history[i + 1];
          if (!next) return;
          expect(form.validTo < next.validFrom).toBe(true);
          expect(addDays(form.validTo, 1) === next.validFrom && form.subject === next.subject).toBe(
            false,
          );
        });
      }),
      SETTINGS,
    );
  });

  it('keeps every day before today and before any date given', () => {
    fc.assert(
      fc.property(histories, statements, day, (history, rows, today) => {
        fc.pre(history.length > 0);
        const revised = revise(history, rows, { today, reachesBack: true });
        const [first] = [today, ...rows.flatMap((row) => [row.validFrom, row.validTo])]
          .filter(Boolean)
          .sort();
        for (const date of [EARLIEST, ...DAYS].filter((date) => date < first!)) {
          expect(subjectOn(revised, date)).toBe(subjectOn(history, date));
        }
      }),
      SETTINGS,
    );
  });

  it('shows what a dated row says on each of its dates', () => {
    fc.assert(
      fc.property(histories, statements, day, (history, rows, today) => {
        const revised = revise(history, rows, { today, reachesBack: false });
        const dated = rows
          .filter((row) => row.validFrom)
          .sort((a, b) => a.validFrom!.localeCompare(b.validFrom!));
        for (const date of DAYS) {
          const row = dated.findLast(({ validFrom }) => validFrom! <= date);
          if (row && date <= (row.validTo ?? LATEST))
            expect(subjectOn(revised, date)).toBe(row.content.subject);
        }
      }),
      SETTINGS,
    );
  });

  it('shows today what an undated row says', () => {
    fc.assert(
      fc.property(histories, content, day, (history, content, today) => {
        expect(
          subjectOn(revise(history, [{ content }], { today, reachesBack: false }), today),
        ).toBe(content.subject);
      }),
      SETTINGS,
    );
  });

  it('is not changed by the same rows again', () => {
    fc.assert(
      fc.property(histories, statements, day, fc.boolean(), (history, rows, today, reachesBack) => {
        const once = revise(history, rows, { today, reachesBack });
        expect(revise(once, rows, { today, reachesBack })).toEqual(once);
      }),
      SETTINGS,
    );
  });

  it('is not changed by its only document on any later day', () => {
    fc.assert(
      fc.property(statements, day, fc.nat(20), fc.boolean(), (rows, today, later, reachesBack) => {
        const once = revise([], rows, { today, reachesBack });
        expect(revise(once, rows, { today: addDays(today, later), reachesBack })).toEqual(once);
      }),
      SETTINGS,
    );
  });

  const options = { today: '2027-01-11', reachesBack: true };
  const maths = { subject: 'Maths', validFrom: EARLIEST, validTo: '2027-01-31' };
  const art = { subject: 'Art', validFrom: '2027-02-01', validTo: LATEST };

  it('keeps a planned change when an undated row repeats the present', () => {
    expect(revise([maths, art], [{ content: { subject: 'Maths' } }], options)).toEqual([
      maths,
      art,
    ]);
  });

  it('ends at validTo, and opens again without it', () => {
    const open = { ...maths, validTo: LATEST };
    expect(
      revise([open], [{ content: { subject: 'Maths' }, validTo: '2027-01-31' }], options),
    ).toEqual([maths]);
    expect(revise([maths], [{ content: { subject: 'Maths' } }], options)).toEqual([open]);
  });
});
