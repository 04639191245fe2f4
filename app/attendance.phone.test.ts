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

test("the chart's labels keep their size", async () => {
  await phone.signIn();
  await phone.press('tab', 'Attendance');
  const chart = await phone.screen.findByLabelText(/^Attendance by month/);
  const labels = phone.library.within(chart).getAllByText(/\S/, { includeHiddenElements: true });
  const texts = labels.map(({ props }) => String(props.children));
  expect(texts).toEqual(expect.arrayContaining(['Nov', 'Dec', '50%', '100%']));
  const grows = ({ props }) =>
    props.allowFontScaling !== false && props.maxFontSizeMultiplier !== 1;
  expect(texts.filter((_, index) => grows(labels[index]))).toEqual([]);
});
