import { expect, it } from 'vitest';

import { datesBetween } from '@/core/schedule/calendar';

import { account, entry, link, OAK, remark, slot, student } from '../testing/school';
import { changesIn, emptyServer, oakServer } from '../testing/server';

const day = { studentId: 'asha', date: '2027-01-09', status: 'present' };

type Case = [any, string, number | null, string | null, RegExp];

// Each document, and the list, row, field and cause that it must be refused with.
const CASES: Case[] = [
  [{ entrys: [] }, 'entrys', null, null, /not one of/],
  [{ entries: {} }, 'entries', null, null, /must be a list/i],
  [{ entries: [null] }, 'entries', 1, null, /expected object/],
  [{ deleted: [] }, 'document', null, null, /deleted/],
  [{ deleted: { entries: [7] } }, 'deleted.entries', 1, null, /expected string/],
  [{ deleted: { links: [{ accountId: 'mother' }] } }, 'deleted.links', 1, 'studentId', /required/],
  [{ school: { ...OAK, id: 'elm' } }, 'school', null, 'id', /"oak"/],
  [{ school: { ...OAK, timeZone: 'Mars/Olympus' } }, 'school', null, 'timeZone', /IANA/],
  [
    { school: { ...OAK, academicYearEnd: '2026-01-01' } },
    'school',
    null,
    'academicYearEnd',
    /before/,
  ],
  [
    { school: { ...OAK, academicYearEnd: '2207-03-31' } },
    'school',
    null,
    'academicYearEnd',
    /two years/,
  ],
  [
    { school: { ...OAK, googleDomains: ['ELM.example'] } },
    'school',
    null,
    'googleDomains',
    /another school/,
  ],
  [{ school: { ...OAK, timeZone: 'IST' } }, 'school', null, 'timeZone', /abbreviation/],
  [{ school: { ...OAK, attendanceThreshold: 0.9 } }, 'school', null, 'attendanceThreshold', /90/],
  [
    { school: { ...OAK, googleDomains: ['Yahoo.co.in'] } },
    'school',
    null,
    'googleDomains',
    /public/,
  ],
  [{ school: { ...OAK, weekNames: ['A', 'a'] } }, 'school', null, 'weekNames', /twice/],
  [
    { school: { ...OAK, academicYearStart: '2072-06-01', academicYearEnd: '2073-03-31' } },
    'school',
    null,
    'academicYearStart',
    /years from today/,
  ],
  [{ students: [student({ section: 'NULL' })] }, 'students', 1, 'section', /no value/],
  [{ students: [student({ validFrom: '1900-01-01' })] }, 'students', 1, 'validFrom', /far outside/],
  [{ entries: [entry({ topic: '#NAME?' })] }, 'entries', 1, 'topic', /spreadsheet/],
  [{ entries: [entry({ date: '2026-01-05' })] }, 'entries', 1, 'date', /far outside/],
  [{ entries: [entry({ homeworkDue: '2028-01-12' })] }, 'entries', 1, 'homeworkDue', /a year/],
  [{ attendance: [{ ...day, date: '2028-01-09' }] }, 'attendance', 1, 'date', /far outside/],
  [{ remarks: [remark({ createdAt: '2028-01-08T10:00:00Z' })] }, 'remarks', 1, 'createdAt', /far/],
  [{ remarks: [remark({ readAt: '1970-01-01T00:00:00Z' })] }, 'remarks', 1, 'readAt', /far/],
  [{ slots: [slot({ validTo: '2026-01-31' })] }, 'slots', 1, 'validTo', /far outside/],
  [{ slots: [slot({ startTime: '01:00', endTime: '01:50' })] }, 'slots', 1, 'startTime', /13:00/],
  [{ slots: [slot({ lastPeriod: 0 })] }, 'slots', 1, 'lastPeriod', /before period/],
  [{ slots: [slot({ week: 'A' })] }, 'slots', 1, 'week', /weekNames/],
  [{ weeks: [{ date: '2027-01-11', week: 'A' }] }, 'weeks', 1, 'week', /weekNames/],
  [
    { specialDays: [{ date: '2027-01-16', follows: 1, week: 'A' }] },
    'specialDays',
    1,
    'week',
    /weekNames/,
  ],
  [
    { holidays: [{ date: '2027-01-12', endDate: '2028-01-13', title: 'Snow' }] },
    'holidays',
    1,
    'endDate',
    /200 days/,
  ],
  [
    { holidays: [{ date: '2027-01-12', section: 'A', title: 'Trip' }] },
    'holidays',
    1,
    'className',
    /required/,
  ],
  [{ changes: [{ date: '2027-01-18' }] }, 'changes', 1, 'slotId', /className and period/],
  [{ changes: [{ slotId: 'ghost', date: '2027-01-18' }] }, 'changes', 1, 'slotId', /"ghost"/],
  [
    { changes: [{ slotId: 'mon-1', date: '2027-01-18', startTime: '10:00' }] },
    'changes',
    1,
    'endTime',
    /10:00 to 09:15/,
  ],
  ...['********', '[REDACTED]', '$2b$10$abcdefghijk'].map((password): Case => [
    { accounts: [account('x', { password })] },
    'accounts',
    1,
    'password',
    /masked/,
  ]),
  ...['x@oak.example\u200b', 'mailto:x@oak.example', 'x@oak,example', 'x@oak.example;'].map(
    (email): Case => [
      { accounts: [account('x', { email })] },
      'accounts',
      1,
      'email',
      /not an email/,
    ],
  ),
  [{ students: [student({ schoolId: 'elm' })] }, 'students', 1, 'schoolId', /"oak"/],
  [{ students: [student({ id: '__proto__' })] }, 'students', 1, 'id', /cannot be an id/],
  [{ students: [student({ name: ' ' })] }, 'students', 1, 'name', /empty/],
  [
    {
      students: datesBetween('2026-06-01', '2026-12-31').map((validFrom) => student({ validFrom })),
    },
    'students',
    201,
    'id',
    /200 rows/,
  ],
  [{ students: [student(), student()] }, 'students', 2, 'id', /Repeats row 1/],
  [{ accounts: [account('x', { email: 'nobody' })] }, 'accounts', 1, 'email', /not an email/],
  [{ accounts: [account('x', { password: 'short' })] }, 'accounts', 1, 'password', /at least 8/],
  [{ accounts: [account('x', { email: 'pupil@oak.example' })] }, 'accounts', 1, 'email', /"pupil"/],
  [
    { accounts: [account('x'), account('y', { email: 'X@oak.example' })] },
    'accounts',
    2,
    'email',
    /Repeats row 1/,
  ],
  [{ links: [link('ghost', 'ben'), link('mother', 'ben')] }, 'links', 1, 'accountId', /"ghost"/],
  [
    { links: [link('mother', 'ben')], deleted: { students: ['ben'] } },
    'links',
    1,
    'studentId',
    /"ben"/,
  ],
  [{ slots: [slot({ endTime: '08:00' })] }, 'slots', 1, 'endTime', /after startTime/],
  [
    { slots: [slot({ validFrom: '2027-02-02', validTo: '2027-02-01' })] },
    'slots',
    1,
    'validTo',
    /before/,
  ],
  [
    { slots: [slot({ validTo: '2027-02-01' }), slot({ validFrom: '2027-02-01' })] },
    'slots',
    1,
    'validTo',
    /Overlaps row 2/,
  ],
  [{ slots: [slot({ teacherId: 'ghost' })] }, 'slots', 1, 'teacherId', /"ghost"/],
  [{ slots: [slot({ studentIds: ['ghost'] })] }, 'slots', 1, 'studentIds', /"ghost"/],
  [{ slots: [slot({ studentIds: Array(1001).fill(0) })] }, 'slots', 1, 'studentIds', /1,000/],
  [{ entries: [entry({ date: '2027-02-30' })] }, 'entries', 1, 'date', /real date/],
  [{ entries: [entry({ topic: 'a\0b' })] }, 'entries', 1, 'topic', /NUL/],
  [{ entries: [entry({ topic: '\ud83d' })] }, 'entries', 1, 'topic', /broken Unicode/],
  [{ entries: [entry({ homework: 'x'.repeat(10_001) })] }, 'entries', 1, 'homework', /10,000/],
  [{ entries: [entry({ homeworkDue: '2027-01-10' })] }, 'entries', 1, 'homeworkDue', /before/],
  [{ entries: [{ ...entry(), homeWork: 'x' }] }, 'entries', 1, 'homeWork', /not a field/],
  [{ entries: [entry({ slotId: 'ghost' })] }, 'entries', 1, 'className', /no slot "ghost"/],
  [{ entries: [entry({ slotId: null })] }, 'entries', 1, 'className', /no slotId/],
  [{ entries: [entry({ section: 'B' })] }, 'entries', 1, 'section', /Differs/],
  [{ entries: [entry()], deleted: { entries: ['e1'] } }, 'entries', 1, 'id', /also in deleted/],
  [{ attendance: [day, { ...day, status: undefined }] }, 'attendance', 2, 'status', /required/],
  [{ attendance: [day, { ...day, date: 'asha' }] }, 'attendance', 2, 'date', /real date/],
  [{ attendance: [day, day] }, 'attendance', 2, 'date', /Repeats row 1/],
  [{ attendance: [{ ...day, status: 'sick' }] }, 'attendance', 1, 'status', /"excused"/],
  [{ attendance: [day, { ...day, studentId: 'ghost' }] }, 'attendance', 2, 'studentId', /"ghost"/],
  [{ remarks: [remark({ studentId: 'ghost' })] }, 'remarks', 1, 'studentId', /"ghost"/],
  [{ remarks: [remark({ text: 'x'.repeat(10_001) })] }, 'remarks', 1, 'text', /10,000/],
  [{ remarks: [remark({ createdAt: '2027-01-08 10:00' })] }, 'remarks', 1, 'createdAt', /such as/],
];

