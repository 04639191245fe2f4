import { seededRandom } from '@/server/demo-school/random';

import { CHILDREN, links, mapleSchool, PARENT } from './support/school';
import { expect, test } from './support/test';

const STEPS = 220;
const STUDENT = 'asha@maple.example';
const HOMEWORK = {
  asha: 'Mathematics: Exercise 4.2',
  ben: 'Numbers: Shade the shapes',
  cara: 'Phonics: Find five sh words',
};

/** In the page: after every change, each screen's subjects must be those of the child it names. */
function watchForMixUps(children) {
  new MutationObserver(() => {
    for (const screen of document.querySelectorAll('main')) {
      const text =
        screen.textContent + screen.querySelector('[aria-label^="Switch student"]')?.ariaLabel;
      const named = children.filter(({ name }) => text.includes(name));
      const shown = children.filter(({ subjects }) =>
        subjects.some((subject) => text.includes(subject)),
      );
      if (new Set([...named, ...shown]).size > 1) window.reportMixUp(text);
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

test(`${STEPS} random steps never mix children up, lose a tick or crash`, async ({
  app,
  office,
  page,
}) => {
  test.setTimeout(400_000);
  const random = seededRandom(2027);
  const pick = (choices) => choices[random.between(0, choices.length - 1)];
  const mixUps = [];
  await page.exposeFunction('reportMixUp', (text) => mixUps.push(text));
  await page.addInitScript(watchForMixUps, CHILDREN);

  const ticked = new Set();
  let account = PARENT;
  let linked = ['asha', 'ben', 'cara'];
  const visible = () => (account === PARENT ? linked : ['asha']);
  const show = async (id) => {
    if (visible().length > 1) await app.switchTo(CHILDREN.find((child) => child.id === id).name);
  };
  const recover = async () => {
    await Promise.all([office.fault(), app.restoreApi()]);
    await app.resume();
    await app.downloaded(visible().length);
  };

  const steps = {
    switch: () => show(pick(visible())),
    tab: () => app.tab(pick(['Dashboard', 'Diary', 'Timetable', 'Attendance', 'More'])),
    async turn() {
      await app.tab('Diary');
      await app.button(pick(['Next day', 'Previous day'])).click();
    },
    async tick() {
      const id = pick(visible());
      const key = `${account} ${id}`;
      await app.tab('Diary');
      await show(id);
      if (await app.button('Today').isVisible()) await app.button('Today').click();
      const box = app.role('checkbox', HOMEWORK[id]);
      await expect(box).toBeChecked({ checked: ticked.has(key) });
      await box.click();
      if (!ticked.delete(key)) ticked.add(key);
    },
    slow: () =>
      office.fault({ route: '*', studentId: pick(visible()), delayMs: pick([300, 1500]) }),
    fail: () => office.fault({ route: '*', studentId: pick(visible()), status: 500 }),
    offline: () => app.cutOffApi(),
    recover,
    restart: () => page.reload(),
    async relink() {
      linked = pick([['asha', 'ben', 'cara'], ['ben', 'cara'], ['asha', 'cara'], ['ben']]);
      const own = { accountId: 'asha', studentId: 'asha', relation: 'self' };
      await office.load({
        students: mapleSchool().students,
        links: [...links('parent', ...linked), own],
      });
      await recover();
      for (const id of visible())
        await expect.poll(() => app.storage()).toMatch(new RegExp(`${id}[\\\\",]+checked-at`));
      await app.downloaded(visible().length);
    },
    async otherAccount() {
      await recover();
      await app.signOut();
      account = account === PARENT ? STUDENT : PARENT;
      await app.submitSignIn(account);
      await app.downloaded(visible().length);
    },
  };
  const common = ['switch', 'switch', 'switch', 'turn', 'turn', 'tick', 'tick', 'tick', 'tab'];

  await app.signIn();
  await app.downloaded();
  const taken = new Set();
  for (let step = 0; step < STEPS; step++) {
    const name = pick([...common, ...Object.keys(steps)]);
    taken.add(name);
    await test.step(`${step}: ${name}`, steps[name]);
    await expect(app.role('tab', 'Diary')).toBeVisible();
    expect(mixUps).toEqual([]);
  }
  expect([...taken].sort()).toEqual(Object.keys(steps).sort());
});
