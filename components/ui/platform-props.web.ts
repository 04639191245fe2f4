export function inertProps(isInert: boolean): object {
  return { 'aria-hidden': isInert, inert: isInert };
}

/** Out of the keyboard's reach and not painted, but with its layout kept for a quick return. */
export const outOfSight = { contentVisibility: 'hidden' };

/** For a box whose size does not depend on what is in it, so that a change there stays there. */
export const selfContained = { contain: 'strict' };