it('refuses a bad document with list, row, field and cause, and keeps none of it', async () => {
  const { school, mother, enrol } = await oakServer();
  await enrol('elm');
  const state = () =>
    Promise.all(['/me', '/events', '/students/asha/diary/months'].map(mother.get));
  const before = await state();

  for (const [document, list, row, field, cause] of CASES) {
    const sound = { holidays: [{ date: '2027-03-01', title: 'Must not stay' }] };
    const { outcome, body } = await school.call('PUT', '/school/records?partial', {
      ...sound,
      ...document,
    });
    expect({ outcome, problems: body.problems }).toEqual({
      outcome: '400 invalid',
      problems: [{ list, row, field, cause: expect.stringMatching(cause) }],
    });
  }
  expect(await state()).toEqual(before);
});

it('names the problems of several lists together, up to a thousand', async () => {
  const { school } = await oakServer();
  const refusal = async (document: any) =>
    (await school.call('PUT', '/school/records', document)).body;
  const { message } = await refusal({
    entries: [entry(), entry({ id: 'e2', teacherId: 'x' })],
    links: [link('y', 'asha'), link('mother', 'asha')],
  });
  expect(message.split('\n')).toEqual([
    `entries, row 2, teacherId: "x" is not among the school's teachers`,
    `links, row 1, accountId: "y" is not among the school's accounts`,
  ]);
  expect((await refusal({ entries: Array(5000).fill({}) })).problems).toHaveLength(1000);
});

