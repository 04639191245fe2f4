import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEEDED } from '@/core/testing/builders';

import { splitLinks } from './links';

test.each([
  ['See https://example.org/a.', ['https://example.org/a']],
  [
    '(http://example.org/a?b=1&c=2), then HTTPS://example.org/b',
    ['http://example.org/a?b=1&c=2', 'HTTPS://example.org/b'],
  ],
  [
    'Read www.example.org/page, then WWW.example.org.',
    ['https://www.example.org/page', 'https://WWW.example.org'],
  ],
  ['x<5 and y>2', []],
  [
    'javascript:alert(1) file:///a ex.com me@example.org https://example.org',
    ['https://example.org'],
  ],
])('%j links to %j', (text, links) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(links);
});

test('the pieces are the text again', () => {
  const parts = fc.array(
    fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constantFrom('\n', '\r\n', ' ')),
  );
  fc.assert(
    fc.property(parts, (drawn) => {
      const text = drawn.join('');
      expect(
        splitLinks(text)
          .map((piece) => piece.text)
          .join(''),
      ).toBe(text);
    }),
    SEEDED,
  );
});
