/** Format 1 had no choices. Its `foldedSubjects` stay until the timetable says which courses they are. */
export function migrateMarks(stored: unknown): object {
  return Object.fromEntries(
    Object.entries(stored as object).map(([key, marks]) => [key, { ...marks, choices: {} }]),
  );
}
