import { expect, test } from './support/test';

const SENDS = /\/(requests|messages)$/;

test.beforeEach(({ app }) => app.signIn('/more/requests/new'));

/** Presses the button, and keeps the send waiting. Resolves to its route. */
async function sendSlowly(app, button) {
  let caught;
  const held = new Promise((resolve) => (caught = resolve));
  await app.page.route(SENDS, (route) => {
    if (route.request().method() !== 'POST' || !caught) return route.fallback();
    caught(route);
    caught = undefined;
  });
  await app.button(button).click();
  return held;
}

async function loseAnswer(app, button) {
  const route = await sendSlowly(app, button);
  await route.fetch();
  await route.abort();
  await expect(app.button('Retry')).toBeVisible();
}

const threads = async (office) =>
  (await office.requests()).map(({ messages }) => messages.map(({ body }) => body));

test('an edit after a lost answer makes no second request, and is offered as a follow-up', async ({
  app,
  office,
}) => {
  await app.writeRequest('Is the test on Firday?');
  await loseAnswer(app, 'Submit');
  await app.role('textbox', 'Message').fill('Is the test on Friday?');
  await app.button('Submit').click();
  await expect(app.text('Your first version arrived')).toBeInViewport();
  expect(await threads(office)).toEqual([['Is the test on Firday?']]);

  await app.button('Add it as a follow-up').click();
  await expect(app.role('textbox', 'Follow-up')).toHaveValue('Is the test on Friday?');
  await loseAnswer(app, 'Send');
  await app.role('textbox', 'Follow-up').fill('I meant Friday.');
  await app.button('Send').click();
  await expect(app.text(/^Your first version arrived/)).toBeInViewport();
  expect(await threads(office)).toEqual([['Is the test on Firday?', 'Is the test on Friday?']]);

  await app.button('Send').click();
  await expect(app.role('textbox', 'Follow-up')).toHaveValue('');
  expect((await threads(office)).flat().slice(2)).toEqual(['I meant Friday.']);
});

test('a draft whose request arrived unseen and was deleted is sent anew', async ({
  app,
  office,
}) => {
  await app.writeRequest('Please call me back');
  await loseAnswer(app, 'Submit');
  await app.more('My requests');
  await app.button(/^Extra practice/).click();
  await app.button('Delete request').click();
  await app.button('Delete').click();
  await expect(app.text('No requests yet')).toBeVisible();

  await app.button('Request Remark').click();
  await app.button('Submit').click();
  await expect(app.button(/^Extra practice/)).toBeVisible();
  expect(await threads(office)).toEqual([['Please call me back']]);
});

test('of what is typed during a send, only the new words stay', async ({ app, office }) => {
  await app.writeRequest('When is the trip?');
  const request = await sendSlowly(app, 'Submit');
  await app.role('textbox', 'Message').fill('When is the trip? And the cost?');
  await request.continue();
  await expect(app.role('textbox', 'Message')).toHaveValue('And the cost?');

  await app.button('Add it as a follow-up').click();
  const followUp = await sendSlowly(app, 'Send');
  await app.role('textbox', 'Follow-up').fill('And the cost? Thanks');
  await followUp.continue();
  await expect(app.role('textbox', 'Follow-up')).toHaveValue('Thanks');
  expect(await threads(office)).toEqual([['When is the trip?', 'And the cost?']]);
});

test("a late failure names the sibling, and its retry sends that sibling's draft", async ({
  app,
  office,
}) => {
  await app.writeRequest();
  const route = await sendSlowly(app, 'Submit');
  await app.switchTo('Ben Rao');
  await route.abort();
  await expect(app.role('alert')).toContainText("About Asha: Couldn't send.");
  await app.button('Retry').click();
  await expect(app.role('alert')).toHaveText('About Asha: Request sent');
  await expect(app.button('Submit')).toBeVisible();
  expect(await office.requests()).toMatchObject([{ studentId: 'asha' }]);
});

for (const status of [201, 500]) {
  test(`a late ${status} does not reach the next account`, async ({ app, page }) => {
    await app.writeRequest('A private worry');
    // The answer must outwait two sign-ins, however slow the machine.
    await page.evaluate(
      () => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }) && null,
    );
    const route = await sendSlowly(app, 'Submit');
    const response = await route.fetch();
    await app.signOut();
    await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
    await app.submitSignIn('asha@maple.example');
    await expect(app.role('tab', 'More')).toBeVisible();

    const answered = page.waitForEvent('requestfinished', (request) => request === route.request());
    await route.fulfill({ response, status });
    await answered;
    await app.more('My requests');
    expect(await app.role('alert').count()).toBe(0);
    await expect(app.text('No requests yet')).toBeVisible();
    expect(await app.storage()).not.toContain('private worry');
  });
}

test("a child's draft goes with the link, and the message names the child", async ({
  app,
  office,
}) => {
  await app.writeRequest('A worry about Asha');
  await app.switchTo('Ben Rao');
  await app.writeRequest('A worry about Ben');
  await expect.poll(() => app.storage()).toMatch(/eventCursor\\":\\"/);
  await office.load({ deleted: { links: [{ accountId: 'parent', studentId: 'ben' }] } });
  await expect(app.role('alert')).toHaveText(/^Access denied.*Ben Rao/);
  expect((await app.storage()).match(/A worry about \w+/g)).toEqual(['A worry about Asha']);
});
