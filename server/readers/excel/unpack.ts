import { unzipSync, type UnzipFileInfo } from 'fflate';

import { RecordsError } from '../../records/document';
import { placeIn, refusal } from '../places';
import { walkXml, type XmlVisitor } from '../xml/walk-xml';

const MOST_UNPACKED_MEGABYTES = 200;
const NOT_A_WORKBOOK =
  'Is not an Excel workbook, or is damaged or has a password. Save it again as .xlsx';

/** Goes through one of the XML files that a workbook is a zip of. */
export type PartWalker = (path: string, visitor: XmlVisitor) => void;

export function unpack(name: string, bytes: Uint8Array): PartWalker {
  let total = 0;
  // No more of a part is kept than the size that it declares.
  function filter(part: UnzipFileInfo): boolean {
    if (!/\.xml(\.rels)?$/.test(part.name)) return false;
    total += Math.max(part.originalSize, part.size);
    if (total <= MOST_UNPACKED_MEGABYTES * 2 ** 20) return true;
    const cause = `Unpacks to over ${MOST_UNPACKED_MEGABYTES} MB. Split it, or save its sheets as CSV`;
    throw refusal(placeIn(name), cause);
  }

  try {
    const parts = unzipSync(bytes, { filter });
    return (path, visitor) => {
      if (!parts[path]) throw refusal(placeIn(name), NOT_A_WORKBOOK);
      walkXml(name, new TextDecoder().decode(parts[path]), visitor);
    };
  } catch (error) {
    throw error instanceof RecordsError ? error : refusal(placeIn(name), NOT_A_WORKBOOK);
  }
}
