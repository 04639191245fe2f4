import { placeIn, quoted, refusal, type Place } from '../places';
import { walkXml } from '../xml/walk-xml';

/** A school of 2,000 has about 20,000. */
const MOST_ELEMENTS = 500_000;

/** All that is taken from the file. It may also hold people's emails and phone numbers. */
export type Attribute =
  | ('id' | 'name' | 'short' | 'starttime' | 'endtime' | 'period' | 'periodspercard')
  | ('day' | 'days' | 'weeks' | 'terms' | 'entireclass' | 'seminargroup')
  | `${'lesson' | 'subject' | 'class'}id`
  | `${'class' | 'group' | 'teacher' | 'classroom'}ids`;
export type Element = Partial<Record<Attribute, string>> & { place: Place };
/** The elements with one tag, such as `card`. */
export type Elements = (tag: string) => Element[];

/** Undefined for XML that is not a timetable of aSc's. */
export function elementsOf(name: string, xml: string): Elements | undefined {
  if (!xml.trim()) throw refusal(placeIn(name), 'Is empty. Export it again');
  if (!/<timetable[\s>]/.test(xml)) return undefined;
  const byTag = new Map<string, Element[]>();
  let count = 0;
  walkXml(name, xml.normalize(), {
    open: (tag, read) => {
      if (++count > MOST_ELEMENTS) throw refusal(placeIn(name), 'Has too many elements');
      const attributes = read();
      for (const key in attributes) attributes[key] = attributes[key]?.trim();
      const others = byTag.get(tag) ?? [];
      const place = placeIn(`${name}, ${tag} ${others.length + 1}`);
      others.push(Object.assign(attributes, { place }));
      byTag.set(tag, others);
    },
  });
  const [root] = byTag.keys();
  return root === 'timetable' ? (tag) => byTag.get(tag) ?? [] : undefined;
}

export function nameOf({ name, short }: Element): string {
  return name || short || '';
}

/** What an attribute's comma-separated ids stand for. */
export function referred<T>(element: Element, attribute: Attribute, known: Map<string, T>): T[] {
  return (element[attribute] ?? '').split(',').flatMap((text) => {
    const id = text.trim();
    if (!id) return [];
    const found = known.get(id);
    if (found !== undefined) return [found];
    throw refusal({ ...element.place, field: attribute }, `${quoted(id)} is not in the file`);
  });
}
