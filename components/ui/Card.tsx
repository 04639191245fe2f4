import type { ReactNode } from 'react';
import { View } from 'react-native';

import { softShadow } from '@/src/theme/shadows';
import { radius, space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { Touchable, type Props as TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'onPress'> & {
  /** `lead` is the navy card; `tinted` stands out as chosen or unread. */
  look?: 'plain' | 'lead' | 'tinted';
  onPress?: () => void;
};

export function Card({ look = 'plain', onPress, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[look], style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...rest} />;
  return <View style={cardStyle} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.xs,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    ...softShadow(colors),
  },
  plain: { borderColor: colors.cardEdge, backgroundColor: colors.surface },
  lead: { borderColor: colors.leadEdge, backgroundColor: colors.lead },
  tinted: { borderColor: colors.controlEdge, backgroundColor: colors.note },
}));
