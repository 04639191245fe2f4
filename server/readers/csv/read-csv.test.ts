import { readdirSync, readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { recordsDocumentSchema } from '../../records/document';
import { readCsv } from './read-csv';

const folder = new URL('../../examples/csv/', import.meta.url);
const examples = Object.fromEntries(
  readdirSync(folder).map((name) => [name, readFileSync(new URL(name, folder), 'utf8')]),
);

function read(files, options = {}) {
  return readCsv(Object.keys(files), { readText: (name) => files[name], ...options });
}

function refusal(files, options = {}) {
  try {
    read(files, options);
  } catch (error) {
    return error.message;
  }
  throw new Error('The files were accepted');
}

const officeHabits = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  title: fc.constantFrom('', 'Oakfield School\n', 'Export, 5" wide; January\n\n', 'sep=;\n'),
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
  const clean = read(examples).document;

  it('turns the examples into a valid document', () => {
    const records = recordsDocumentSchema.parse(clean);
    expect(records.school.workingDays).toEqual([1, 2, 3, 4, 5]);
    expect(records.students[1].rollNo).toBe('07');
    expect(records.teachers[0].subjects).toEqual(['Mathematics', 'Science']);
    expect(records.slots[2]).toMatchObject({ weekday: 1, period: 3, teacherId: null });
    expect(records.entries[1].homework).toBe('Conjugate "parler".\nLearn the ten new words.');
    expect(records.accounts[2]).not.toHaveProperty('password');
  });

  it('gives the same document however an office saves them', () => {
    fc.assert(
      fc.property(officeHabits, (habits) => {
        const saved = Object.entries(examples).map(([name, text]) => [name, asSaved(text, habits)]);
        const { document } = read(Object.fromEntries(saved), { dateOrder: habits.dateOrder });
        expect(document).toEqual(clean);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it('reads removals by id and by key', () => {
    const { document } = read({
      'Deleted Students.csv': 'ID;;\ns1;;\n',
      'deleted-links.csv': 'accountId,studentId\na2,s2\n',
    });
    expect(document.deleted).toEqual({
      students: ['s1'],
      links: [{ accountId: 'a2', studentId: 's2' }],
    });
  });

  it('skips a header that a page break repeats', () => {
    const { document } = read({ 'teachers.csv': 'id,name\nt1,A\nid,name\nt2,B\n' });
    expect(document.teachers.map(({ id }) => id)).toEqual(['t1', 't2']);
  });

  it('leaves out a column only when told to', () => {
    const files = { 'teachers.csv': 'id,name,Mobile\nt1,Ms Hughes,0123\n' };
    expect(refusal(files)).toMatch(/^teachers.csv, row 1, Mobile: .*--ignore-column "Mobile"/);
    expect(read(files, { ignoredColumns: ['mobile'] }).document.teachers).toEqual([
      { id: 't1', name: 'Ms Hughes' },
    ]);
  });

  it.each([
    ['pupils.csv', 'id\ns1', 'pupils.csv: Is not named after a list'],
    ['holidays.csv', '', 'holidays.csv: Has no header row'],
    ['holidays.csv', 'date\n2027-01-01', 'row 1, title: This column is missing'],
    ['holidays.csv', 'date,title,Title\n', 'row 1, Title: This column appears twice'],
    ['holidays.csv', 'date,title\n,Easter', 'row 2, date: Is empty'],
    ['holidays.csv', 'date,title\n2027-01-01,New, Year', 'row 2, column 3: Has a value but no'],
    ['holidays.csv', 'date,title\n2027-01-01,"New\n2027-01-02,Next', 'row 2, title: Has a stray'],
    ['holidays.csv', 'Days off\n\nDate,title\n\n03/04/2027,A', /row 5, Date: .*--date-order/],
    ['attendance.csv', 'studentId,date,status\ns1,2027-01-11,L', '"L" is not one of present,'],
    ['teachers.csv', 'id,name\n1.23457E+11,A', 'row 2, id: "1.23457E+11" is a number that a'],
    ['school.csv', examples['school.csv'].split('\n')[0], 'Must have one row, and has 0'],
  ])('refuses %s holding %j', (name, text, message) => {
    expect(refusal({ [name]: text })).toMatch(message);
  });

  it('refuses two files for one list', () => {
    expect(refusal({ 'a/links.csv': '', 'b/Links.tsv': '' })).toMatch('same list as a/links.csv');
  });

  it('keeps a password out of its messages', () => {
    const text = 'id,role,email,displayName,password\na1,parent,a@b.example,A,hunter"22';
    expect(refusal({ 'accounts.csv': text })).toMatch(/^(?!.*hunter).*row 2, password/);
  });

  it("places the loader's problems at the spreadsheet's row and heading", () => {
    const text = 'Diary\nID,Date,Topic,Slot ID\ne1,2027-01-11,"two\nlines",a\n\ne2,2027-01-12,b,c';
    const { locate } = read({ 'office/Entries.csv': text });
    expect(locate({ list: 'entries', row: 2, field: 'slotId', cause: 'Unknown' })).toEqual({
      list: 'Entries.csv',
      row: 5,
      field: 'Slot ID',
      cause: 'Unknown',
    });
  });
});
