import { expect, test } from './support/test';

const absence = (date) => ({ studentId: 'asha', date, status: 'absent' });

test('an absence and a remark dated ahead count from their day, also offline', async ({
  app,
  office,
  page,
}) => {
  const remark = { id: 'ahead', studentId: 'asha', category: 'academic', text: 'Prize day.' };
  await office.load({
    attendance: [absence('2027-01-13')],
    remarks: [{ ...remark, createdAt: '2027-01-13T14:00:00Z' }],
  });
  await app.signIn();
  await app.downloaded();
  await expect(app.text('95.0%')).toBeVisible();
  await expect(app.button(/^Latest remark/i)).toContainText('Explained her method');
  await expect(app.role('tab', 'More')).toHaveAccessibleDescription('3 new remarks');
  await app.tab('Attendance');
  await expect(app.role('img', 'Days: 18 present, 1 absent, 1 late')).toBeVisible();
  await expect(app.button(/^Wednesday 13 January/)).toContainText('Planned: absent');

  await app.cutOffApi();
  await page.clock.setSystemTime(new Date('2027-01-12T23:05:00Z'));
  await app.open('/');
  await expect(app.text('90.5%')).toBeVisible();
  await expect(app.button(/^Latest remark/i)).toContainText('Prize day.');
  await expect(app.role('tab', 'More')).toHaveAccessibleDescription('4 new remarks');
  await app.tab('Attendance');
  await expect(app.button(/^Wednesday 13 January/)).toContainText('Absent');
});

test('a month with no day attended shows a red 0%', async ({ app, office }) => {
  await office.load({ attendance: [absence('2027-01-04')] });
  await app.signIn('/attendance');
  const figures = app.role('img', /January 2027 0.0%$/).getByText('0%', { exact: true });
  const colours = () =>
    figures
      .filter({ visible: true })
      .evaluateAll((all) => all.map((one) => getComputedStyle(one).color));
  await expect.poll(colours).toContain('rgb(180, 35, 24)');
});
