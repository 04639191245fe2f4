import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../db/time';
import { DRAFT, entry, groupSlot, link, student } from '../../testing/school';
import { changesIn, entryIds, notesIn, oakServer, subjectsSeen } from '../../testing/server';

const LAST_MONDAY = '2027-01-04';
const IN_CLASS = { className: '8', section: 'A' };
const secret = (fields = {}) =>
  entry({ id: 'secret', slotId: 'support', date: LAST_MONDAY, ...fields });

async function withGroup(studentIds = ['asha']) {
  const server = await oakServer();
  await server.school.load({ slots: [groupSlot({ studentIds })], entries: [secret()] });
  const neighbour = await server.sessionOf('neighbour');
  const chloeSees = () => entryIds(neighbour, 'chloe', `date=${LAST_MONDAY}`);
  return { ...server, neighbour, chloeSees };
}

describe('a slot for named students', () => {
  it('opens to the class only with wholeClass, and then not its past', async () => {
    const { school, neighbour, chloeSees } = await withGroup();
    const open = groupSlot({ studentIds: null, validFrom: null });
    for (const validFrom of [null, '2026-06-01', '2027-02-01']) {
      expect(await school.refusal({ slots: [{ ...open, validFrom }] })).toMatch(
        /only for Asha.*wholeClass/,
      );
    }
    await school.load({ deleted: { slots: ['support'] } });
    await school.refusal({ slots: [open] });

    await school.load({ slots: [{ ...open, wholeClass: true }] });
    expect(await subjectsSeen(neighbour, 'chloe', '2027-01-18')).toContain('Support');
    expect(await chloeSees()).toEqual([]);
    expect(changesIn(await school.load({ slots: [open] }))).toEqual({});
  });

  it('does not hand its entries to another group that takes its id', async () => {
    const { school } = await withGroup();
    const slots = [groupSlot({ subject: 'Latin', studentIds: ['chloe'] })];
    expect(await school.refusal({ slots })).toMatch(/entries of Support, for Asha, to Chloe/);
  });

  it('keeps its students, and its entries their slot, when a file lacks the column', async () => {
    const { school, loadFiles } = await withGroup(['asha', 'chloe']);
    await school.load({ slots: [groupSlot({ validFrom: null })] });
    const document = {
      slots: [groupSlot({ studentIds: undefined })],
      entries: [secret({ slotId: undefined, ...IN_CLASS })],
    };
    const absentFields = { slots: ['studentIds'], entries: ['slotId'] };
    expect(changesIn(await loadFiles(document, { absentFields }))).toEqual({});
  });

  it('does not hand them to other members, or lose one to another group, without corrected', async () => {
    const { school, chloeSees } = await withGroup();
    const chloes = groupSlot({ studentIds: ['chloe'] });
    expect(await school.refusal({ slots: [chloes] })).toMatch(/for Asha, to Chloe.*corrected/);
    const slots = [{ ...chloes, id: 'other' }];
    expect(await school.refusal({ slots, entries: [secret({ slotId: 'other' })] })).toMatch(
      /set corrected to show it to Chloe/,
    );
    await school.load({ slots, entries: [secret({ slotId: 'other', corrected: true })] });
    expect(await chloeSees()).toEqual(['secret']);
  });

  it('does not come back open under a new id', async () => {
    const { school } = await withGroup();
    const document = {
      slots: [groupSlot({ id: 'new', studentIds: null })],
      deleted: { slots: ['support'] },
    };
    expect(await school.refusal(document)).toMatch(/only for Asha/);
  });

  it('stays closed, with no refusal, when its last student leaves', async () => {
    const { school, chloeSees } = await withGroup();
    const document = { slots: [groupSlot({ studentIds: null })], deleted: { students: ['asha'] } };
    await school.load(document);
    expect(changesIn(await school.load(document))).toEqual({});
    expect(await chloeSees()).toEqual([]);
  });

  it('that was for the class does not show it a late entry unasked', async () => {
    const { school } = await oakServer();
    const slots = [groupSlot({ id: 'mon-1', validFrom: null })];
    expect(await school.refusal({ slots, entries: [secret({ slotId: 'mon-1' })] })).toMatch(
      /class would read this/,
    );
    await school.load({ slots, entries: [secret({ slotId: 'mon-1', wholeClass: true })] });
  });

  it('must reach one of them', async () => {
    const { school } = await oakServer();
    expect(await school.refusal({ slots: [groupSlot({ studentIds: ['ben'] })] })).toMatch(
      /not reach Ben/,
    );
    expect(
      notesIn(await school.load({ slots: [groupSlot({ studentIds: ['asha', 'ben'] })] })),
    ).toMatch(/not reach Ben/);
  });

  it('loses a deleted student, and a dry run counts all that goes with them', async () => {
    const { school, mother } = await withGroup();
    await mother.post('/students/asha/requests', DRAFT);
    const leaves = { deleted: { students: ['asha'] } };
    const dryRun = await school.load(leaves, 'dryRun');
    expect(dryRun.erased).toEqual({
      links: 2,
      attendance: 1,
      remarks: 1,
      requests: 1,
      groupPlaces: 1,
    });
    expect(await school.load(leaves)).toEqual(dryRun);

    await school.load({ students: [student({ name: 'Dev' })], links: [link('mother', 'asha')] });
    expect(await entryIds(mother, 'asha', `date=${LAST_MONDAY}`)).toEqual([]);
    expect(await subjectsSeen(mother, 'asha', LAST_MONDAY)).toEqual(['Mathematics']);
  });
});

