import { expect, test } from 'vitest';

import { HUE_COUNT } from '@/core/rules/hues';

import { childColors, palettes } from './colors';
import { hues } from './hues';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const on = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const PAPERS = ['ground', 'surface', 'note'];
const TONES = ['good', 'bad', 'warning', 'info'];

const TEXT = [
  ...on(['text', 'secondary', 'muted', 'accent', ...TONES], PAPERS),
  ...on(['onLead', 'leadAccent'], ['lead']),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['secondary', 'neutralTint'],
  ['onPrimary', 'primary'],
  ['onSelected', 'selected'],
];
const EDGES_AND_ICONS = [
  ...on(['controlEdge', 'selected'], PAPERS),
  ...on(['good', 'bad', 'text'], ['neutralTint']),
  ['warningFill', 'surface'],
  ['primary', 'lead'],
];
// These carry no meaning: what they outline is also named in words.
const DECORATION = ['cardEdge', 'leadEdge', 'rule', 'scrim', 'shadow'];

test('black on white measures 21', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(Object.entries(palettes))('the %s theme is readable', (_, colors) => {
  const below = (pairs, least) =>
    pairs.filter(([ink, ground]) => !(contrast(colors[ink], colors[ground]) >= least));
  expect(below(TEXT, 4.5)).toEqual([]);
  expect(below(EDGES_AND_ICONS, 3)).toEqual([]);
  expect(childColors.filter((color) => contrast(colors.onPrimary, color) < 4.5)).toEqual([]);
});

test('a new colour cannot go unchecked', () => {
  const checked = new Set([...TEXT.flat(), ...EDGES_AND_ICONS.flat(), ...DECORATION]);
  expect(Object.keys(palettes.light).filter((role) => !checked.has(role))).toEqual([]);
});

test.each(Object.entries(hues))("each subject's hue is readable in the %s theme", (scheme, own) => {
  expect(own).toHaveLength(HUE_COUNT);
  const papers = PAPERS.map((paper) => palettes[scheme][paper]);
  expect(
    own.filter(({ ink, tint }) => [tint, ...papers].some((ground) => contrast(ink, ground) < 4.5)),
  ).toEqual([]);
});
