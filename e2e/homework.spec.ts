import { addDays } from '@/core/schedule/calendar';

import { entry, mapleSchool, TODAY } from './support/school';
import { expect, test } from './support/test';

const EXERCISE = 'Mathematics: Exercise 4.2';

test('a tick in the list shows at once in the diary, the Dashboard and the switcher, and lasts', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(app.button(/^Homework due/)).toHaveText('Homework due31 for tomorrow');
  await app.button(/^Homework due/).click();
  await expect(app.role('group')).toHaveText([
    /^Today.*diagram/,
    /^Tomorrow.*Exercise/,
    /^Friday 15 January.*river delta.*set Tue 1 Dec/,
  ]);
  await app.role('checkbox', EXERCISE).click();
  await expect(app.text('Asha • 2 to do')).toBeVisible();

  await app.button('Back').click();
  await expect(app.role('checkbox', EXERCISE)).toBeChecked();
  await app.tab('Dashboard');
  await expect(app.button(/^Homework due/)).toHaveText('Homework due2None for tomorrow');
  await app.openSwitcher();
  await expect(app.button(/^Asha Rao/)).toContainText(
    'Class 8-A • ends 14:00Nothing due for tomorrow • 3 new remarks',
  );
  await page.reload();
  await expect(app.button(/^Homework due/)).toHaveText('Homework due2None for tomorrow');
});

test('ticked work that the teacher changes is unticked and marked Updated', async ({
  app,
  office,
}) => {
  await app.signIn('/diary');
  await app.role('checkbox', EXERCISE).click();
  await office.load({
    entries: [
      entry('equations', 'asha-1-1', TODAY, 'Harder equations', 'Exercise 4.2', '2027-01-12'),
    ],
  });
  await expect(app.text('Harder equations')).toBeVisible();
  await expect(app.role('checkbox', EXERCISE)).toBeChecked();

  await office.load({
    entries: [
      entry('equations', 'asha-1-1', TODAY, 'Harder equations', 'Exercise 4.2', '2027-01-13'),
    ],
  });
  await expect(app.text('Updated')).toBeVisible();
  await expect(app.role('checkbox', EXERCISE)).not.toBeChecked();
});

test('work shows under the lesson it is for, or in one block, whose items open their page', async ({
  app,
  office,
}) => {
  const form = entry('form', null, '2027-01-04', 'Trip', 'Sign the form', '2027-01-15');
  await office.load({ entries: [{ ...form, className: '8', section: 'A', subject: 'Outing' }] });
  await app.signIn('/diary/2027-01-15');
  await expect(app.period(5)).toContainText(
    'Model of a river deltaDue in this lesson • set Tue 1 Dec',
  );
  await expect(app.role('group', 'Due this day').getByRole('checkbox')).toHaveCount(1);
  await app.role('checkbox', 'Outing: Sign the form').click();
  await app.button(/set Mon 4 Jan/).click();
  await expect(app.date).toContainText('Monday 4 January');
  await expect(app.role('checkbox', 'Outing: Sign the form')).toBeChecked();
});

test('work on a coming lesson counts at once, both halves of a double are one, and an absence is said', async ({
  app,
  office,
}) => {
  await office.load({
    entries: [
      entry('ahead', 'asha-3-6', '2027-01-13', '', 'Bring a recorder'),
      ...[1, 2].map((period) => ({
        ...entry(
          `half-${period}`,
          `asha-5-${period}`,
          '2027-01-08',
          'Essays',
          'Write a page',
          '2027-01-14',
        ),
        subject: 'English',
      })),
    ],
    attendance: [{ studentId: 'asha', date: '2027-01-08', status: 'absent' }],
  });
  await app.signIn('/homework');
  await expect(app.text('Asha • 5 to do')).toBeVisible();
  await expect(app.role('group', 'Wednesday 13 January')).toContainText('MusicBring a recorder');
  await expect(app.button(/Write a page/)).toHaveText([/Set while away/]);
});

test('past work is pointed out as not ticked only once the family ticks, and stays put when ticked', async ({
  app,
  office,
}) => {
  await office.load({
    entries: [entry('old', 'asha-1-2', '2027-01-04', 'Verse', 'Learn the poem', '2027-01-06')],
  });
  await app.signIn('/homework');
  await expect(app.button(/^Earlier/i)).toBeVisible();
  await expect(app.role('group', 'Not ticked')).toHaveCount(0);
  await app.role('checkbox', EXERCISE).click();
  const poem = app.role('group', 'Not ticked').getByRole('checkbox');
  await poem.click();
  await expect(poem).toBeChecked();
});

test('a test is flagged on the Dashboard, its page and the grid, and opens the topics since the last', async ({
  app,
  office,
}) => {
  await office.load({
    entries: [
      entry('romans', 'asha-1-4', '2026-11-30', 'The Romans'),
      { ...entry('last', 'asha-2-4', '2026-12-01', 'Roman Britain'), test: true },
      entry('vikings', 'asha-1-4', '2027-01-04', 'The Vikings'),
      { ...entry('maps', 'asha-1-4', TODAY, 'Invaders'), test: true },
    ],
  });
  await app.signIn();
  await expect(app.role('listitem').nth(3)).toHaveText(/History.*Test/);
  await app.tab('Timetable');
  await app.role('radio', 'Week').click();
  await expect(app.role('cell', /test$/)).toHaveText('HistoryTest');
  await app.tab('Diary');
  await expect(app.period(4)).toHaveText(/Test.*Invaders.*Topics for this test/);
  await app.button(/^Homework/).click();
  await app.role('group', 'Coming tests').getByRole('button').click();
  await expect(app.text('1 topic since the test on Tue 1 Dec')).toBeVisible();
  await expect(app.button(/^History/)).toHaveText([/The Vikings/]);
});

for (const [list, arrive] of [
  ['/homework', async () => {}],
  ['/search', (app) => app.role('searchbox').fill('sheet maths')],
]) {
  test(`Back from a page returns to the same place in ${list}`, async ({ app, office }) => {
    await office.load({
      entries: Array.from({ length: 40 }, (_, i) =>
        entry(`w${i}`, 'asha-1-1', '2027-01-04', 'Drill', `Sheet ${i}.`, addDays(TODAY, i + 5)),
      ),
    });
    await app.signIn(list);
    await app.downloaded();
    await arrive(app);
    const row = app.button(/Sheet 20\./);
    await app.scrollTo(row);
    const before = await row.boundingBox();
    await row.click();
    await expect(app.date).toContainText('Monday 4 January');
    await app.button('Back').click();
    await expect.poll(() => row.boundingBox()).toEqual(before);
  });
}

test('twins tick their own homework in the list for everyone', async ({ app, office }) => {
  const ben = mapleSchool().students[1];
  await office.load({
    students: [{ ...ben, className: '8', section: 'A', validFrom: '2026-09-01' }],
  });
  await app.signIn();
  await app.openSwitcher();
  await app.button("Everyone's homework").click();
  await expect(app.text('Everyone • 7 to do')).toBeVisible();
  await app.role('checkbox', `Ben, ${EXERCISE}`).click();
  await expect(app.role('checkbox', `Ben, ${EXERCISE}`)).toBeChecked();
  await expect(app.role('checkbox', `Asha, ${EXERCISE}`)).not.toBeChecked();

  await app.button(/Find five sh words/).click();
  await app.expectStudent('Cara');
  await expect(app.period(2)).toContainText('The sh sound');
  await app.button('Back').click();
  await expect(app.text('Everyone • 6 to do')).toBeVisible();
});
