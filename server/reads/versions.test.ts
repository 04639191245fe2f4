import { gunzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { attendanceSchema } from '@/core/api/attendance';
import { diaryEntriesSchema, versionsSchema } from '@/core/api/diary';
import { profileSchema } from '@/core/api/profile';
import { remarksSchema } from '@/core/api/remarks';
import { requestsSchema } from '@/core/api/requests';
import { timetableSchema } from '@/core/api/timetable';

import { DRAFT, entry, remark } from '../testing/school';
import { oakServer } from '../testing/server';

const VERSIONS = '/students/asha/diary/months';
const READS = {
  '/me': profileSchema,
  [VERSIONS]: versionsSchema,
  '/students/asha/diary?month=2027-01': diaryEntriesSchema,
  '/students/asha/timetable': timetableSchema,
  '/students/asha/attendance': attendanceSchema,
  '/students/asha/remarks': remarksSchema,
  '/students/asha/requests': requestsSchema,
};

describe('every read', () => {
  it('has exactly the fields of its schema, is never stored, and answers 304 to its ETag', async () => {
    const { mother } = await oakServer();
    await mother.post('/students/asha/requests', DRAFT);
    for (const [url, schema] of Object.entries(READS)) {
      const { body, headers } = await mother.call('GET', url);
      expect(schema.parse(body)).toEqual(body);
      expect(headers['cache-control']).toBe('private, no-store');
      if (body.version) expect(headers.etag).toBe(`"${body.version}"`);
      const again = (etag: unknown) =>
        mother.call('GET', url, undefined, { 'if-none-match': etag });
      expect(await again(`"other", W/${headers.etag}`)).toMatchObject({ status: 304, body: '' });
      expect((await again('"other"')).status).toBe(200);
    }
  });

  it('is compressed when it is large and the caller accepts that', async () => {
    const { mother, school } = await oakServer();
    await school.load({ entries: [entry({ homework: 'Read on. '.repeat(400) })] });
    const url = '/students/asha/diary?date=2027-01-11';
    const accepting = (encodings: string) =>
      mother.call('GET', url, undefined, { 'accept-encoding': encodings });
    const plain = await mother.get(url);
    expect(JSON.parse(String(gunzipSync((await accepting('br, gzip;q=0.5')).bytes)))).toEqual(
      plain,
    );
    expect((await accepting('gzip;q=0, identity')).body).toEqual(plain);
  });
});

describe('the versions', () => {
  it('are those of the reads, and each moves only with its own content', async () => {
    const { mother, school } = await oakServer();
    async function current() {
      const { months, ...others } = await mother.get(VERSIONS);
      const all = { ...months, ...others };
      for (const [name, version] of Object.entries(all)) {
        const path = name in months ? `diary?month=${name}` : name;
        expect((await mother.get(`/students/asha/${path}`)).version).toBe(version);
      }
      return all;
    }

    const steps: [() => Promise<unknown>, string[]][] = [
      [() => school.load({ entries: [entry({ id: 'b2', slotId: 'b-mon-1' })] }), []],
      [() => school.load({ entries: [entry({ id: 'dec', date: '2026-12-07' })] }), ['2026-12']],
      [() => school.load({ entries: [entry({ topic: 'Decimals' })] }), ['2027-01']],
      [() => school.load({ deleted: { entries: ['dec'] } }), ['2026-12']],
      [() => school.load({ deleted: { holidays: [{ date: '2027-01-26' }] } }), ['timetable']],
      [
        () =>
          school.load({
            attendance: [{ studentId: 'asha', date: '2027-01-08', status: 'absent' }],
          }),
        ['attendance'],
      ],
      [() => school.load({ remarks: [remark({ id: 'r2' })] }), ['remarks']],
      [() => mother.post('/remarks/r1/read'), ['remarks']],
      [() => mother.post('/students/asha/requests', DRAFT), ['requests']],
      [
        () => school.load({ teachers: [{ id: 'rao', name: 'Dr Rao' }] }),
        ['2027-01', 'remarks', 'requests', 'timetable'],
      ],
    ];
    for (const [step, moved] of steps) {
      const before = await current();
      await step();
      const after = await current();
      expect(
        Object.keys({ ...before, ...after })
          .filter((name) => before[name] !== after[name])
          .sort(),
      ).toEqual(moved);
    }
  });
});

describe('remarks', () => {
  it('come newest first, with a read mark for each account that keeps its first time', async () => {
    const { mother, school, sessionOf, advance } = await oakServer();
    const pupil = await sessionOf('pupil');
    await school.load({
      remarks: [remark({ id: 'r2', createdAt: '2027-01-08T05:00:00Z', teacherId: null })],
    });
    expect(await pupil.outcome('POST', '/remarks/r1/read')).toBe('204');
    advance(1000);
    await pupil.post('/remarks/r1/read');
    await school.load({ remarks: [remark({ teacherId: 'das' })] });

    expect((await pupil.get('/students/asha/remarks')).remarks).toMatchObject([
      { id: 'r2', readAt: null, teacherName: null },
      { id: 'r1', readAt: '2027-01-11T03:30:00.000Z', teacherName: 'Mr Das' },
    ]);
    expect((await mother.get('/students/asha/remarks')).remarks).toMatchObject([
      { readAt: null },
      { readAt: null },
    ]);
    expect(await mother.outcome('POST', '/remarks/unknown/read')).toBe('404 not_found');
  });
});
