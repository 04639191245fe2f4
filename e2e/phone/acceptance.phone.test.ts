import { palettes } from '@/src/theme/colors';

import { TODAY } from '../support/school';
import { choosing, continueWithGoogle } from './google';
import { phoneForAllTests } from './phone';

const GREEN = '#166534';
const RED = '#B42318';

const phone = phoneForAllTests();
const styleOf = (element) => phone.native.StyleSheet.flatten(element.props.style);
const colourOf = async (text) => styleOf(await phone.screen.findByText(text)).color;
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));

test('acceptance 1: a Google account from another domain is told to use the school account', async () => {
  await continueWithGoogle(phone, choosing('someone@personal.example'));
  await phone.screen.findByText('Use your school account');
  expect(phone.device.keychain.size).toBe(0);
  expect([...phone.device.storage].join()).not.toMatch(/cache|Rao/);
});

describe('signed in', () => {
  beforeAll(() => phone.signIn());

  async function writeRequest(subject, message) {
    phone.open('/more/requests/new?student=asha');
    await phone.press('button', /^(Choose a teacher|To Mx)/);
    await phone.press('radio', /^Mx Abel/);
    await phone.type('Subject', subject);
    await phone.type('Message', message);
    await phone.press('button', 'Submit');
  }

  async function requestsAbout(subject) {
    const { requests } = await phone.office('GET', '/school/requests');
    return requests.filter((request) => request.subject === subject);
  }

  test('acceptance 2: the Switch chip shows the second child everywhere, with no new sign-in', async () => {
    const keychain = [...phone.device.keychain];
    phone.open('/?student=asha');
    await phone.press('button', /^Switch student/);
    await phone.press('button', /^Ben Rao/);

    await phone.screen.findByText('Ben Rao');
    await phone.screen.findByText('Drama');
    await phone.press('tab', 'Diary');
    await phone.screen.findByText('Halves and quarters');
    await phone.press('tab', 'Attendance');
    await phone.screen.findByText('70.0%');
    expect([...phone.device.keychain]).toEqual(keychain);
  });

  test('acceptance 3: a Monday with 6 slots and 4 entries has 6 groups, 2 with "No entry yet"', async () => {
    phone.open(`/diary/${TODAY}?student=asha`);
    await phone.screen.findByText('Linear equations');
    expect(phone.screen.getAllByLabelText(/^Period \d$/).map(textOf)).toEqual(
      [
        /P1.*Mathematics.*Linear equations.*Exercise 4\.2/,
        /P2.*English.*Active and passive voice/,
        /P3.*Science.*Friction/,
        /P4.*History.*Old maps/,
        /P5.*Geography.*No entry yet/,
        /P6.*Music.*No entry yet/,
      ].map((row) => expect.stringMatching(new RegExp(row, 's'))),
    );
    expect(phone.screen.getAllByText('No entry yet').length).toBe(2);
  });

  test('acceptance 4: 18 present, 1 late, 1 absent and 2 excused is 95.0%, threshold met', async () => {
    phone.open('/attendance?student=asha');
    expect([await colourOf('95.0%'), await colourOf('Threshold met')]).toEqual([GREEN, GREEN]);
  });

  test('acceptance 5: 14 present and 6 absent is 70.0%, below threshold', async () => {
    phone.open('/attendance?student=ben');
    expect([await colourOf('70.0%'), await colourOf('Below threshold')]).toEqual([RED, RED]);
  });

  test('acceptance 6: the Discipline chip lists only the discipline remark', async () => {
    const remarks = async () =>
      (await phone.screen.findAllByText(/^(Explained|Helped|Talked)/)).map(textOf);
    phone.open('/more/remarks?student=asha');
    expect(await remarks()).toHaveLength(3);
    await phone.press('radio', 'Discipline');
    expect(await remarks()).toEqual(['Talked during the test.']);
  });

  test('acceptance 7: a 5-character message is refused and a 20-character one opens a request', async () => {
    await writeRequest('Extra practice', 'Hello');
    await phone.screen.findByText('Write at least 10 characters.');
    expect(await requestsAbout('Extra practice')).toEqual([]);

    await phone.type('Message', 'Twenty characters ok');
    await phone.press('button', 'Submit');
    const card = await phone.screen.findByRole('button', { name: /Extra practice/ });
    expect(textOf(card)).toMatch(/Open.*To Mx Abel/);
    expect(await requestsAbout('Extra practice')).toMatchObject([{ status: 'open' }]);
  });

  test('acceptance 8: a staff reply arrives as a notification, and the request reads answered', async () => {
    await writeRequest('Lost book', 'Has anyone found it?');
    await phone.screen.findByRole('button', { name: /Lost book/ });
    await phone.quit();
    const [{ id }] = await requestsAbout('Lost book');
    await phone.office('POST', `/school/requests/${id}/messages`, { body: 'It is in the office.' });

    await phone.runBackgroundTask();
    const [request] = phone.device.shown;
    expect(request.content.title).toBe('New reply about Asha');
    phone.device.launchTap = { notification: { request } };
    await phone.start();
    await phone.screen.findByText('It is in the office.');
    expect(phone.screen.getByText('Answered')).toBeTruthy();
  });

  test('acceptance 9: in airplane mode the cached day shows with the bar, and Submit is disabled', async () => {
    phone.reportConnection({ isConnected: false });
    phone.open(`/diary/${TODAY}?student=asha`);
    await phone.screen.findByText('Linear equations');
    await phone.screen.findByText(/^Offline – last updated at 10:3\d$/);
    phone.open('/more/requests/new');
    expect(
      await phone.screen.findByRole('button', { name: 'Submit', disabled: true }),
    ).toBeTruthy();
    phone.reportConnection({ isConnected: true });
  });

  test('acceptance 10: Dark, chosen in Settings, stays after a restart', async () => {
    phone.open('/more/settings');
    await phone.screen.findByRole('radio', { name: 'System', checked: true });
    await phone.press('radio', 'Dark');
    await phone.start();
    await phone.openSettings();
    await phone.screen.findByRole('radio', { name: 'Dark', checked: true });
    expect(await colourOf('Settings')).toBe(palettes.dark.text);
    await phone.press('radio', 'System');
  });

  test('acceptance 11: Week shows days by periods with the current slot highlighted', async () => {
    phone.open('/timetable?student=asha');
    await phone.press('radio', 'Week');
    const current = await phone.screen.findByLabelText(/Science.*, now$/);
    expect(styleOf(current).backgroundColor).toBe(palettes.light.selected);
    expect(phone.screen.getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat)\b/).length).toBe(6);
    expect(phone.screen.getAllByLabelText(/January, Period \d/).length).toBe(5 * 6);
  });
});
