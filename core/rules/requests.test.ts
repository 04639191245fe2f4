import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEEDED } from '@/core/testing/builders';

import {
  canDeleteRequest,
  fittedSubject,
  followUpProblem,
  requestProblems,
  unsentPart,
} from './requests';

test('lengths count characters after trimming', () => {
  const length = (limit) => fc.oneof(fc.nat(12), fc.integer({ min: limit - 2, max: limit + 2 }));
  fc.assert(
    fc.property(
      length(80),
      length(1000),
      fc.constantFrom('a', 'ह', '🙂'),
      (subject, message, letter) => {
        const padded = (count) => ` \n${letter.repeat(count)}  `;
        const problems = requestProblems({
          recipientType: 'admin',
          subject: padded(subject),
          message: padded(message),
        });
        expect('subject' in problems).toBe(subject < 1 || subject > 80);
        expect('message' in problems).toBe(message < 10 || message > 1000);
        expect(followUpProblem(padded(message)) !== undefined).toBe(message < 1 || message > 1000);
      },
    ),
    SEEDED,
  );
});

test('a request to a teacher names one', () => {
  expect(
    requestProblems({ recipientType: 'teacher', subject: 'Hi', message: 'Ten letters' }),
  ).toEqual({ teacherId: 'Choose a teacher.' });
});

test('a request that staff ever answered cannot be deleted, even when open again', () => {
  const thread = (status, ...senders) => ({
    status,
    messages: senders.map((senderType) => ({ senderType })),
  });
  expect(canDeleteRequest(thread('open', 'user', 'user'))).toBe(true);
  expect(canDeleteRequest(thread('open', 'user', 'staff', 'user'))).toBe(false);
  expect(canDeleteRequest(thread('closed', 'user'))).toBe(false);
});

test.each([
  [' Is it due? ', 'Is it due?', ''],
  ['Is it due? And whe', 'Is it due?', 'And whe'],
  ['Is it due?Thanks ', 'Is it due?', 'Thanks '],
  ['More exercises', 'More exercis', 'More exercises'],
  ['Is it due?', 'Is it dew?', 'Is it due?'],
])('of %j, once %j has arrived, %j is left', (text, sent, left) => {
  expect(unsentPart(text, sent)).toBe(left);
});

test('words typed after a sent text are all that is left of it', () => {
  const words = fc
    .string({ unit: 'grapheme' })
    .map((text) => text.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(words, words, (sent, added) => {
      expect(unsentPart(`${sent} ${added}`, sent)).toBe(added);
    }),
    SEEDED,
  );
});

test('any text makes a subject that can be sent, and one that fits stays as it is', () => {
  expect(fittedSubject('🙂'.repeat(80))).toBe('🙂'.repeat(80));
  expect(fittedSubject('🙂'.repeat(81))).toBe(`${'🙂'.repeat(79)}…`);
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (text) => {
      const subject = fittedSubject(`Maths:\n${text}`);
      expect(subject).toMatch(/^Maths:[^\n]*$/);
      expect(requestProblems({ recipientType: 'admin', subject, message: 'Ten letters' })).toEqual(
        {},
      );
    }),
    SEEDED,
  );
});
