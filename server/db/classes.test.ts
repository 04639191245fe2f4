import { expect, it } from 'vitest';

import { classKey } from './classes';

const keyOf = ([className, section]: string[]) => classKey({ className, section });

it('gives every spelling of a class one key', () => {
  const spellings = [['8', 'A'], ['08', 'a'], ['08a'], ['8-A', ''], ['8 A']];
  expect(new Set(spellings.map(keyOf)).size).toBe(1);
});

it('keeps other classes apart', () => {
  const classes = [
    ['1', '1'],
    ['11'],
    ['10'],
    ['1'],
    ['0'],
    ['100'],
    ['8', 'A'],
    ['8', 'A+'],
    ['8', 'Ä'],
    ['8'],
    ['A', 'B'],
    ['AB'],
  ];
  expect(new Set(classes.map(keyOf)).size).toBe(classes.length);
});
