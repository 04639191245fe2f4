import { expect, test } from './support/test';

const GREEN = 'rgb(22, 101, 52)';
const RED = 'rgb(180, 35, 24)';

test('acceptance 1: a Google account from another domain is told to use the school account', async ({
  app,
  page,
}) => {
  const reads = [];
  page.on('request', (request) => reads.push(new URL(request.url()).pathname));
  await app.open('/');
  await (await app.openGoogle()).getByRole('button', { name: 'Personal account' }).click();

  await expect(app.role('alert')).toHaveText('Use your school account');
  expect(reads.filter((path) => /^\/(me|students)/.test(path))).toEqual([]);
  expect(await app.storage()).not.toMatch(/access-token|Rao/);
});

test('acceptance 2: the Switch chip shows the second child everywhere, with no new sign-in', async ({
  app,
}) => {
  await app.signIn();
  await expect(app.text('Asha Rao')).toBeVisible();
  await app.switchTo('Ben Rao');

  await expect(app.text('Ben Rao')).toBeVisible();
  await expect(app.role('listitem')).toContainText(['Numbers', 'Reading', 'Nature', 'Drama']);
  await app.tab('Diary');
  await expect(app.period(1)).toContainText('Halves and quarters');
  await app.tab('Attendance');
  await expect(app.text('70.0%')).toBeVisible();
});

test('acceptance 3: a Monday with 6 slots and 4 entries has 6 groups, 2 with "No entry yet"', async ({
  app,
}) => {
  await app.signIn('/diary/2027-01-11');
  await expect(app.role('group', /^Period/)).toHaveText([
    /P1.*08:30\s09:15.*Mathematics.*Mx Abel.*Linear equations.*Exercise 4\.2.*due tomorrow/s,
    /P2.*English.*Active and passive voice/s,
    /P3.*Science.*Now.*Friction/s,
    /P4.*History.*Next.*Old maps/s,
    /P5.*Geography.*No entry yet/s,
    /P6.*Music.*No entry yet/s,
  ]);
  await expect(app.text('No entry yet')).toHaveCount(2);
});

test('acceptance 4: 18 present, 1 late, 1 absent and 2 excused is 95.0%, threshold met', async ({
  app,
}) => {
  await app.signIn('/attendance');
  await expect(app.text('95.0%')).toHaveCSS('color', GREEN);
  await expect(app.text('Threshold met')).toHaveCSS('color', GREEN);
  await expect(app.role('img', 'Days: 18 present, 1 absent, 1 late')).toBeVisible();
});

test('acceptance 5: 14 present and 6 absent is 70.0%, below threshold', async ({ app }) => {
  await app.signIn('/attendance?student=ben');
  await expect(app.text('70.0%')).toHaveCSS('color', RED);
  await expect(app.text('Below threshold')).toHaveCSS('color', RED);
});

test('acceptance 6: the Discipline chip lists only the discipline remark', async ({ app }) => {
  await app.signIn('/more/remarks');
  await expect(app.button(/Unread/)).toHaveCount(3);
  await app.role('radio', 'Discipline').click();
  await expect(app.button(/Unread/)).toHaveText([
    /Discipline.*Talked during the test\..*Mx Abel • Thu 10 Dec/,
  ]);
});

test('acceptance 7: a 5-character message is refused and a 20-character one opens a request', async ({
  app,
  office,
}) => {
  await app.signIn('/more/requests/new');
  await app.writeRequest('Hello');
  await app.button('Submit').click();
  await expect(app.role('alert')).toHaveText('Write at least 10 characters.');
  expect(await office.requests()).toEqual([]);

  await app.role('textbox', 'Message').fill('Twenty characters ok');
  await app.button('Submit').click();
  await expect(app.text('Request sent')).toBeVisible();
  await expect(app.role('tab', 'My requests')).toHaveAttribute('aria-selected', 'true');
  await expect(app.button(/^Extra practice/)).toHaveText(/Open.*To Mx Abel/);
  expect(await office.requests()).toMatchObject([{ status: 'open', teacherId: 'Mathematics' }]);
});

test('acceptance 8: a staff reply arrives as a notification, and the request reads answered', async ({
  app,
  office,
}) => {
  await app.signIn('/more/requests/new');
  await app.sendRequest();
  await app.tab('Dashboard');
  await office.reply((await office.requests())[0].id, 'Try page 84.');

  await app.button(/^New reply about Asha/).click();
  await expect(app.text('Try page 84.')).toBeVisible();
  await expect(app.text('Answered')).toBeVisible();
});

test('acceptance 9: in airplane mode the cached day shows with the bar, and Submit is disabled', async ({
  app,
  context,
}) => {
  await app.signIn();
  await app.downloaded();
  await context.setOffline(true);

  await app.tab('Diary');
  await expect(app.period(1)).toContainText('Linear equations');
  await expect(app.offlineBar).toHaveText(/^Offline – last updated at 10:3\d$/);
  await app.more('Request Remark');
  await expect(app.button('Submit')).toBeDisabled();
});

test('acceptance 10: Dark, chosen in Settings, stays after a restart', async ({ app, page }) => {
  await app.signIn('/more/settings');
  await expect(app.role('radio', 'System')).toBeChecked();
  await app.expectTheme('light');
  await app.role('radio', 'Dark').click();
  await page.reload();
  await expect(app.role('radio', 'Dark')).toBeChecked();
  await app.expectTheme('dark');
});

test('acceptance 11: Week shows days by periods with the current slot highlighted', async ({
  app,
}) => {
  await app.signIn('/timetable');
  await app.role('radio', 'Week').click();
  await expect(app.role('rowheader')).toHaveText([
    'Mon11',
    'Tue12',
    'Wed13',
    'Thu14',
    'Fri15',
    'Sat16',
  ]);
  await expect(app.role('main').getByText(/^P\d$/)).toHaveText([
    'P1',
    'P2',
    'P3',
    'P4',
    'P5',
    'P6',
  ]);
  await expect(app.role('cell')).toHaveCount(30);
  const current = app.role('cell', /, now$/);
  await expect(current).toHaveText('ScienceNow');
  await expect(current).toHaveCSS('background-color', 'rgb(6, 27, 51)');
});
