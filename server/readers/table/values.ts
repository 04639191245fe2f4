import { CellError } from './cell-error';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const YES = ['true', 'yes', 'y', '1'];
const NO = ['false', 'no', 'n', '0'];
const OFFICE_WORDS = new Map([
  ['p', 'present'],
  ['a', 'absent'],
  ['l', 'late'],
  ['e', 'excused'],
  ['behavioural', 'behavioral'],
]);

export function readBoolean(text: string): boolean {
  const word = text.toLowerCase();
  if (!YES.includes(word) && !NO.includes(word)) throw new CellError('is neither yes nor no');
  return YES.includes(word);
}

export function readNumber(text: string): number {
  // No number in the records reaches a thousand, so a comma can only be a decimal mark.
  const digits = /^(\d+(?:[.,]\d+)?)\s*%?$/.exec(text)?.[1];
  if (!digits) throw new CellError('is not a number');
  return Number(digits.replace(',', '.'));
}

export function readWeekday(text: string): number {
  if (/^[1-7]([.,]0+)?$/.test(text)) return readNumber(text);
  const start = text.toLowerCase().replace(/\.$/, '');
  const index = start.length < 2 ? -1 : WEEKDAYS.findIndex((day) => day.startsWith(start));
  if (index < 0) throw new CellError('is not a weekday. Use its name, or 1 (Monday) to 7');
  return index + 1;
}

export function readId(text: string): string {
  if (/^\d+([.,]\d+)?E\+\d+$/i.test(text)) {
    throw new CellError('is a number that a spreadsheet shortened. Format the column as text');
  }
  return text;
}

/** A Mac may save "é" as two characters, which would differ from the same name in another file. */
export function readWords(text: string): string {
  return text.normalize();
}

/** Class "7.0" or "７" is class 7. Kept as typed, it would match no timetable. */
export function readLabel(text: string): string {
  return readId(
    readWords(text).replace(/[\uff01-\uff5e\xa0]/g, (wide) => wide.normalize('NFKC')),
  ).replace(/^(\d+)[.,]0+$/, '$1');
}

export function readList(text: string): string[] {
  return text
    .split(/[,;|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Days and ranges of days: "Mon-Thu; Sat". Three or more in a chain, "Mon-Wed-Fri", are a list. */
export function readWeekdays(text: string): number[] {
  return readList(text).flatMap((chain) => {
    const days = chain.split(/\s*[-–]\s*|\s+to\s+/i).map(readWeekday);
    if (days.length !== 2) return days;
    const [first = 1, last = 1] = days;
    // A week may run from Sunday to Thursday.
    return Array.from(
      { length: ((last - first + 7) % 7) + 1 },
      (_, i) => ((first + i - 1) % 7) + 1,
    );
  });
}

export function readChoice(text: string, choices: readonly string[]): string {
  const typed = text.toLowerCase();
  const word = OFFICE_WORDS.get(typed) ?? typed;
  const choice = choices.find((candidate) => candidate === word);
  if (!choice) throw new CellError(`is not one of ${choices.join(', ')}`);
  return choice;
}
