import { expect, test } from 'vitest';

import { alphabetical } from './letters';

test('names sort without regard to case or accents', () => {
  const sorted = ['art', 'Économie', 'English', 'Łucja', 'Music', 'Ørsted', 'Zoology', 'हिन्दी'];
  expect(sorted.toReversed().sort(alphabetical)).toEqual(sorted);
});

test('numbered groups sort by their numbers', () => {
  expect(['Set 10', 'Set 2'].sort(alphabetical)).toEqual(['Set 2', 'Set 10']);
});
