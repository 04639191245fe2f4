import type { ReactNode } from 'react';

import type { ColorRole } from '@/src/theme/colors';
import { radius, row, space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type Props as TouchableProps } from './Touchable';

const INKS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'bad',
  plain: 'accent',
} satisfies Record<string, ColorRole>;

type Props = TouchableProps & {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  /** A small pill in place of a full-size button. */
  small?: boolean;
  /** In a header: small, and its text grows less. */
  pinned?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  kind = 'primary',
  icon,
  pinned,
  small = pinned,
  busy,
  disabled,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small ? styles.small : styles.large, styles[kind], style]}
      {...rest}
    >
      {busy && <Spinner color={ink} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={small ? 16 : 18} color={ink} />}
      <Text
        variant={pinned ? 'pinnedStrong' : small ? 'smallStrong' : 'strong'}
        color={ink}
        centered
        shrink
      >
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { ...row, justifyContent: 'center', gap: 6, paddingVertical: space.xs, maxWidth: '100%' },
  large: { minHeight: 52, borderRadius: radius.control, paddingHorizontal: space.lg },
  small: { borderRadius: radius.pill, paddingHorizontal: 14 },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.cardEdge, backgroundColor: colors.surface },
  danger: { backgroundColor: colors.badTint },
  plain: { paddingHorizontal: 0, borderRadius: space.sm },
}));
