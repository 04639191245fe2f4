import Icons from '@/assets/fonts/Ionicons.ttf';
import JakartaBold from '@/assets/fonts/PlusJakartaSans-Bold.ttf';
import JakartaHeavy from '@/assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import JakartaMedium from '@/assets/fonts/PlusJakartaSans-Medium.ttf';

/** `npm run fonts` writes these. */
export const fontFiles = { Icons, JakartaMedium, JakartaBold, JakartaHeavy };

export type FontName = keyof typeof fontFiles;
