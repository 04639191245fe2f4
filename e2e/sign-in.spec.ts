import { mapleSchool, PARENT, PASSWORD } from './support/school';
import { expect, test } from './support/test';

test('each refusal has its own message', async ({ app, office }) => {
  await app.open('/');
  await app.button('Sign in').click();
  await expect(app.role('alert')).toHaveText(['Enter your email.', 'Enter your password.']);
  await app.submitSignIn(PARENT, 'not-the-password');
  await expect(app.role('alert')).toHaveText('Wrong password or email.');
  await app.submitSignIn('disabled@maple.example');
  await expect(app.role('alert')).toHaveText(/This account is disabled/);

  await app.cutOffApi();
  await app.submitSignIn(PARENT);
  await expect(app.role('alert')).toHaveText(/Can't reach the school's server/);
  await app.restoreApi();

  await office.load({ school: { ...mapleSchool().school, active: false } });
  await app.submitSignIn(PARENT);
  await expect(app.role('heading', 'Your school is inactive')).toBeVisible();
});

test('email ignores case and outer spaces, and a student has no switcher', async ({ app }) => {
  await app.signIn('/', '  ASHA@Maple.example ');
  await expect(app.text('Asha Rao')).toBeVisible();
  await expect(app.button(/^Switch/)).toHaveCount(0);
  await app.tab('Diary');
  await expect(app.period(1)).toBeVisible();
  await expect(app.button(/^Switch/)).toHaveCount(0);
});

test('an account with no student can only sign out', async ({ app }) => {
  await app.open('/');
  await app.submitSignIn('unlinked@maple.example');
  await expect(app.text('Your account is not linked to an enrolled school')).toBeVisible();
  await app.button('Sign out').click();
  await expect(app.button('Sign in')).toBeVisible();
});

test('a school Google account signs in, and closing the window first is no error', async ({
  app,
}) => {
  await app.open('/');
  await (await app.openGoogle()).close();
  await expect(app.button('Sign in')).toBeEnabled();
  await expect(app.role('alert')).toHaveCount(0);

  await (await app.openGoogle()).getByRole('button', { name: PARENT }).click();
  await expect(app.text('Asha Rao')).toBeVisible();
});

test('a 401 returns to Sign-in, erases the records, and keeps the draft until another account signs in', async ({
  app,
  office,
}) => {
  await app.signIn('/more/requests/new');
  await app.writeRequest('Half a thought');
  await app.downloaded();
  const expire = async () => {
    await office.fault({ route: 'GET /me', status: 401 });
    await app.resume();
    await expect(app.role('alert')).toHaveText('Your session has ended. Sign in again.');
    await office.fault();
  };
  await expire();
  await expect.poll(() => app.storage()).not.toMatch(/Rao|Linear|access-token/);
  await app.signIn('/more/requests/new');
  await expect(app.role('textbox', 'Message')).toHaveValue('Half a thought');

  await expire();
  expect(await app.storage()).toContain('Half a thought');
  await app.signIn('/more/requests/new', 'asha@maple.example');
  await expect(app.role('textbox', 'Message')).toHaveValue('');
  expect(await app.storage()).not.toContain('Half a thought');
});

test('an account disabled while signed in loses everything at once', async ({ app, office }) => {
  await app.signIn('/more/requests/new');
  await app.writeRequest('Half a thought');
  await app.downloaded();
  await office.load({ accounts: [{ ...mapleSchool().accounts[0], disabled: true }] });
  await expect(app.role('alert')).toHaveText(/This account is disabled/);
  await expect.poll(() => app.storage()).not.toMatch(/Rao|Linear|Half a thought|access-token/);
});

test("signing out offline leaves the next person nothing, and keeps the theme and each account's toggles and ticks", async ({
  app,
  context,
  page,
}) => {
  await app.signIn('/diary');
  await app.role('checkbox', 'Mathematics: Exercise 4.2').click();
  await app.downloaded();
  await app.more('Request Remark');
  await app.writeRequest('A private worry');
  await app.more('Settings');
  await app.role('radio', 'Dark').click();
  await app.role('switch', 'New homework').click();

  await context.setOffline(true);
  await app.button('Sign out').click();
  await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.button('Sign in')).toBeVisible();
  await expect
    .poll(() => app.storage())
    .not.toMatch(/Rao|Exercise|Mathematics|private|@|access-token|cache/);
  expect(await page.content()).not.toContain('Asha');

  await context.setOffline(false);
  await app.submitSignIn(PARENT);
  await expect(app.role('tab', 'Dashboard')).toHaveAttribute('aria-selected', 'true');
  await app.expectTheme('dark');
  await app.tab('Diary');
  await expect(app.role('checkbox', 'Mathematics: Exercise 4.2')).toBeChecked();
  await app.more('Settings');
  await expect(app.role('switch', 'New homework')).not.toBeChecked();

  await app.signOut();
  await app.signIn('/more/settings', 'asha@maple.example');
  await expect(app.role('switch', 'New homework')).toBeChecked();
});

test('a sign-out with no signal keeps no token, and is revoked at the next connection', async ({
  app,
  page,
}) => {
  await app.signIn();
  const token = JSON.parse(await app.storage())['access-token'];
  const headers = { authorization: `Bearer ${token}` };
  const status = async () => (await fetch(`${app.url}/me`, { headers })).status;
  await app.cutOffApi();
  await app.signOut();
  await expect.poll(() => app.storage()).toMatch(/tokenHashes\W+[0-9a-f]{64}/);
  await page.reload();
  await expect(app.button('Sign in')).toBeVisible();
  expect(await app.storage()).not.toContain(token);
  expect(await status()).toBe(200);

  await app.restoreApi();
  await app.resume();
  await expect.poll(status).toBe(401);
});

test('the password changes in Settings, and a wrong current one keeps the session', async ({
  app,
  page,
}) => {
  const type = (label, text) => page.getByLabel(label, { exact: true }).fill(text);
  await app.signIn('/more/settings');
  await app.button('Change password').click();
  await type('New password', 'short');
  await app.button('Save password').click();
  await expect(app.role('alert')).toHaveText([/current password/, /8 characters/, /differ/]);

  await type('Current password', 'a wrong guess');
  await type('New password', 'only we know this');
  await type('New password again', 'only we know this');
  await app.button('Save password').click();
  await expect(app.role('alert')).toHaveText('That is not your current password.');
  await type('Current password', PASSWORD);
  await app.button('Save password').click();
  await expect(app.role('alert')).toHaveText('Password changed');

  await app.signOut();
  await app.submitSignIn(PARENT);
  await expect(app.role('alert')).toHaveText('Wrong password or email.');
  await app.signIn('/', PARENT, 'only we know this');
});
