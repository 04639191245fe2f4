import { entry, mapleSchool, TODAY } from './support/school';
import { expect, test } from './support/test';

const EXERCISE = 'Mathematics: Exercise 4.2';

test('a tick in the list shows at once in the diary, the Dashboard and the switcher, and lasts', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(app.button(/^Homework due/)).toHaveText('Homework due32 by tomorrow');
  await app.button(/^Homework due/).click();
  await expect(app.role('group')).toHaveText([
    /^Today.*diagram/,
    /^Tomorrow.*Exercise/,
    /^Friday 15 January.*river delta.*set Tue 1 Dec/,
  ]);
  await app.role('checkbox', EXERCISE).click();
  await expect(app.text('2 to do')).toBeVisible();

  await app.button('Back').click();
  await expect(app.role('checkbox', EXERCISE)).toBeChecked();
  await app.tab('Dashboard');
  await expect(app.button(/^Homework due/)).toHaveText('Homework due21 by tomorrow');
  await app.openSwitcher();
  await expect(app.button(/^Asha Rao/)).toContainText(
    'Class 8-A • ends 14:001 due by tomorrow • 3 new remarks',
  );
  await page.reload();
  await expect(app.button(/^Homework due/)).toHaveText('Homework due21 by tomorrow');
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

test('"Due this day" lists the work, and an item opens the page where it was set', async ({
  app,
}) => {
  await app.signIn('/diary/2027-01-15');
  await app.button(/^Due this day: Geography/).click();
  await app.role('checkbox', 'Geography: Model of a river delta').click();
  await expect(app.text('1 of 1 done')).toBeVisible();
  await app.button(/set Tue 1 Dec/).click();
  await expect(app.date).toContainText('Tuesday 1 December');
  await expect(app.role('checkbox', 'Geography: Model of a river delta')).toBeChecked();
});

test('twins tick their own homework in the list for everyone', async ({ app, office }) => {
  const ben = mapleSchool().students[1];
  await office.load({
    students: [{ ...ben, className: '8', section: 'A', validFrom: '2026-09-01' }],
  });
  await app.signIn();
  await app.openSwitcher();
  await app.button("Everyone's homework").click();
  await expect(app.text('7 to do')).toBeVisible();
  await app.role('checkbox', `Ben, ${EXERCISE}`).click();
  await expect(app.role('checkbox', `Ben, ${EXERCISE}`)).toBeChecked();
  await expect(app.role('checkbox', `Asha, ${EXERCISE}`)).not.toBeChecked();

  await app.button(/Find five sh words/).click();
  await expect(app.button(/^Switch student/)).toContainText('Cara');
  await expect(app.period(2)).toContainText('The sh sound');
});

test.describe('on Sunday', () => {
  test.use({ now: '2027-01-10T17:00:00Z' });

  test("the Dashboard shows Monday's slots and the work due then", async ({ app }) => {
    await app.signIn();
    await expect(app.text('Next school day • Mon 11 Jan')).toBeVisible();
    await expect(app.role('listitem')).toHaveCount(6);
    // Monday's own homework is not set yet.
    await expect(app.button(/^Homework due/)).toHaveText('Homework due21 by tomorrow');
  });
});
