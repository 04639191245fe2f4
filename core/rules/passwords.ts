const PASSWORD_MIN = 8;
export const PASSWORD_MAX = 256;

export function newPasswordProblem(next: string, current: string): string | undefined {
  if (next.length < PASSWORD_MIN) return `Use at least ${PASSWORD_MIN} characters.`;
  if (next.length > PASSWORD_MAX) return `Use at most ${PASSWORD_MAX} characters.`;
  return next === current ? 'Choose a password other than the current one.' : undefined;
}
