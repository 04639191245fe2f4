import { create } from 'zustand';

type Details = {
  action?: { label: string; run: () => void };
  /** The child whom it concerns. The toast names them while another is on the screen. */
  about?: { id: string; shortName: string };
};

type Toast = Details & { id: number; message: string };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let shown = 0;

export function showToast(message: string, details?: Details): void {
  useToast.setState({ toast: { id: ++shown, message, ...details } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
