import { phoneForEachTest } from '@/e2e/phone/phone';

const phone = phoneForEachTest();

test('a period is one sentence, and the toggle is a pair of radios that opens the week', async () => {
  await phone.signIn();
  await phone.press('tab', 'Timetable');
  await phone.screen.findByLabelText('Period 3, 10:20 to 11:05, Science with Mx Cruz, now');
  await phone.press('radio', 'Week');
  expect(phone.screen.getByRole('radio', { checked: true, name: 'Week' })).toBeTruthy();
  expect(phone.screen.getAllByText('Science')).toHaveLength(5);
});
