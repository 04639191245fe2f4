export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { control: 16, row: 18, card: 22, sheet: 30, pill: 999 } as const;

export const GUTTER = space.lg;
export const TOUCH_TARGET = 44;
/** On a tablet or desktop the content is a centred column no wider than this. */
export const COLUMN_WIDTH = 680;

export const column = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;
export const row = { flexDirection: 'row', alignItems: 'center' } as const;
