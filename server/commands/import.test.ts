import { cpSync, readFileSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import {
  call,
  DANIEL,
  DATABASES,
  EXAMPLES,
  GRACE,
  install,
  installOakfield,
  signIn,
} from './testing/oakfield';

const UNCHANGED = 'No changes: these records are already loaded.';
const example = (name) => readFileSync(`${EXAMPLES}/csv/${name}`, 'utf8');

describe.concurrent.each(DATABASES)('import on $name', ({ url }) => {
  it('changes nothing when it runs again', async (test) => {
    const { diary } = await installOakfield(test, url);
    const server = await diary.listen('serve');
    const token = await signIn(server, GRACE);
    await call(server, 'POST /remarks/r1/read', token);
    const { cursor } = (await call(server, 'GET /events', token)).body;

    expect(await diary.succeed('import', 'oakfield', `${EXAMPLES}/csv`)).toBe(UNCHANGED);
    const { remarks } = (await call(server, 'GET /students/s1/remarks', token)).body;
    expect(remarks[0].readAt).not.toBeNull();
    expect((await call(server, `GET /events?after=${cursor}`, token)).body.events).toEqual([]);
  });

  it('shuts out a parent who is dropped from links.csv at once', async (test) => {
    const { diary } = await installOakfield(test, url);
    const server = await diary.listen('serve');
    const token = await signIn(server, DANIEL);
    const status = async (id) =>
      (await call(server, `GET /students/${id}/timetable`, token)).status;
    expect(await status('s1')).toBe(200);

    diary.write('links.csv', example('links.csv').replace('a2,s1,parent\n', ''));
    expect(await diary.succeed('import', 'oakfield', 'links.csv')).toMatch(/links +0 +0 +1/);
    expect([await status('s1'), await status('s2')]).toEqual([403, 200]);
  });

  it('reads the long files again only if they, or anything else, changed', async (test) => {
    const { diary } = await installOakfield(test, url);
    cpSync(`${EXAMPLES}/csv`, path.join(diary.folder, 'export'), { recursive: true });
    const load = () => diary.run('import', 'oakfield', 'export');
    const { stdout, stderr } = await load();
    expect(stdout).toContain(UNCHANGED);
    expect(stderr).toContain('slots.csv');
    expect(stderr).not.toContain('entries.csv');

    await diary.succeed('import', 'oakfield', `${EXAMPLES}/update.json`);
    expect((await load()).stdout).toMatch(/entries +1 +0 +0\nattendance +0 +1 +0/);
    diary.write('export/attendance.csv', example('attendance.csv').replace('excused', 'present'));
    expect((await load()).stdout).toMatch(/attendance +0 +1 +0/);
    diary.write('export/teachers.csv', example('teachers.csv').replace('Ms', 'Dr'));
    expect((await load()).stdout).toMatch(/teachers +0 +1 +0\nImported/);
    expect((await load()).stdout).toContain(UNCHANGED);
  });

  it('counts a dry run as it would the real one, and keeps nothing', async (test) => {
    const { diary } = await installOakfield(test, url);
    const counts = /entries +1 +0 +1\nattendance +0 +1 +0\n/;
    const update = ['import', 'oakfield', `${EXAMPLES}/update.json`];
    expect(await diary.succeed(...update, '--dry-run')).toMatch(counts);
    expect(await diary.succeed(...update)).toMatch(counts);
  });
});

describe.concurrent('import', () => {
  it("gives the loader's refusal by file, row and column, and loads nothing", async (test) => {
    const diary = await install(test);
    await diary.succeed('enrol', 'oakfield');
    cpSync(`${EXAMPLES}/csv`, path.join(diary.folder, 'export'), { recursive: true });
    diary.write('export/attendance.csv', 'Register\n\nStudent ID;Date;Status\ns9;2027-01-11;Late');

    const { code, stderr } = await diary.run('import', 'oakfield', 'export');
    expect(code).toBe(1);
    expect(stderr).toContain('attendance.csv, row 4, Student ID: "s9" is not among');
    expect(await diary.succeed('import', 'oakfield', `${EXAMPLES}/csv`)).toMatch(/school +1 +0 +0/);
  });

  it('asks what a full list means by leaving a child out, and names who loses them', async (test) => {
    const { diary } = await installOakfield(test);
    diary.write('students.csv', example('students.csv').replace(/s2.*\n/, ''));
    const load = (...options) => diary.run('import', 'oakfield', 'students.csv', ...options);

    expect((await load()).stderr).toMatch(/students.csv: .*Tobi Okafor \(s2\).*--complete/);
    expect((await load('--partial')).stdout).toContain(UNCHANGED);
    const { stdout } = await load('--complete');
    expect(stdout).toContain('Grace Okafor <grace@family.example> loses Tobi Okafor (s2)');
    expect(stdout).toContain('Withdrawn:\n  students: Tobi Okafor (s2)');
  });

  it('replaces one timetable export with the next from a date', async (test) => {
    const { diary } = await installOakfield(test);
    diary.write('periods.csv', 'period,startTime,endTime\n1,08:30,09:20\n');
    const load = (subject, ...options) => {
      const file = diary.write('GPU001.TXT', `1;"07b";"Hu";"${subject}";"12";3;1;;\n`);
      return diary.succeed('import', 'oakfield', file, 'periods.csv', ...options);
    };
    expect(await load('Art')).not.toContain('no students');
    const from = ['--from', '2027-02-01'];
    expect(await load('Drama', ...from)).toMatch(/slots +1 +0 +1\nWithdrawn:\n {2}slots: Art/);
    expect(await load('Drama', ...from)).toBe(UNCHANGED);
  });

  it('reads a byte-order mark, and another encoding only when it is named', async (test) => {
    const { diary } = await installOakfield(test);
    const load = (...options) => diary.run('import', 'oakfield', 'entries.csv', ...options);
    const text = example('entries.csv');

    diary.write('entries.csv', `\ufeff${text}`);
    expect((await load()).stdout).toContain(UNCHANGED);
    diary.write('entries.csv', Buffer.from(`\ufeff${text}`, 'utf16le'));
    expect((await load('--encoding', 'utf-16le')).stdout).toContain(UNCHANGED);
    diary.write('entries.csv', Buffer.from(text.replaceAll('–', '\x96'), 'latin1'));
    expect((await load()).stderr).toMatch(/entries.csv is not UTF-8 text.*--encoding/);
    expect((await load('--encoding', 'windows-1252')).stdout).toContain(UNCHANGED);
  });

  it("reads times on the stored school's clock, in the stated date order", async (test) => {
    const { diary } = await installOakfield(test);
    diary.write('remarks.csv', example('remarks.csv').replaceAll('2027-01-11', '11/01/2027'));
    const load = ['import', 'oakfield', 'remarks.csv', '--date-order', 'dmy'];
    expect(await diary.succeed(...load)).toBe(UNCHANGED);
  });

  it('refuses an unknown school, a stray file and an oversized one', async (test) => {
    const diary = await install(test);
    await diary.succeed('enrol', 'oakfield');
    const refusal = async (...args) => (await diary.run('import', ...args)).stderr;
    truncateSync(path.join(diary.folder, diary.write('entries.csv', '')), 101 * 2 ** 20);

    expect(await refusal('elm', `${EXAMPLES}/csv`)).toContain('No school is enrolled');
    expect(await refusal('oakfield', diary.write('slots.txt', ''))).toContain('Is not a .csv');
    expect(await refusal('oakfield', 'entries.csv')).toContain('entries.csv is over 100 MB');
  });
});
