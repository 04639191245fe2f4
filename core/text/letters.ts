// Unicode gives these no accent to strip, yet people type them as plain letters.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

/** The text in lower case and without accents. */
export function plainLetters(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßıłøđæœς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Orders names, ignoring case and accents. `localeCompare` first loads tables, which delays a screen. */
export function alphabetical(a: string, b: string): number {
  const [first, second] = [plainLetters(a), plainLetters(b)];
  return Number(first > second) - Number(first < second);
}
