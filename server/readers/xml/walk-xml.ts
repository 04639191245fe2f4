import { Parser } from 'saxen';

import { placeIn, refusal } from '../places';

const MOST_DEPTH = 50;
const CHARACTERS: Record<string, string> = { amp: '&', apos: "'", gt: '>', lt: '<', quot: '"' };
const REFERENCE = /&(?:#(\d{1,6}|x[\da-fA-F]{1,5})|(amp|apos|gt|lt|quot));/g;

export type Attributes = Partial<Record<string, string>>;

/** Tags come without their namespace's prefix. Attributes are parsed only if they are asked for. */
export type XmlVisitor = {
  open?(tag: string, attributes: () => Attributes, parent: string | undefined): void;
  /** `text` is what stands between this end tag and the tag before it. */
  close?(tag: string, text: string, parent: string | undefined): void;
};

/** The library's own decoder cuts a reference to 16 bits, which loses an emoji. */
function decoded(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(
    REFERENCE,
    (_, number: string, name: string) =>
      CHARACTERS[name] ?? String.fromCodePoint(Number(`0${number}`)),
  );
}

/** Goes through the XML of the file `name` once, keeping none of it. */
export function walkXml(name: string, xml: string, { open, close }: XmlVisitor): void {
  // No export declares entities, and a few lines of them could expand to fill any memory.
  if (xml.includes('<!ENTITY')) {
    throw refusal(placeIn(name), 'Declares XML entities, which are not expanded. Export it again');
  }
  const path: string[] = [];
  let text = '';

  function refuse({ message }: Error, context: () => { line: number }): never {
    const cause = `Is damaged or cut off: ${message}, in line ${context().line + 1} of its XML`;
    throw refusal(placeIn(name), cause);
  }

  new Parser()
    .on('openTag', (prefixed, raw) => {
      const tag = prefixed.slice(prefixed.indexOf(':') + 1);
      const attributes = (): Attributes => {
        const all = raw();
        for (const key in all) all[key] = decoded(all[key] ?? '');
        return all;
      };
      text = '';
      open?.(tag, attributes, path.at(-1));
      if (path.push(tag) > MOST_DEPTH) throw refusal(placeIn(name), 'Its XML is nested too deeply');
    })
    .on('closeTag', () => {
      const tag = path.pop() ?? '';
      close?.(tag, text, path.at(-1));
      text = '';
    })
    .on('text', (value) => (text += decoded(value)))
    .on('cdata', (value) => (text += value))
    .on('error', refuse)
    .on('warn', refuse)
    .parse(xml);
}
