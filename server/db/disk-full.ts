const CODES = [
  'SQLITE_FULL',
  // A quota or a limit on a file's size, and no room for the log's index.
  'SQLITE_IOERR_WRITE',
  'SQLITE_IOERR_SHMOPEN',
  'SQLITE_IOERR_SHMSIZE',
  // PostgreSQL's disk_full.
  '53100',
];

export function isDiskFull(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CODES.includes(String(error.code));
}

/** A write was undone for lack of room. The message is fit to show to any caller. */
export class DiskFullError extends Error {
  constructor(cause: unknown) {
    super(
      'The disk is full or cannot be written to, so this was not saved. What was stored before is whole. Try again once there is room',
      { cause },
    );
  }
}
