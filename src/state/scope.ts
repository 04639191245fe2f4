/** One student as one account sees them. Everything kept about a student is filed under this. */
export type Scope = { account: string; id: string };

/** Ids are unique only within a school. */
export function accountKey({ schoolId, id }: { schoolId: string; id: string }): string {
  return `${encodeURIComponent(schoolId)}/${encodeURIComponent(id)}`;
}

export function scopeKey({ account, id }: Scope): string {
  return `${account}/${encodeURIComponent(id)}`;
}

export type StudentKey = readonly [account: string, studentId: string, name: string];

export function studentKey({ account, id }: Scope, name: string): StudentKey {
  return [account, id, name];
}

export function isStudentKey(key: unknown): key is StudentKey {
  return Array.isArray(key) && key.length === 3 && key.every((part) => typeof part === 'string');
}
