import { monthsOfYear } from '@/core/schedule/calendar';

import { entry, mapleSchool, slot, TODAY } from '../../support/school';

const TOMORROW = '2027-01-12';
// So that the attendance chart has all its bars.
const TWELVE_MONTHS = { academicYearStart: '2026-02-01', academicYearEnd: '2027-01-31' };
const WEEKDAYS = [1, 2, 3, 4, 5];

const LONGER = {
  'Asha Rao': 'Anastasia-Wilhelmina Ramachandran Fitzgerald',
  'Ben Rao': 'Bartholomew Ramachandran Fitzgerald',
  'The parent': 'Dr Konstantina Ramachandran Fitzgerald',
  'Maple School': 'Maple Valley International Secondary School',
  'Mx Abel': 'Mx Abernathy-Featherstone de la Fuente',
  'Mx Cruz': 'Mx Christodoulou Vanderbilt',
  'Founders Day': 'Founders and Benefactors Commemoration Day',
  'Exercise 4.2': 'Exercise 4.2, questions 1 to 12, with all working shown',
};
const LONGER_SUBJECTS = {
  Mathematics: 'Mathematics and Further Statistics',
  Science: 'Environmental Systems and Societies',
  Numbers: 'Design and Communication Technology',
};

/** Cara's day has 21 periods of 20 minutes, most of them in long lessons. */
function blockSlots() {
  const bell = (period) => new Date((460 + 20 * period) * 60_000).toISOString().slice(11, 16);
  const blocks = [
    [1, 1, 'Morning Assembly', { room: 'AUDITORIUM' }],
    [2, 5, 'Character and Citizenship Education', { room: 'Multipurpose Hall 2' }],
    [6, 7, 'Recess and Refreshments', { kind: 'break', teacherId: null }],
    [8, 10, 'Wirtschaftswissenschaften', { shortName: 'WIWI-GK2', room: 'W204' }],
    [11, 11, 'Form Time'],
    [14, 20, 'Mathematics', { room: 'D101' }],
    [21, 21, 'Homework Club'],
  ];
  return WEEKDAYS.flatMap((weekday) =>
    blocks.map(([period, lastPeriod, subject, more]) => ({
      ...slot('cara', weekday, 1, { period, lastPeriod, subject, ...more }),
      id: `block-${weekday}-${period}`,
      startTime: bell(period),
      endTime: bell(lastPeriod + 1),
    })),
  );
}

function parallelSlots() {
  return ['French', 'French', 'Classical Civilisation', 'Mandarin Chinese'].flatMap((subject, i) =>
    [1, 2].map((weekday) => ({
      ...slot('ben', weekday, 5, { subject, teacherId: i ? 'Science' : 'Mathematics' }),
      id: `option-${weekday}-${i}`,
      group: `Intermediate group ${i + 1}`,
      room: 'Languages Centre 12',
    })),
  );
}

function changesOn(date, weekday) {
  return [
    {
      slotId: `asha-${weekday}-1`,
      room: 'Sixth Form Library',
      note: 'Bring a scientific calculator.',
    },
    { slotId: `asha-${weekday}-2`, subject: 'Religious Education', teacherId: 'Mathematics' },
    { slotId: `asha-${weekday}-5`, startTime: '12:40', endTime: '13:10' },
    { slotId: `asha-${weekday}-6`, cancelled: true },
    { slotId: `block-${weekday}-21`, room: 'Gymnasium' },
  ].map((change) => ({ ...change, date }));
}

/** The test school with names as long as real ones get, and every kind of lesson and change. */
export function hardSchool() {
  const maple = mapleSchool();
  const isKept = ({ id, slotId = id }) => !slotId.startsWith('cara');
  const records = {
    ...maple,
    school: { ...maple.school, ...TWELVE_MONTHS, weekNames: ['Odd', 'Even'] },
    slots: [
      ...maple.slots.filter(isKept).map((kept) => ({ ...kept, room: 'Laboratory 114' })),
      ...blockSlots(),
      ...parallelSlots(),
    ],
    entries: [
      ...maple.entries.filter(isKept),
      entry('poster', 'block-5-2', '2027-01-08', 'Communities', 'Finish the poster', TODAY),
      {
        ...entry('form', 'asha-5-2', '2027-01-08', 'Trip', 'Return the consent form', TODAY),
        subject: 'Outdoor Education Programme',
      },
      {
        ...entry('test', 'asha-2-1', TOMORROW, 'Simultaneous equations and inequalities'),
        test: true,
      },
    ],
    changes: [...changesOn(TODAY, 1), ...changesOn(TOMORROW, 2)],
    specialDays: [
      { date: '2027-01-16', follows: 3, title: 'Open morning for prospective families' },
    ],
    attendance: [
      ...maple.attendance.filter(({ date }) => !date.endsWith('-08')),
      ...[...monthsOfYear(TWELVE_MONTHS).map((month) => `${month}-08`), '2027-01-20'].map(
        (date) => ({
          studentId: 'asha',
          date,
          status: 'absent',
        }),
      ),
    ],
  };
  const lengthen = (key, value) => (key === 'subject' ? LONGER_SUBJECTS : LONGER)[value] ?? value;
  return JSON.parse(JSON.stringify(records), lengthen);
}
