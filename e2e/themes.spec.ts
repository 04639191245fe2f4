import { GROUNDS } from './support/app';
import { expect, test } from './support/test';

test('System follows the phone live', async ({ app, page }) => {
  await app.signIn();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await app.expectTheme(colorScheme);
  }
});

test('with the phone dark and the app Light, the picker and a dialog are light', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.signIn('/more/requests/new');
  await app.writeRequest();
  await app.more('Settings');
  await app.role('radio', 'Light').click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');

  await app.button('Sign out').click();
  await expect(app.role('heading', 'Sign out?')).toHaveCSS('color', 'rgb(6, 27, 51)');
  await app.button('Cancel').click();
  await app.tab('Diary');
  await app.date.click();
  await expect(app.button('Tuesday 12 January 2027').locator('div')).toHaveCSS(
    'color',
    'rgb(6, 27, 51)',
  );
});

test('with the app Dark and the phone light, a restart draws nothing light', async ({
  app,
  page,
}) => {
  await app.signIn('/more/settings');
  await app.role('radio', 'Dark').click();
  await page.addInitScript(() => {
    window.grounds = new Set();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('html, body *'))
        window.grounds.add(getComputedStyle(element).backgroundColor);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await app.open('/diary');
  await expect(app.period(1)).toBeVisible();
  const grounds = await page.evaluate(() => [...window.grounds]);
  expect(grounds).toContain(GROUNDS.dark);
  expect(grounds.filter((color) => /^rgb\(2[45]\d, 2[345]\d/.test(color))).toEqual([]);
});

test("a theme change keeps the user's place", async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await app.signIn('/diary/2027-01-13');
  await app.period(6).scrollIntoViewIfNeeded();
  await app.more('Settings');
  await app.role('radio', 'Dark').click();
  await app.tab('Diary');
  await app.expectTheme('dark');
  await expect(app.date).toContainText('Wednesday 13 Jan');
  await expect(app.period(6)).toBeInViewport();
});

test('a theme change reaches the charts of a screen that was open behind Settings', async ({
  app,
}) => {
  await app.signIn('/attendance');
  const axisLabel = app.role('img', /^Attendance by month/).getByText('100%');
  await expect(axisLabel).toHaveCSS('color', 'rgb(91, 99, 113)');
  await app.more('Settings');
  await app.role('radio', 'Dark').click();
  await app.tab('Attendance');
  await expect(axisLabel).toHaveCSS('color', 'rgb(159, 173, 191)');
});
