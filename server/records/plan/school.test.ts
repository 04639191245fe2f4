import { describe, expect, it } from 'vitest';

import { entry, OAK, remark, slot, student } from '../../testing/school';
import { changesIn, notesIn, oakServer, subjectsSeen } from '../../testing/server';

const NEXT_YEAR = { ...OAK, academicYearStart: '2027-06-01', academicYearEnd: '2028-03-31' };

describe("the school's row", () => {
  it('for next year leaves this one and its days in force, and a corrected one applies at once', async () => {
    const { school, mother, setTime } = await oakServer();
    const inForce = async () => (await mother.get('/me')).school;
    const corrected = { ...OAK, academicYearEnd: '2027-03-26', workingDays: [1, 2, 3, 4, 5, 6] };
    await school.load({ school: { ...NEXT_YEAR, workingDays: [1, 2] } });
    await school.load({ school: corrected });
    expect(await inForce()).toMatchObject({
      academicYearEnd: '2027-03-26',
      workingDays: corrected.workingDays,
    });

    setTime('2027-03-27T12:00:00Z');
    expect(changesIn(await school.load({ school: corrected }))).toEqual({});
    expect(await inForce()).toMatchObject({ academicYearEnd: '2028-03-31', workingDays: [1, 2] });
  });

  it("does not hide the diary with a term's dates, unless it is corrected", async () => {
    const { school } = await oakServer();
    const term = { ...OAK, academicYearStart: '2027-01-09' };
    expect(await school.refusal({ school: term })).toMatch(/hide .* 2026-06-01 to 2027-01-08/);
    await school.load({ school: { ...term, corrected: true } });
  });

  it('erases no setting with an empty value', async () => {
    const { school } = await oakServer();
    expect(changesIn(await school.load({ school: { ...OAK, timeZone: null } }))).toEqual({});
  });

  it('changes the working days from today, or from its validFrom', async () => {
    const { school, mother } = await oakServer();
    await school.load({ school: { ...OAK, workingDays: [2] } });
    expect(await subjectsSeen(mother, 'asha', '2027-01-04')).toEqual(['Mathematics']);
    expect(await subjectsSeen(mother, 'asha', '2027-01-11')).toEqual([]);
    await school.load({ school: { ...OAK, workingDays: [2], validFrom: '2027-01-01' } });
    expect(await subjectsSeen(mother, 'asha', '2027-01-04')).toEqual([]);
  });
});

it('draws the past with the first cycle of weeks, and leaves it when the cycle changes', async () => {
  const { school, mother } = await oakServer();
  const hasArt = () =>
    Promise.all(
      ['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18'].map(async (date) =>
        (await subjectsSeen(mother, 'asha', date)).includes('Art'),
      ),
    );
  const document = {
    school: { ...OAK, weekNames: ['A', 'B'] },
    weeks: [{ date: '2027-01-04', week: 'A' }],
    slots: [slot({ id: 'art', subject: 'Art', week: 'A', validFrom: '2026-06-01' })],
  };
  await school.load(document);
  expect(await hasArt()).toEqual([false, true, false, true]);
  expect(changesIn(await school.load(document))).toEqual({});

  await school.load({ weeks: [{ date: '2027-01-04', week: 'B' }] });
  expect(await hasArt()).toEqual([false, true, true, false]);
  expect(await school.refusal({ school: { ...OAK, weekNames: ['Odd', 'Even'] } })).toMatch(
    /weekNames: .*art \(A\)/,
  );
});

it('gives a holiday to a section or to all of a class, and deletes it by the same words', async () => {
  const { school, mother } = await oakServer();
  const lessons = (date: string) =>
    Promise.all(['asha', 'ben'].map((id) => subjectsSeen(mother, id, date)));
  const camp = { date: '2027-02-06', className: '8' };
  await school.load({
    holidays: [
      { date: '2027-02-01', className: '8', section: 'a', title: 'Trip' },
      { ...camp, endDate: '2027-02-08', title: 'Camp' },
    ],
  });
  expect(await lessons('2027-02-01')).toEqual([[], ['Art']]);
  expect(await lessons('2027-02-08')).toEqual([[], []]);
  await school.load({ deleted: { holidays: [camp] } });
  expect(await lessons('2027-02-08')).toEqual([['Mathematics'], ['Art']]);
});

it('turns HTML into plain text only if the school says that it sends it', async () => {
  const { school, mother } = await oakServer();
  const homework =
    '<p>x &lt; 5,&nbsp;x<sup>2</sup></p><ul><li><a href="https://example.org/a">Read</a><br>twice</li></ul><script>no</script>';
  const document = {
    entries: [entry({ topic: 'x < 5\ny', homework })],
    remarks: [remark({ text: '<b>'.repeat(3000) + 'Deep' })],
  };
  const seen = async () => (await mother.get('/students/asha/diary?date=2027-01-11')).entries[0];
  await school.load(document);
  expect(await seen()).toMatchObject({ homework });
  await school.load({ ...document, school: { ...OAK, textFormat: 'html' } });
  expect(await seen()).toMatchObject({
    topic: 'x < 5\ny',
    homework: 'x < 5, x^2\n• Read (https://example.org/a)\n  twice',
  });
});

describe("a student's class", () => {
  const classesOf = async (mother: any) => (await mother.get('/me')).students[0].classes;
  const inB = (validFrom: string) => student({ section: 'B', validFrom });

  it('is the same in another case or with a zero', async () => {
    const { school } = await oakServer();
    expect(
      changesIn(await school.load({ students: [student({ className: '08', section: 'a' })] })),
    ).toEqual({});
  });

  it('changes from today when its row is dated by admission, unless it is corrected', async () => {
    const { school } = await oakServer();
    const dev = (fields = {}) => ({ students: [{ ...inB('2026-06-01'), id: 'dev', ...fields }] });
    await school.load(dev({ section: 'A' }));
    expect(notesIn(await school.load(dev()))).toMatch(/to 8 B today/);
    expect(changesIn(await school.load(dev()))).toEqual({});
    expect(changesIn(await school.load(dev({ corrected: true })))).toEqual({
      students: '+0 ~1 -0',
    });
  });

  it('changes later when the move is dated anew, to a day ahead', async () => {
    const { school, mother } = await oakServer();
    expect(notesIn(await school.load({ students: [inB('2026-10-01')] }))).toMatch(/past pages too/);
    expect(notesIn(await school.load({ students: [inB('2026-11-01')] }))).toMatch(
      /stays.*add a row for 8 A/,
    );
    expect(notesIn(await school.load({ students: [inB('2027-03-01')] }))).toMatch(/put off/);
    expect(await classesOf(mother)).toMatchObject([{ validTo: '2027-02-28' }, { section: 'B' }]);
  });

  it('keeps its past when a row that called off a move comes again', async () => {
    const { school } = await oakServer();
    await school.load({ students: [inB('2026-10-01')] });
    await school.load({ students: [student({ validFrom: '2027-02-01' })] });
    await school.load({ students: [inB('2027-02-01')] });
    expect(await school.load({ students: [inB('2027-02-01')] })).toEqual(await school.load({}));
  });

  it("keeps its past when the date is a term's or a year's first day", async () => {
    const { school } = await oakServer();
    await school.load({ students: [inB('2026-10-01')] });
    const term = [inB('2027-02-01'), { ...inB('2027-02-01'), id: 'ben', name: 'Ben' }];
    expect(changesIn(await school.load({ students: term }))).toEqual({});
    expect(changesIn(await school.load({ students: [inB('2027-06-01')] }))).toEqual({});
  });
});
