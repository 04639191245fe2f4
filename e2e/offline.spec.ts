import { entry, mapleSchool, PARENT, TODAY } from './support/school';
import { expect, test } from './support/test';

test("30 days later and with no API, every child's whole year opens", async ({ app, page }) => {
  await app.signIn();
  await app.downloaded();
  await app.cutOffApi();
  await page.clock.setSystemTime(new Date('2027-02-10T09:30:00Z'));

  await app.open('/diary/2026-10-07');
  await expect(app.text('Writing about a café in Zürich')).toBeVisible();
  await expect(app.offlineBar).toHaveText(/at 10:3\d on Mon 11 Jan$/);
  await app.open('/diary/2027-01-11?student=cara');
  await expect(app.text('The sh sound')).toBeVisible();
  await app.open('/attendance?student=ben');
  await expect(app.text('70.0%')).toBeVisible();
  await app.open('/more/remarks?student=asha');
  await expect(app.text('Talked during the test.')).toBeVisible();
});

test('the download waits while the user taps, but not for the page that they open', async ({
  app,
  page,
}) => {
  await app.open('/diary/2026-10-07');
  await app
    .role('heading')
    .first()
    .evaluate((heading) => {
      const touch = new Touch({ identifier: 1, target: heading });
      const ground = heading.closest('#root > * > *');
      const tap = () =>
        ground.dispatchEvent(
          new TouchEvent('touchend', { bubbles: true, changedTouches: [touch] }),
        );
      tap();
      window.tapping = setInterval(tap, 100);
    });
  await app.submitSignIn(PARENT);
  await expect(app.text('Writing about a café in Zürich')).toBeVisible();
  await app.switchTo('Ben Rao');
  await app.button('Today').click();
  await expect(app.text('Halves and quarters')).toBeVisible();
  await page.clock.runFor(3000);
  expect(await app.storage()).not.toContain('The sh sound');

  await page.evaluate(() => clearInterval(window.tapping));
  await app.downloaded();
  expect(await app.storage()).toContain('The sh sound');
});

test('the charts and the calendar open with no signal, though they were never opened before', async ({
  app,
  context,
  page,
}) => {
  const parts = ['AttendanceCharts', 'MonthCalendar'].map((name) =>
    page.waitForEvent('requestfinished', (request) => request.url().includes(name)),
  );
  await app.signIn('/diary');
  await Promise.all([...parts, app.downloaded()]);
  await context.setOffline(true);
  await app.date.click();
  await app.button('Tuesday 12 January 2027').click();
  await app.tab('Attendance');
  await expect(app.role('img', /^Attendance by month: November 2026 100.0%/)).toBeVisible();
});

