import { tokenize } from 'linkifyjs';

export type TextPiece = { text: string; url?: string };

// A bare "ex.org" or "page.it" is too often a missing space to be taken for an address.
const WEB_ADDRESS = /https?:\/\/|www\./i;

/** Cuts school text into plain pieces and web links. Joined, they are the text again. */
export function splitLinks(text: string): TextPiece[] {
  // Most text has no link, and the tokenizer is slow to start.
  if (!WEB_ADDRESS.test(text)) return [{ text }];
  return tokenize(text).map((token) => {
    const piece = token.toString();
    const isLink = token.t === 'url' && piece.search(WEB_ADDRESS) === 0;
    return isLink ? { text: piece, url: token.toHref('https') } : { text: piece };
  });
}
