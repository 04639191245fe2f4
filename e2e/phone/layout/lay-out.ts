import { StyleSheet } from 'react-native';
import { Errata, loadYoga, MeasureMode } from 'yoga-layout/load';

import { Paragraph } from './paragraph';
import { applyStyle } from './yoga-style';

const loading = loadYoga();

/** What React Native gives these views on a phone, and Jest's stand-ins for them leave out. */
function builtInStyle({ type, props }, parent, window) {
  const flexDirection = ({ horizontal }) => (horizontal ? 'row' : 'column');
  if (/RefreshControl|HeaderConfig/.test(type)) return { display: 'none' };
  if (/Switch/.test(type)) return { width: 51, height: 31 };
  if (type === 'Modal') return { position: 'absolute', width: window.width, height: window.height };
  if (type === 'RCTScrollView') {
    return { flexGrow: 1, flexShrink: 1, overflow: 'scroll', flexDirection: flexDirection(props) };
  }
  if (parent.type === 'RCTScrollView') {
    return [{ flexDirection: flexDirection(parent.props) }, parent.props.contentContainerStyle];
  }
}

/** A screen or page behind the open one. A chart is inert too, but in view. */
const isOutOfSight = ({ props, parent }) => props.inert && parent.props.role !== 'img';

function paragraphOf(element, { fontScale }) {
  const { type, props } = element;
  if (type === 'Text') return new Paragraph(element, fontScale);
  if (type !== 'TextInput') return undefined;
  // A field scrolls what is typed in it, so it needs room for just a line.
  return new Paragraph({ type, props, children: ['Abc'] }, fontScale);
}

/** Adds a box for each native view. `owners` are the components around it, to name in a report. */
function addBoxes(element, parent, owners, stage) {
  const { type, props } = element;
  if (typeof type !== 'string') {
    const around = type.name ? [...owners, type.name] : owners;
    element.children.forEach((child) => addBoxes(child, parent, around, stage));
    return;
  }
  const style = StyleSheet.flatten([builtInStyle(element, parent, stage.window), props.style]);
  if (style.display === 'none') return;

  const node = stage.newNode();
  const paragraph = paragraphOf(element, stage.window);
  const box = { type, props, style, parent, owners, paragraph, node };
  applyStyle(node, style);
  parent.node.insertChild(node, parent.node.getChildCount());
  stage.boxes.push(box);

  if (paragraph) {
    node.setMeasureFunc((width, mode) =>
      paragraph.sizeWithin(mode === MeasureMode.Undefined ? Number.MAX_VALUE : width),
    );
  } else if (!isOutOfSight(box) && type !== 'RNSVGSvgView') {
    element.children.forEach((child) => addBoxes(child, box, owners, stage));
  }
}

function shift({ style }, direction) {
  return (style.transform ?? []).reduce((sum, step) => sum + (step[direction] ?? 0), 0);
}

/** The rendered tree's views, each with its place in the window. Screens out of sight are empty. */
export async function layOut(root, window) {
  const Yoga = await loading;
  const config = Yoga.Config.create();
  // As React Native sets it.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(window.scale);

  const stage = { window, boxes: [], newNode: () => Yoga.Node.create(config) };
  const top = { ...window, type: 'Window', x: 0, y: 0, node: stage.newNode() };
  addBoxes(root, top, [], stage);
  top.node.calculateLayout(window.width, window.height);

  for (const box of stage.boxes) {
    const { left, top, width, height } = box.node.getComputedLayout();
    const place =
      box.type === 'Modal'
        ? { x: 0, y: 0 }
        : {
            x: box.parent.x + left + shift(box, 'translateX'),
            y: box.parent.y + top + shift(box, 'translateY'),
          };
    Object.assign(box, { ...place, width, height, layout: { x: left, y: top, width, height } });
  }
  top.node.freeRecursive();
  config.free();
  return stage.boxes;
}
