import { FAULT_MARK } from './cells';

// Some programs put a namespace's prefix on every tag.
const NS = '(?:\\w{1,20}:)?';
const pattern = (source: string): RegExp => new RegExp(source, 'g');

const ERROR_TYPE = pattern(`(<${NS}c\\s[^<>]*\\bt=["'])e(?=["'])`);
const BARE_FORMULA = pattern(
  `<${NS}c(\\s[^<>]*)>\\s*<${NS}f\\b[^<>]*(?:/>|>[^<]*</${NS}f>)\\s*(<${NS}v\\s*/>\\s*|<${NS}v></${NS}v>\\s*)?</${NS}c>`,
);
const MERGE = pattern(`<${NS}mergeCell\\s+ref=["']([A-Z]+(\\d+)):[A-Z]+(\\d+)["']`);
const FILLED_CELL = pattern(`<${NS}c(\\s[^<>]*[^/<>])>(?:[^<]*<(?!/?${NS}c[\\s>]))*[^<]*</${NS}c>`);
const ADDRESS = /\sr=["']([A-Z]*)(\d+)["']/;
const ROW_OR_CELL = pattern(`<${NS}(?:row|c)\\s[^<>]*>`);

function addressIn(attributes: string): string {
  return ADDRESS.exec(attributes)?.slice(1).join('') ?? '';
}

function faultAt(attributes: string, cause: string): string {
  return `<c r="${addressIn(attributes)}" t="str"><v>${FAULT_MARK}${cause}</v></c>`;
}

function markMerges(xml: string): string {
  const overRows = [...xml.matchAll(MERGE)].filter(([, , first, last]) => first !== last);
  const corners = new Set(overRows.map(([, corner]) => corner));
  if (corners.size === 0) return xml;
  return xml.replace(FILLED_CELL, (cell, attributes: string) =>
    corners.has(addressIn(attributes))
      ? faultAt(attributes, 'Is merged with the cells below. Unmerge them, and fill in each')
      : cell,
  );
}

/**
 * The library gives an error, a formula with no result and all but one of merged cells as empty,
 * and an empty cell erases what is stored. This makes each of them text that the checks refuse.
 */
export function exposeFaults(xml: string): string {
  return markMerges(xml)
    .replace(ERROR_TYPE, '$1str')
    .replace(BARE_FORMULA, (cell, attributes: string, value?: string) =>
      value && /\bt=["']str["']/.test(attributes)
        ? cell
        : faultAt(attributes, 'Is a formula with no result. Open the workbook and save it again'),
    );
}

/** The cells from A1 to the last row and the last filled column. The library makes every one. */
export function cellsSpanned(xml: string): number {
  let [rows, letters] = [0, 'A'];
  for (const [tag] of xml.matchAll(ROW_OR_CELL)) {
    const [, column = '', row = 0] = ADDRESS.exec(tag) ?? [];
    rows = Math.max(rows, Number(row));
    const isFurther =
      column.length === letters.length ? column > letters : column.length > letters.length;
    if (isFurther && !tag.endsWith('/>')) letters = column;
  }
  return rows * [...letters].reduce((count, letter) => count * 26 + parseInt(letter, 36) - 9, 0);
}
