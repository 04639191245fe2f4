import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { install } from './testing/oakfield';

describe.concurrent('the command line', () => {
  it.for([
    ['serve --port 70000', 'from 0 to 65535'],
    ['serve --public-url http://diary.example.org', 'Use an HTTPS address'],
    ['serve --trust-proxy true', 'addresses and ranges'],
    ['serve --google-client-id abc', 'needs GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET and PUBLIC_URL'],
    ['serve --database mysql://localhost/diary', 'starts with postgres://'],
    ['serve --database missing/diary.db', 'Cannot open'],
    ['demo --now 2027-02-30T09:00:00Z', 'Use a date and time'],
    ['import oakfield . --encoding klingon', 'such as windows-1252'],
    ['import oakfield .', 'There is no database at'],
    ['replace-key oakfield', 'There is no database at'],
    ['backup copy.db', 'There is no database at'],
  ])('refuses "%s" in plain words and writes nothing', async ([line, message], test) => {
    const diary = await install(test);
    const { code, stderr } = await diary.run(...line.split(' '));
    expect(code).toBe(1);
    expect(stderr).toContain(message);
    expect(stderr).not.toMatch(/^\s+at /m);
    expect(readdirSync(diary.folder)).toEqual([]);
  });

  it('enrols a school only once', async (test) => {
    const diary = await install(test);
    expect(await diary.succeed('enrol', 'oakfield')).toMatch(/^school_\S+$/);
    const again = await diary.run('enrol', 'oakfield');
    expect(again).toMatchObject({ code: 1, stdout: '' });
    expect(again.stderr).toContain('already enrolled');
  });
});
