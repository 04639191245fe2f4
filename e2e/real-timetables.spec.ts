import { entry, mapleSchool, slot, TODAY } from './support/school';
import { expect, test } from './support/test';

const TUESDAY = '2027-01-12';
const maple = mapleSchool();
const isReplaced = ({ id }) => id.startsWith('asha-2-');

test.use({
  records: {
    ...maple,
    school: { ...maple.school, weekNames: ['Odd', 'Even'] },
    weeks: [{ date: TODAY, week: 'Odd' }],
    slots: [
      ...maple.slots.filter((own) => !isReplaced(own)),
      slot('asha', 2, 1, {
        week: 'Odd',
        lastPeriod: 2,
        endTime: '10:00',
        room: 'D101',
        group: 'Set 1',
        shortName: 'Ma',
      }),
      slot('asha', 2, 3, { week: 'Odd', kind: 'break', subject: 'Recess', startTime: '10:00' }),
      slot('asha', 2, 4, { week: 'Odd', room: 'B2' }),
      slot('asha', 2, 5, { week: 'Odd' }),
      slot('asha', 2, 1, {
        id: 'home',
        week: 'Even',
        lastPeriod: 6,
        endTime: '14:00',
        subject: 'Home study',
      }),
    ],
    specialDays: [{ date: '2027-01-16', follows: 1 }],
    holidays: [{ date: '2027-01-13', endDate: '2027-01-14', title: 'Class trip', className: '8' }],
  },
});

test("a day has its week's lessons, with rooms, long lessons and breaks, also after a restart with no signal", async ({
  app,
  page,
}) => {
  await app.signIn(`/diary/${TUESDAY}`);
  await app.downloaded();
  await app.cutOffApi();
  await page.reload();
  await expect(app.date).toContainText('Tomorrow • Odd week');
  await expect(app.role('group', /^(Period|Recess|Break)/)).toHaveText([
    /^P1–208:30\s10:00MathematicsMx Abel • Set 1 • D101/,
    '10:00Recess • 1 h 5 min',
    /^P4.*History/s,
    '11:50Break • 40 min',
    /^P5.*Geography/s,
  ]);
  await app.open('/diary/2027-01-19');
  await expect(app.date).toContainText('Even week');
  await expect(app.role('group', /^Period/)).toHaveText([/^P1–6.*Home study/s]);
});

test("a Saturday can run Monday's timetable, and a class's holiday is for that class alone", async ({
  app,
}) => {
  await app.signIn('/diary/2027-01-16');
  await expect(app.text("Monday's timetable")).toBeVisible();
  await expect(app.role('group', /^Period/)).toHaveCount(6);
  await app.button('Thursday 14 January, day off').click();
  await expect(app.role('heading', 'Class trip')).toBeVisible();
  await app.switchTo('Ben Rao');
  await expect(app.role('group', /^Period/)).toHaveCount(4);
});

test('the week grid has real dates, tall cells, holidays and changes, and arrows turn the cycle', async ({
  app,
  office,
}) => {
  await office.load({ changes: [{ slotId: 'asha-2-5', date: TUESDAY, cancelled: true }] });
  await app.signIn('/timetable');
  await app.role('radio', 'Week').click();
  await expect(app.text('This week • Odd week')).toBeVisible();
  await expect(app.text('Wed 13 Jan, Thu 14 Jan: Class trip')).toBeVisible();
  await expect(app.role('cell', /^Tuesday/)).toHaveText([
    'MaD101',
    'Recess',
    'HistoryB2',
    /^Geo.*Off$/,
  ]);
  await expect(app.role('cell', /^Saturday/).first()).toBeInViewport({ ratio: 1 });
  const heightOf = async (name) => (await app.role('cell', name).boundingBox()).height;
  expect(await heightOf(/^Tuesday.*Mathematics/)).toBeGreaterThan(
    2 * (await heightOf(/^Monday.*Mathematics/)),
  );

  await app.button('Next week').click();
  await expect(app.role('heading', '18–23 January')).toBeVisible();
  await expect(app.role('cell', /^Tuesday/)).toHaveText(['Homestudy']);
});

test('a change strikes the old value, and a cancelled lesson keeps its homework', async ({
  app,
  office,
}) => {
  await office.load({
    entries: [entry('atlas', 'asha-1-5', TODAY, 'Maps', 'Bring an atlas', TUESDAY)],
    changes: [
      { slotId: 'asha-2-4', date: TUESDAY, room: 'Hall' },
      { slotId: 'asha-2-5', date: TUESDAY, cancelled: true, note: 'Staff training' },
    ],
  });
  await app.signIn(`/diary/${TUESDAY}`);
  await expect(app.period(4)).toHaveText(/Moved.*B2 Hall/);
  await expect(app.text('B2')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(app.period(5)).toHaveText(/Cancelled.*Staff trainingBring an atlas/);
  await expect(app.text('Ends 11:50, usually 13:15')).toBeVisible();
});

test('new working days, a new cycle and a changed slot leave what is past and written alone', async ({
  app,
  office,
}) => {
  await office.load({
    school: { ...maple.school, workingDays: [1, 2, 3, 4] },
    weeks: [{ date: TODAY, week: 'Even' }],
    slots: [slot('asha', 1, 1, { subject: 'Art' })],
  });
  await app.signIn('/diary');
  await expect(app.period(1)).toHaveText(/^P1[^A]*Mathematics.*Linear equations/);
  for (const [date, first] of [
    ['2027-01-08', 'Mathematics'],
    ['2027-01-05', 'Home study'],
    [TUESDAY, 'Home study'],
    ['2027-01-18', 'Art'],
  ]) {
    await app.open(`/diary/${date}`);
    await expect(app.role('group', /^Period 1/)).toContainText(first);
  }
});
