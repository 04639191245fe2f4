import { describe, expect, it } from 'vitest';

import { account, link, PASSWORD } from '../../testing/school';
import { changesIn, notesIn, oakServer } from '../../testing/server';

const EMAIL = 'mother@oak.example';
const withPassword = (password: string, email = EMAIL) => ({
  accounts: [account('mother', { password, email })],
});

describe('a password from the school', () => {
  it("is set once, so no export undoes a family's change or a reset", async () => {
    const { school, mother, signIn } = await oakServer();
    await mother.post('/auth/password/change', { current: PASSWORD, next: 'our own password' });
    expect(changesIn(await school.load(withPassword(PASSWORD)))).toEqual({});
    expect(await mother.outcome('GET', '/me')).toBe('200');

    await school.load(withPassword('reset by the office'));
    expect(await mother.outcome('GET', '/me')).toBe('401 unauthenticated');
    expect(changesIn(await school.load(withPassword(PASSWORD)))).toEqual({});
    expect((await signIn(EMAIL, 'reset by the office')).status).toBe(200);
  });
});

describe('a new email', () => {
  it('ends the sessions and the old password', async () => {
    const { school, mother, signIn, sessionOf } = await oakServer();
    const result = await school.load(withPassword(PASSWORD, 'new@oak.example'));
    expect(notesIn(result)).toMatch(/ends the old password/);
    expect(await mother.outcome('GET', '/me')).toBe('401 unauthenticated');
    expect((await signIn('new@oak.example')).outcome).toBe('401 wrong_password');

    const neighbour = await sessionOf('neighbour');
    await school.load({ accounts: [account('neighbour', { email: 'other@oak.example' })] });
    expect(await neighbour.outcome('GET', '/me')).toBe('401 unauthenticated');
  });

  it('that another school holds shuts the stored account out, and a block outlasts that', async () => {
    const { school, mother, enrol } = await oakServer();
    await enrol('elm');
    const result = await school.load({ accounts: [account('mother', { disabled: true }, 'elm')] });
    expect(result.skippedAccounts).toHaveLength(1);
    expect(result.lost).toHaveLength(2);
    await school.load({ accounts: [account('mother')] });
    expect(await mother.outcome('GET', '/me')).toBe('403 account_disabled');
  });

  it('is given up by a withdrawn account', async () => {
    const { school } = await oakServer();
    const document = {
      accounts: [
        account('mother'),
        account('pupil', { role: 'student' }),
        account('again', { email: 'neighbour@oak.example' }),
      ],
      links: [link('again', 'chloe')],
    };
    expect(await school.load(document, 'complete')).toMatchObject({
      gained: [{ accountId: 'again' }],
      lost: [{ accountId: 'neighbour' }],
    });
    expect(changesIn(await school.load(document, 'complete'))).toEqual({});
  });
});
