import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const pascal = (words) => words.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());

const KEYWORDS = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  overflow: Overflow,
};
const GAPS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const SIZE = /^(flex(Grow|Shrink|Basis)?|aspectRatio|width|height|(min|max)(Width|Height))$/;

/** Hands Yoga those properties of a flat style that bear on layout. */
export function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined || value === null) continue;
    const [, spacing, edge] =
      /^(margin|padding)(.*)$/.exec(name) ?? /^(border)(.*)Width$/.exec(name) ?? [];
    if (spacing) node[`set${pascal(spacing)}`](Edge[edge || 'All'], value);
    else if (name in KEYWORDS) node[`set${pascal(name)}`](KEYWORDS[name][pascal(value)]);
    else if (name in GAPS) node.setGap(GAPS[name], value);
    else if (name === 'position') node.setPositionType(PositionType[pascal(value)]);
    else if (name === 'inset') node.setPosition(Edge.All, value);
    else if (pascal(name) in Edge) node.setPosition(Edge[pascal(name)], value);
    else if (SIZE.test(name)) node[`set${pascal(name)}`](value);
  }
}
