import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../db/time';
import {
  account,
  DRAFT,
  entry,
  link,
  OAK,
  remark,
  schoolRecords,
  slot,
  student,
} from '../testing/school';
import {
  changesIn,
  childrenOf,
  emptyServer,
  entryIds,
  followEvents,
  oakServer,
} from '../testing/server';
import { loadRecords } from './load';

describe('a load', () => {
  it('counts what it adds, changes and removes, and leaves the rest', async () => {
    const { school, mother } = await oakServer();
    const result = await school.load({
      students: [
        student({ id: 'aaron' }),
        student({ name: 'Asha N', section: 'C' }),
        student({ id: 'chloe', name: 'Chloe', section: 'B' }),
      ],
      entries: [entry(), entry({ id: 'e2' })],
      deleted: {
        entries: ['b1', 'never-there'],
        attendance: [{ studentId: 'asha', date: '2027-01-08' }],
        remarks: ['r1'],
      },
    });
    expect(changesIn(result)).toEqual({
      students: '+1 ~2 -0',
      entries: '+1 ~0 -1',
      attendance: '+0 ~0 -1',
      remarks: '+0 ~0 -1',
    });
    expect(await childrenOf(mother)).toEqual(['asha', 'ben']);
  });

  it('of the same document days later changes nothing, ends no session and raises nothing', async () => {
    const { school, mother, advance } = await oakServer();
    const document = { ...schoolRecords(), deleted: { slots: ['old'], teachers: ['left'] } };
    await school.load({
      slots: [slot({ id: 'old', validFrom: '2026-06-01' })],
      teachers: [{ id: 'left', name: 'Mr Left' }],
    });
    await school.load(document);
    await mother.post('/remarks/r1/read');
    const newEvents = await followEvents(mother);
    const versions = await mother.get('/students/asha/diary/months');

    advance(3 * DAY_MS);
    expect(changesIn(await school.load(document))).toEqual({});
    expect(await newEvents()).toEqual([]);
    expect(await mother.get('/students/asha/diary/months')).toEqual(versions);
  });

  it('as a dry run reports progress and counts, and keeps nothing', async () => {
    const { db, mother } = await oakServer();
    const entries = Array.from({ length: 5100 }, (_, i) => entry({ id: `n${i}` }));
    const progress: unknown[] = [];
    const result = await loadRecords(
      db,
      'oak',
      { entries },
      { dryRun: true, onProgress: (step) => progress.push(step) },
    );
    expect(changesIn(result)).toEqual({ entries: '+5100 ~0 -0' });
    expect(progress).toEqual([5000, 5100].map((done) => ({ list: 'entries', done, total: 5100 })));
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toEqual(['e1']);
  });

  it('needs an enrolled school', async () => {
    const { db } = await emptyServer();
    await expect(loadRecords(db, 'oak', { school: OAK })).rejects.toThrow('No school is enrolled');
  });

  it('keeps the fields of the school, and a block on an account, that it leaves out', async () => {
    const { school, mother, sessionOf } = await oakServer();
    const { timeZone, googleDomains, ...required } = OAK;
    await school.load({
      school: { ...OAK, attendanceThreshold: 80.5, workingDays: [7, 1] },
      accounts: [account('pupil', { disabled: true })],
    });
    expect(
      changesIn(await school.load({ school: required, accounts: [account('pupil')] })),
    ).toEqual({});
    expect((await mother.get('/me')).school).toEqual({
      ...required,
      timeZone,
      attendanceThreshold: 80.5,
      workingDays: [1, 7],
      active: true,
      utcOffsets: [{ from: '2025-05-31T00:00:00.000Z', minutes: 330 }],
    });
    expect(await (await sessionOf('pupil')).outcome('GET', '/me')).toBe('403 account_disabled');
  });

  it('takes ids that mean something to JavaScript, SQL or a URL', async () => {
    const { school, mother } = await oakServer();
    const ids = ['constructor', `x'); drop table students; --`, 'a/b?c#d%20 é', '😀'.repeat(128)];
    await school.load({
      students: ids.map((id) => student({ id })),
      links: ids.map((id) => link('mother', id)),
    });
    for (const id of ids)
      expect(await entryIds(mother, encodeURIComponent(id), 'date=2027-01-11')).toEqual(['e1']);
  });
});

