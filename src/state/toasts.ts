import { create } from 'zustand';

type Toast = { id: number; message: string; action?: { label: string; run: () => void } };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let shown = 0;

export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { id: ++shown, message, action } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