describe("a group's past", () => {
  const ashaAlone = groupSlot({ validFrom: null });

  it('stays with a student who leaves, unless the group is corrected', async () => {
    const { school, chloeSees } = await withGroup(['asha', 'chloe']);
    expect(notesIn(await school.load({ slots: [ashaAlone] }))).toMatch(/Chloe leaves .* keeps/);
    expect(await chloeSees()).toEqual(['secret']);
    await school.load({ slots: [{ ...ashaAlone, corrected: true }] });
    expect(await chloeSees()).toEqual([]);
  });

  it("is corrected on the days before the slot's first too", async () => {
    const { school, sessionOf } = await oakServer();
    await school.load({
      slots: [{ ...ashaAlone, studentIds: ['asha', 'chloe'] }],
      entries: [secret(), secret({ id: 'resent' })],
    });
    await school.load({
      slots: [{ ...ashaAlone, corrected: true }],
      entries: [secret({ id: 'resent' })],
    });
    expect(await entryIds(await sessionOf('neighbour'), 'chloe', `date=${LAST_MONDAY}`)).toEqual(
      [],
    );
  });

  it('goes to a newcomer only if the group is corrected, whatever the date of the row', async () => {
    const { school, neighbour, chloeSees, advance } = await withGroup();
    const both = groupSlot({ studentIds: ['asha', 'chloe'] });
    await school.load({ slots: [both] });
    advance(DAY_MS);
    expect(changesIn(await school.load({ slots: [both] }))).toEqual({});
    expect(await subjectsSeen(neighbour, 'chloe', '2027-01-11')).toContain('Support');
    expect(await chloeSees()).toEqual([]);

    const result = await school.load({ slots: [{ ...both, corrected: true }] });
    expect(notesIn(result)).toMatch(/Chloe joins .* with its past entries/);
    expect(await chloeSees()).toEqual(['secret']);
  });
});

it("shows an entry that may be a group's to the class only with wholeClass", async () => {
  const { school, chloeSees } = await withGroup();
  const refusal = (fields: object) =>
    school.refusal({ entries: [secret({ ...IN_CLASS, ...fields })] });
  expect(await refusal({ slotId: null })).toMatch(/only for Asha/);
  await school.load({ slots: [groupSlot({ teacherId: 'das' })] });
  expect(await refusal({ id: 'new', slotId: null, teacherId: 'das' })).toMatch(
    /teaches only named/,
  );
  expect(await refusal({ slotId: 'mon-1' })).toMatch(/only for Asha/);
  expect(await refusal({ id: 'new', slotId: 'suport' })).toMatch(/no slot "suport"/);
  expect(await refusal({ id: 'new', slotId: null, period: 4 })).toMatch(/no lesson in period 4/);
  expect(await refusal({ id: 'new', slotId: null, period: 1, subject: 'support' })).toMatch(
    /only for named/,
  );
  await school.load({ entries: [secret({ ...IN_CLASS, slotId: null, wholeClass: true })] });
  expect(await chloeSees()).toEqual(['secret']);
});
