import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEEDED } from '@/core/testing/builders';

import { canDeleteRequest, followUpProblem, requestProblems } from './requests';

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
