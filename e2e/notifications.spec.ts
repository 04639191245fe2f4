import { entry, TODAY } from './support/school';
import { expect, test } from './support/test';

const remark = (id, studentId) => ({
  id,
  studentId,
  category: 'academic',
  text: `Remark ${id}`,
  createdAt: '2027-01-11T09:00:00Z',
});

const cancelled = (slotId) => ({ slotId, date: '2027-01-12', cancelled: true });
const TEST = { ...entry('exam', 'asha-4-1', '2027-01-14', 'Chapters 1 to 3'), test: true };
const news = (app) => app.role('dialog', 'News').getByRole('button', { name: / for / });

async function listening(app, path) {
  const polling = app.page.waitForRequest(/events.*wait=25/);
  await app.signIn(path);
  await polling;
  await app.downloaded();
}

test("a tap on the second child's homework switches child and opens that day", async ({
  app,
  office,
}) => {
  await listening(app, '/attendance');
  await office.load({
    entries: [
      entry('leaves', 'ben-5-3', '2027-01-08', 'Trees', 'Collect five leaves', '2027-01-15'),
    ],
  });
  await app.button(/^New homework for Ben/).click();
  await expect(app.button(/^Switch student/)).toHaveAccessibleName(/Ben/);
  await expect(app.date).toContainText('Friday 8 January');
  await expect(app.text('Collect five leaves')).toBeInViewport();
  expect(await app.role('alert').count()).toBe(0);
});

test("a tap on one child's remark replaces another child's open remark", async ({
  app,
  office,
}) => {
  await listening(app, '/more/remarks/academic');
  await office.load({ remarks: [remark('kind', 'cara')] });
  await expect(app.role('alert')).toContainText('New remark for Cara');
  await expect(app.role('alert')).not.toContainText('Remark kind');
  await app.button(/^New remark for Cara/).click();
  await expect(app.text('Remark kind')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button(/^Switch student/)).toHaveAccessibleName(/Cara/);
});

test('the open page fills in as teachers write, with no banner for a topic', async ({
  app,
  office,
}) => {
  await listening(app, '/diary');
  await office.load({ entries: [entry('volcano', 'asha-1-5', TODAY, 'Volcanoes')] });
  await expect(app.period(5)).toContainText('Volcanoes');
  expect(await app.role('alert').count()).toBe(0);
});

test('toggles that are off and hidden courses are silent, but the data still refreshes', async ({
  app,
  office,
}) => {
  await listening(app, '/more/subjects');
  await app.role('checkbox', /^Music/).click();
  await app.more('Settings');
  await app.role('switch', 'New remarks').click();
  await app.tab('Dashboard');
  await office.load({
    remarks: [remark('quiet', 'asha')],
    entries: [entry('scales', 'asha-1-6', TODAY, 'Scales', 'Practise C major')],
    changes: [cancelled('asha-2-6')],
  });
  await expect(app.text('Remark quiet')).toBeVisible();

  await app.more('Settings');
  await app.role('switch', 'New remarks').click();
  await app.role('switch', 'New homework').click();
  await app.role('switch', 'Timetable changes').click();
  await office.load({ entries: [TEST], changes: [cancelled('asha-2-2')] });
  // Events come in order, so the others have been judged by the time this one shows.
  await office.load({ remarks: [remark('loud', 'ben')] });
  await app.more('News');
  await expect(news(app)).toHaveText([/New remark for Ben/]);
});

test("each of several notices can be opened, and a double lesson's work is one", async ({
  app,
  office,
}) => {
  await listening(app, '/attendance');
  const half = (period) => ({
    ...entry(`leaves-${period}`, `ben-1-${period}`, TODAY, 'Trees', 'Collect five leaves'),
    subject: 'Nature',
  });
  await office.load({ entries: [half(3)] });
  await office.load({
    remarks: [remark('kind', 'cara')],
    entries: [half(4), TEST],
    changes: [cancelled('cara-2-1')],
  });
  await app.button('3 more').click();
  await expect(news(app)).toHaveCount(4);
  await app.button(/^New remark for Cara/).click();
  await expect(app.text('Remark kind')).toBeVisible();

  for (const [notice, shown] of [
    [/^New homework for Ben/, 'Collect five leaves'],
    [/^New test for Asha/, 'Chapters 1 to 3'],
    [/^Timetable change for Cara/, 'Cancelled'],
  ]) {
    await app.more('News');
    await app.button(notice).click();
    await expect(app.text(shown).first()).toBeInViewport();
  }
});

test('in a browser the evening reminder is a message on the open page', async ({ app, page }) => {
  await listening(app, '/more/settings');
  await expect(app.text(/In a browser it is only a message on this page/)).toBeVisible();
  await app.role('switch', 'Evening reminder').click();
  await app.button('Remind earlier').click();
  await expect(app.text('At 18:45')).toBeVisible();
  await page.clock.pauseAt(new Date('2027-01-11T18:45:01-04:00'));
  await expect(app.role('alert')).toContainText('Asha: 1 left • Ben: 1 left');
});

test('news from while the app was closed is told once', async ({ app, office, page }) => {
  await listening(app, '/');
  await page.goto('about:blank');
  await office.load({ remarks: [remark('missed', 'ben')] });
  await app.open('/');
  await expect(app.role('alert')).toContainText('New remark for Ben');

  await page.reload();
  await office.load({ remarks: [remark('next', 'cara')] });
  await expect(app.role('alert')).toContainText('New remark for Cara');
  await expect(app.role('alert')).not.toContainText('more');
});

test('a tap on an item that is gone says so', async ({ app, office }) => {
  await listening(app, '/');
  await office.load({ remarks: [remark('brief', 'asha')] });
  await expect(app.text('Remark brief')).toBeVisible();
  await office.load({ deleted: { remarks: ['brief'] } });
  await expect(app.text('Remark brief')).toHaveCount(0);
  await app.button(/^New remark for Asha/).click();
  await expect(app.role('alert')).toHaveText('That remark is no longer there.');
  await expect(app.role('heading', 'Remarks')).toBeVisible();
});
