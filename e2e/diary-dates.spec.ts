import { entry, mapleSchool } from './support/school';
import { expect, test } from './support/test';

test('a swipe follows the finger, with the next page ready, and turns one day', async ({
  app,
  office,
  page,
}) => {
  await office.load({ entries: [entry('tuesday', 'asha-2-1', '2027-01-12', 'Graphs')] });
  await app.signIn('/diary');
  await expect(page.getByText('Graphs')).toBeAttached();

  await app.drag([340, 620], [60, 620], async () => {
    await expect(page.getByText('Graphs')).toBeInViewport();
    await expect(page.getByText('Linear equations')).not.toBeInViewport({ ratio: 1 });
  });
  await expect(app.date).toContainText('Tuesday 12 January');
  await expect(app.period(1)).toBeInViewport({ ratio: 1 });

  for (const day of ['Monday 11 January', 'Sunday 10 January']) {
    await app.drag([60, 620], [340, 620]);
    await expect(app.date).toContainText(day);
    await expect(app.role('heading', /Mathematics|No school/)).toBeInViewport({ ratio: 1 });
  }
});

test('arrows, the week strip and Today move through the days', async ({ app, page }) => {
  await app.signIn('/diary');
  await expect(app.date).toHaveText(/Monday 11 January.*Today • 4 of 6 written up/);
  await expect(app.button('Today')).toHaveCount(0);
  await app.button('Previous day').click();
  await expect(app.role('heading', 'No school')).toBeInViewport();
  await app.button('Next school day: Mon 11 Jan').click();
  await app.button('Friday 15 January, 1 to do').click();
  await expect(page).toHaveURL(/\/diary\/2027-01-15$/);
  await expect(app.period(5)).toContainText('Model of a river delta');
  await app.button('Today').click();
  await expect(app.text('Linear equations')).toBeInViewport();
});

test('the picker reaches both ends of the year and no further', async ({ app }) => {
  await app.signIn('/diary');
  await app.date.click();
  for (let month = 0; month < 4; month++) await app.button('Previous month').click();
  await expect(app.button('Previous month')).toBeDisabled();
  await app.button('Tuesday 1 September 2026').click();
  await expect(app.button('Previous day')).toBeDisabled();
  await expect(app.button(/^Monday 31 August/)).toBeDisabled();
  await app.drag([60, 620], [340, 620]);
  await expect(app.date).toContainText('Tuesday 1 September');

  await app.open('/diary/2027-06-30');
  await expect(app.button('Next day')).toBeDisabled();
  await app.drag([340, 620], [60, 620]);
  await expect(app.date).toContainText('Wednesday 30 June');
  await expect(app.period(1)).toBeInViewport({ ratio: 1 });
  await app.date.click();
  await expect(app.button('Next month')).toBeDisabled();
});

test('the week of 1 January starts on 28 December and has both years', async ({ app, office }) => {
  await office.load({
    entries: [
      entry('old', 'asha-1-1', '2026-12-28', 'Last year', 'Revise', '2026-12-30'),
      entry('new', 'asha-5-1', '2027-01-01', 'This year'),
    ],
  });
  await app.signIn('/diary/2027-01-01');
  await expect(app.period(1)).toContainText('This year');
  await expect(app.button('Wednesday 30 December')).toBeVisible();
  await app.role('group', 'Week').getByRole('button').first().click();
  await expect(app.date).toContainText('Monday 28 December');
  await expect(app.period(1)).toContainText('Last year');
});

test("now moves on at the bell and today at the school's midnight, but a chosen date stays", async ({
  app,
  page,
}) => {
  await app.signIn('/diary');
  await expect(app.period(3)).toContainText('Now');
  await page.clock.fastForward('00:35:00');
  await expect(app.period(4)).toContainText('Now');

  await app.tab('Dashboard');
  await page.clock.fastForward('13:00:00');
  await expect(app.text(/^Today • Tue 12 Jan$/)).toBeVisible();
  await app.tab('Diary');
  await expect(app.date).toContainText('Tuesday 12 January');
  await expect(app.period(1)).toBeInViewport({ ratio: 1 });

  await app.button('Previous day').click();
  await page.clock.setSystemTime(new Date('2027-01-14T09:00:00Z'));
  await app.resume();
  await expect(app.date).toHaveText(/Monday 11 January.*3 days ago/);
});

test.describe('in the summer', () => {
  test.use({ now: '2027-08-20T09:00:00Z' });

  test('the diary opens on the last day and says why, until the new year arrives', async ({
    app,
    office,
    page,
  }) => {
    await app.signIn('/diary');
    await expect(app.date).toContainText('Wednesday 30 June');
    await expect(app.text('The school year ended on Wednesday 30 June 2027.')).toBeVisible();
    await app.downloaded();

    await office.load({
      school: {
        ...mapleSchool().school,
        academicYearStart: '2027-08-16',
        academicYearEnd: '2028-06-30',
      },
      entries: [
        entry('fresh', 'asha-5-1', '2027-08-20', 'A fresh start', 'Cover your books', '2027-08-23'),
      ],
    });
    await expect(app.text('A fresh start')).toBeInViewport();
    await app.tab('Dashboard');
    await expect(app.button(/^Homework due/)).toHaveText('Homework due11 for Monday');
    await expect(app.button(/^Attendance/)).toContainText('No attendance yet');
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
      .not.toContain('2027-01');
  });
});
