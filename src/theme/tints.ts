import { themedStyles } from './themed-styles';

/** A ground for each tone's text. */
export const useTints = themedStyles((colors) => ({
  good: { backgroundColor: colors.goodTint },
  bad: { backgroundColor: colors.badTint },
  warning: { backgroundColor: colors.warningTint },
  info: { backgroundColor: colors.infoTint },
  neutral: { backgroundColor: colors.neutralTint },
}));
