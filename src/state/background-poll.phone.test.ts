import { phoneForEachTest } from '@/e2e/phone/phone';
import { entry } from '@/e2e/support/school';

const phone = phoneForEachTest();
const NEWS = {
  remarks: [
    {
      id: 'new',
      studentId: 'cara',
      category: 'discipline',
      text: 'A private matter',
      createdAt: '2027-01-11T09:00:00Z',
    },
  ],
  entries: [entry('leaves', 'ben-5-3', '2027-01-08', 'Trees', 'Collect five leaves', '2027-01-15')],
};
const titles = () => phone.device.shown.map(({ content }) => content.title).sort();
const tapOn = (title) => ({
  notification: { request: phone.device.shown.find(({ content }) => content.title === title) },
});

async function newsWhileClosed() {
  await phone.quit();
  await phone.loadRecords(NEWS);
  expect(await phone.runBackgroundTask()).toBe('success');
}

test("the poll names the child, keeps the school's text off the lock screen, and never repeats", async () => {
  await phone.signIn();
  expect([...phone.device.registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  await newsWhileClosed();
  const secondHalf = { ...NEWS.entries[0], id: 'leaves-too', slotId: 'ben-5-4', subject: 'Nature' };
  await phone.loadRecords({ entries: [secondHalf] });
  await phone.runBackgroundTask();
  expect(titles()).toEqual(['New homework for Ben', 'New remark for Cara']);
  expect(JSON.stringify(phone.device.shown)).not.toMatch(/private|five leaves/);
});

test('a kind that is switched off is silent, but its data is stored', async () => {
  await phone.signIn();
  await phone.openSettings();
  await phone.press('switch', 'New remarks');
  await newsWhileClosed();
  expect(titles()).toEqual(['New homework for Ben']);
  await phone.until(() =>
    expect([...phone.device.storage.values()].join()).toContain('A private matter'),
  );
});

test('a tap switches child and opens the item, from a cold start with no signal and while open', async () => {
  await phone.signIn();
  await newsWhileClosed();
  await phone.server.stop();
  expect(await phone.runBackgroundTask()).toBe('failed');

  phone.device.launchTap = tapOn('New homework for Ben');
  await phone.start();
  await phone.screen.findByText('Collect five leaves');
  expect(
    phone.screen.getByRole('button', { name: 'Switch student, showing Ben Rao' }),
  ).toBeTruthy();
  expect(phone.device.launchTap).toBeNull();

  phone.device.tapListeners.forEach((listener) => listener(tapOn('New remark for Cara')));
  await phone.screen.findByRole('button', { name: 'Switch student, showing Cara Rao' });
  expect(phone.screen.getByText('A private matter')).toBeTruthy();
});

test('signing out clears the notifications and the token, and stops the poll', async () => {
  await phone.signIn();
  await newsWhileClosed();
  await phone.start();
  await phone.openSettings();
  await phone.press('button', 'Sign out');
  await phone.screen.findByRole('button', { name: 'Sign in' });
  expect(phone.device.shown).toEqual([]);
  expect(phone.device.keychain.size).toBe(0);
  expect(phone.device.registeredTasks.size).toBe(0);
});

test('permission is asked only after sign-in, and Settings shows a refusal', async () => {
  phone.device.answerToPermission = 'denied';
  await phone.start();
  await phone.screen.findByRole('button', { name: 'Sign in' });
  expect(phone.device.permission).toBe('undetermined');

  await phone.signIn();
  await phone.openSettings();
  await phone.press('button', 'Open phone settings');
  expect(phone.native.Linking.openSettings).toHaveBeenCalled();
});
