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
    /पहला\nالسطر الثاني.*x<5 and y>2.*Later: <b>bold<\/b>.*See https/s,
  );
  await expect(app.role('link')).toHaveAttribute('href', 'https://example.org/a');
  await expect(app.period(2)).toContainText('Mx Frey (substitute)');

  const isCut = () => app.text(long).evaluate((text) => text.scrollHeight > text.clientHeight + 2);
  expect(await isCut()).toBe(true);
  await app.button('Show more').click();
  expect(await isCut()).toBe(false);
});

test('school text can be selected, and labels cannot', async ({ app, page }) => {
  const selected = () => page.evaluate(() => String(getSelection()));
  await app.signIn('/diary');
  await app.role('heading', 'Diary').dblclick({ position: { x: 10, y: 10 } });
  expect(await selected()).toBe('');
  await app.text('Friction').dblclick({ position: { x: 10, y: 10 } });
  expect(await selected()).toBe('Friction');
});

test('parallel slots form one group, and "Not my lesson" folds one away until undone', async ({
  app,
  office,
  page,
}) => {
  const elective = (id, subject, more) => slot('asha', 1, 6, { id, subject, ...ALL_YEAR, ...more });
  await office.load({
    students: [{ id: 'other', name: 'Someone Else', className: '8', section: 'A' }],
    slots: [
      elective('latin', 'Latin'),
      elective('french-1', 'French'),
      elective('french-2', 'French'),
      elective('greek', 'Greek', { studentIds: ['other'] }),
    ],
    entries: [
      entry('verbs', 'latin', TODAY, 'Verbs', 'Learn amo', '2027-01-18'),
      entry('alphabet', 'greek', TODAY, 'Alpha to omega'),
    ],
  });
  await app.signIn('/diary');
  await expect(app.period(6)).toHaveText(
    /Latin.*Learn amo.*(Music, French|French, Music)No entry yet/s,
  );
  await expect(app.period(6).getByText('No entry yet')).toHaveCount(1);
  expect(await app.storage()).not.toMatch(/Greek|omega/);

  await app.button('Not my lesson: Latin').click();
  await app.button('Not my lesson: choose a subject').click();
  await app.button('Not my lesson: French').click();
  await page.reload();
  await expect(app.period(6)).toHaveText(
    /^P6[^L]*Music.*Folded away: (Latin, French|French, Latin)/s,
  );
  await app.button('Homework').click();
  await expect(app.text('3 to do')).toBeVisible();
  await expect(app.text('Learn amo')).toHaveCount(0);

  await app.button('Back').click();
  await app.button(/^Undo/).click();
  await expect(app.period(6)).toContainText('Learn amo');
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
  await expect(app.text('Class 8-B')).toBeVisible();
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
