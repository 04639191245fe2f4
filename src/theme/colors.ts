const light = {
  ground: '#FBF7EB',
  surface: '#FFFDF7',
  note: '#FFF4D1',
  lead: '#0B1D3A',
  onLead: '#FFF8E7',
  leadAccent: '#EDC873',
  leadEdge: '#9A7420',
  text: '#061B33',
  secondary: '#374151',
  muted: '#5B6371',
  accent: '#805A0B',
  primary: '#D4AF37',
  onPrimary: '#061B33',
  selected: '#061B33',
  onSelected: '#FFFFFF',
  cardEdge: '#EED58A',
  rule: '#E9E2CC',
  controlEdge: '#9A7420',
  good: '#166534',
  goodTint: '#DCFCE7',
  bad: '#B42318',
  badTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningFill: '#C77C00',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutralTint: '#E5E7EB',
  scrim: 'rgba(6, 19, 33, 0.55)',
  shadow: 'rgba(90, 66, 10, 0.10)',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;
export type Scheme = 'light' | 'dark';
/** Each has a colour for text and a tint to set it on. */
export type Tone = 'good' | 'bad' | 'warning' | 'info';

const dark: Colors = {
  ground: '#061321',
  surface: '#0A1D32',
  note: '#17304A',
  lead: '#102943',
  onLead: '#FFF8E7',
  leadAccent: '#EDC873',
  leadEdge: '#7C7354',
  text: '#FFF8E7',
  secondary: '#CBD4E0',
  muted: '#9FADBF',
  accent: '#EDC873',
  primary: '#EDC873',
  onPrimary: '#061B33',
  selected: '#EDC873',
  onSelected: '#061B33',
  cardEdge: '#434C4B',
  rule: '#1C3149',
  controlEdge: '#B99A55',
  good: '#37D382',
  goodTint: '#0E3328',
  bad: '#FF8A8A',
  badTint: '#3A1A22',
  warning: '#F6B851',
  warningTint: '#35290F',
  warningFill: '#F6B851',
  info: '#69B7FF',
  infoTint: '#0F2E4D',
  neutralTint: '#24364C',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.30)',
};

export const palettes: Record<Scheme, Colors> = { light, dark };

/** The same in both themes, under `onPrimary` initials. */
export const childColors = ['#7DB7FF', '#F7A6C1', '#70D6A3', '#F0C75E', '#C4B0FF', '#FFB48A'];
