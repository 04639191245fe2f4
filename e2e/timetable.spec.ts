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
  await expect(app.role('cell', /^Monday/)).toHaveCount(21);
  await expect(app.role('rowheader', /^Saturday/)).toBeInViewport({ ratio: 1 });

  const last = app.role('cell', new RegExp(`Period 21.*${long}`));
  await expect(last).toHaveText(/^EthicsEvang/);
  const isCut = (cell) =>
    [cell, ...cell.children].some(
      (box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 1,
    );
  expect(await last.evaluate(isCut)).toBe(false);
});

test('the Day view moves through the week, and a day off says so', async ({ app }) => {
  await app.signIn('/timetable');
  await expect(app.role('group', /, now$/)).toContainText('Science');
  await app.button(/^Saturday 16 January/).click();
  await app.button('Next school day: Mon 18 Jan').click();
  await expect(app.role('group', /^Period/)).toHaveCount(6);
  await expect(app.role('group', /, now$/)).toHaveCount(0);
});
