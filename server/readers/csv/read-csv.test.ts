import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { recordsDocumentSchema } from '../../records/document';
import { examples } from '../testing/examples';
import { read, refusal } from '../testing/files';

const officeHabits = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  title: fc.constantFrom(
    '',
    'Oakfield School\n',
    'Export, 5" wide; January\n\n',
    'sep=;\n',
    'School:,Oakfield\nExported:,2027-01-11\n',
  ),
  heading: fc.constantFrom(
    (name) => name,
    (name) => name.toUpperCase(),
    (name) => ` ${name.replace(/[A-Z]/g, ' $&')} `,
    (name) => name.replace(/[A-Z]/g, '_$&').toLowerCase(),
  ),
  dateOrder: fc.constantFrom(undefined, 'dmy', 'mdy'),
  quotesAll: fc.boolean(),
  emptyRows: fc.boolean(),
  emptyColumn: fc.boolean(),
  reversesColumns: fc.boolean(),
  typesLoosely: fc.boolean(),
});

function asSaved(text, habits) {
  const retype = (cell) => {
    const date = { dmy: '$3/$2/$1', mdy: '$2/$3/$1' }[habits.dateOrder] ?? '$&';
    const dated = cell.replace(/^(\d{4})-(\d\d)-(\d\d)/, date);
    if (!habits.typesLoosely) return dated;
    return dated
      .replace(/^0(\d:\d\d)$/, '$1')
      .replace(/^\d$/, '$&.0')
      .replace(/^(present|late|parent|academic|no)$/, (word) => word.toUpperCase())
      .replace(/^(Mon|Tue)s?day$/, '$1');
  };
  const quote = (cell) =>
    habits.quotesAll || /[",;\t\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;

  const [header, ...rows] = parse(text);
  const lines = [header.map(habits.heading), ...rows.map((row) => row.map(retype))]
    .map((cells) => (habits.reversesColumns ? cells.toReversed() : cells))
    .map((cells) => (habits.emptyColumn ? [...cells, ''] : cells))
    .map((cells) => cells.map(quote).join(habits.delimiter));
  const gap = habits.emptyRows ? `\n\n${habits.delimiter.repeat(3)}\n` : '\n';
  return (habits.title + lines.join(gap) + gap).replaceAll('\n', habits.newline);
}

describe('reading CSV files', () => {
  it('turns the examples into a valid document', async () => {
    const records = recordsDocumentSchema.parse((await read(examples)).document);
    expect(records.school.workingDays).toEqual([1, 2, 3, 4, 5]);
    expect(records.students[1].rollNo).toBe('07');
    expect(records.teachers[0].subjects).toEqual(['Mathematics', 'Science']);
    expect(records.slots[2]).toMatchObject({ weekday: 1, period: 3, teacherId: null });
    expect(records.entries[1].homework).toBe('Conjugate "parler".\nLearn the ten new words.');
    expect(records.accounts[2]).not.toHaveProperty('password');
  });

  it('gives the same document however an office saves them', async () => {
    const clean = (await read(examples)).document;
    await fc.assert(
      fc.asyncProperty(officeHabits, async (habits) => {
        const saved = Object.entries(examples).map(([name, text]) => [name, asSaved(text, habits)]);
        const { document } = await read(Object.fromEntries(saved), { dateOrder: habits.dateOrder });
        expect(document).toEqual(clean);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('reads weeks, special days and changes', async () => {
    const { document } = await read({
      'weeks.csv': 'date,week\n7 Sep 2026,1.0',
      'Special days.csv': 'date,follows\n2027-01-16,Mon',
      'changes.csv': 'date,className,period,cancelled,startTime\n2027-01-11,7,2,yes,1:15 PM',
    });
    expect(recordsDocumentSchema.parse(document)).toEqual({
      weeks: [{ date: '2026-09-07', week: '1' }],
      specialDays: [{ date: '2027-01-16', follows: 1 }],
      changes: [
        { date: '2027-01-11', className: '7', period: 2, cancelled: true, startTime: '13:15' },
      ],
    });
  });

  it('reads removals by id and by key', async () => {
    const { document } = await read({
      'Deleted Students.csv': 'Leavers of 2027\nID;;\ns1;;\n',
      'deleted-links.csv': 'accountId,studentId\na2,s2\n',
    });
    expect(document.deleted).toEqual({
      students: ['s1'],
      links: [{ accountId: 'a2', studentId: 's2' }],
    });
  });

  it('skips a header that a page break repeats', async () => {
    const { document } = await read({ 'teachers.csv': 'id,name\nt1,A\nid,name\nt2,B\n' });
    expect(document.teachers.map(({ id }) => id)).toEqual(['t1', 't2']);
  });

  it('tells an absent column from an empty cell', async () => {
    const { document, absentFields } = await read({
      'entries.csv': 'id,date,homework\ne1,2027-01-11,',
    });
    expect(document.entries).toEqual([{ id: 'e1', date: '2027-01-11', homework: null }]);
    expect(absentFields.entries).toContain('homeworkDue');
    expect(absentFields.entries).not.toContain('homework');
  });

  it("gives no value for an empty cell of the school's", async () => {
    const text =
      'id,name,academicYearStart,academicYearEnd,timeZone,weekNames\noak,Oak,2026-09-01,2027-07-23,,';
    expect(Object.keys((await read({ 'school.csv': text })).document.school)).toHaveLength(4);
  });

  it.each([
    ['pupils.csv', 'id\ns1', 'pupils.csv: Is not named after a list'],
    ['holidays.csv', '', 'holidays.csv: Has no header row'],
    ['holidays.csv', 'date\n2027-01-01', 'row 1, title: This column is missing'],
    ['holidays.csv', 'date,title,Title\n', 'row 1, Title: This column appears twice'],
    ['holidays.csv', 'date,title\n,Easter', 'row 2, date: Is empty'],
    ['holidays.csv', 'date,title,\n2027-01-01,New, Year', 'row 2, column 3: Has a value but no'],
    ['holidays.csv', 'date,title\n\n2027-01-01,"New\n2027-01-02,Next', 'row 3, title: Has a stray'],
    ['holidays.csv', 'Days off\n\nDate,title\n\n03/04/2027,A', /row 5, Date: .*--date-order/],
    [
      'holidays.csv',
      'date,title\n13/10/2026,A\n10/14/2026,B',
      'row 3, date: "10/14/2026" is in mdy',
    ],
    ['attendance.csv', 'studentId,date,status\ns1,2027-01-11,X', '"X" is not one of present,'],
    ['teachers.csv', 'id,name\n1.23457E+11,A', 'row 2, id: "1.23457E+11" is a number that a'],
    ['school.csv', examples['school.csv'].split('\n')[0], 'Must have one row, and has 0'],
  ])('refuses %s holding %j', async (name, text, message) => {
    expect(await refusal({ [name]: text })).toMatch(message);
  });

  it.each([
    ['links.csv', 'a1,s1,parent\naccountId,studentId,relation\nb1,s1,parent'],
    ['students.csv', 'ADM 1,Zoë Okafor,7\nid,name,className'],
    ['entries.csv', 'e1,03/04/2027,,\nid,date,topic,homework'],
    ['teachers.csv', 'Ms Hughes,hughes,\nname,id,subjects'],
    ['deleted-students.csv', '007\nid\ns1'],
  ])('refuses data that was sorted above the header of %s', async (name, text) => {
    expect(await refusal({ [name]: text })).toMatch(`${name}, row 1: Looks like data`);
  });

  it('keeps a password out of its messages', async () => {
    const text = 'id,role,email,displayName,password\na1,parent,a@b.example,A,hunter"22';
    expect(await refusal({ 'accounts.csv': text })).toMatch(/^(?!.*hunter).*row 2, password/);
  });

  it('joins accents to their letters, except in a password', async () => {
    const text =
      'id,role,email,displayName,password\na1,parent,a@b.example,Zoe\u0308," Zoe\u0308 1234"';
    const [account] = (await read({ 'accounts.csv': text })).document.accounts;
    expect([account.displayName, account.password]).toEqual(['Zo\u00eb', ' Zoe\u0308 1234']);
  });

  it("places the loader's problems at the spreadsheet's row and heading", async () => {
    const text = 'Diary\nID,Date,Topic,Slot ID\ne1,2027-01-11,"two\nlines",a\n\ne2,2027-01-12,b,c';
    const { locate } = await read({ 'Entries.csv': text });
    const cause = '"row 1" repeats row 1';
    expect(locate({ list: 'entries', row: 2, field: 'slotId', cause })).toEqual({
      list: 'Entries.csv',
      row: 5,
      field: 'Slot ID',
      cause: '"row 1" repeats row 3',
    });
  });
});
