import { phoneForEachTest } from '@/e2e/phone/phone';

const phone = phoneForEachTest();

test('the charts load with their text alternatives', async () => {
  await phone.signIn();
  await phone.press('tab', 'Attendance');
  expect(await phone.screen.findByLabelText('Days: 18 present, 1 absent, 1 late')).toBeTruthy();
  expect(
    phone.screen.getByLabelText('Attendance by month: November 2026 100.0%, December 2026 92.9%'),
  ).toBeTruthy();
});
