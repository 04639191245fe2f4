export function inertProps(isInert: boolean): object {
  return { 'aria-hidden': isInert, inert: isInert };
}

/** Out of the keyboard's reach and not painted, but with its layout kept for a quick return. */
export const outOfSight = { contentVisibility: 'hidden' };

/** A change inside the box lays out nothing outside it. */
export const selfContained = { contain: 'strict' };
