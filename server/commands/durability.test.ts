import { execFile } from 'node:child_process';
import { copyFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it, vi } from 'vitest';

import { addDays } from '@/core/schedule/calendar';

import {
  call,
  DATABASES,
  GRACE,
  install,
  installOakfield,
  QUESTION,
  signIn,
} from './testing/oakfield';

/** Staff reply to one request from several connections until the server goes away. */
async function startWriting(server, key, token) {
  const { id } = (await call(server, 'POST /students/s1/requests', token, QUESTION)).body;
  const acknowledged = [];
  async function keepReplying(writer) {
    for (let count = 0; ; count++) {
      const body = `Reply ${writer}-${count}`;
      const { status } = await call(server, `POST /school/requests/${id}/messages`, key, { body });
      if (status === 200) acknowledged.push(body);
    }
  }
  const stopped = Promise.allSettled([1, 2, 3, 4].map(keepReplying));
  await vi.waitUntil(() => acknowledged.length >= 30, { timeout: 30_000 });
  return { acknowledged, stopped };
}

async function storedReplies(diary, token) {
  const { body } = await call(await diary.listen('serve'), 'GET /students/s1/requests', token);
  return body.requests[0].messages.map((message) => message.body);
}

describe.concurrent.each(DATABASES)('durability on $name', ({ url }) => {
  it('loses no acknowledged write to a kill -9', async (test) => {
    const { diary, key } = await installOakfield(test, url);
    const server = await diary.listen('serve');
    const token = await signIn(server, GRACE);
    const { acknowledged, stopped } = await startWriting(server, key, token);
    await server.stop('SIGKILL');
    await stopped;

    expect(await storedReplies(diary, token)).toEqual(expect.arrayContaining(acknowledged));
  });

  it('leaves no half import after a kill -9', async (test) => {
    const { diary } = await installOakfield(test, url);
    const students = Array.from({ length: 250 }, (_, i) => ({
      id: `n${i}`,
      name: 'N',
      className: '1',
    }));
    const dates = Array.from({ length: 200 }, (_, day) => addDays('2026-09-01', day));
    const attendance = students.flatMap(({ id }) =>
      dates.map((date) => ({ studentId: id, date, status: 'present' })),
    );
    const load = [
      'import',
      'oakfield',
      diary.write('year.json', JSON.stringify({ students, attendance })),
    ];

    const killed = diary.start(load);
    await killed.printed(/Checked students/);
    expect(await killed.stop('SIGKILL')).toMatchObject({ code: null, stdout: '' });
    expect(await diary.succeed(...load)).toMatch(/students +250 +0 +0\nattendance +50,000 +0 +0/);
  });

  it('restores a backup that was taken under load', async (test) => {
    const { diary, key } = await installOakfield(test, url);
    const server = await diary.listen('serve');
    const token = await signIn(server, GRACE);
    const { acknowledged, stopped } = await startWriting(server, key, token);
    const beforeBackup = [...acknowledged];
    await diary.succeed('backup', 'nightly');
    expect(acknowledged.length).toBeGreaterThan(beforeBackup.length);
    await server.stop();
    await stopped;

    const file = path.join(diary.folder, 'nightly');
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect((await diary.run('backup', 'nightly')).stderr).toContain('already exists');

    const restored = await install(test, url);
    const options = ['--no-owner', '--single-transaction', '--dbname', restored.database];
    if (url) await promisify(execFile)('pg_restore', [...options, file]);
    else copyFileSync(file, restored.database);
    expect(await storedReplies(restored, token)).toEqual(expect.arrayContaining(beforeBackup));
  });
});

it("keeps a crashed server's log out of a backup that is copied back", async (test) => {
  const { diary } = await installOakfield(test);
  const server = await diary.listen('serve');
  await diary.succeed('backup', 'nightly');
  await signIn(server, GRACE);
  await server.stop('SIGKILL');
  copyFileSync(path.join(diary.folder, 'nightly'), diary.database);

  await expect(diary.listen('serve')).rejects.toThrow(/db-wal belongs to the database that/);
  for (const log of ['wal', 'shm']) rmSync(`${diary.database}-${log}`);
  await signIn(await diary.listen('serve'), GRACE);
});

it('leaves no file behind when a backup fails', async (test) => {
  const diary = await install(test);
  diary.write('school-diary.db', 'This is not a database, however it is named.');
  const { code, stderr } = await diary.run('backup', 'nightly');
  expect([code, readdirSync(diary.folder)]).toEqual([1, ['school-diary.db']]);
  expect(stderr).toMatch(/Cannot back up .*not a database/);
});
