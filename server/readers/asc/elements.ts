import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { placeIn, quoted, refusal, type Place } from '../places';
import { refuseEntities } from '../xml-entities';

/** All that is taken from the file. It may also hold people's emails and phone numbers. */
const ATTRIBUTES = [
  'id',
  'name',
  'short',
  'starttime',
  'endtime',
  'period',
  'day',
  'days',
  'weeks',
  'terms',
  'lessonid',
  'subjectid',
  'classid',
  'classids',
  'groupids',
  'teacherids',
  'classroomids',
  'entireclass',
  'seminargroup',
  'periodspercard',
] as const;

export type Attribute = (typeof ATTRIBUTES)[number];
export type Element = Partial<Record<Attribute, string>> & { place: Place };
/** The elements of one tag, such as each `card` of `cards`. */
export type Elements = (tag: string) => Element[];

type Node = Record<string, Node[] | undefined> & { $?: Partial<Element> };

function parse(name: string, xml: string): Node {
  refuseEntities(name, xml);
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) {
    const cause = 'Is not well-formed XML. It may be cut off, so export it again';
    throw refusal(placeIn(`${name}, line ${verdict.err.line}`), cause);
  }
  const taken = new Set<string>(ATTRIBUTES);
  const parser = new XMLParser({
    ignoreAttributes: (attribute) => !taken.has(attribute),
    attributesGroupName: '$',
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
    // This is the library's switch for references by number too, such as &#233;.
    htmlEntities: true,
    jPath: false,
  });
  try {
    return parser.parse(xml.normalize()) as Node;
  } catch (error) {
    throw refusal(placeIn(name), `Cannot be read as XML: ${(error as Error).message}`);
  }
}

/** Undefined for XML that is not a timetable of aSc's. */
export function elementsOf(name: string, xml: string): Elements | undefined {
  const [root] = (/<timetable[\s>]/.test(xml) && parse(name, xml).timetable) || [];
  if (root === undefined) return undefined;
  return (tag) =>
    (root[tag === 'class' ? 'classes' : `${tag}s`] ?? [])
      .flatMap((list) => list[tag] ?? [])
      .map((node, index) => ({ ...node.$, place: placeIn(`${name}, ${tag} ${index + 1}`) }));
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
