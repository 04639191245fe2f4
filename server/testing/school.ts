import type { RecordsDocument } from '../records/document';

type Rows<List extends keyof RecordsDocument> = NonNullable<RecordsDocument[List]>;

/** A Monday, 09:00 at the school. */
export const MONDAY_MORNING = '2027-01-11T03:30:00.000Z';
export const PASSWORD = 'correct horse';

export const OAK = {
  id: 'oak',
  name: 'Oak School',
  academicYearStart: '2026-06-01',
  academicYearEnd: '2027-03-31',
  timeZone: 'Asia/Kolkata',
  googleDomains: ['oak.example'],
};

export function slot(fields: Partial<Rows<'slots'>[number]> = {}) {
  return {
    id: 'mon-1',
    className: '8',
    section: 'A',
    weekday: 1,
    period: 1,
    startTime: '08:30',
    endTime: '09:15',
    subject: 'Mathematics',
    teacherId: 'rao',
    ...fields,
  };
}

/** A Monday lesson of 8-A for Asha alone, since the year began. */
export function groupSlot(fields: Partial<Rows<'slots'>[number]> = {}) {
  const times = { period: 3, startTime: '10:30', endTime: '11:15', validFrom: '2026-06-01' };
  return slot({ id: 'support', subject: 'Support', studentIds: ['asha'], ...times, ...fields });
}

export function entry(fields: Partial<Rows<'entries'>[number]> = {}) {
  return {
    id: 'e1',
    slotId: 'mon-1',
    date: '2027-01-11',
    topic: 'Fractions',
    teacherId: 'rao',
    ...fields,
  };
}

export function student(fields: Partial<Rows<'students'>[number]> = {}) {
  return { id: 'asha', name: 'Asha', className: '8', section: 'A', rollNo: '1', ...fields };
}

export function remark(fields: Partial<Rows<'remarks'>[number]> = {}) {
  return {
    id: 'r1',
    studentId: 'asha',
    category: 'academic' as const,
    text: 'Careful work.',
    teacherId: 'rao',
    createdAt: '2027-01-08T10:00:00+05:30',
    ...fields,
  };
}

export function account(
  id: string,
  fields: Partial<Rows<'accounts'>[number]> = {},
  school = 'oak',
) {
  return {
    id,
    role: 'parent' as const,
    email: `${id}@${school}.example`,
    displayName: id,
    ...fields,
  };
}

export function link(accountId: string, studentId: string) {
  return { accountId, studentId, relation: 'parent' as const };
}

/**
 * "mother" has Asha (8-A) and Ben (8-B), "pupil" is Asha herself, and "neighbour" has Chloe (8-A).
 * Every school made here has the same ids. Only the mother has a password, since hashing is slow.
 */
export function schoolRecords(id = 'oak'): RecordsDocument {
  return {
    school: { ...OAK, id, googleDomains: [`${id}.example`] },
    teachers: [
      { id: 'rao', name: 'Ms Rao', subjects: ['Mathematics'] },
      { id: 'das', name: 'Mr Das', subjects: ['Art'] },
    ],
    students: [
      student(),
      student({ id: 'ben', name: 'Ben', section: 'B' }),
      student({ id: 'chloe', name: 'Chloe' }),
    ],
    accounts: [
      account('mother', { password: PASSWORD }, id),
      account('pupil', { role: 'student' }, id),
      account('neighbour', {}, id),
    ],
    links: [
      link('mother', 'asha'),
      link('mother', 'ben'),
      { ...link('pupil', 'asha'), relation: 'self' },
      link('neighbour', 'chloe'),
    ],
    slots: [slot(), slot({ id: 'b-mon-1', section: 'B', subject: 'Art', teacherId: 'das' })],
    entries: [entry(), entry({ id: 'b1', slotId: 'b-mon-1', topic: 'Shading', teacherId: 'das' })],
    holidays: [{ date: '2027-01-26', title: 'Republic Day' }],
    attendance: [{ studentId: 'asha', date: '2027-01-08', status: 'late' }],
    remarks: [remark()],
  };
}

export const DRAFT = {
  recipientType: 'teacher',
  teacherId: 'rao',
  subject: 'Progress',
  message: 'How is she getting on?',
};
