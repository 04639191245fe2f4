// Each takes a store's value in format 1 and gives it in format 2.

function mapValues<Old>(stored: unknown, change: (old: Old) => unknown): object {
  const entries = Object.entries(stored as Record<string, Old>);
  return Object.fromEntries(entries.map(([key, old]) => [key, change(old)]));
}

type Session1 = { family: { students: { className: string; section: string }[] } | null };

export function sessionFrom1(stored: unknown): object {
  const { family, ...session } = stored as Session1;
  const students = family?.students.map((student) => {
    const { className, section } = student;
    return { ...student, classes: [{ className, section, validFrom: null, validTo: null }] };
  });
  return { ...session, family: family && { ...family, students } };
}

export function readsFrom1(stored: unknown): object {
  return mapValues<string[]>(stored, (ids) => ids.map((itemId) => ({ kind: 'remark', itemId })));
}
