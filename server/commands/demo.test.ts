import { describe, expect, it } from 'vitest';

import { call, install, signIn } from './testing/oakfield';

const school = {
  id: 'elm',
  name: 'Elm',
  academicYearStart: '2026-09-01',
  academicYearEnd: '2027-07-01',
};
const account = {
  id: 'a',
  role: 'parent',
  email: 'a@elm.example',
  displayName: 'A',
  password: 'long enough',
};

describe.concurrent('demo', () => {
  it('generates its school around --now and lists the accounts', async (test) => {
    const diary = await install(test);
    const server = await diary.listen('demo', '--now', '2031-06-11T12:00:00');
    const token = await signIn(server, {
      email: 'parent@riverside.example',
      password: 'diary-demo-pass',
    });
    const today = await call(server, 'GET /students/anaya/diary?date=2031-06-11', token);
    expect(today.body.entries).toHaveLength(3);

    const { code, stdout } = await server.stop('SIGINT');
    expect(code).toBe(0);
    expect(stdout).toMatch(/diary-demo-pass[^]*parent@hillview.example[^]*key-riverside/);
  });

  it('serves records files, each adding to the last', async (test) => {
    const diary = await install(test);
    diary.write('school.json', JSON.stringify({ school }));
    diary.write('accounts.json', JSON.stringify({ accounts: [account] }));
    const server = await diary.listen(
      'demo',
      '--records',
      'school.json',
      '--records',
      'accounts.json',
    );
    await signIn(server, account);
    expect((await server.stop()).stdout).toMatch(/a@elm.example\nSchool keys: key-elm/);
  });

  it('names the broken file among several, with the list, row, field and cause', async (test) => {
    const diary = await install(test);
    const links = [{ accountId: 'a', studentId: 'nobody', relation: 'parent' }];
    const files = [{ school, accounts: [account] }, { links }, { teachers: [] }].flatMap(
      (document, index) => ['--records', diary.write(`${index}.json`, JSON.stringify(document))],
    );
    const { code, stdout, stderr } = await diary.run('demo', '--port', '0', ...files);
    expect([code, stdout]).toEqual([1, '']);
    expect(stderr).toMatch(/1\.json: links, row 1, studentId: "nobody" is not among/);
  });

  it.for(['{"school":', 'null', '[]'])(
    'refuses a records file that holds %s',
    async (text, test) => {
      const diary = await install(test);
      const { code, stderr } = await diary.run(
        'demo',
        '--port',
        '0',
        '--records',
        diary.write('bad.json', text),
      );
      expect(code).toBe(1);
      expect(stderr).toContain('bad.json');
    },
  );

  it('never opens records files to the network', async (test) => {
    const diary = await install(test);
    const { code, stderr } = await diary.run('demo', '--host', '0.0.0.0', '--records', 'any.json');
    expect(code).toBe(1);
    expect(stderr).toContain('--records cannot be served on 0.0.0.0');
  });
});
