import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { openSync } from 'fontkit';
import { describe, expect, test } from 'vitest';

const ids = (glyphs) => glyphs.map(({ id }) => id);
const drawsAsTyped = (font, text) =>
  ids(font.layout(text).glyphs).join() === ids(font.glyphsForString(text)).join();

describe.each([
  ['Medium', '500Medium'],
  ['Bold', '700Bold'],
  ['ExtraBold', '800ExtraBold'],
])('Plus Jakarta Sans %s, as shipped', (name, weight) => {
  const font = openSync(`assets/fonts/PlusJakartaSans-${name}.ttf`);
  const original = openSync(
    `node_modules/@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`,
  );

  test.each(['3x+7', '2x4', '12-15'])('draws "%s" as typed, unlike the original', (text) => {
    expect(drawsAsTyped(original, text)).toBe(false);
    expect(drawsAsTyped(font, text)).toBe(true);
  });

  test('draws any run of digits, letters and signs as typed', () => {
    const unit = fc.constantFrom(...'0123 xXfilaoAN-+=<>/⁄*:.()!?@#%^_|~\'"');
    const property = fc.property(fc.string({ unit }), (text) => drawsAsTyped(font, text));
    fc.assert(property, { seed: 1, numRuns: 2000 });
    expect(font.GSUB.featureList.filter(({ tag }) => tag !== 'ccmp')).toEqual([]);
  });

  test("has each of the original's characters, with its shape", () => {
    const shapes = (of) => original.characterSet.map((c) => of.glyphForCodePoint(c).path.toSVG());
    expect(original.characterSet.length).toBeGreaterThan(700);
    expect(shapes(font)).toEqual(shapes(original));
  });

  test('has spaces of about a quarter em', () => {
    const widths = font.glyphsForString(' \u00a0').map((space) => space.advanceWidth);
    expect(widths.map((width) => width / font.unitsPerEm)).toEqual([0.26, 0.26]);
  });

  test('carries its copyright and licence, which reserves no name', () => {
    const [notice] = readFileSync('assets/fonts/PlusJakartaSans-OFL.txt', 'utf8').split(/\r?\n/);
    expect(font.copyright).toBe(notice);
    expect(notice).not.toMatch(/reserved/i);
    expect(font.getName('license')).toContain('SIL Open Font License');
  });
});
