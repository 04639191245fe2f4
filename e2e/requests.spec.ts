import { expect, test } from './support/test';

const POST = 'POST /students/:id/requests';

test.beforeEach(({ app }) => app.signIn('/more/requests/new'));

test("only the active student's teachers are offered, and the administration needs none", async ({
  app,
  office,
}) => {
  await app.switchTo('Cara Rao');
  await app.button('Submit').click();
  await expect(app.role('alert')).toHaveText([
    'Choose a teacher.',
    'Write a subject.',
    'Write at least 10 characters.',
  ]);
  await app.button('Choose a teacher').click();
  await expect(app.role('dialog').getByRole('radio')).toContainText([
    'Counting',
    'Phonics',
    'Painting',
  ]);
  await app.role('radio', /Phonics/).click();

  await app.role('radio', 'Administration').click();
  await app.role('textbox', 'Subject').fill('x'.repeat(81));
  await app.role('textbox', 'Message').fill('y'.repeat(1001));
  await expect(app.role('alert')).toHaveText([/80 characters/, /1,000 characters/]);
  await app.role('textbox', 'Subject').fill('Bus pass');
  await app.role('textbox', 'Message').fill('y'.repeat(1000));
  await app.button('Submit').click();
  await expect(app.button(/^Bus pass/)).toContainText('To Administration');
  expect(await office.requests()).toMatchObject([
    { studentId: 'cara', recipientType: 'admin', teacherId: null },
  ]);
});

test('offline, the draft is kept across a restart', async ({ app, page }) => {
  await app.downloaded();
  await app.cutOffApi();
  await app.writeRequest('Written on the bus');
  await page.reload();
  await expect(app.button('Submit')).toBeDisabled();
  await expect(app.button('To Mx Abel')).toBeVisible();
  await expect(app.role('textbox', 'Message')).toHaveValue('Written on the bus');
});

test('a 5xx keeps the form and offers a retry', async ({ app, office }) => {
  await office.fault({ route: POST, status: 500, times: 1 });
  await app.writeRequest('Please try twice');
  await app.button('Submit').click();
  await expect(app.role('alert')).toContainText("Couldn't send.");
  await expect(app.role('textbox', 'Message')).toHaveValue('Please try twice');
  await app.button('Retry').click();
  await expect(app.button(/^Extra practice/)).toBeVisible();
  await app.button('Request Remark').click();
  await expect(app.role('textbox', 'Message')).toHaveValue('');
});

test('neither a double tap nor a retry after a lost answer sends twice', async ({
  app,
  office,
  page,
}) => {
  await page.route('**/students/*/requests', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await app.writeRequest();
  await app.button('Submit').dblclick();
  await expect(app.button('Retry')).toBeVisible();
  await app.restoreApi();
  await app.button('Submit').click();
  await expect(app.text('Request sent')).toBeVisible();
  expect(await office.requests()).toHaveLength(1);
});

test('a request goes from open to answered, open again and closed', async ({ app, office }) => {
  await app.sendRequest();
  await app.button(/^Extra practice/).click();
  await expect(app.button('Delete request')).toBeVisible();
  const [{ id }] = await office.requests();

  await office.reply(id, 'Try page 84.');
  await expect(app.text('Answered')).toBeVisible();
  await app.role('textbox', 'Follow-up').fill('Thanks');
  await app.button('Send').click();
  await expect(app.text('Open')).toBeVisible();
  await expect(app.role('textbox', 'Follow-up')).toHaveValue('');
  await expect(app.button('Delete request')).toHaveCount(0);

  await office.close(id);
  await expect(app.text('Closed')).toBeVisible();
  await expect(app.role('textbox')).toHaveCount(0);
  await expect(app.button('Send')).toHaveCount(0);
});

test('an unanswered request can be deleted, after a question', async ({ app }) => {
  await app.sendRequest();
  await app.button(/^Extra practice/).click();
  await app.button('Delete request').click();
  await app.button('Cancel').click();
  await app.button('Delete request').click();
  await app.button('Delete').click();
  await expect(app.text('No requests yet')).toBeVisible();
  await expect(app.role('alert')).toHaveText('Request deleted');
});

test('a reply is unread until its thread is opened, which shows its end', async ({
  app,
  office,
}) => {
  await app.switchTo('Ben Rao');
  await app.sendRequest();
  await app.button(/^Extra practice/).click();
  // The thread stays mounted behind the other tab, where nobody reads it.
  await app.tab('Dashboard');
  await expect(app.role('tab', 'More')).toHaveAccessibleDescription('');
  const [{ id }] = await office.requests();
  for (let number = 1; number <= 15; number++) await office.reply(id, `Reply ${number}`);
  await expect(app.role('tab', 'More')).toHaveAccessibleDescription('1 new reply');

  await app.open('/more');
  await app.button(/^My requests.*1 new/).click();
  await app.button(/^Extra practice.*Unread reply/).click();
  await expect(app.text('Reply 15')).toBeInViewport();
  await expect(app.role('textbox', 'Follow-up')).toBeInViewport({ ratio: 1 });
  await expect(app.role('tab', 'More')).toHaveAccessibleDescription('');

  await expect.poll(() => app.storage()).toContain('unreadReplyId\\":null');
  await app.signOut();
  await app.signIn('/more/requests?student=ben');
  await expect(app.button(/^Extra practice.*Answered/)).not.toContainText('Unread');
});

test('a teacher whom the school deleted is not offered, though their slots remain', async ({
  app,
  office,
}) => {
  await app.button('Choose a teacher').click();
  await expect(app.role('radio', /^Mx/)).toHaveCount(6);
  await app.downloaded();
  await office.load({ deleted: { teachers: ['Mathematics'] } });
  await expect(app.role('radio', /^Mx/)).toHaveCount(5);
  await expect(app.role('radio', /^Mx Abel/)).toHaveCount(0);
});

test('"Ask about this" fills the form in, and never over what the user wrote', async ({ app }) => {
  const askAbout = async (remark) => {
    await app.open(`/more/remarks/${remark}`);
    await app.button('Ask about this').click();
  };
  await askAbout('discipline');
  await expect(app.button('To Mx Abel')).toBeVisible();
  await askAbout('academic');
  await expect(app.role('textbox', 'Subject')).toHaveValue('Academic remark of Fri 8 Jan');

  await app.role('textbox', 'Message').fill('Which method?');
  await askAbout('behavioral');
  await expect(app.role('alert')).toContainText('You have a draft here');
  await expect(app.role('textbox', 'Subject')).toHaveValue('Academic remark of Fri 8 Jan');
  await expect(app.role('textbox', 'Message')).toHaveValue('Which method?');
});
