// Time for a tap to be drawn, and then for what is drawn after it, such as the next page.
const SETTLING_MS = 1000;
const RECHECK_MS = 50;

let unsettledTouches = 0;

/** Call when a finger lands or lifts anywhere in the app. */
export function noteTouch(): void {
  unsettledTouches++;
  setTimeout(() => unsettledTouches--, SETTLING_MS);
}

/** Holds background work back while the user is tapping, unless they come to need its result. */
export async function betweenTaps(isNeeded = (): boolean => false): Promise<void> {
  while (unsettledTouches > 0 && !isNeeded()) {
    await new Promise((resolve) => setTimeout(resolve, RECHECK_MS));
  }
}

/** Runs the work in the first pause between taps after a delay. The result calls off the delay. */
export function whenUndisturbed(work: () => void, afterMs: number): () => void {
  const timer = setTimeout(() => void betweenTaps().then(work), afterMs);
  return () => clearTimeout(timer);
}
