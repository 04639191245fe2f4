import { addDays, datesBetween, weekdayOf } from '@/core/schedule/calendar';

import { TODAY } from './support/school';
import { expect, test } from './support/test';

/** Every row that passes by on the way down to the last. The list holds only those near the screen. */
async function rowsDownTo(page, rows, last) {
  const seen = new Set();
  await expect(async () => {
    const drawn = await rows.allTextContents();
    expect(new Set(drawn).size).toBe(drawn.length);
    for (const text of drawn) seen.add(text);
    await rows.filter({ hasText: drawn.at(-1) }).scrollIntoViewIfNeeded();
    expect(drawn.at(-1)).toContain(last);
  }).toPass({ intervals: [50] });
  return [...seen];
}

test('scrolling reaches the oldest of many remarks, with each one once and in order', async ({
  app,
  office,
  page,
}) => {
  const texts = Array.from({ length: 60 }, (_, i) => `Note ${i}.`);
  await office.load({
    remarks: texts.map((text, i) => ({
      id: `note-${i}`,
      studentId: 'ben',
      category: 'academic',
      text,
      teacherId: 'Music',
      createdAt: `${addDays(TODAY, -i)}T07:00:00Z`,
    })),
  });
  await app.signIn('/more/remarks?student=ben');
  expect(await rowsDownTo(page, app.text(/^Note \d+\.$/), texts.at(-1))).toEqual(texts);
});

test('an attendance filter keeps the place, and scrolling then reaches all its days', async ({
  app,
  office,
  page,
}) => {
  const dates = datesBetween('2026-09-01', '2026-12-18').filter((date) => weekdayOf(date) <= 5);
  await office.load({
    attendance: dates.map((date, i) => ({
      studentId: 'cara',
      date,
      status: i % 2 ? 'present' : 'late',
    })),
  });
  await app.signIn('/attendance?student=cara');
  await expect(app.role('img', /^Attendance by month/)).toBeVisible();
  const late = app.role('radio', 'Late');
  await late.evaluate((chip) => chip.scrollIntoView({ block: 'start' }));
  const before = await late.boundingBox();
  await late.click();
  await expect(app.button(/ Present$/)).toHaveCount(0);
  expect(await late.boundingBox()).toEqual(before);

  expect(await rowsDownTo(page, app.button(/ Late$/), 'Tuesday 1 September')).toHaveLength(
    Math.ceil(dates.length / 2),
  );
});
