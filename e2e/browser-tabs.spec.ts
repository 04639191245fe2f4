import { App } from './support/app';
import { expect, test } from './support/test';

const OWN_WORK = 'Mathematics: Exercise 4.2';
const BENS_WORK = 'Numbers: Shade the shapes';

test("two tabs keep each other's ticks and drafts, and sign out together", async ({
  app,
  context,
}) => {
  await app.signIn('/diary');
  await app.downloaded();
  const other = new App(await context.newPage(), app.url);
  await other.open('/diary?student=ben');
  await expect(other.role('checkbox', BENS_WORK)).toBeVisible();

  await app.role('checkbox', OWN_WORK).click();
  await other.role('checkbox', BENS_WORK).click();
  await app.more('Request Remark');
  await app.writeRequest('About Asha');
  await other.more('Request Remark');
  await other.writeRequest('About Ben');

  await other.open('/diary?student=asha');
  await expect(other.role('checkbox', OWN_WORK)).toBeChecked();
  await other.more('Request Remark');
  await expect(other.role('textbox', 'Message')).toHaveValue('About Asha');
  await app.button('Submit').click();
  await expect(other.role('textbox', 'Message')).toHaveValue('');

  await app.open('/diary?student=ben');
  await expect(app.role('checkbox', BENS_WORK)).toBeChecked();
  await app.more('Request Remark');
  await expect(app.role('textbox', 'Message')).toHaveValue('About Ben');

  await other.cutOffApi();
  await app.cutOffApi();
  await app.signOut();
  await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(other.button('Sign in')).toBeVisible();
});
