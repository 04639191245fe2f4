import { documentError } from './problems';

export const DOCUMENT_BYTES = 50 * 1024 * 1024;

/** More than the largest document can hold of the shortest row, `{"date":"2027-01-26"},`. */
const MOST_OBJECTS = Math.ceil(DOCUMENT_BYTES / 21);

const [QUOTE, BACKSLASH, BRACE, BRACKET] = Buffer.from('"\\{[');

function countObjects(bytes: Uint8Array): number {
  let count = 0;
  let inText = false;
  for (let i = 0; i < bytes.length; i++) {
    const byte = bytes[i];
    if (byte === BACKSLASH) i++;
    else if (byte === QUOTE) inText = !inText;
    else if (!inText && (byte === BRACE || byte === BRACKET)) count++;
  }
  return count;
}

export function parseJson(bytes: Uint8Array): unknown {
  // Empty objects take twenty times their size, and a heap filled by JSON.parse ends the process.
  if (countObjects(bytes) > MOST_OBJECTS) throw documentError('Has too many rows');
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw documentError(`Is not JSON in UTF-8: ${(error as Error).message}`);
  }
}
