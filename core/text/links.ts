import { tokenize } from 'linkifyjs';

export type TextPiece = { text: string; isLink: boolean };

const WEB_ADDRESS = /https?:\/\//i;

/** Cuts school text into plain pieces and `http(s)` links. Joined, they are the text again. */
export function splitLinks(text: string): TextPiece[] {
  // Most text has no link, and the tokenizer is slow to start.
  if (!WEB_ADDRESS.test(text)) return [{ text, isLink: false }];
  return tokenize(text).map((token) => ({
    text: token.toString(),
    isLink: token.t === 'url' && token.toString().search(WEB_ADDRESS) === 0,
  }));
}
