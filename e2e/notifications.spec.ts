import { entry, slot, TODAY } from './support/school';
import { expect, test } from './support/test';

const remark = (id, studentId) => ({
  id,
  studentId,
  category: 'academic',
  text: `Remark ${id}`,
  createdAt: '2027-01-11T09:00:00Z',
});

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
  await expect(app.button(/^Switch student/)).toContainText('Ben');
  await expect(app.date).toContainText('Friday 8 January');
  await expect(app.text('Collect five leaves')).toBeInViewport();
  await expect(app.role('alert')).toHaveCount(0);
});

test("a tap on one child's remark replaces another child's open remark", async ({
  app,
  office,
}) => {
  await listening(app, '/more/remarks/academic');
  await office.load({ remarks: [remark('kind', 'cara')] });
  await expect(app.role('alert')).not.toContainText('Remark kind');
  await app.button(/^New remark for Cara/).click();
  await expect(app.text('Remark kind')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button(/^Switch student/)).toContainText('Cara');
});

test('the open page fills in as teachers write, with no banner for a topic', async ({
  app,
  office,
}) => {
  await listening(app, '/diary');
  await office.load({ entries: [entry('volcano', 'asha-1-5', TODAY, 'Volcanoes')] });
  await expect(app.period(5)).toContainText('Volcanoes');
  await expect(app.role('alert')).toHaveCount(0);
});

test('a toggle that is off and a folded subject are silent, but the data still refreshes', async ({
  app,
  office,
}) => {
  await office.load({
    slots: [slot('asha', 1, 6, { id: 'latin', subject: 'Latin', validFrom: '2026-09-01' })],
  });
  await listening(app, '/diary');
  await app.button('Not my lesson: choose a subject').click();
  await app.button('Not my lesson: Latin').click();
  await app.more('Settings');
  await app.role('switch', 'New remarks').click();
  await expect(app.role('alert')).toHaveCount(0);
  await app.tab('Dashboard');

  await office.load({
    remarks: [remark('quiet', 'asha')],
    entries: [entry('amo', 'latin', TODAY, 'Verbs', 'Learn amo')],
  });
  await expect(app.text('Remark quiet')).toBeVisible();
  await expect(app.role('alert')).toHaveCount(0);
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
