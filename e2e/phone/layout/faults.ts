// Yoga rounds to whole pixels.
const SLACK = 1;
// A line's box is taller than its letters.
const LEADING = 0.15;
// A word wider than this share of the screen may have to break wherever it is put.
const UNBROKEN_SHARE = 0.55;
const LEAST_SCROLLING_ROOM = 100;
const PLUMBING =
  /^(_?default|View|Text|Row|Pressable|Touchable|Card|Component|(ScrollView|Virtualized|Animated).*)$/;

/** Text in different layers may pass over each other, as a toast does over a screen. */
const isLayer = ({ type, props }) => /Window|Modal|ScrollView/.test(type) || props.role === 'main';
const layerOf = ({ parent }) => (isLayer(parent) ? parent : layerOf(parent));

function nameOf({ owners, paragraph }) {
  const place = owners.filter((name) => !PLUMBING.test(name)).slice(-2);
  return `${place.join(' > ')}${paragraph ? ` "${paragraph.text.slice(0, 40)}"` : ''}`;
}

/** A rectangle around the letters of each line. */
function inkOf({ x, y, width, style, paragraph }) {
  const padding = (side, axis) =>
    style[`padding${side}`] ?? style[`padding${axis}`] ?? style.padding ?? 0;
  const room = width - padding('Left', 'Horizontal') - padding('Right', 'Horizontal');
  const shift = { center: 0.5, right: 1 }[style.textAlign] ?? 0;
  return paragraph.linesWithin(room + SLACK / 2).map((line, index) => ({
    x: x + padding('Left', 'Horizontal') + (room - line) * shift,
    y: y + padding('Top', 'Vertical') + (index + LEADING) * paragraph.lineHeight,
    width: line,
    height: (1 - 2 * LEADING) * paragraph.lineHeight,
  }));
}

const ACROSS = ['x', 'width'];
const DOWN = ['y', 'height'];
const shared = (a, b, [start, size]) =>
  Math.min(a[start] + a[size], b[start] + b[size]) - Math.max(a[start], b[start]);
const overlap = (a, b) => shared(a, b, ACROSS) > SLACK && shared(a, b, DOWN) > SLACK;

/** Whether a line leaves the window or a view that shows an edge, other than by scrolling. */
function spills(line, frame, axes = [ACROSS, DOWN]) {
  const leaves = () => axes.some((axis) => shared(line, frame, axis) < line[axis[1]] - SLACK);
  if (/Window|Modal/.test(frame.type)) return leaves();
  const { style, parent, paragraph } = frame;
  const isScrolled = parent.type === 'RCTScrollView';
  const isPainted = (style.backgroundColor ?? 'transparent') !== 'transparent';
  const hasEdge = style.overflow === 'hidden' || isPainted || style.borderWidth;
  if ((paragraph || hasEdge || isScrolled || frame.type === 'RCTScrollView') && leaves())
    return true;
  const scrolled = isScrolled && (parent.props.horizontal ? ACROSS : DOWN);
  return spills(
    line,
    parent,
    axes.filter((axis) => axis !== scrolled),
  );
}

function faultOf({ box, ink, layer }, texts, window) {
  const { words, maxLines } = box.paragraph;
  if (box.width < SLACK) return 'has no width';
  if (ink.length > maxLines) return 'is cut short';
  const isSqueezed = ({ width }) =>
    width > box.width + SLACK && width < UNBROKEN_SHARE * window.width;
  if (words.some(isSqueezed)) return `is squeezed until "${words.find(isSqueezed).text}" breaks`;
  if (ink.some((line) => spills(line, box))) return 'is cut off';
  const touches = (other) => other.ink.some((a) => ink.some((b) => overlap(a, b)));
  const other = texts.find((text) => text.box !== box && text.layer === layer && touches(text));
  return other && `overlaps ${nameOf(other.box)}`;
}

function isCrowdedOut({ parent, height }) {
  const scrollsDown = parent.type === 'RCTScrollView' && !parent.props.horizontal;
  return scrollsDown && parent.height + SLACK < Math.min(height, LEAST_SCROLLING_ROOM);
}

/** A sentence for each text that cannot be read whole. */
export function faultsIn(boxes, window) {
  const texts = boxes
    .filter(({ paragraph }) => paragraph?.text.trim())
    .map((box) => ({ box, ink: inkOf(box), layer: layerOf(box) }));
  return [
    ...texts.flatMap((text) => {
      const fault = faultOf(text, texts, window);
      return fault ? `${nameOf(text.box)} ${fault}` : [];
    }),
    ...boxes
      .filter(isCrowdedOut)
      .map((box) => `${nameOf(box)} has only ${Math.round(box.parent.height)} points to scroll in`),
  ];
}
