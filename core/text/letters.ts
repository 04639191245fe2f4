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

// Made on first use, since it loads the language's tables.
let collator: Intl.Collator | undefined;

/** Orders names as the phone's language does. */
export function alphabetical(a: string, b: string): number {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(a, b);
}
