import { PASSWORD } from '../../support/school';
import { phoneForAllTests } from '../phone';
import { hardSchool } from './hard-school';
import { layoutFaults } from './inspect';

const phone = phoneForAllTests(hardSchool);

/** A test that gathers the faults of each stop, so that one run lists them all. */
function tour(name, walk) {
  test(`all text can be read whole: ${name}`, async () => {
    const faults = new Set();
    await walk(async (landmark) => {
      for (const fault of await layoutFaults(phone, landmark)) faults.add(fault);
    });
    expect([...faults]).toEqual([]);
  });
}

// A banner or toast stays for as long as it takes to lay it out, however busy the machine is.
jest.mock('@/components/layout/Floating', () => {
  const { Floating } = jest.requireActual('@/components/layout/Floating');
  const { createElement } = jest.requireActual('react');
  return { Floating: (props) => createElement(Floating, { ...props, lifetimeMs: 3_600_000 }) };
});

// A sheet is in its place at once.
jest.mock('@/hooks/use-reduced-motion', () => ({ useReducedMotion: () => true }));

beforeAll(() => phone.signIn());

for (const [path, landmark] of [
  ['/?student=asha', 'Explained her method'],
  ['/?student=ben', 'Mandarin Chinese'],
  ['/?student=cara', 'Finish the poster'],
  ['/diary/2027-01-11?student=asha', 'Due this day'],
  ['/diary/2027-01-12?student=asha', 'Simultaneous equations'],
  ['/diary/2027-01-08?student=asha', 'How we see'],
  ['/diary/2027-01-16?student=asha', 'Open morning'],
  ['/diary/2027-01-26?student=asha', 'Commemoration Day'],
  ['/diary/2026-09-30?student=asha', '30 Sep'],
  ['/diary/2027-01-11?student=ben', 'Halves and quarters'],
  ['/diary/2027-01-11?student=cara', 'Morning Assembly'],
  ['/homework?student=asha', 'Coming tests'],
  ['/homework?who=everyone', 'Shade the shapes'],
  ['/tests/test?student=asha', 'Linear equations'],
  ['/attendance?student=asha', 'By month'],
  ['/attendance?student=ben', 'Below threshold'],
  ['/attendance?student=cara', 'No attendance yet'],
  ['/more/subjects?student=ben', 'Mandarin Chinese'],
  ['/more/remarks?student=asha', 'Talked during'],
  ['/more/remarks/academic?student=asha', 'Ask about this'],
  ['/more/remarks/none?student=asha', 'no longer'],
  ['/more/requests?student=asha', 'No requests yet'],
  ['/more?student=asha', 'Settings'],
]) {
  tour(path, async (stop) => {
    phone.open(path);
    await stop(landmark);
  });
}

for (const [student, inDay, inWeek] of [
  ['asha', 'Cancelled', /\bOff\b/],
  ['ben', 'Mandarin Chinese', 'groups'],
  ['cara', 'Morning Assembly', 'WIWI'],
]) {
  tour(`the timetable of ${student}`, async (stop) => {
    phone.open(`/timetable?student=${student}`);
    await phone.press('radio', 'Day');
    await stop(inDay);
    await phone.press('radio', 'Week');
    await stop(inWeek);
  });
}

tour('Settings, unfolded', async (stop) => {
  phone.open('/more/settings');
  await phone.press('switch', 'Evening reminder');
  await phone.press('button', 'Change password');
  await stop('New password');
});

tour('search', async (stop) => {
  phone.open('/search?student=asha');
  await stop('Search');
  phone.fire(await phone.screen.findByRole('searchbox'), 'changeText', 'equations');
  await stop('2 results');
});

tour('with no signal, and the switcher', async (stop) => {
  phone.reportConnection({ isConnected: false });
  for (const path of ['/timetable', '/diary/2027-01-12', '/more/requests/new', '/']) {
    phone.open(`${path}?student=asha`);
    await stop('Offline');
  }
  await phone.press('button', /^Switch student/);
  await stop('Switch student');
  await phone.press('button', 'Close');
  phone.reportConnection({ isConnected: true });
});

tour('a request, from its form to the reply', async (stop) => {
  phone.open('/more/requests/new?student=asha');
  await phone.press('button', 'Submit');
  await stop('Write at least 10 characters.');
  await phone.press('button', /^Choose a teacher/);
  await stop('Mx Christodoulou');
  await phone.press('radio', /^Mx Abernathy/);
  await phone.type('Subject', 'Arrangements for the forthcoming examinations');
  await phone.type('Message', 'Could she have some extra practice for the weekend?');
  await phone.press('button', 'Submit');
  await stop('Request sent');
  await phone.press('button', /Arrangements/);
  await phone.press('button', 'Delete request');
  await stop(/Delete.*\?/);
  phone.fire(phone.screen.UNSAFE_getByType(phone.native.Modal), 'requestClose');

  const { requests } = await phone.office('GET', '/school/requests');
  await phone.office('POST', `/school/requests/${requests[0].id}/messages`, { body: 'Of course.' });
  await stop('Of course.');
});

tour('the banner and the list of news', async (stop) => {
  phone.open('/more?student=asha');
  const [remark] = hardSchool().remarks;
  await phone.loadRecords({ remarks: ['one', 'two'].map((id) => ({ ...remark, id })) });
  await stop(/New remark.*\d more/);
  await phone.press('button', /^News/);
  await stop('Not opened yet');
});

tour('the screens before the diary', async (stop) => {
  const signIn = async (account, password) => {
    await phone.type('Email', `${account}@maple.example`);
    await phone.type('Password', password);
    await phone.press('button', 'Sign in');
  };
  await phone.quit();
  phone.device.keychain.clear();
  await phone.start();
  await signIn('parent', 'not-the-password');
  await stop(/wrong/i);
  await signIn('unlinked', PASSWORD);
  await stop('not linked');
  await phone.press('button', 'Sign out');
  await phone.loadRecords({ school: { ...hardSchool().school, active: false } });
  await signIn('parent', PASSWORD);
  await stop('Back to sign in');
});
