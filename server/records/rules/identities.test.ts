import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../db/time';
import { account, entry, link, remark, slot, student } from '../../testing/school';
import { changesIn, notesIn, oakServer } from '../../testing/server';

describe('an id', () => {
  it('does not pass to another student or account without previousName', async () => {
    const { school } = await oakServer();
    const [dev, nila] = [student({ name: 'Dev Shah' }), account('mother', { displayName: 'Nila' })];
    expect(await school.refusal({ students: [dev] })).toMatch(
      /row 1, name: "asha" is Asha, not Dev Shah.*previousName/,
    );
    expect(await school.refusal({ accounts: [nila] })).toMatch(/is mother, not Nila/);
    await school.refusal({ students: [{ ...dev, previousName: 'Eva' }] });

    const renamed = {
      students: [{ ...dev, previousName: 'asha' }],
      accounts: [{ ...nila, previousName: 'mother' }],
    };
    expect(notesIn(await school.load(renamed))).toBe('Asha is now called Dev Shah');
    expect(changesIn(await school.load(renamed))).toEqual({});
  });

  it('stays through a new surname, case, accents and word order', async () => {
    const { school, mother } = await oakServer();
    for (const name of ['ÁSHA Weiß', 'Weiss-Nair, Aasha', 'Aasha Rao']) {
      await school.load({ students: [student({ name })] });
      expect((await mother.get('/me')).students[0].name).toBe(name);
    }
  });

  it('is not vouched for by a title when the email changes too', async () => {
    const { school } = await oakServer();
    const named = (displayName: string, email = 'x@oak.example') => ({
      accounts: [account('x', { displayName, email })],
    });
    await school.load(named('Mrs Nair'));
    expect(await school.refusal(named('Mrs Shah', 'y@oak.example'))).toMatch(/not Mrs Shah/);
    await school.load(named('Mrs Shah'));
  });

  it('is one person in all the rows of a document', async () => {
    const { school } = await oakServer();
    const eva = student({ name: 'Eva', validFrom: '2026-10-05' });
    expect(await school.refusal({ students: [eva, student()] })).toMatch(/row 1.*Asha, not Eva/);
    const renamed = { students: [student(), { ...eva, previousName: 'Asha' }] };
    await school.load(renamed);
    expect(changesIn(await school.load(renamed))).toEqual({});
  });

  it('of a remark or an entry does not pass to another, but either can be mended', async () => {
    const { school } = await oakServer();
    const other = { slotId: 'b-mon-1', date: '2027-01-04' };
    expect(
      await school.refusal({ remarks: [remark({ studentId: 'ben', text: 'Late.' })] }),
    ).toMatch(/about Asha.*about Ben/);
    expect(await school.refusal({ entries: [entry({ ...other, topic: 'Nouns' })] })).toMatch(
      /another slot, date and text/,
    );
    await school.load({ remarks: [remark({ studentId: 'ben' })], entries: [entry(other)] });
  });

  it('of a slot does not take its entries to another class', async () => {
    const { school, advance } = await oakServer();
    advance(DAY_MS);
    const swapped = (validFrom?: string) => [
      slot({ section: 'B', validFrom }),
      slot({ id: 'b-mon-1', validFrom }),
    ];
    expect(await school.refusal({ slots: swapped('2026-06-01') })).toMatch(/for 8 A, to 8 B/);
    expect(
      await school.refusal({ slots: swapped(), entries: [entry({ slotId: 'b-mon-1' })] }),
    ).toMatch(/only for 8 A/);
  });

  it("of last week's entries or remarks is not this week's too", async () => {
    const { school } = await oakServer();
    const week = (date: string) =>
      Array.from({ length: 6 }, (_, i) => entry({ id: `w${i}`, date, topic: date }));
    await school.load({ entries: week('2027-01-04') });
    expect(await school.refusal({ entries: week('2027-01-11') })).toMatch(/another date and text/);
    await school.load({ entries: week('2027-01-11').slice(0, 1) });

    const remarks = (date: string) =>
      week(date).map(({ id }) => remark({ id, text: date, createdAt: `${date}T01:00:00Z` }));
    await school.load({ remarks: remarks('2027-01-04') });
    expect(await school.refusal({ remarks: remarks('2027-01-11') })).toMatch(/this is another/);
  });

  it('that differs from a stored one only in case or zeros is refused everywhere', async () => {
    const { school } = await oakServer();
    await school.load({
      students: [student({ id: '007' })],
      teachers: [{ id: 'Çel', name: 'Mr Çelik' }],
    });
    for (const document of [
      { students: [student({ id: '7' })] },
      { students: [student({ id: 'new' }), student({ id: 'NEW' })] },
      { accounts: [account('Mother', { email: 'm@oak.example' })] },
      { slots: [slot({ teacherId: 'çel' })] },
      { entries: [entry({ id: 'E1' })] },
      { entries: [entry({ slotId: 'MON-1', className: '8', section: 'A' })] },
      { remarks: [remark({ id: '0r1' })] },
      { links: [link('mother', '7')] },
      { deleted: { students: ['7'] } },
      { deleted: { entries: ['E1'] } },
      { deleted: { links: [{ accountId: 'MOTHER', studentId: 'asha' }] } },
    ]) {
      expect(await school.refusal(document)).toMatch(/only in case or leading zeros/);
    }
  });

  it('can replace its lookalike when the document deletes that', async () => {
    const { school } = await oakServer();
    const document = { students: [student({ id: 'ASHA' })], deleted: { students: ['asha'] } };
    expect(changesIn(await school.load(document))).toEqual({ students: '+1 ~0 -1' });
    expect(changesIn(await school.load(document))).toEqual({});
  });
});
