import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { alphabetical } from './letters';

test('names sort without regard to case or accents', () => {
  const sorted = ['art', 'Économie', 'English', 'Łucja', 'Music', 'Ørsted', 'Zoology', 'हिन्दी'];
  expect(sorted.toReversed().sort(alphabetical)).toEqual(sorted);
});

test('plain Latin names sort as a dictionary does', () => {
  const name = fc.stringMatching(/^[a-zA-Z]{0,6}$/);
  const dictionary = new Intl.Collator('en', { sensitivity: 'base' });
  fc.assert(
    fc.property(name, name, (a, b) => alphabetical(a, b) === dictionary.compare(a, b)),
    { seed: 1 },
  );
});