test('with nothing cached, a failed read is an error with "Try again", never an empty diary', async ({
  app,
  office,
}) => {
  await office.fault(
    ...['diary', 'diary/months', 'timetable', 'remarks', 'attendance'].map((read) => ({
      route: `GET /students/:id/${read}`,
      status: 500,
    })),
  );
  await app.signIn('/more/remarks');
  await expect(app.text("Couldn't load the remarks")).toBeVisible();
  await app.tab('Attendance');
  await expect(app.text("Couldn't load the attendance")).toBeVisible();
  await app.tab('Diary');
  await expect(app.text("Couldn't load the diary")).toBeVisible();
  await expect(app.text(/No entry yet|No school/)).toHaveCount(0);

  // The sync goes on failing, or it could mend the page before the button does.
  await office.fault({ route: 'GET /students/:id/diary/months', status: 500 });
  await app.button('Try again').click();
  await expect(app.text('Linear equations')).toBeVisible();
  await office.fault();
  await app.button('Refresh').click();
  await expect(app.text(/^Couldn't/)).toHaveCount(0);
});

test('"Try again" stays where it is while screens mount and the sync tries again', async ({
  app,
  office,
  page,
}) => {
  const reads = ['diary/months', 'remarks'].map((read) => `GET /students/:id/${read}`);
  await office.fault(...reads.map((route) => ({ route, status: 500 })));
  await app.signIn('/more/remarks');
  await expect(app.text(/^Couldn't refresh/)).toBeVisible();
  const place = await app.button('Try again').boundingBox();

  await office.fault({ route: reads[1], delayMs: 60_000 });
  const retried = page.waitForRequest(/asha\/remarks$/);
  await app.tab('Dashboard');
  await app.tab('More');
  await retried;
  expect(await app.button('Try again').count()).toBe(1);
  expect(await app.button('Try again').boundingBox()).toEqual(place);
  await app.button('Try again').click();
  await expect(page.getByLabel('Loading the remarks')).toBeVisible();
});

test("a new school year starts clean, with last year's homework that is still due", async ({
  app,
  office,
}) => {
  await app.signIn();
  await app.downloaded();
  const year = { academicYearStart: '2027-01-11', academicYearEnd: '2027-11-30' };
  await office.load({ school: { ...mapleSchool().school, ...year, corrected: true } });
  const months = async () =>
    Object.keys(JSON.parse(await app.storage()))
      .flatMap((key) => /"asha","diary\/(.*)"/.exec(key)?.[1] ?? [])
      .sort();
  await expect.poll(async () => (await months()).join()).toMatch(/^2026-12,2027-01,.*2027-11$/);
  await expect(app.text('No attendance yet')).toBeVisible();

  await app.cutOffApi();
  await app.open('/homework');
  await expect(app.text('Model of a river delta')).toBeVisible();
  await expect(app.text('Exercise 4.2')).toBeVisible();
});

test('a 5xx and a timeout each have their bar over the cached day, until a read works again', async ({
  app,
  office,
}) => {
  await app.signIn('/diary');
  await app.downloaded();
  await office.fault({ route: 'GET /students/:id/diary/months', status: 500 });
  await app.button('Refresh').click();
  await expect(app.text(/^Couldn't refresh – last updated at 10:3\d$/)).toBeVisible();

  await office.fault({ route: 'GET /students/:id/diary/months', delayMs: 60_000 });
  await app.button('Refresh').click();
  await expect(app.offlineBar).toBeVisible();
  await expect(app.period(1)).toContainText('Linear equations');

  await office.fault();
  await app.button('Refresh').click();
  await expect(app.offlineBar).toHaveCount(0);
});

test('on reconnecting, edits and deletions arrive, and only their months are fetched', async ({
  app,
  context,
  office,
  page,
}) => {
  await app.signIn('/diary');
  await app.downloaded();
  expect(await app.storage()).toContain('Zürich');
  await context.setOffline(true);
  await expect(app.offlineBar).toBeVisible();
  await office.load({
    entries: [entry('friction', 'asha-1-3', TODAY, 'Gravity')],
    deleted: { entries: ['voice', 'cafe'] },
  });

  const fetched = new Set();
  page.on('request', (request) => fetched.add(/students\/(.*)/.exec(request.url())?.[1]));
  await context.setOffline(false);
  await expect(app.period(3)).toContainText('Gravity');
  await expect(app.period(2)).toContainText('No entry yet');
  await expect.poll(() => app.storage()).not.toContain('Zürich');
  expect([...fetched].filter((read) => read && !read.endsWith('/months'))).toEqual([
    'asha/diary?month=2027-01',
  ]);
});

test('a clock that was set back does not stop the sync', async ({ app, office, page }) => {
  await app.signIn(`/diary/${TODAY}`);
  await app.downloaded();
  await page.clock.setSystemTime(new Date('2027-01-11T08:30:00Z'));
  await office.load({ entries: [entry('friction', 'asha-1-3', TODAY, 'Gravity')] });
  await expect(app.period(3)).toContainText('Gravity');
});

test('damaged entries are dropped and fetched again, and a day without its month says so', async ({
  app,
  page,
}) => {
  await app.signIn('/diary');
  await app.downloaded();
  await app.cutOffApi();
  await page.evaluate(() => {
    const keyOf = (name) =>
      Object.keys(localStorage).find((key) => key.includes('asha') && key.includes(name));
    localStorage.setItem(keyOf('2027-01'), '{"savedAt":1,"data":{"entries":[null]}}');
    localStorage.setItem(keyOf('attendance'), '{"savedAt');
  });
  await page.reload();
  await expect(app.text('Not downloaded yet')).toHaveCount(6);
  await expect(app.text('No entry yet')).toHaveCount(0);

  await app.restoreApi();
  await page.evaluate(() =>
    ['session', 'preferences'].forEach((key) => localStorage.setItem(key, '{{{')),
  );
  await page.reload();
  await expect(app.text('Linear equations')).toBeVisible();
  await app.tab('Attendance');
  await expect(app.text('95.0%')).toBeVisible();
});

test('a full store gives up the farthest months for a draft, and no screen breaks', async ({
  app,
  page,
}) => {
  await app.signIn('/more/requests/new');
  await app.downloaded();
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too much: try half.
      }
    }
  });
  await app.writeRequest('Written on a full phone');
  await app.cutOffApi();
  await page.reload();
  await expect(app.role('textbox', 'Message')).toHaveValue('Written on a full phone');
  const months = await page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.includes('diary/')),
  );
  expect(months.length).toBeLessThan(30);
  expect(months.filter((key) => /2026-1[0-2]|2027-0[1-4]/.test(key))).toHaveLength(21);
});

async function readRemarkOffline(app, context) {
  await app.signIn('/more/remarks');
  await app.downloaded();
  await context.setOffline(true);
  await app.button(/Explained her method/).click();
  await app.button('Back').click();
}

test('a remark read offline stays read and is sent later, for this account alone', async ({
  app,
  context,
  page,
}) => {
  await readRemarkOffline(app, context);
  await expect(app.button(/Unread/)).toHaveCount(2);

  const sent = page.waitForResponse(/remarks\/academic\/read/);
  await context.setOffline(false);
  await sent;
  await app.signOut();
  await app.signIn('/more/remarks', 'asha@maple.example');
  await expect(app.button(/Unread/)).toHaveCount(3);
  await app.signOut();
  await app.signIn('/more/remarks');
  await expect(app.button(/Unread/)).toHaveCount(2);
});

test('a read made offline does not cover what the school rewrote meanwhile', async ({
  app,
  context,
  office,
}) => {
  await readRemarkOffline(app, context);
  await office.load({ remarks: [{ ...mapleSchool().remarks[0], text: 'Copied her method.' }] });

  await context.setOffline(false);
  await expect(app.button(/Copied her method/)).toContainText('Unread');
});
