import { phoneForEachTest } from '@/e2e/phone/phone';
import { entry, mapleSchool, TODAY } from '@/e2e/support/school';

// With no zone of its own the school is on the phone's clock, wherever this runs.
const phone = phoneForEachTest(() => {
  const records = mapleSchool();
  delete records.school.timeZone;
  return records;
});

const scheduled = () => [...phone.device.scheduled.values()];
/** By the phone's day of the month and time. */
const plan = () =>
  Object.fromEntries(
    scheduled().map(({ trigger, content }) => {
      const at = new Date(trigger.date);
      return [`${at.getDate()} ${at.toTimeString().slice(0, 5)}`, content.body];
    }),
  );

async function switchOn() {
  await phone.signIn();
  await phone.openSettings();
  await phone.screen.findByRole('switch', { name: 'Evening reminder', checked: false });
  expect(scheduled()).toEqual([]);
  await phone.press('switch', 'Evening reminder');
  await phone.until(() => expect(plan()['11 19:00']).toBe('Asha: 1 left • Ben: 1 left'));
}

test('each evening with work left is with the system, and follows the time, ticks and the switch', async () => {
  await switchOn();
  await phone.press('button', 'Remind later');
  await phone.press('tab', 'Diary');
  await phone.press('checkbox', 'Mathematics: Exercise 4.2');
  await phone.until(() =>
    expect(plan()).toEqual({
      '11 19:15': 'Ben: 1 left',
      '12 19:15': 'Cara: 1 left',
      '14 19:15': 'Asha: 1 left',
    }),
  );

  await phone.press('tab', 'More');
  await phone.press('switch', 'Evening reminder');
  await phone.until(() => expect(scheduled()).toEqual([]));
});

test("the background poll keeps it right, a tap opens everyone's homework, and sign-out ends it", async () => {
  await switchOn();
  await phone.quit();
  await phone.loadRecords({
    entries: [entry('count', 'cara-1-1', TODAY, 'Tens', 'Count to fifty', '2027-01-12')],
    deleted: { entries: ['halves'] },
  });
  await phone.runBackgroundTask();
  expect(plan()['11 19:00']).toBe('Asha: 1 left • Cara: 1 left');
  expect(JSON.stringify(scheduled())).not.toMatch(/fifty|Counting|Exercise|Mathematics/);

  phone.device.launchTap = { notification: { request: scheduled()[0] } };
  await phone.start();
  await phone.screen.findByText('Count to fifty');

  await phone.openSettings();
  await phone.press('button', 'Sign out');
  await phone.screen.findByRole('button', { name: 'Sign in' });
  await phone.until(() => expect(scheduled()).toEqual([]));
});
