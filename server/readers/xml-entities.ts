import { placeIn, refusal } from './places';

/** No export declares entities, and a few lines of them can expand to fill any memory. */
export function refuseEntities(name: string, xml: string): void {
  if (!xml.includes('<!ENTITY')) return;
  throw refusal(placeIn(name), 'Declares XML entities, which are not expanded. Export it again');
}
