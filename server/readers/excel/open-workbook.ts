import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { RecordsError } from '../../records/document';
import { placeIn, refusal } from '../places';
import { refuseEntities } from '../xml-entities';
import { cellsSpanned, exposeFaults } from './sheet-xml';

const MOST_UNPACKED_MEGABYTES = 200;
const MOST_CELLS = 20_000_000;

export type Sheet = { sheet: string; data: unknown[][] };

/** A part is never unpacked beyond the size that it declares. */
function unpack(name: string, bytes: Uint8Array): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter: (part) => {
      if (!/\.xml(\.rels)?$/.test(part.name)) return false;
      total += Math.max(part.originalSize, part.size);
      if (total <= MOST_UNPACKED_MEGABYTES * 2 ** 20) return true;
      const cause = `Unpacks to over ${MOST_UNPACKED_MEGABYTES} MB. Split it, or save its sheets as CSV`;
      throw refusal(placeIn(name), cause);
    },
  });
}

/** The workbook again, within the limits and with nothing that the library would misread. */
function vetted(name: string, bytes: Uint8Array): Uint8Array {
  const parts = unpack(name, bytes);
  let cells = 0;
  for (const [path, part] of Object.entries(parts)) {
    const xml = new TextDecoder().decode(part);
    refuseEntities(name, xml);
    const isSheet = /<(\w{1,20}:)?sheetData\b/.test(xml);
    if (isSheet && (cells += cellsSpanned(xml)) > MOST_CELLS) {
      const cause = `Spans over ${MOST_CELLS.toLocaleString('en')} cells. Delete any that lie far from the tables`;
      throw refusal(placeIn(name), cause);
    }
    // The library knows the 1904 calendar only as Excel marks it, not as LibreOffice does.
    const mended = isSheet
      ? exposeFaults(xml)
      : xml.replace(/(workbookPr\s[^<>]*date1904=)["']true["']/, '$1"1"');
    if (mended !== xml) parts[path] = new TextEncoder().encode(mended);
  }
  return zipSync(parts, { level: 0 });
}

export async function openWorkbook(name: string, bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readExcelFile(vetted(name, bytes), { trim: false });
  } catch (error) {
    if (error instanceof RecordsError) throw error;
    const cause =
      'Is not an Excel workbook, or is damaged or has a password. Save it again as .xlsx';
    throw refusal(placeIn(name), cause);
  }
}
