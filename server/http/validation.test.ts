import { expect, it } from 'vitest';

import { DRAFT } from '../testing/school';
import { oakServer } from '../testing/server';

const REQUESTS = '/students/asha/requests';

it('a wrong body gets a sentence that names the field and the cause', async () => {
  const { mother } = await oakServer();
  const cases: [unknown, string][] = [
    [
      { ...DRAFT, subject: undefined, message: 5 },
      '"subject" is required. "message" must be text.',
    ],
    [{ ...DRAFT, recipientType: 'head' }, '"recipientType" must be one of teacher, admin.'],
    [{ ...DRAFT, teacherId: 'x'.repeat(129) }, '"teacherId" must be at most 128 characters.'],
    [{ ...DRAFT, message: 'Hi' }, '"message" is not valid: write at least 10 characters.'],
    [{ ...DRAFT, subject: '\0' }, '"subject" must not hold a NUL character or broken Unicode.'],
    ['[]', 'The body must be a JSON object.'],
    ['{"subject": }', 'The body is not valid JSON: check its quotes, commas and brackets.'],
  ];
  for (const [payload, message] of cases) {
    const headers = { 'content-type': 'application/json' };
    const { status, body } = await mother.call('POST', REQUESTS, payload, headers);
    expect({ status, ...body }).toEqual({ status: 400, code: 'invalid', message });
  }
  const { body } = await mother.call('POST', REQUESTS, 'a,b', { 'content-type': 'text/csv' });
  expect(body.message).toBe('"Content-Type" must be application/json.');
});

it('so does a wrong query or address', async () => {
  const { mother } = await oakServer();
  const cases = {
    '/students/asha/diary?date=2027-02-30': '"date" must be a real date, as YYYY-MM-DD.',
    '/students/asha/diary?month=January': '"month" is not valid: use YYYY-MM.',
    '/students/asha/diary': 'The query is not valid: give either date or month.',
    '/events?wait=26': '"wait" must be at most 25.',
    '/events?wait=long': '"wait" must be a number.',
    '/students/%E0%A4%A/remarks': 'The address is not valid: it has a broken percent escape.',
  };
  for (const [url, message] of Object.entries(cases))
    expect((await mother.call('GET', url)).body).toEqual({ code: 'invalid', message });
});
