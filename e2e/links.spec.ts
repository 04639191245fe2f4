import { entry, TODAY } from './support/school';
import { expect, test } from './support/test';

test('each path opens its screen for the student it names', async ({ app, page }) => {
  await app.signIn();
  const titles = {
    '/diary': 'Diary',
    '/homework': 'Homework',
    '/search': 'Search',
    '/timetable': 'Timetable',
    '/attendance': 'Attendance',
    '/more': 'More',
    '/more/subjects': 'My subjects',
    '/more/remarks': 'Remarks',
    '/more/requests': 'Remarks',
    '/more/requests/new': 'Request Remark',
  };
  for (const [index, [path, title]] of Object.entries(titles).entries()) {
    const name = index % 2 ? 'Ben' : 'Cara';
    await app.open(`${path}?student=${name.toLowerCase()}`);
    await expect(app.role('heading', title, { level: 1 })).toBeVisible();
    await app.expectStudent(name);
    await expect(page).toHaveURL(app.url + path);
  }
});

test('a link to an entry scrolls to it', async ({ app, office }) => {
  const filler = [1, 2, 3, 4, 5].map((period) =>
    entry(`f${period}`, `asha-1-${period}`, TODAY, 'One\nTwo\nThree\nFour'),
  );
  await office.load({
    entries: [...filler, entry('last', 'asha-1-6', TODAY, 'Far down the page')],
  });
  await app.signIn('/diary/2027-01-11?entry=last');
  await expect(app.text('Far down the page')).toBeInViewport();
  await expect(app.role('alert')).toHaveCount(0);
});

test('a bad link lands on a sensible screen with a message', async ({ app }) => {
  await app.signIn();
  const landings = [
    ['/diary/2027-02-30', 'Diary', "That link's date isn't valid."],
    ['/diary/2031-01-01', 'Diary', 'That date is outside the school year.'],
    ['/diary/2027-01-11?entry=nope', 'Diary', 'That entry is no longer in the diary.'],
    ['/more/remarks/nope', 'Remarks', 'That remark is no longer there.'],
    ['/more/requests/nope', 'Remarks', 'That request is no longer there.'],
    ['/attendance?student=nope', 'Attendance', 'Access denied'],
    ['/no/such/page', 'Good morning', "That link doesn't lead to a page."],
  ];
  for (const [path, title, message] of landings) {
    await app.open(path);
    await expect(app.role('alert')).toHaveText(message);
    await expect(app.role('heading', title, { level: 1 })).toBeVisible();
  }
});

test('each card of the Dashboard opens its screen, and the browser goes back', async ({
  app,
  page,
}) => {
  await app.signIn();
  for (const [card, title] of [
    [/^Homework due/, 'Homework'],
    [/^Attendance/, 'Attendance'],
    [/^Today/i, 'Timetable'],
    [/^Latest remark/i, 'Remarks'],
  ]) {
    await app.button(card).click();
    await expect(app.role('heading', title, { level: 1 })).toBeVisible();
    await app.tab('Dashboard');
    await expect(app.text('Asha Rao')).toBeVisible();
  }
});
