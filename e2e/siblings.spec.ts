import { links, onlyLinkedTo } from './support/school';
import { expect, test } from './support/test';

test('the sheet closes by Escape, the scrim, a drag, its button and Back', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.tab('Timetable');
  const closers = [
    () => page.keyboard.press('Escape'),
    () => page.touchscreen.tap(195, 100),
    () => app.button('Close').click(),
    async () => {
      const { y } = await app.role('heading', 'Switch student').boundingBox();
      await app.drag([195, y], [195, y + 200]);
    },
    () => page.goBack(),
  ];
  for (const close of closers) {
    const sheet = await app.openSwitcher();
    await expect(sheet).toHaveAttribute('aria-modal', 'true');
    await close();
    await expect(sheet).toBeHidden();
  }
});

test('eight children scroll, and those who share a name can be told apart', async ({
  app,
  office,
}) => {
  const students = ['Lee', 'Roy', 'Das', 'Kim', 'Zed'].map((last) => ({
    id: last,
    name: `Sam ${last}`,
    className: '2',
    section: 'A',
  }));
  await office.load({ students, links: links('parent', ...students.map(({ id }) => id)) });
  await app.signIn('/diary');
  await app.openSwitcher();
  await expect(app.button("Everyone's homework")).toBeInViewport({ ratio: 1 });
  await app.button(/^Sam Zed/).click();
  await expect(app.button(/^Switch student/)).toContainText('SZ');
  await expect(app.text('Sam Z. • 2-A')).toBeVisible();
});

test('a switch keeps the tab and the date, and outlasts a restart', async ({ app, page }) => {
  await app.signIn('/diary/2027-01-13');
  await app.switchTo('Cara Rao');
  await expect(app.date).toContainText('Wednesday 13 Jan');
  await expect(app.period(1)).toContainText('Counting');
  await page.reload();
  await expect(app.period(1)).toContainText('Counting');
});

test("a switch leaves the other child's remark for this child's own empty list", async ({
  app,
}) => {
  await app.signIn('/more/remarks/academic');
  await expect(app.text('Explained her method clearly.')).toBeVisible();
  await app.switchTo('Ben Rao');
  await expect(app.text('No remarks yet')).toBeVisible();
  await expect(app.role('alert')).toHaveCount(0);
});

test("an answer that is 3 s late never shows under the next child's name", async ({
  app,
  office,
  page,
}) => {
  await office.fault({ route: 'GET /students/:id/diary', studentId: 'asha', delayMs: 3000 });
  const late = page.waitForResponse(/asha\/diary\?month=2027-01/);
  await app.signIn('/diary');
  await expect(app.period(1)).toContainText('Not downloaded yet');
  await app.switchTo('Ben Rao');
  await late;
  await expect.poll(() => app.storage()).toContain('Linear equations');
  await expect(app.period(1)).toContainText('Halves and quarters');
  await expect(page.getByText('Linear equations')).toHaveCount(0);
});

test('a draft belongs to the child it was started for', async ({ app }) => {
  await app.signIn('/more/requests/new');
  await app.writeRequest('About Asha');
  await app.switchTo('Ben Rao');
  await expect(app.role('textbox', 'Message')).toHaveValue('');
  await app.switchTo('Asha Rao');
  await expect(app.role('textbox', 'Message')).toHaveValue('About Asha');
});

test('when the first student is denied: one message, their cache erased, the second shown, no loop', async ({
  app,
  office,
  page,
}) => {
  await app.signIn();
  await app.downloaded();
  await office.fault({ route: '*', studentId: 'asha', status: 403 });
  await app.button('Refresh').click();
  await expect(app.role('alert')).toHaveText(/^Access denied.*Asha/);
  await expect(app.text('Ben Rao')).toBeVisible();
  await expect.poll(() => app.storage()).not.toMatch(/Linear equations|Asha/);

  const later = [];
  page.on('request', (request) => later.push(request.url()));
  await page.clock.fastForward('01:00');
  await app.tab('Diary');
  await expect.poll(() => later.join()).toContain('/ben/');
  expect(later.join()).not.toContain('/asha/');
  await expect(app.role('alert')).toHaveCount(0);
});

test('children come and go while signed in, down to the not-linked screen', async ({
  app,
  office,
}) => {
  await app.signIn();
  await app.switchTo('Cara Rao');
  await office.load(onlyLinkedTo('ben'));
  await expect(app.text('Ben Rao')).toBeVisible();
  await expect(app.button(/^Switch/)).toHaveCount(0);

  await office.load(onlyLinkedTo());
  await expect(app.text('Your account is not linked to an enrolled school')).toBeVisible();
  await expect.poll(() => app.storage()).not.toMatch(/Rao|cache/);

  await office.load(onlyLinkedTo('cara'));
  await expect(app.role('listitem')).toContainText(['Counting', 'Phonics', 'Painting']);
});

test('a saved student who was unlinked while the app was closed gives way to the first', async ({
  app,
  office,
  page,
}) => {
  await app.signIn();
  await app.switchTo('Cara Rao');
  await page.goto('about:blank');
  await office.load(onlyLinkedTo('asha', 'ben'));
  await app.open('/');
  await expect(app.text('Asha Rao')).toBeVisible();
});

test('a child whose refresh failed is marked wherever siblings share a screen', async ({
  app,
  office,
}) => {
  const mark = /Couldn.t refresh – last updated at 10:3\d/;
  await app.signIn();
  await app.downloaded();
  await office.fault({ route: '*', studentId: 'ben', status: 500 });
  await app.button('Refresh').click();
  for (const [open, rowOf] of [
    [async () => {}, (name) => app.button(new RegExp(`^${name}`))],
    [() => app.openSwitcher(), (name) => app.button(new RegExp(`^${name} Rao`))],
    [() => app.button("Everyone's homework").click(), (name) => app.role('group', name)],
  ]) {
    await open();
    await expect(rowOf('Ben')).toContainText(mark);
    await expect(rowOf('Cara')).not.toContainText(mark);
  }
});
