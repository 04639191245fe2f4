import { randomBytes } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { examples } from '../testing/examples';
import { read, refusal } from '../testing/files';

const SHEET = 'xl/worksheets/sheet1.xml';
const TEACHERS = [
  ['id', 'name'],
  ['t1', 'Ms Hughes'],
];

const date = (text) => ({ value: new Date(`${text}Z`), format: 'dd/mm/yyyy hh:mm' });
const time = (hours, minutes) => ({ value: (hours * 60 + minutes) / 1440, format: 'h:mm' });

function workbook(sheets) {
  return writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
}

function edited(bytes, part, edit) {
  const parts = unzipSync(bytes);
  const xml = edit(strFromU8(parts[part]));
  expect(xml).not.toBe(strFromU8(parts[part]));
  return zipSync({ ...parts, [part]: strToU8(xml) });
}

/** A cell as Excel stores what is typed into it. */
function typed(text) {
  if (/^\d{4}-\d\d-\d\d/.test(text)) return date(text);
  if (/^\d\d:\d\d$/.test(text)) return time(...text.split(':').map(Number));
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  return text === 'no' ? false : text || null;
}

describe('reading workbooks', () => {
  const sheets = Object.entries(examples).map(([name, text]) => [
    name.replace('.csv', ''),
    [['Oakfield School'], [], ...parse(text).map((cells) => cells.map(typed))],
  ]);

  it('gives the document of the CSV files, from one workbook or one for each list', async () => {
    const { document, absentFields } = await read(examples);
    const whole = { 'School.xlsx': await workbook(Object.fromEntries(sheets)) };
    const apart = {};
    for (const [name, data] of sheets) apart[`${name}.xlsx`] = await workbook({ Sheet1: data });
    for (const files of [whole, apart]) {
      const result = await read(files);
      expect([result.document, result.absentFields]).toEqual([document, absentFields]);
    }
  });

  it('passes over a cover sheet, but not a table under another name', async () => {
    const cover = [['Staff of 2027']];
    const files = { 'all.xlsx': await workbook({ cover, Teachers: [[], ...TEACHERS] }) };
    const { lines, locate } = await read(files);
    expect(lines).toContain('Not read, as it holds no list: all.xlsx, sheet "cover"');
    expect(locate({ list: 'teachers', row: 1, field: 'id', cause: '' })).toMatchObject({
      list: 'all.xlsx, sheet "Teachers"',
      row: 3,
    });
    expect(await refusal({ 'all.xlsx': await workbook({ Staff: TEACHERS }) })).toMatch(
      'all.xlsx, sheet "Staff": Is not named after a list',
    );
    expect(
      await refusal({ 'teachers.xlsx': await workbook({ A: TEACHERS, B: TEACHERS }) }),
    ).toMatch('sheet "B": Holds the same list as teachers.xlsx, sheet "A"');
  });

  it("goes by the file's name where its one sheet has another list's", async () => {
    const files = {
      'deleted-students.xlsx': await workbook({
        Students: [['id'], [123456789012], [{ value: 7, format: '000' }]],
      }),
    };
    expect((await read(files)).document).toEqual({
      deleted: { students: ['123456789012', '007'] },
    });
  });

  it('reads a percentage cell as it shows', async () => {
    const school = [
      ['id', 'name', 'academicYearStart', 'academicYearEnd', 'attendanceThreshold'],
      ['oak', 'Oak', date('2026-09-01'), date('2027-07-23'), { value: 0.57, format: '0%' }],
    ];
    const { document } = await read({ 'school.xlsx': await workbook({ Sheet1: school }) });
    expect(document.school.attendanceThreshold).toBe(57);
  });

  it.each(['1', 'true'])('reads the 1904 calendar, marked as %s', async (mark) => {
    const changes = [
      ['date', 'startTime'],
      [date('2023-01-10'), time(8, 20)],
    ];
    const bytes = edited(await workbook({ changes }), 'xl/workbook.xml', (xml) =>
      xml.replace(/(<workbookPr[^>]*>)?<(bookViews|sheets)/, `<workbookPr date1904="${mark}"/><$2`),
    );
    const { document } = await read({ 'changes.xlsx': bytes });
    expect(document.changes).toEqual([{ date: '2027-01-11', startTime: '08:20' }]);
  });
});

describe("a workbook's cell", () => {
  const entries = [
    ['id', 'date', 'homework'],
    ['e1', '2027-01-11', 'x'],
    ['e2', '2027-01-11'],
  ];
  const changed = async (from, to) => ({
    'entries.xlsx': edited(await workbook({ entries }), SHEET, (xml) => xml.replace(from, to)),
  });
  const withHomework = (cell) => changed(/<c r="C2".*?<\/c>/, `<c r="C2"${cell}</c>`);

  it.each([
    ['><f>2*21</f><v>42</v>', '42'],
    [' t="str"><f>A2</f><v>e1</v>', 'e1'],
    [' t="str"><f>""</f><v></v>', null],
    [' t="inlineStr"><is><r><t>a_x000D_&#10;</t></r><r><t>&lt;&#128512;</t></r></is>', 'a\n<😀'],
  ])('gives the result that %s shows', async (cell, homework) => {
    expect((await read(await withHomework(cell))).document.entries[0].homework).toBe(homework);
  });

  it.each(['><f>A2</f>', '><f>A2</f><v />', ' t="str"><f t="shared" si="0"/>'])(
    'is refused as %s, which was never worked out',
    async (cell) => {
      expect(await refusal(await withHomework(cell))).toMatch(
        'row 2, homework: Is a formula with no',
      );
    },
  );

  it('is refused if it holds an error', async () => {
    const files = await withHomework(' t="e"><f>VLOOKUP(A2,Z:Z,2)</f><v>#N/A</v>');
    expect(await refusal(files)).toMatch('row 2, homework: Holds the error #N/A');
  });

  it('is that of each row that it is merged over', async () => {
    const merge = '$&<mergeCells><mergeCell ref="C2:C3"/></mergeCells>';
    const { document } = await read(await changed('</sheetData>', merge));
    expect(document.entries.map(({ homework }) => homework)).toEqual(['x', 'x']);
  });

  it('is refused if Excel changed what was typed', async () => {
    const students = [
      ['id', 'name', 'className'],
      [1234567890123450000, 'Zoë', date('2027-01-07')],
    ];
    expect(await refusal({ 'all.xlsx': await workbook({ students }) })).toMatch(
      /id: .* a spreadsheet shortened.*\n.*className: Excel made a date/,
    );
  });

  it.each([
    ['</sheetData>', '$&<mergeCell ref="C2:C99999999"/>', 'Spans over 20,000,000'],
    ['<worksheet', '<!DOCTYPE a [<!ENTITY a "aaaa">]>$&', 'Declares XML entities'],
    [/<row r="3".*/s, '', 'Is damaged or cut off'],
  ])('is never reached in a sheet with %s changed to %j', async (from, to, message) => {
    expect(await refusal(await changed(from, to))).toMatch(message);
  });
});

it('refuses a workbook that unpacks to more than the limit, without unpacking it', async () => {
  const bytes = Buffer.from(zipSync({ [SHEET]: randomBytes(250_000) }));
  // The unpacked size is 24 bytes into the part's entry in the directory.
  bytes.writeUInt32LE(201 * 2 ** 20, bytes.indexOf('PK\x01\x02') + 24);
  expect(await refusal({ 'all.xlsx': bytes })).toMatch('all.xlsx: Unpacks to over 200 MB');
});
