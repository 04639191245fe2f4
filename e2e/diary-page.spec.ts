import { entry, mapleSchool, slot, TODAY } from './support/school';
import { expect, test } from './support/test';

const ALL_YEAR = { validFrom: '2026-09-01' };

test('a holiday is a named banner with no slots, and its entry shows under Other', async ({
  app,
  office,
}) => {
  await office.load({ entries: [entry('parade', 'asha-2-6', '2027-01-26', 'Parade rehearsal')] });
  await app.signIn('/diary/2027-01-26');
  await expect(app.role('heading', 'Founders Day')).toBeVisible();
  await expect(app.role('group', 'Other')).toContainText('Parade rehearsal');
  await expect(app.role('group', /^Period/)).toHaveCount(0);
  await expect(app.text('No entry yet')).toHaveCount(0);
});

test('school text stays text, with links, line breaks and any script', async ({ app, office }) => {
  const long = `${'All work and no play. '.repeat(136)}The end.`;
  await office.load({
    entries: [
      {
        ...entry(
          'second',
          'asha-2-1',
          '2027-01-12',
          'Later: <b>bold</b>',
          'See https://example.org/a.',
        ),
        updatedAt: '2027-01-11T09:00:00Z',
      },
      {
        ...entry('first', 'asha-2-1', '2027-01-12', 'पहला\nالسطر الثاني', 'x<5 and y>2'),
        updatedAt: '2027-01-11T08:00:00Z',
      },
      { ...entry('long', 'asha-2-2', '2027-01-12', 'Copying', long), teacherId: 'Music' },
    ],
  });
  await app.signIn('/diary/2027-01-12');
  await expect(app.period(1)).toHaveText(
    /पहला\nالسطر الثاني.*Later: <b>bold<\/b>.*x<5 and y>2.*See https/s,
  );
  await expect(app.role('link')).toHaveAttribute('href', 'https://example.org/a');
  await expect(app.period(2)).toContainText('Mx Frey (substitute)');

  const isCut = () => app.text(long).evaluate((text) => text.scrollHeight > text.clientHeight + 2);
  expect(await isCut()).toBe(true);
  await app.button('Show more').click();
  expect(await isCut()).toBe(false);
});

test('school text can be selected, and an address that starts with www is a link', async ({
  app,
  office,
  page,
}) => {
  await office.load({ entries: [entry('site', 'asha-1-5', TODAY, 'See www.example.org/page.')] });
  await app.signIn('/diary');
  await expect(app.role('link', 'www.example.org/page')).toHaveAttribute(
    'href',
    'https://www.example.org/page',
  );
  await app.text('Friction').dblclick({ position: { x: 10, y: 10 } });
  expect(await page.evaluate(() => String(getSelection()))).toBe('Friction');
});

test('a six-period day, written up and with homework, fits one screen', async ({ app, office }) => {
  const date = '2027-01-06';
  const entries = [1, 2, 3, 4, 5, 6].map((period) =>
    entry(
      `fit-${period}`,
      `asha-3-${period}`,
      date,
      `Topic ${period}`,
      period === 1 ? 'Page 9' : null,
    ),
  );
  await office.load({ entries });
  await app.signIn(`/diary/${date}`);
  await expect(app.period(6).getByText('Topic 6')).toBeInViewport({ ratio: 1 });
});

test("a cover lesson has its entry's subject, and an empty entry is no entry", async ({
  app,
  office,
}) => {
  await office.load({
    entries: [
      { ...entry('cover', 'asha-1-5', TODAY, 'Chess openings'), subject: 'Games' },
      entry('empty', 'asha-1-6', TODAY, ''),
    ],
  });
  await app.signIn('/diary');
  await expect(app.period(5)).toHaveText(/Games Geography.*Chess openings/);
  await expect(app.period(5).getByText('Geography', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(app.period(6)).toContainText('No entry yet');
  await expect(app.date).toContainText('5 of 6 written up');
});

test('a class with no slots has no timetable yet, on every screen', async ({ app, office }) => {
  await office.load({ students: [{ ...mapleSchool().students[0], className: '9', ...ALL_YEAR }] });
  await app.signIn();
  for (const tab of ['Dashboard', 'Diary', 'Timetable']) {
    await app.tab(tab);
    await expect(app.text('No timetable yet')).toBeVisible();
  }
  await expect(await app.openSwitcher()).toContainText('Class 9-A • no timetable yet');
});

test('a planned class move comes due with no signal', async ({ app, office, page }) => {
  await office.load({
    students: [{ ...mapleSchool().students[0], section: 'B', validFrom: '2027-01-12' }],
  });
  await app.signIn();
  await app.downloaded();
  await expect(app.text('Class 8-A • Roll 1')).toBeVisible();
  await app.cutOffApi();
  await page.clock.fastForward('24:00:00');
  await expect(app.text('Class 8-B • Roll 1')).toBeVisible();
  for (const tab of ['Attendance', 'Timetable', 'Diary']) {
    await app.tab(tab);
    await expect(app.text('Asha • 8-B')).toBeVisible();
  }
  await app.button('Previous day').click();
  await expect(app.text('Asha • 8-A')).toBeVisible();
  await expect(await app.openSwitcher()).toContainText('Asha RaoClass 8-B');
});

test('a timetable change and a move to another class leave the past alone', async ({
  app,
  office,
}) => {
  await office.load({
    slots: [
      slot('asha', 1, 1, { subject: 'Art', validFrom: '2027-02-01' }),
      slot('asha', 1, 1, { id: 'b-1', section: 'B', subject: 'Biology', ...ALL_YEAR }),
    ],
    students: [{ ...mapleSchool().students[0], section: 'B', validFrom: '2027-03-01' }],
  });
  await app.signIn('/diary/2027-01-11');
  await expect(app.period(1)).toHaveText(/Mathematics.*Linear equations/);
  await app.open('/diary/2027-02-01');
  await expect(app.period(1)).toContainText('Art');
  await app.open('/diary/2027-03-01');
  await expect(app.role('group', /^Period/)).toHaveText([/Biology/]);
  await expect(app.text('Asha • 8-B')).toBeVisible();
});

test('a date in Attendance opens the day that was missed', async ({ app }) => {
  await app.signIn('/diary');
  await app.tab('Attendance');
  await app.role('radio', 'Absent').click();
  await app.button(/^Friday 18 December/).click();
  await expect(app.date).toContainText('Friday 18 December');
  await expect(app.text('Asha was absent on this day')).toBeInViewport();
});

test('search works offline, ignores accents, filters by subject, and opens the slot', async ({
  app,
  context,
}) => {
  await app.signIn('/diary');
  await app.downloaded();
  await context.setOffline(true);
  await app.button('Search').click();
  await app.role('searchbox').fill('CAFE zurich');
  await expect(app.text('1 result')).toBeVisible();
  await app.role('radio', 'Geography').click();
  await expect(app.text('Nothing found')).toBeVisible();
  await app.role('radio', 'All subjects').click();
  await app.button(/Writing about a café/).click();
  await expect(app.date).toContainText('Wednesday 7 October');
  await expect(app.text('Writing about a café in Zürich')).toBeInViewport();
});

test('"Share this day" copies the page as plain text', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.signIn('/diary');
  await expect(app.text('Friction')).toBeVisible();
  await app.button('Share this day').click();
  await expect(app.text('Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Asha Rao\nMonday 11 January 2027.*Homework \(due Tue 12 Jan\): Exercise 4\.2/s,
  );
});