describe('links', () => {
  it('that are given replace all those of the students named, at once', async () => {
    const { school, mother, sessionOf } = await oakServer();
    await mother.get('/students/asha/timetable');
    const links = [link('neighbour', 'asha'), { ...link('pupil', 'asha'), relation: 'self' }];
    await school.load({ links: [...links, link('mother', 'asha')] });
    expect(changesIn(await school.load({ links }))).toEqual({ links: '+0 ~0 -1' });
    expect(await mother.outcome('GET', '/students/asha/timetable')).toBe('403 access_denied');
    expect(await childrenOf(mother)).toEqual(['ben']);
    expect(await childrenOf(await sessionOf('neighbour'))).toEqual(['asha', 'chloe']);
  });

  it('stay if the document has no such list, and go when they are deleted', async () => {
    const { school, mother } = await oakServer();
    await school.load({ students: [student()] });
    expect(await childrenOf(mother)).toEqual(['asha', 'ben']);
    await school.load({ deleted: { links: [{ accountId: 'mother', studentId: 'ben' }] } });
    expect(await childrenOf(mother)).toEqual(['asha']);
  });
});

describe('an email', () => {
  it('that another school holds is skipped with its links, and the rest loads', async () => {
    const { enrol, signIn } = await oakServer();
    const elm = await enrol('elm', null);
    const records = schoolRecords('elm');
    records.accounts![0]!.email = 'MOTHER@oak.example';
    const result = await elm.load(records);
    expect(result.skippedAccounts).toMatchObject([
      { row: 1, id: 'mother', email: 'mother@oak.example' },
    ]);
    expect(changesIn(result)).toMatchObject({ accounts: '+2 ~0 -0', links: '+2 ~0 -0' });
    expect((await signIn('mother@oak.example')).body.profile.school.id).toBe('oak');
  });

  it('can be swapped between two accounts', async () => {
    const { school, sessionOf } = await oakServer();
    await school.load({
      accounts: [
        account('mother', { email: 'pupil@oak.example', corrected: true }),
        account('pupil', { email: 'mother@oak.example' }),
      ],
    });
    expect((await (await sessionOf('mother')).get('/me')).account.email).toBe('pupil@oak.example');
  });
});

describe('deleting', () => {
  it('a student leaves nothing for a later student with the same id', async () => {
    const { school, mother } = await oakServer();
    await mother.post('/remarks/r1/read');
    const { id } = await mother.post('/students/asha/requests', DRAFT);
    await school.load({ deleted: { students: ['asha'] } });
    expect(await mother.outcome('GET', '/students/asha/remarks')).toBe('403 access_denied');
    expect(await school.get('/school/requests')).toMatchObject({ requests: [], deleted: [id] });

    await school.load({
      students: [student()],
      links: [link('mother', 'asha')],
      remarks: [remark()],
    });
    expect((await mother.get('/students/asha/attendance')).records).toEqual([]);
    expect((await mother.get('/students/asha/requests')).requests).toEqual([]);
    expect((await mother.get('/students/asha/remarks')).remarks).toMatchObject([{ readAt: null }]);
  });

  it('an account ends its sessions and erases its requests', async () => {
    const { db, school, mother } = await oakServer();
    await mother.post('/students/asha/requests', DRAFT);
    await school.load({ deleted: { accounts: ['mother'] } });
    await school.load({ accounts: [account('mother')] });
    expect(await mother.outcome('GET', '/me')).toBe('401 unauthenticated');
    expect(await db.reader.selectFrom('messages').selectAll().execute()).toEqual([]);
  });
});
