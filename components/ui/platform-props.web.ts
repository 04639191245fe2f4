import type { KeyboardEvent } from 'react';

export function linkProps(href: string): object {
  return { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
}

/** react-native-web answers the space bar on buttons only. */
export function keyboardProps(role: string, activate: () => void): object {
  if (role === 'button') return {};
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) activate();
    },
  };
}

export function inertProps(isInert: boolean): object {
  return { 'aria-hidden': isInert, inert: isInert };
}

export const spokenAsOne = {};

/** Out of the keyboard's reach and not painted, but with its layout kept for a quick return. */
export const outOfSight = { contentVisibility: 'hidden' };
