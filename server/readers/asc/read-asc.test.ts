import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { recordsDocumentSchema, RecordsError } from '../../records/document';
import { damaged } from '../testing/damage';
import { read, refusal } from '../testing/files';

const EXPORT = `<?xml version="1.0" encoding="UTF-8"?>
<timetable displayname="aSc Timetables 2012 XML">
  <periods>
    <period period="1" starttime="8:00" endtime="8:40"/>
    <period period="2" starttime="8:40" endtime="9:20"/>
    <period period="3" starttime="9:40" endtime="10:20"/>
  </periods>
  <breaks/>
  <daysdefs>
    <daysdef id="D1" name="Monday" days="100"/>
    <daysdef id="D2" name="Tuesday" days="010"/>
    <daysdef id="D3" name="Wednesday" days="001"/>
    <daysdef id="D4" name="Any day" days="100,010,001"/>
  </daysdefs>
  <subjects>
    <subject id="*S1" name="Art &amp; Design" short="Art"/>
    <subject id="*S2" name="Fran&#231;ais" short="Fr"/>
    <subject id="*S3" name="Lunch" short="Lunch"/>
  </subjects>
  <teachers>
    <teacher id="*T1" name="Ms Hughes" short="HU" email="hughes@school.example" mobile="0123"/>
    <teacher id="*T2" name="Mr Lefèvre" short="LE"/>
  </teachers>
  <classrooms><classroom id="*R1" name="The Studio" short="Studio"/></classrooms>
  <classes><class id="*C1" name="7B"/><class id="*C2" name="7C"/></classes>
  <groups>
    <group id="*G1" classid="*C1" name="Set 1" entireclass="0"/>
    <group id="*G2" classid="*C2" name="Entire class" entireclass="1"/>
  </groups>
  <lessons>
    <lesson id="*L1" classids="*C1" subjectid="*S1" teacherids="*T2,*T1" periodspercard="2"/>
    <lesson id="*L2" classids="*C1,*C2" subjectid="*S2" teacherids="*T2" groupids="*G1,*G2"/>
    <lesson id="*L3" classids="*C2" subjectid="*S3" teacherids=""/>
    <lesson id="*L4" classids="" subjectid="*S3" teacherids="*T1"/>
  </lessons>
  <cards>
    <card lessonid="*L1" period="2" days="100" weeks="11" terms="1" classroomids="*R1"/>
    <card lessonid="*L1" period="1" days="100" weeks="11" terms="1" classroomids="*R1"/>
    <card lessonid="*L2" period="3" days="100" weeks="01" terms="1" classroomids=""/>
    <card lessonid="*L3" period="3" days="011" weeks="11" terms="1" classroomids=""/>
    <card lessonid="*L4" period="3" days="010" weeks="11" terms="1" classroomids=""/>
    <card lessonid="*L2" period="" days="" weeks="" terms="" classroomids=""/>
  </cards>
</timetable>`;

const school = { weekNames: ['A', 'B'] };
const readExport = (xml) => read({ 'Spring term.XML': xml }, { school });
const slotsOf = async (xml) => (await readExport(xml)).document.slots;
const withDays = (...names) => EXPORT.replace(/(Mon|Tues|Wednes)day/g, () => names.shift());

