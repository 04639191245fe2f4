import { checkJsonShape } from './json-shape';
import { documentError } from './problems';

export const DOCUMENT_BYTES = 50 * 1024 * 1024;

export function parseJsonText(text: string): unknown {
  checkJsonShape(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw documentError(`Is not JSON: ${(error as Error).message}`);
  }
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw documentError('Is not JSON in UTF-8');
  }
}

export function parseJson(bytes: Uint8Array): unknown {
  return parseJsonText(decode(bytes));
}
