import * as fc from 'fast-check';

const piece = fc.oneof(
  fc.constantFrom('', ...'",;\t|\n\r\0\\{}[]:<>&/ 0', '\ufeff', '__proto__', 'null', '1e999'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

/** The text with a few places cut out or overwritten, and perhaps its end missing. */
export function damaged(text: string) {
  const place = fc.noBias(fc.nat(text.length));
  const edits = fc.array(fc.tuple(place, fc.nat(6), piece), { minLength: 1, maxLength: 3 });
  return fc
    .tuple(edits, fc.oneof({ arbitrary: fc.constant(Infinity), weight: 4 }, place))
    .map(([all, end]) =>
      all
        .reduce((now, [at, cut, put]) => now.slice(0, at) + put + now.slice(at + cut), text)
        .slice(0, end),
    );
}
