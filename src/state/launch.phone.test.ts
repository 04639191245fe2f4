import { phoneForEachTest } from '@/e2e/phone/phone';

const phone = phoneForEachTest();
const stored = () => [...phone.device.storage].flat().join();

test('the token is in the keychain alone, readable by the background poll', async () => {
  await phone.signIn();
  const [token] = phone.device.keychain.values();
  expect(token.length).toBeGreaterThan(20);
  expect(stored()).not.toContain(token);
  expect(phone.device.keychainOptions).toEqual({
    keychainAccessible: 'after first unlock, this device only',
  });
});

test('a token that outlived an uninstall is cleared on the first run', async () => {
  await phone.signIn();
  await phone.quit();
  phone.device.storage.clear();
  await phone.start();
  await phone.screen.findByRole('button', { name: 'Sign in' });
  expect(phone.device.keychain.size).toBe(0);
});

test('with the server gone, a link opens a sibling from storage, under the offline bar', async () => {
  await phone.signIn();
  await phone.quit();
  await phone.server.stop();
  phone.device.launchUrl = 'schooldiary://diary/2027-01-11?student=ben';
  await phone.start();
  expect(await phone.screen.findByText('Halves and quarters')).toBeTruthy();
  expect(await phone.screen.findByText('Offline – last updated at 10:30')).toBeTruthy();
});

test('preferences, ticks and drafts in format 1 open whole', async () => {
  await phone.signIn();
  await phone.quit();
  // As release 0.1.0 wrote them. A later release must pass this test with these lines unchanged.
  const released = {
    preferences:
      '{"state":{"theme":"dark","notify":{"remark":false,"reply":true,"homework":true},"activeStudentId":"ben","hasAskedToNotify":true,"installationId":"0123456789abcdef0123456789abcdef"},"version":1}',
    marks:
      '{"state":{"maple/parent/ben":{"ticks":{"halves":"1mcb9fm"},"foldedSubjects":[]}},"version":1}',
    drafts:
      '{"state":{"maple/parent/ben/":{"id":"0a1b","recipientType":"teacher","teacherId":"Drama","subject":"Costume","message":"What should Ben bring?"}},"version":1}',
  };
  for (const [key, value] of Object.entries(released)) phone.device.storage.set(key, value);

  await phone.start();
  await phone.press('tab', 'Diary');
  await phone.screen.findByRole('checkbox', { name: 'Numbers: Shade the shapes', checked: true });
  await phone.openSettings();
  await phone.screen.findByRole('radio', { name: 'Dark', checked: true });
  await phone.screen.findByRole('switch', { name: 'New remarks', checked: false });
  await phone.press('button', 'Back');
  await phone.press('button', 'Request Remark');
  expect(await phone.screen.findByDisplayValue('What should Ben bring?')).toBeTruthy();
  expect(phone.screen.getByText('To Mx Jain')).toBeTruthy();
});

test('at the storage limit a tick takes the room of the farthest month', async () => {
  await phone.signIn();
  const months = () => [...phone.device.storage.keys()].filter((key) => key.includes('diary/'));
  const before = months();
  phone.device.storageLimit = [...phone.device.storage].flat().join('').length;

  await phone.press('tab', 'Diary');
  await phone.press('checkbox', 'Mathematics: Exercise 4.2');
  await phone.until(() => expect(phone.device.storage.get('marks')).toContain('equations'));
  const dropped = before.filter((key) => !months().includes(key));
  expect(dropped.length).toBeGreaterThan(0);
  expect(dropped.filter((key) => !key.includes('2027-06'))).toEqual([]);
});

test('a release build refuses a server address that is not HTTPS', () => {
  jest.resetModules();
  globalThis.__DEV__ = false;
  try {
    expect(() => jest.requireActual('@/src/services/server-address')).toThrow(/https/);
  } finally {
    globalThis.__DEV__ = true;
  }
});
