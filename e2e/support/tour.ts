import { expect } from '@playwright/test';

/** Wednesday 6 January 2027, 11:20 on the browser's clock, at the generated demo school. */
export const TOUR_SETTING = { records: null, now: '2027-01-06T11:20:00Z', timezoneId: 'UTC' };
const PASSWORD = 'diary-demo-pass';

/** Walks through every screen, sheet and dialog, and calls `visit` with a name at each. */
export async function tour(app, office, visit) {
  const { page } = app;
  const stop = async (name, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    await visit(name);
  };
  const escape = async () => {
    await page.keyboard.press('Escape');
    await expect(app.role('dialog')).toBeHidden();
  };

  await app.open('/');
  await app.submitSignIn('parent@riverside.example', 'not-the-password');
  await stop('sign-in', app.role('alert'));
  await app.submitSignIn('parent@hillview.example', PASSWORD);
  await stop('inactive-school', app.button('Back to sign in'));
  await app.button('Back to sign in').click();
  await app.submitSignIn('unlinked@riverside.example', PASSWORD);
  await stop('not-linked', app.button('Sign out'));
  await app.button('Sign out').click();
  await app.submitSignIn('parent@riverside.example', PASSWORD);
  await app.downloaded();

  await app.tab('Diary');
  await app.button('Choose in My subjects').scrollIntoViewIfNeeded();
  await stop('parallel-lessons', app.button('Choose in My subjects'));
  await app.button('Choose in My subjects').click();
  await app
    .role('checkbox', /^French/)
    .first()
    .click();
  await stop('subjects', app.text('Chosen'));
  await app.button('Back').click();
  await app.period(1).evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await stop('diary', app.period(1));
  await app.button('Next day').click();
  await app.role('checkbox').last().click();
  await app.text(/usually/).evaluate((note) => note.scrollIntoView({ block: 'end' }));
  await stop('diary-tomorrow', app.text('Cancelled'));
  await app.button('Topics for this test').click();
  await stop('test-topics', app.text(/topics? since/));
  await app.button('Back').click();
  await app.openSwitcher();
  await stop('switcher', app.role('dialog'));
  await app.button("Everyone's homework").click();
  await stop('homework', app.role('checkbox'));
  await app.button('Back').click();
  await app.button('Search').click();
  await app.role('searchbox').fill('read');
  await stop('search', app.text(/^\d+ results?$/));
  await app.button('Back').click();
  await app.date.click();
  await stop('date-picker', app.text('January 2027'));
  await app.button('Sunday 10 January 2027').click();
  await page.context().setOffline(true);
  await stop('day-off-offline', app.offlineBar);
  await page.context().setOffline(false);

  await app.tab('Timetable');
  await stop('timetable-day', app.role('listitem'));
  await app.role('radio', 'Week').click();
  await stop('timetable-week', app.role('table'));
  await app.tab('Attendance');
  await stop('attendance', app.role('img', /^Attendance by month/));

  await app.tab('More');
  await stop('more', app.button('Settings'));
  await app.more('Remarks');
  await app
    .button(/Unread/)
    .first()
    .click();
  await stop('remark', app.role('heading', 'Remark'));
  await app.button('Back').click();
  await stop('remarks', app.text('Read'));
  await app.role('tab', 'My requests').click();
  await stop('requests-empty', app.text('No requests yet'));
  await app.button('Request Remark').click();
  await app.button('Choose a teacher').click();
  await stop('teacher-picker', app.role('dialog'));
  await app.role('dialog').getByRole('radio').first().click();
  await app.role('textbox', 'Subject').fill('Help with equations');
  await app.role('textbox', 'Message').fill('Hello');
  await app.button('Submit').click();
  await stop('request-remark', app.role('alert'));
  await app
    .role('textbox', 'Message')
    .fill('Could you suggest some extra practice for the weekend?');
  await app.button('Submit').click();
  await stop('requests-toast', app.text('Request sent'));
  await page.clock.fastForward(6000);
  await app.button(/^Help with equations/).click();
  await app.button('Delete request').click();
  await stop('confirm-dialog', app.role('dialog'));
  await escape();
  await office.reply(
    (await office.requests())[0].id,
    'Of course. Try the mixed exercises on page 84.',
  );
  await stop('request', app.text(/^Of course/));
  await app.more('Settings');
  await app.role('switch', 'Evening reminder').click();
  await stop('settings', app.button('Remind later'));
  // Its message would cover the evening's Dashboard.
  await app.role('switch', 'Evening reminder').click();
  await app.button(/^Change password/).click();
  await app.button('Save password').click();
  await stop('change-password', app.role('alert'));
  await office.reply((await office.requests())[0].id, 'Page 85 too.');
  await stop('banner', app.text(/^New reply/));
  await page.clock.fastForward(9000);
  await app.more('News');
  await stop('news', app.role('dialog'));
  await escape();
  await page.clock.fastForward('07:40:00');
  await app.tab('Dashboard');
  await stop('dashboard', app.text('Good evening'));
}
