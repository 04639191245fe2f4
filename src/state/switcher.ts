import { create } from 'zustand';

export const useSwitcher = create(() => ({ isOpen: false }));

export function openSwitcher(): void {
  useSwitcher.setState({ isOpen: true });
}

export function closeSwitcher(): void {
  if (useSwitcher.getState().isOpen) useSwitcher.setState({ isOpen: false });
}
