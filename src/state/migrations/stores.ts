import { fingerprint } from '@/core/text/text';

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

export function preferencesFrom1(stored: unknown): object {
  const { notify, ...preferences } = stored as { notify: object };
  return { ...preferences, earlierToggles: notify };
}

/** The id becomes the key under which format 1 may have sent this very text already. */
export function draftsFrom1(stored: unknown): object {
  return mapValues<Record<string, unknown> & { id: string }>(stored, (draft) => {
    const { id, recipientType, teacherId, subject, message } = draft;
    const text = fingerprint(JSON.stringify([recipientType, teacherId, subject, message]));
    return { ...draft, id: `${id.slice(0, 32)}-${text}` };
  });
}
