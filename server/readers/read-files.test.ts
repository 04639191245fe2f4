import { describe, expect, it } from 'vitest';

import { read, refusal } from './testing/files';

const TEACHERS = { 'teachers.csv': 'id,name\nt1,Ms Hughes' };

describe("a folder's files", () => {
  it.each([
    'deleted-links.txt',
    'Students.xls',
    'links.csv.txt',
    'entries.json',
    'slots.xml',
    'weeks',
  ])('cannot hold a list as %s', async (name) => {
    expect(await refusal({ ...TEACHERS, [name]: 'id' })).toMatch(`${name}: Is not a .csv`);
  });

  it('may hold other things, and the source of a list that is read', async () => {
    const others = {
      'letter.pdf': '',
      'teachers.ods': '',
      'GPU002.TXT': '',
      'fees.xml': '<fees/>',
    };
    const { document, lines } = await read({ ...TEACHERS, ...others, '~$students.xlsx': '' });
    expect(Object.keys(document)).toEqual(['teachers']);
    expect(lines.filter((line) => line.startsWith('Not read'))).toHaveLength(4);
  });

  it('cannot hold one list twice, or none', async () => {
    expect(await refusal({ ...TEACHERS, 'teachers.tsv': '' })).toMatch('same list as teachers.csv');
    expect(await refusal({ 'letter.pdf': '' })).toMatch('There is nothing to import');
  });
});

describe('--ignore-column', () => {
  const students = { 'students.csv': 'id,name,className,section\ns1,Zoë,7,B' };
  const files = {
    ...students,
    'attendance.csv': 'studentId,date,status,Section\ns1,2027-01-11,P,B',
  };
  const sectionWith = async (...ignoreColumn) =>
    (await read(files, { ignoreColumn })).document.students[0].section;

  it('is advised for the one file', async () => {
    expect(await refusal(files)).toMatch(/row 1, Section: .*--ignore-column "attendance:Section"$/);
  });

  it.each(['section', 'attendance:Section', 'Attendance.csv:section'])(
    'as %s drops no field elsewhere',
    async (option) => expect(await sectionWith(option)).toBe('B'),
  );

  it('drops a field of the file that it names, which then counts as absent', async () => {
    const { document, absentFields } = await read(students, { ignoreColumn: ['students:section'] });
    expect(document.students[0]).not.toHaveProperty('section');
    expect(absentFields.students).toContain('section');
    await expect(sectionWith('students:section')).rejects.toThrow('attendance.csv, row 1, Section');
  });

  it('never loads a field that it can only have meant', async () => {
    expect(await refusal(students, { ignoreColumn: ['section'] })).toMatch('"students:section"');
  });
});