it('does not echo a long name', async () => {
  const { school } = await oakServer();
  const long = 'x'.repeat(90);
  const message = await school.refusal({ [long]: [], entries: [{ ...entry(), [long]: 1 }] });
  expect(message).toMatch(/^x{60}…: Is not one of .*\nentries, row 1, x{60}…: Is not a field/);
});

it('takes what only resembles a mistake', async () => {
  const { school } = await oakServer();
  const result = await school.load({
    school: { ...OAK, timeZone: 'UTC', googleDomains: ['mail.oak.example'] },
    students: [student({ id: 'x', name: 'Null', validFrom: '2016-06-01' })],
    accounts: [account('x', { email: "o'né+1@schüle.example", password: '**secret**' })],
    slots: [slot({ id: 'yoga', period: 0, startTime: '05:30', validTo: '9999-12-31' })],
    remarks: [remark({ id: 'old', text: '#1 in class', createdAt: '2019-01-08T10:00:00Z' })],
  });
  expect(Object.keys(changesIn(result))).toHaveLength(5);
});

it("takes the earlier years' records that an export still carries", async () => {
  const { school } = await oakServer();
  for (const dates of [['2026-03-02'], datesBetween('2024-12-01', '2026-01-31')]) {
    const { counts } = await school.load({ attendance: dates.map((date) => ({ ...day, date })) });
    expect(counts.attendance.added).toBe(dates.length);
  }
});

it('needs the school in the first document', async () => {
  const school = await (await emptyServer()).enrol('oak', null);
  const { body } = await school.call('PUT', '/school/records', { students: [student()] });
  expect(body.problems).toMatchObject([{ list: 'school' }]);
});

it('refuses a body that is not a JSON object in UTF-8', async () => {
  const { school } = await oakServer();
  const send = (body: any, type = 'application/json') =>
    school.outcome('PUT', '/school/records', body, { 'content-type': type });
  for (const body of [
    '',
    '{"entries": [',
    '[]',
    'null',
    '{"__proto__": []}',
    Buffer.from('{"é": []}', 'latin1'),
  ]) {
    expect(await send(body)).toBe('400 invalid');
  }
  expect(await send('{}', 'text/plain')).toBe('400 invalid');
  expect(await school.outcome('PUT', '/school/records')).toBe('400 invalid');
  expect(await send('\ufeff{}')).toBe('200');
});
