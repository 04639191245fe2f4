import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { recordsDocumentSchema } from '../../records/document';
import { read, refusal } from '../testing/files';

const PERIODS = 'period,startTime,endTime\n1,8:00,8:45\n2,8:50,9:35\n3,9:55,10:40\n4,10:45,11:30';
const WEEK = [
  '11;"07b";"Kra";"D";"R1";1;1;;',
  '11;"07b";"Kra";"D";"R1";1;2;;',
  '11;"07b";"Kra";"D";"R1";1;4;;',
  '12;"07b";"Öz";"SP";"H1~H2";2;1;;',
  '13;"07b";;;;2;2;;',
  '14;;"Vog";"Konf";;2;9;;',
];

const untis = (rows, others = {}) => ({
  'GPU001.TXT': rows.join('\r\n'),
  'periods.csv': PERIODS,
  ...others,
});
const slotsOf = async (rows, others = {}) => (await read(untis(rows, others))).document.slots;
const briefly = async (rows) =>
  (await slotsOf(rows)).map((it) => `${it.weekday}/${it.period} ${it.teacherId} ${it.room}`).sort();

describe('an Untis export', () => {
  it('gives every period of each class, with a double as one slot', async () => {
    const { document, timetableSource } = await read(untis(WEEK));
    expect(timetableSource).toBe('untis');
    expect(recordsDocumentSchema.parse(document).slots).toMatchObject([
      {
        className: '07b',
        weekday: 1,
        period: 1,
        lastPeriod: 2,
        startTime: '08:00',
        endTime: '09:35',
      },
      { period: 4, lastPeriod: null, subject: 'D', shortName: null, teacherId: 'Kra', room: 'R1' },
      { weekday: 2, room: 'H1, H2' },
      { period: 2, subject: 'Lesson', teacherId: null, room: null },
    ]);
    expect(document.teachers.map(({ id }) => id)).toEqual(['Kra', 'Öz', 'Vog']);
  });

  it("takes full names and nothing else from the other files, and teachers.csv's before those", async () => {
    const teacher = Object.assign(Array(45), {
      0: '"Kra"',
      1: '"Kraus"',
      28: '"Ida"',
      29: '"Dr."',
      32: '"ida@school.example"',
    });
    const { document } = await read(
      untis(WEEK, {
        'gpu004.txt': teacher.join(';'),
        'GPU006.TXT': '"D";"Deutsch, Literatur";;',
        'teachers.csv': 'id,name\nÖz,Herr Özdemir',
      }),
    );
    expect(document.slots[0]).toMatchObject({ subject: 'Deutsch, Literatur', shortName: 'D' });
    expect(document.teachers).toEqual([
      { id: 'Öz', name: 'Herr Özdemir' },
      { id: 'Kra', name: 'Dr. Ida Kraus', subjects: ['Deutsch, Literatur'] },
      { id: 'Vog', name: 'Vog', subjects: [] },
    ]);
  });

  it('makes one lesson of a team, under the teacher of most of the course', async () => {
    const rows = ['1;7b;Kra;D;R1;1;1', '1;7b;Abt;D;;1;1', '2;7b;Eck;D;R1;1;1', '1;7b;Kra;D;R1;2;1'];
    expect(await briefly(rows)).toEqual(['1/1 Kra R1', '2/1 Kra R1']);
  });

  it('keeps two groups of one subject apart, also on a day with no rooms', async () => {
    const rows = ['1;7b;Kra;F;R1;1;1', '1;7b;Abt;F;R2;1;1', '1;7b;Kra;F;;2;1', '1;7b;Abt;F;;2;1'];
    expect(await briefly(rows)).toEqual([
      '1/1 Abt R2',
      '1/1 Kra R1',
      '2/1 Abt null',
      '2/1 Kra null',
    ]);
  });

  it('makes one break of all who supervise it', async () => {
    expect(await slotsOf(['1;7b;Kra;Mittag;Hof;1;3', '1;7b;Abt;Mittag;Mensa;1;3'])).toMatchObject([
      { kind: 'break', subject: 'Mittag', teacherId: null, room: null },
    ]);
  });

  it('gives the same slots whatever its separator, quote, row order and lesson numbers', async () => {
    const rows = [...WEEK, '11;"07b";"Abt";"D";;1;4;;'];
    const byId = (slots) => Object.fromEntries(slots.map((slot) => [slot.id, slot]));
    const clean = byId(await slotsOf(rows));
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(rows, { minLength: rows.length }),
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom('"', "'", ''),
        fc.constantFrom([], ['Stundenplan 2027', '']),
        async (shuffled, separator, quote, title) => {
          const saved = shuffled.map((row) =>
            `9${row}`.replaceAll(';', separator).replaceAll('"', quote),
          );
          expect(byId(await slotsOf([...title, ...saved]))).toEqual(clean);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  it("keeps a lesson's id when its room, its long name or another lesson changes", async () => {
    const [before] = await slotsOf(WEEK);
    const rows = WEEK.slice(0, 2).map((row) => row.replace('R1', 'R2'));
    const [after] = await slotsOf(rows, { 'GPU006.TXT': 'D;Deutsch' });
    expect(after).toMatchObject({ id: before.id, room: 'R2', subject: 'Deutsch' });
  });

  it("places the loader's problems in slots.csv or at the export's row", async () => {
    const slots =
      'id,className,weekday,period,startTime,endTime,subject\nx,7,Fri,9,15:00,16:00,Chess';
    const { locate } = await read(untis(WEEK, { 'slots.csv': slots }));
    expect(locate({ list: 'slots', row: 3, field: 'room', cause: 'Clashes with row 1' })).toEqual({
      list: 'GPU001.TXT',
      row: 3,
      field: 'room',
      cause: 'Clashes with slots.csv, row 2',
    });
  });

  it.each([
    [untis(['1;7b;Kra;D;R1;1;5']), 'GPU001.TXT, row 1, period: "5" has no bell times'],
    [untis(['1;7b;Kra;D;R1;8;1']), 'row 1, day: "8" is not 1 (Monday) to 7'],
    [untis(['1;7b;Kra;D;R1;1;1;0:45', '1;7b;Kra;D;R1;1;2;1:30']), 'row 2, length: "1:30" is not'],
    [
      untis([...WEEK, '15;"07b";"Kra";"D";"R1";3;1']),
      'row 7: Has 7 fields, but the first row has 9',
    ],
    [untis(['Kra;Kraus']), 'row 1: Is not a row of an Untis timetable'],
    [untis([WEEK[0].replace('Kra', 'K\nra'), ...WEEK]), 'row 1: Is not a row of an Untis'],
    [untis([]), 'GPU001.TXT: Has no lesson of any class'],
    [untis(WEEK, { 'periods.csv': `${PERIODS}\n5,1:00,1:45` }), 'periods.csv, row 6, startTime'],
    [
      untis(WEEK, { 'periods.csv': `${PERIODS}\n4,12:00,12:45` }),
      'row 6, period: This period appears',
    ],
    [untis(WEEK, { 'GPU001 (1).TXT': '' }), 'Is the same export as'],
    [{ 'GPU001.TXT': WEEK[0] }, 'Has no bell times. Add periods.csv'],
    [{ 'periods.csv': PERIODS }, 'periods.csv: Is read only together with'],
  ])('is refused, case %#', async (files, message) => {
    expect(await refusal(files)).toMatch(message);
  });
});
