import { posix } from 'node:path';

import { placeIn, quoted, refusal } from '../places';
import type { Attributes } from '../xml/walk-xml';
import { momentFormat, numberFormat, unescaped, type NumberFormat } from './cells';
import { rowsOfSheet, type SheetRow } from './sheet-rows';
import { unpack, type PartWalker } from './unpack';

const MOST_SHEETS = 100;

/** `rows` are those that are not empty. */
export type Sheet = { name: string; label: string; rows: SheetRow[] };

function sharedTexts(walk: PartWalker, path: string): string[] {
  const texts: string[] = [];
  let runs = '';
  walk(path, {
    close: (tag, text, parent) => {
      // `rPh` is a guide to pronunciation.
      if (tag === 't' && parent !== 'rPh') runs += text;
      if (tag !== 'si') return;
      texts.push(unescaped(runs));
      runs = '';
    },
  });
  return texts;
}

function formatsOfStyles(walk: PartWalker, path: string, moment: NumberFormat): NumberFormat[] {
  const codes = new Map<number, string>();
  const ids: number[] = [];
  walk(path, {
    open: (_tag, attributes, parent) => {
      if (parent !== 'numFmts' && parent !== 'cellXfs') return;
      const { numFmtId, formatCode = '' } = attributes();
      if (parent === 'numFmts') codes.set(Number(numFmtId), formatCode);
      else ids.push(Number(numFmtId));
    },
  });
  return ids.map((id) => numberFormat(id, codes.get(id) ?? '', moment));
}

function tagsIn(walk: PartWalker, path: string, wanted: string): Attributes[] {
  const found: Attributes[] = [];
  walk(path, { open: (tag, attributes) => tag === wanted && found.push(attributes()) });
  return found;
}

export function openWorkbook(file: string, bytes: Uint8Array): Sheet[] {
  const walk = unpack(file, bytes);
  const links = tagsIn(walk, 'xl/_rels/workbook.xml.rels', 'Relationship');
  const pathOf = (link?: Attributes): string => posix.resolve('/xl', link?.Target ?? '').slice(1);
  const [texts, styles] = ['/sharedStrings', '/styles'].map((type) =>
    links.find(({ Type }) => Type?.endsWith(type)),
  );
  const [settings] = tagsIn(walk, 'xl/workbook.xml', 'workbookPr');
  const moment = momentFormat(['1', 'true'].includes(settings?.date1904 ?? ''));
  const shared = {
    texts: texts ? sharedTexts(walk, pathOf(texts)) : [],
    formats: styles ? formatsOfStyles(walk, pathOf(styles), moment) : [],
  };

  const sheets = tagsIn(walk, 'xl/workbook.xml', 'sheet');
  if (sheets.length > MOST_SHEETS) throw refusal(placeIn(file), `Has over ${MOST_SHEETS} sheets`);
  return sheets.map(({ name = '', ...others }) => {
    const [, id] = Object.entries(others).find(([key]) => key.endsWith(':id')) ?? [];
    const path = pathOf(links.find(({ Id }) => Id === id));
    const label = `${file}, sheet ${quoted(name)}`;
    return { name, label, rows: rowsOfSheet(label, (visitor) => walk(path, visitor), shared) };
  });
}
