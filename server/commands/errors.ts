/** What to tell the operator about a failure. */
export function messageOf(error: unknown): string {
  // A connection that tried several addresses fails with one error for each, and no message.
  if (error instanceof AggregateError) return error.errors.map(messageOf).join('; ');
  if (!(error instanceof Error)) return String(error);
  const hint =
    'code' in error && error.code === 'EADDRINUSE' ? '. Choose another with --port.' : '';
  return error.message + hint + (error.cause ? `: ${messageOf(error.cause)}` : '');
}
