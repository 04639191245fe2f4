const DEFAULT_ROOT_SIZE = 16;

/** In `rem`, so that the browser's text size setting applies as a phone's does. */
export function scalable(points: number, maxScale?: number): number {
  const rem = `${points / DEFAULT_ROOT_SIZE}rem`;
  // react-native-web passes CSS lengths through, though React Native's types allow only numbers.
  return (maxScale ? `min(${rem}, ${points * maxScale}px)` : rem) as unknown as number;
}

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;

export function useTextScale(): number {
  return scale;
}
