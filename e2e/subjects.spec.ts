import { entry, mapleSchool, slot, TODAY } from './support/school';
import { expect, test } from './support/test';

const maple = mapleSchool();
const course = (id, subject, more) =>
  [1, 3].map((weekday) =>
    slot('asha', weekday, 6, { id: `${id}-${weekday}`, subject, teacherId: id, ...more }),
  );

test.use({
  records: {
    ...maple,
    students: [
      ...maple.students,
      { id: 'other', name: 'Someone Else', className: '8', section: 'A' },
    ],
    teachers: [
      ...maple.teachers,
      ...['Roy', 'Petit', 'Vega'].map((id) => ({ id, name: `Mx ${id}` })),
    ],
    slots: [
      ...maple.slots.filter(({ id }) => !/^asha-[13]-6/.test(id)),
      ...course('Roy', 'French'),
      ...course('Petit', 'French'),
      ...course('Vega', 'Greek', { studentIds: ['other'] }),
    ],
    entries: [
      ...maple.entries,
      entry('etre', 'Roy-1', TODAY, 'Être', 'Learn être', '2027-01-13'),
      entry('avoir', 'Petit-1', TODAY, 'Avoir', 'Learn avoir', '2027-01-13'),
      entry('alphabet', 'Vega-1', TODAY, 'Alpha to omega'),
    ],
  },
});

test('ticking one of two French groups takes the other out of every screen, for good', async ({
  app,
  page,
}) => {
  await app.signIn('/diary');
  await app.downloaded();
  await expect(app.period(6)).toHaveText(/Learn avoir.*Learn être/);
  expect(await app.storage()).not.toMatch(/Greek|omega/);
  await app.cutOffApi();
  await app.button('Choose in My subjects').click();
  await expect(app.text('Asha • 1 choice left')).toBeVisible();
  await app.role('checkbox', 'French, Mx Roy').click();
  await expect(app.role('checkbox', 'French, Mx Petit, hidden')).not.toBeChecked();
  await app.button('Back').click();

  await expect(app.button('Homework, 4 to do')).toBeVisible();
  await expect(page).toHaveURL(/diary$/);
  await page.reload();
  await expect(app.period(6)).toHaveText(
    /^P6[^A-Z]*FrenchMx Roy.ÊtreLearn êtreHomework • due Wed 13 Jan$/,
  );
  await app.tab('Timetable');
  await expect(app.role('group', /French/)).toHaveText([/Mx Roy/]);
  await app.more('Request Remark');
  await app.button('Choose a teacher').click();
  await expect(app.role('radio', /French/)).toHaveText([/Mx Roy/]);
});

test('a club can be unticked, and a course that the school adds shows until it is decided', async ({
  app,
  office,
}) => {
  await app.signIn('/more/subjects');
  await app.role('checkbox', 'French, Mx Roy').click();
  await app.role('checkbox', /^Geography/).uncheck();
  await office.load({ slots: course('latin', 'Latin', { teacherId: 'Vega' }) });
  await expect(app.text('Asha • 1 choice left')).toBeVisible();
  await app.tab('Diary');
  await expect(app.period(6).getByRole('heading')).toHaveText([/French/, /Latin/]);
  await expect(app.period(5)).toHaveCount(0);
});

test("search still finds a hidden course's entry, and its page shows it", async ({ app }) => {
  await app.signIn('/more/subjects');
  await app.button('None of these').click();
  await app.tab('Diary');
  await app.button('Search').click();
  await app.role('searchbox').fill('petit');
  await app.button(/^French Hidden/).click();
  await expect(app.role('group', 'Other')).toContainText('Homework: Learn avoir');
});
