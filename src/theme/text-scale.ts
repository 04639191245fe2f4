import { useWindowDimensions } from 'react-native';

/** Phones scale text themselves, and cap it by `maxFontSizeMultiplier`. */
export function scalable(points: number, _maxScale?: number): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
