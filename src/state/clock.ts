import { create } from 'zustand';

const MINUTE_MS = 60_000;

/** A `staleTime`. With 0, what was fetched before the clock was set back would count as fresh. */
export const NEVER_FRESH = -Infinity;

function thisMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current instant, renewed on the minute: bells and midnight all fall on one. */
export const useClock = create(() => ({ instant: thisMinute() }));

export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const advance = (): void => {
    const instant = thisMinute();
    useClock.setState({ instant });
    timer = setTimeout(advance, instant + MINUTE_MS - Date.now());
  };
  advance();
  return () => clearTimeout(timer);
}
