import { documentError } from './problems';

// Each limit is beyond any real document. Its shortest row is `{"date":"2027-01-26"},` and its
// shortest item `"a",`.
const [CHARS_PER_OBJECT, CHARS_PER_TEXT] = [21, 4];
/** Lets a small document's faults be told by row and field. */
const SLACK = 5000;
const MOST_DEPTH = 16;
const MOST_NAMES = 500;
const [LONGEST_NAME, LONGEST_TEXT] = [200, 2 ** 20];

const [QUOTE, BACKSLASH, COMMA, COLON] = Buffer.from('"\\,:');
const [BRACE, BRACKET, END_BRACE, END_BRACKET] = Buffer.from('{[}]');

function endOfText(text: string, start: number): number {
  let i = start;
  while (i < text.length && text.charCodeAt(i) !== QUOTE) {
    i += text.charCodeAt(i) === BACKSLASH ? 2 : 1;
    if (i - start > LONGEST_TEXT) throw fault('a text that is far too long', start);
  }
  return i;
}

/** A number for a name at a depth, so that no string is made for it. */
function hashOf(text: string, start: number, end: number, depth: number): number {
  let hash = depth;
  for (let i = start; i < end; i++) hash = Math.imul(hash, 0x01000193) ^ text.charCodeAt(i);
  return hash;
}

function fault(what: string, position: number): Error {
  return documentError(`Has ${what}, at position ${position}`);
}

/**
 * Refuses what no records look like, before `JSON.parse` spends many times a real document's time
 * and memory on it. That would also keep only the last of two fields with one name.
 */
export function checkJsonShape(text: string): void {
  let objectsLeft = text.length / CHARS_PER_OBJECT + SLACK;
  let textsLeft = text.length / CHARS_PER_TEXT + SLACK;
  // No long list is of numbers, so a text or an object goes with nearly every comma.
  let commasLeft = SLACK;
  /** Where each open object began, and for each name where the last object with it did. */
  const open: number[] = [];
  const owners = new Map<number, number>();
  let [start, end] = [0, 0];

  for (let i = 0; i < text.length; i++) {
    const char = text.charCodeAt(i);
    if (char === QUOTE) {
      if (--textsLeft < 0) throw fault('too many values for its size', i);
      commasLeft++;
      start = i + 1;
      i = end = endOfText(text, start);
    } else if (char === COMMA) {
      if (--commasLeft < 0) throw fault('too many items that are neither rows nor text', i);
    } else if (char === COLON) {
      // A colon with no name before it is the parser's to report.
      if (start === 0) return;
      if (end - start > LONGEST_NAME) throw fault('a name that is far too long', start);
      const name = hashOf(text, start, end, open.length);
      const owner = open.at(-1) ?? -1;
      if (owners.get(name) === owner) throw fault(`"${text.slice(start, end)}" twice`, start);
      if (owners.set(name, owner).size > MOST_NAMES) throw fault('too many unknown fields', start);
      start = 0;
    } else if (char === BRACE || char === BRACKET) {
      if (--objectsLeft < 0) throw fault('too many rows for its size', i);
      commasLeft++;
      if (open.push(i) > MOST_DEPTH) throw fault('lists or objects nested too deeply', i);
    } else if (char === END_BRACE || char === END_BRACKET) open.pop();
  }
}
