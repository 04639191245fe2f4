import type { SchoolDate } from '@/core/api/common';
import type { Student } from '@/core/api/profile';
import { joined } from '@/core/text/text';

/** A student with what tells them apart from their siblings at a glance. */
export type Sibling = Student & { shortName: string; initials: string; colour: number };

/** "8-A": the student's class on that date, so that a planned move comes due with no signal too. */
export function classOn(student: Student, date: SchoolDate): string {
  const begun = student.classes.findLast(({ validFrom }) => (validFrom ?? date) <= date);
  const { className, section } = begun ?? student.classes[0] ?? student;
  return joined([className, section], '-');
}

function nameParts({ name }: Student): { first: string[]; last: string[] } {
  const [first = '', ...rest] = name.normalize('NFC').trim().split(/\s+/);
  return { first: Array.from(first), last: Array.from(rest.at(-1) ?? '') };
}

function shortNames(student: Student, position: number): string[] {
  const { first, last } = nameParts(student);
  const given = first.join('');
  return [
    given,
    joined([given, last[0] && `${last[0]}.`], ' '),
    `${given} ${joined([student.className, student.section], '-')}`,
    student.name,
    `${given} ${position + 1}`,
  ];
}

function initialsChoices(student: Student, position: number): string[] {
  const { first, last } = nameParts(student);
  const initial = (first[0] ?? '').toUpperCase();
  return [last[0]?.toUpperCase(), first[1], first[2], position + 1].map(
    (second = '') => `${initial}${second}`,
  );
}

/** For each student, the first choice that no sibling has at the same step or has already taken. */
function firstUnique(choices: string[][]): string[] {
  const taken: string[] = [];
  for (const own of choices) {
    const isFree = (choice: string, step: number): boolean => {
      const rivals = choices.filter((other) => other !== own).map((other) => other[step]);
      return [...rivals, ...taken].every((rival) => rival?.toLowerCase() !== choice.toLowerCase());
    };
    taken.push(own.find(isFree) ?? '');
  }
  return taken;
}

/** Children keep their colour when a sibling joins or leaves. A newcomer takes the first free one. */
export function toSiblings(students: Student[], previous: Sibling[]): Sibling[] {
  const names = firstUnique(students.map(shortNames));
  const initials = firstUnique(students.map(initialsChoices));
  const kept = students.map(({ id }) => previous.find((sibling) => sibling.id === id)?.colour);
  const free = students.map((_, colour) => colour).filter((colour) => !kept.includes(colour));
  return students.map((student, i) => ({
    ...student,
    shortName: names[i] ?? student.name,
    initials: initials[i] ?? '',
    colour: kept[i] ?? free.shift() ?? 0,
  }));
}

/** The chosen student while still linked, and otherwise the first. */
export function activeAmong<S extends Student>(
  siblings: S[],
  chosenId: string | null,
): S | undefined {
  return siblings.find(({ id }) => id === chosenId) ?? siblings[0];
}
