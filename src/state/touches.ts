// Time for a tap to be drawn, and then for what is drawn after it, such as the next page.
const SETTLING_MS = 1000;
const RECHECK_MS = 50;
// All waiting work shares this allowance, so steady tapping cannot put off the offline copy.
const HOLD_MS_A_MINUTE = 5000;
const MINUTE_MS = 60_000;

let unsettledTouches = 0;
let heldMs = 0;
let holding: Promise<void> | undefined;

/** Call when a finger lands or lifts anywhere in the app. */
export function noteTouch(): void {
  unsettledTouches++;
  setTimeout(() => unsettledTouches--, SETTLING_MS);
}

async function holdBriefly(): Promise<void> {
  if (heldMs === 0) setTimeout(() => (heldMs = 0), MINUTE_MS);
  heldMs += RECHECK_MS;
  await new Promise((resolve) => setTimeout(resolve, RECHECK_MS));
  holding = undefined;
}

/** Holds background work back while the user is tapping, unless they come to need its result. */
export async function betweenTaps(isNeeded = (): boolean => false): Promise<void> {
  while (unsettledTouches > 0 && heldMs < HOLD_MS_A_MINUTE && !isNeeded()) {
    await (holding ??= holdBriefly());
  }
}

/** Runs the work in the first pause between taps after a delay. The result calls off the delay. */
export function whenUndisturbed(work: () => void, afterMs: number): () => void {
  const timer = setTimeout(() => void betweenTaps().then(work), afterMs);
  return () => clearTimeout(timer);
}
