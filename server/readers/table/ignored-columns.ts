import path from 'node:path';

import type { RecordsProblem } from '../../records/document';
import { excerpt, type Place } from '../places';
import { listNamed, nameKey, type TableList } from './lists';

type Request = { list?: TableList; key: string; isUsed?: boolean; spared?: RecordsProblem };

function parseRequest(text: string): Request {
  const [file = '', ...name] = text.split(':');
  const list = name.length > 0 ? listNamed(path.parse(file).name) : undefined;
  return { list, key: nameKey(excerpt(list ? name.join(':') : text)) };
}

export function ignoringOption(list: TableList, heading: string): string {
  return `--ignore-column "${list.name.replace('.', '-')}:${heading}"`;
}

/** What `--ignore-column [FILE:]NAME` asks for. A field is left out only where its file is named. */
export class IgnoredColumns {
  private readonly requests: Request[];

  constructor(texts: readonly string[] = []) {
    this.requests = texts.map(parseRequest);
  }

  leavesOut(list: TableList, heading: string, isField: boolean, place: Place): boolean {
    const key = nameKey(excerpt(heading));
    const requests = this.requests.filter((it) => it.key === key && (it.list ?? list) === list);
    const isLeftOut = requests.some((request) => request.list || !isField);
    for (const request of requests) {
      const cause = `Is a field of this list. To leave it out, pass ${ignoringOption(list, heading)}`;
      if (isLeftOut) request.isUsed = true;
      else request.spared ??= { ...place, cause };
    }
    return isLeftOut;
  }

  /** A name that matched nothing but fields was meant for one, which must not load unasked. */
  unmet(): RecordsProblem[] {
    return this.requests.flatMap(({ isUsed, spared }) => (!isUsed && spared) || []);
  }
}
