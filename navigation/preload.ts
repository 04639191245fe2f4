/** A phone has the whole app on it already. */
export function preloadHeavyParts(): void {}
