import { expect, it } from 'vitest';

import { account, entry, link, OAK, remark, slot, student } from '../testing/school';
import { emptyServer, oakServer } from '../testing/server';

const day = { studentId: 'asha', date: '2027-01-09', status: 'present' };

// Each document, and the list, row, field and cause that it must be refused with.
const CASES: [any, string, number | null, string | null, RegExp][] = [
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
  [{ students: [student({ schoolId: 'elm' })] }, 'students', 1, 'schoolId', /"oak"/],
  [{ students: [student({ id: '__proto__' })] }, 'students', 1, 'id', /cannot be an id/],
  [{ students: [student({ name: ' ' })] }, 'students', 1, 'name', /empty/],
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
