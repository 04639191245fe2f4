const WIDTHS = Object.entries({
  "ijlI '": 0.3,
  'frt1.,:()': 0.43,
  '23456789/+_-': 0.63,
  '0': 0.73,
  'CGOQ&': 0.88,
  mwMW: 1,
});

/** In em of a bold sans-serif, rounded up. A sign of a script without case counts as a full square. */
function signWidth(sign: string): number {
  const listed = WIDTHS.find(([signs]) => signs.includes(sign));
  if (listed) return listed[1];
  if (sign !== sign.toLowerCase()) return 0.73;
  if (sign !== sign.toUpperCase()) return 0.63;
  return /\p{M}/u.test(sign) ? 0 : 1;
}

function widthOf(text: string): number {
  return Array.from(text).reduce((sum, sign) => sum + signWidth(sign), 0);
}

/** Ends on a consonant, as a timetable's own short forms do: "Math.", "Geogr.". */
function abbreviated(word: string, ems: number): string {
  if (widthOf(word) <= ems) return word;
  const signs = Array.from(word);
  while (signs.length > 1 && widthOf(`${signs.join('')}.`) > ems) signs.pop();
  return `${signs.join('').replace(/(...)[aeiou]+$/, '$1')}.`;
}

/**
 * A name as at most so many lines of a narrow cell. Left to itself, a phone would break a long word
 * anywhere and cut off the rest.
 */
export function fitted(text: string, ems: number, mostLines: number): string[] {
  const words = text
    .split(/\s+|(?=\()/)
    .flatMap((word) => (widthOf(word) > ems ? word.split(/[-_/]/) : word))
    .filter(Boolean)
    .map((word) => abbreviated(word, ems));
  const lines: string[] = [];
  for (const word of words) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && widthOf(longer) <= ems) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines.slice(0, mostLines).map((line) => line.replace(/^\(([^)]*)$/, '$1'));
}

/** In em, the least width in which the text wraps without a word being broken. */
export function widestWord(text: string): number {
  return Math.max(...text.split(/\s+/).map(widthOf));
}
