import { slot } from './support/school';
import { expect, test } from './support/test';

test('the week stays legible with 21 periods, parallel slots and long names', async ({
  app,
  office,
}) => {
  const long = 'Evangelische Religionslehre und Weltanschauung';
  const late = Array.from({ length: 15 }, (_, index) => {
    const times = { startTime: `15:${10 + index * 3}`, endTime: `15:${12 + index * 3}` };
    return [long, 'Ethics'].map((subject, group) =>
      slot('asha', 1, 1, {
        id: `late-${index}-${group}`,
        period: 7 + index,
        subject,
        validFrom: '2026-09-01',
        ...times,
      }),
    );
  });
  await office.load({ slots: late.flat() });
  await app.signIn('/timetable');
  await app.role('radio', 'Week').click();
  await expect(app.role('rowheader')).toHaveCount(21);

  const last = app.role('cell', /Period 21/);
  await last.scrollIntoViewIfNeeded();
  await expect(last).toContainText(long);
  await expect(last).toContainText('Ethics');
  expect(
    await last.evaluate(
      (cell) => cell.scrollWidth <= cell.clientWidth && cell.scrollHeight <= cell.clientHeight,
    ),
  ).toBe(true);

  await app.role('columnheader', /^Sat/).scrollIntoViewIfNeeded();
  await expect(app.role('rowheader').first()).toBeInViewport({ ratio: 0.9 });
});

test('the Day view moves through the week, and a day off says so', async ({ app }) => {
  await app.signIn('/timetable');
  await expect(app.role('listitem', /, now$/)).toContainText('Science');
  await app.button(/^Saturday 16 January/).click();
  await app.button('Next school day: Mon 18 Jan').click();
  await expect(app.role('listitem')).toHaveCount(6);
  await expect(app.role('listitem', /, now$/)).toHaveCount(0);
});
