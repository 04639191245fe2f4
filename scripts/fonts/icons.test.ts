import { openSync } from 'fontkit';
import { expect, test } from 'vitest';

import shipped from '@/assets/fonts/Ionicons.json';

test('the shipped font draws each icon of the shipped map as Ionicons does, and no other', () => {
  const codes = Object.values(shipped);
  const shapesIn = (font) => codes.map((code) => font.glyphForCodePoint(code).path.toSVG());
  const font = openSync('assets/fonts/Ionicons.ttf');
  const original = openSync(
    'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
  );
  expect(shipped).toHaveProperty('home-outline');
  expect(shapesIn(font)).toEqual(shapesIn(original));
  expect(font.numGlyphs).toBe(codes.length + 1);
});
