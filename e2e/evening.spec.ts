import { entry } from './support/school';
import { expect, test } from './support/test';

const TUESDAY = '2027-01-12';
const EXERCISE = 'Mathematics: Exercise 4.2';

test.describe('on Monday at 19:00', () => {
  test.use({ now: '2027-01-11T18:00:00Z' });
  test.beforeEach(({ office }) =>
    office.load({
      entries: [{ ...entry('quiz', 'asha-2-4', TUESDAY, 'Old maps'), test: true }],
      changes: [
        { slotId: 'asha-2-1', date: TUESDAY, room: '7' },
        { slotId: 'asha-2-6', date: TUESDAY, cancelled: true },
      ],
    }),
  );

  test("the Dashboard has tomorrow's lessons, changes and work, and a line for each sibling", async ({
    app,
  }) => {
    await app.signIn();
    await expect(app.button(/^Tomorrow/i)).toHaveText('Tomorrow • Tue 12 Janends 13:15');
    await expect(app.text('Ends 13:15, usually 14:00')).toBeVisible();
    await expect(app.role('listitem')).toHaveText([
      /MathematicsRoom 7.*Exercise 4\.2/,
      /English/,
      /Science/,
      /History.Test/,
      /Geography/,
      /MusicCancelled/,
    ]);
    await expect(app.role('group', 'Siblings').getByRole('button')).toHaveText([
      /BenTomorrow 08:30–11:501 left/,
      /CaraTomorrow 08:30–11:05Nothing due/,
    ]);
    await app.role('checkbox', EXERCISE).click();
    await expect(app.button(/^Homework due/)).toHaveText('Homework due1None by tomorrow');
  });

  test('Everyone has a card for each child, then the later days, and its counts follow a tick everywhere', async ({
    app,
  }) => {
    await app.signIn();
    await app.button(/^Ben/).click();
    const asha = app.role('group', 'Asha');
    await expect(asha).toHaveText(
      /08:30–13:15 • History test1 left.*Music: cancelled.*Exercise 4\.2/s,
    );
    await expect(asha.getByRole('listitem')).toHaveCount(6);
    await expect(app.role('group', /January$/)).toHaveText([
      /^Tomorrow/,
      /^Wednesday 13 January.*five sh words/,
      /^Friday 15 January.*river delta/,
    ]);

    await expect(app.text('Everyone • 4 to do')).toBeVisible();
    await app.role('checkbox', 'Ben, Numbers: Shade the shapes').click();
    await expect(app.role('group', 'Ben')).toContainText('All done');
    await expect(app.text('Everyone • 3 to do')).toBeVisible();
    await app.tab('Dashboard');
    await expect(app.button(/^Ben/)).toContainText('All done');
    await expect(await app.openSwitcher()).toHaveText(
      /Asha.*1 due by tomorrow.*Ben.*Nothing due by tomorrow/,
    );
  });
});

test.describe('on Sunday', () => {
  test.use({ now: '2027-01-10T17:00:00Z' });

  test("the Dashboard shows Monday's lessons and the work due then", async ({ app }) => {
    await app.signIn();
    await expect(app.text('Tomorrow • Mon 11 Jan')).toBeVisible();
    await expect(app.role('listitem').nth(2)).toContainText('Label the diagram of the eye');
    await expect(app.button(/^Homework due/)).toHaveText('Homework due31 by tomorrow');
  });
});

test.describe('on a holiday', () => {
  test.use({ now: '2027-01-26T09:00:00Z' });

  test('the Dashboard names it, above the next school day', async ({ app }) => {
    await app.signIn();
    await expect(app.text('Holiday today: Founders Day')).toBeVisible();
    await expect(app.text('Tomorrow • Wed 27 Jan')).toBeVisible();
  });
});
