import { AxeBuilder } from '@axe-core/playwright';

import { enlargeText, LARGE_TEXT_PHONE } from './support/large-text';
import { expect, test } from './support/test';
import { tour, TOUR_SETTING } from './support/tour';

function smallTargets() {
  const controls = document.querySelectorAll(
    '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea',
  );
  if (controls.length === 0) return ['No control was found'];
  return [...controls]
    .filter(
      (control) => control.offsetParent && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Text that is wider than its box, or that leaves the screen outside anything scrolling sideways. */
function clippedText() {
  const scrollsSideways = (element) =>
    element &&
    ((getComputedStyle(element).overflowX === 'auto' && !element.dataset.testid) ||
      scrollsSideways(element.parentElement));
  const texts = [...document.querySelectorAll('[dir=auto]:not(input, textarea)')].filter(
    (text) => text.offsetParent && !text.closest('[aria-hidden=true]'),
  );
  if (texts.length === 0) return ['No text was found'];
  return texts
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (
        text.scrollWidth > text.clientWidth + 1 ||
        ((left < -1 || right > innerWidth + 1) && !scrollsSideways(text))
      );
    })
    .map((text) => text.textContent);
}

test.describe('on every screen, sheet and dialog', () => {
  test.use(TOUR_SETTING);
  test.slow();

  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds nothing serious in the ${colorScheme} theme`, async ({ app, office, page }) => {
      await page.emulateMedia({ colorScheme });
      await tour(app, office, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
        expect
          .soft(
            serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
            screen,
          )
          .toEqual([]);
      });
    });
  }

  test.describe(() => {
    test.use(LARGE_TEXT_PHONE);
    test('200% text on a 320-point screen clips nothing, and targets are 44 points', async ({
      app,
      office,
      page,
    }) => {
      await enlargeText(page);
      await tour(app, office, async (screen) => {
        expect.soft(await page.evaluate(clippedText), screen).toEqual([]);
        expect.soft(await page.evaluate(smallTargets), screen).toEqual([]);
      });
      await expect(app.text('Kabir')).toHaveCSS('font-size', '30px');
    });
  });
});

test('a slot is one sentence, and a day change and a switch are announced', async ({
  app,
  page,
}) => {
  await app.signIn('/diary');
  await expect(
    app.role('heading', 'Period 3, 10:20 to 11:05, Science with Mx Cruz, now'),
  ).toBeVisible();
  await page.evaluate(() => {
    window.said = [];
    const region = document.querySelector('[aria-live]#announcer');
    new MutationObserver(() => region.textContent && window.said.push(region.textContent)).observe(
      region,
      { childList: true },
    );
  });
  await app.button('Next day').click();
  await app.switchTo('Ben Rao');
  expect(await page.evaluate(() => window.said)).toEqual([
    'Tuesday 12 January 2027',
    'Switched to Ben',
  ]);
});

test('the keyboard reaches a tick and the switcher, with a visible focus', async ({
  app,
  page,
}) => {
  await app.signIn('/diary');
  const tick = app.role('checkbox', 'Mathematics: Exercise 4.2');
  await app.button('Ask about this: Mathematics').focus();
  await page.keyboard.press('Tab');
  await expect(tick).toBeFocused();
  await expect(tick).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Space');
  await expect(tick).toBeChecked();

  const chip = app.button(/^Switch student/);
  await chip.press('Enter');
  await app.button(/^Ben Rao/).press('Enter');
  await app.expectStudent('Ben');
  await expect(chip).toBeFocused();
});

test('after a turn the keyboard stays on the open page', async ({ app, page }) => {
  await app.signIn('/diary/2027-01-12');
  await app.button('Previous day').click();
  await expect(page).toHaveURL(/2027-01-11/);
  await app.button('Refresh').focus();
  await page.keyboard.press('Tab');
  await expect(app.role('tab', 'Dashboard')).toBeFocused();
  await app.button('Ask about this: Mathematics').focus();
  await page.keyboard.press('Shift+Tab');
  await expect(app.button(/^Sunday 17 January/)).toBeFocused();
});