describe('an aSc export', () => {
  it('gives each class its lessons, with weeks, groups, rooms and breaks', async () => {
    const { document, timetableSource } = await readExport(EXPORT);
    expect(timetableSource).toBe('asc');
    expect(recordsDocumentSchema.parse(document).slots).toMatchObject([
      {
        className: '7B',
        week: null,
        weekday: 1,
        period: 1,
        lastPeriod: 2,
        startTime: '08:00',
        endTime: '09:20',
        subject: 'Art & Design',
        shortName: 'Art',
        room: 'Studio',
        teacherId: 'HU',
      },
      { className: '7B', week: 'B', subject: 'Français', group: 'Set 1', teacherId: 'LE' },
      { className: '7C', week: 'B', subject: 'Français', group: null, room: null },
      { className: '7C', weekday: 2, kind: 'break' },
      { className: '7C', weekday: 3, kind: 'break' },
    ]);
    expect(document.teachers).toEqual([
      { id: 'HU', name: 'Ms Hughes', subjects: ['Art & Design'] },
      { id: 'LE', name: 'Mr Lefèvre', subjects: ['Art & Design', 'Français'] },
    ]);
  });

  it("gives the same slots when aSc's ids and the order of a team change", async () => {
    const again = EXPORT.replace('*T2,*T1', '*T1,*T2').replaceAll('*', 'F00');
    expect(await slotsOf(again)).toEqual(await slotsOf(EXPORT));
  });

  it('tells apart two teachers with one short name', async () => {
    const { teachers } = (await readExport(EXPORT.replace('"LE"', '"Hu"'))).document;
    expect(teachers.map(({ id }) => id)).toEqual(['Ms Hughes', 'Mr Lefèvre']);
  });

  it('takes the names of the weeks from school.csv before the stored ones', async () => {
    const csv =
      'id,name,academicYearStart,academicYearEnd,weekNames\no,O,2026-09-01,2027-07-23,Odd|Even';
    const { document } = await read({ 'a.xml': EXPORT, 'school.csv': csv }, { school });
    expect(document.slots[1].week).toBe('Even');
  });

  it.each([
    [['Sunday', 'Mon (12 Jan)', 'Tue'], 7],
    [['Dienstag', 'Mittwoch', 'Donnerstag'], 2],
    [['Pazartesi', 'Salı', 'Çarşamba'], 1],
    [['الاحد', 'الإثنين', 'الثلاثاء'], 7],
  ])('begins the week %j on weekday %i', async (names, weekday) => {
    expect((await slotsOf(withDays(...names)))[0].weekday).toBe(weekday);
  });

  it('gives a break of the bells to the days with lessons on both sides of it', async () => {
    const breaks = '<breaks><break name="Snack" starttime="9:20" endtime="9:40"/></breaks>';
    const slots = await slotsOf(EXPORT.replace('<breaks/>', breaks));
    expect(slots.filter(({ subject }) => subject === 'Snack')).toMatchObject([
      { className: '7B', week: 'B', weekday: 1, kind: 'break', startTime: '09:20', group: null },
    ]);
  });

  it('ends a long lesson that overruns the last period with the last bell', async () => {
    const xml = EXPORT.replace('L1" period="1"', 'L1" period="3"').replace(
      'L1" period="2"',
      'L1" period="4"',
    );
    expect((await slotsOf(xml))[0]).toMatchObject({ period: 3, lastPeriod: 4, endTime: '10:20' });
  });

  it("places the loader's problems at the card or the teacher", async () => {
    const { locate } = await readExport(EXPORT);
    const placeOf = (list) => locate({ list, row: 2, field: null, cause: '' }).list;
    expect(['slots', 'teachers'].map(placeOf)).toEqual([
      'Spring term.XML, card 3',
      'Spring term.XML, teacher 2',
    ]);
  });

  it.each([
    ['card 1: Has a day number', EXPORT.replaceAll('days="100" w', 'day="0" w')],
    [
      'card 3, terms: Lessons that differ by term',
      EXPORT.replace('01" terms="1"', '01" terms="10"'),
    ],
    [
      'card 3, weeks: The timetable has 3 weeks, but the school has 2',
      EXPORT.replace('"01"', '"010"'),
    ],
    ['card 4, days: Has a cycle of 10 days', EXPORT.replace('"011"', '"0000000001"')],
    ['A cycle of days is not supported', withDays('Day 1', 'Day 2', 'Day 3')],
    ['card 1: Is the only card of a lesson', EXPORT.replace(/<card .*period="1".*/, '')],
    ['card 3, period: "4" has no bell times', EXPORT.replace('L2" period="3"', 'L2" period="4"')],
    ['lesson 1, teacherids: "*T3" is not in the file', EXPORT.replace('*T2,', '*T3,')],
    ['period 1, starttime: "" is not a time', EXPORT.replace('"8:00"', '""')],
    ['class 2: Two classes are named "7B"', EXPORT.replace('"7C"', '"7B"')],
    ['Is damaged or cut off', EXPORT.slice(0, EXPORT.lastIndexOf('<card '))],
    ['Declares XML entities', EXPORT.replace('<timetable', '<!DOCTYPE a [<!ENTITY a "b">]>$&')],
    ['a.xml: Is empty', ''],
    ['Has no lesson of any class', '<timetable></timetable>'],
  ])('is refused with "%s"', async (message, xml) => {
    expect(await refusal({ 'a.xml': xml }, { school })).toMatch(message);
  });

  it('is read or refused when damaged, and never fails otherwise', async () => {
    const texts = fc.sample(damaged(EXPORT), { seed: 1, numRuns: 150 });
    const timetables = texts.filter((xml) => xml.includes('<timetable '));
    const outcomes = await Promise.allSettled(timetables.map(readExport));
    const kinds = outcomes.map(({ reason }) => reason?.constructor);
    expect(new Set(kinds)).toEqual(new Set([undefined, RecordsError]));
  });
});
