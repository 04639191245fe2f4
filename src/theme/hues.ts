import type { Scheme } from './colors';

/** The ink is for a subject's name and its square. The tint goes behind chips and grid cells. */
export type Hue = { ink: string; tint: string };

// Light ink and tint, then dark ink and tint.
const HUES = {
  blue: ['#1D4ED8', '#DBEAFE', '#93C5FD', '#14304F'],
  green: ['#166534', '#DCFCE7', '#86EFAC', '#10352A'],
  rose: ['#9F1239', '#FFE4E6', '#FDA4AF', '#3A1C2B'],
  violet: ['#5B21B6', '#EDE9FE', '#C4B5FD', '#28264F'],
  teal: ['#115E59', '#CCFBF1', '#5EEAD4', '#0C363B'],
  orange: ['#9A3412', '#FFEDD5', '#FDBA74', '#3A2A1C'],
  sky: ['#075985', '#E0F2FE', '#7DD3FC', '#0D3249'],
  plum: ['#86198F', '#FAE8FF', '#F0ABFC', '#352047'],
  lime: ['#3F6212', '#ECFCCB', '#BEF264', '#26351C'],
  slate: ['#334155', '#E2E8F0', '#CBD5E1', '#23344A'],
} as const;

export const hues: Record<Scheme, Hue[]> = {
  light: Object.values(HUES).map(([ink, tint]) => ({ ink, tint })),
  dark: Object.values(HUES).map(([, , ink, tint]) => ({ ink, tint })),
};
