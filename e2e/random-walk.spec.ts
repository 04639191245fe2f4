import { seededRandom } from '@/server/demo-school/random';

import { CHILDREN, onlyLinkedTo, PARENT } from './support/school';
import { expect, test } from './support/test';

const STEPS = 160;
const STUDENT = 'asha@maple.example';
const DUE_TODAY = 'Science: Label the diagram of the eye';
const HOMEWORK = {
  asha: 'Mathematics: Exercise 4.2',
  ben: 'Numbers: Shade the shapes',
  cara: 'Phonics: Find five sh words',
};

/**
 * In the page: after every change, each screen must hold one child's name, class and subjects alone.
 * Where siblings share a screen, that goes for each of their cards and rows, and for what is left.
 */
function watchForMixUps(children) {
  const SHARED = children
    .map(({ name }) => `[role=group][aria-label=${name.split(' ')[0]}]`)
    .join();
  const inspect = (kind, text) => {
    const shown = children.filter(({ name, className, section, subjects }) =>
      [name.split(' ')[0], `${className}-${section}`, ...subjects].some((word) =>
        text.includes(word),
      ),
    );
    if (shown.length > 0) window.reportInspection(kind, shown.length > 1 ? text : null);
  };
  new MutationObserver(() => {
    for (const main of document.querySelectorAll('main, [role=main]')) {
      const screen = main.cloneNode(true);
      const take = (kind, selector) =>
        screen.querySelectorAll(selector).forEach((part) => {
          if (kind) inspect(kind, part.textContent);
          part.remove();
        });
      take(null, '[aria-label="Whose homework"]');
      take('sibling line', '[aria-label=Siblings] button');
      if (screen.textContent.includes('Everyone')) {
        take('child card', SHARED);
        take('row for everyone', '[role=group] button');
      } else {
        const chip = screen.querySelector('[aria-label^="Switch student"]')?.ariaLabel;
        inspect(screen.querySelector('h1')?.textContent, screen.textContent + chip);
      }
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

async function watch(page) {
  const seen = { inspected: new Set(), mixUps: [] };
  await page.exposeFunction('reportInspection', (kind, mixUp) => {
    seen.inspected.add(kind);
    if (mixUp) seen.mixUps.push(mixUp);
  });
  await page.addInitScript(watchForMixUps, CHILDREN);
  return seen;
}

test("the walk's watcher catches one child's lessons under another's name", async ({
  app,
  page,
}) => {
  const { mixUps } = await watch(page);
  await page.route('**/students/asha/timetable', (route) =>
    route.continue({ url: route.request().url().replace('asha', 'ben') }),
  );
  await app.signIn();
  await expect.poll(() => mixUps[0] ?? '').toMatch(/Asha.*Numbers/);
});

test(`${STEPS} random steps never mix children up, lose a tick or crash`, async ({
  app,
  office,
  page,
}) => {
  test.setTimeout(400_000);
  const random = seededRandom(2027);
  const pick = (choices) => choices[random.between(0, choices.length - 1)];
  const { inspected, mixUps } = await watch(page);

  const ticked = new Set();
  let account = PARENT;
  let linked = ['asha', 'ben', 'cara'];
  const visible = () => (account === PARENT ? linked : ['asha']);
  const show = async (id) => {
    if (visible().length > 1) await app.switchTo(CHILDREN.find((child) => child.id === id).name);
  };
  const openDiary = async () => {
    await app.tab('Diary');
    // A second tap leaves whatever was open in the tab.
    await app.tab('Diary');
    await expect(app.date).toBeVisible();
  };
  const toggle = async (work, box) => {
    const key = `${account} ${work}`;
    await expect(box).toBeChecked({ checked: ticked.has(key) });
    await box.click();
    if (!ticked.delete(key)) ticked.add(key);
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
      await openDiary();
      await app.button(pick(['Next day', 'Previous day'])).click();
    },
    async tick() {
      const id = pick(visible());
      await openDiary();
      await show(id);
      if (await app.button('Today').isVisible()) await app.button('Today').click();
      await toggle(HOMEWORK[id], app.role('checkbox', HOMEWORK[id]));
    },
    async tickOnDashboard() {
      await app.tab('Dashboard');
      if (!visible().includes('asha')) return;
      await show('asha');
      await toggle(DUE_TODAY, app.role('checkbox', DUE_TODAY));
    },
    async tickForEveryone() {
      await app.tab('Dashboard');
      if (visible().length === 1) return;
      await app.role('group', 'Siblings').getByRole('button').first().click();
      const work = HOMEWORK[pick(visible())];
      await toggle(work, app.role('checkbox', `, ${work}`, { exact: false }));
    },
    slow: () =>
      office.fault({ route: '*', studentId: pick(visible()), delayMs: pick([300, 1500]) }),
    fail: () => office.fault({ route: '*', studentId: pick(visible()), status: 500 }),
    offline: () => app.cutOffApi(),
    recover,
    restart: () => page.reload(),
    async relink() {
      linked = pick([['asha', 'ben', 'cara'], ['ben', 'cara'], ['asha', 'cara'], ['ben']]);
      await office.load(onlyLinkedTo(...linked));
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
  expect([...inspected]).toEqual(
    expect.arrayContaining([
      'Good morning',
      'Diary',
      'Timetable',
      'Attendance',
      'sibling line',
      'child card',
      'row for everyone',
    ]),
  );
});
