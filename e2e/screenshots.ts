import { writeFile } from 'node:fs/promises';

import { LARGE_TEXT_PHONE, enlargeText } from './support/large-text';
import { test } from './support/test';
import { tour, TOUR_SETTING } from './support/tour';

// `npm run screenshots` writes every screen to screenshots/<setting>/, and renews the README's.
const IN_README = ['dashboard', 'diary', 'homework', 'timetable-week'];
const SETTINGS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'large-text': LARGE_TEXT_PHONE,
  tablet: { viewport: { width: 1024, height: 768 } },
};

for (const [setting, options] of Object.entries(SETTINGS)) {
  test.describe(() => {
    test.use({ ...TOUR_SETTING, ...options });
    test(setting, async ({ app, office, page }) => {
      if (setting === 'large-text') await enlargeText(page);
      await tour(app, office, async (name) => {
        const picture = await page.screenshot({ path: `screenshots/${setting}/${name}.png` });
        if (options.colorScheme && IN_README.includes(name))
          await writeFile(`docs/pictures/${name}-${setting}.png`, picture);
      });
    });
  });
}
