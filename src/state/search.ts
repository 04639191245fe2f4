import { create } from 'zustand';

/** Outlives the screen, so that the results are still there after one of them was opened. */
export const useSearchText = create<string>(() => '');

export function setSearchText(text: string): void {
  useSearchText.setState(text, true);
}
