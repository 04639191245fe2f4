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

const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders names as the phone's language does. */
export function alphabetical(a: string, b: string): number {
  return collator.compare(a, b);
}
