import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

type DomStyle = { className: string; style?: CSSProperties };
type Branch = { next?: WeakMap<object, Branch>; resolved?: DomStyle };

// On the web, `StyleSheet` is also the function that turns styles into classes.
const resolve = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

// It keeps no answer, and a page repeats the same few lists of styles hundreds of times.
const root: Branch = {};

function branchOf(from: Branch, style: unknown): Branch {
  if (Array.isArray(style)) return style.reduce(branchOf, from);
  if (!style) return from;
  from.next ??= new WeakMap();
  let branch = from.next.get(style);
  if (!branch) from.next.set(style, (branch = {}));
  return branch;
}

/** A React Native `style` as a DOM element's props. */
export function domStyle(style: unknown): DomStyle {
  const branch = branchOf(root, style);
  if (!branch.resolved) {
    const [className, inline] = resolve([style]);
    branch.resolved = { className, style: inline ?? undefined };
  }
  return branch.resolved;
}
