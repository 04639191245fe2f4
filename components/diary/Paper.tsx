import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Period } from '@/core/schedule/timetable';
import { softShadow } from '@/src/theme/shadows';
import { radius, row, space } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';
import { themedStyles } from '@/src/theme/themed-styles';

const MARGIN_WIDTH = 52;
const LARGE_TEXT = 1.4;

type Props = { children: ReactNode };

/** A leaf of the diary, with its gold spine. */
export function Paper({ children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <View style={styles.spine} />
      <View style={styles.leaf}>{children}</View>
    </View>
  );
}

type RowProps = Props & { period?: Period };

/** A ruled row with the period in its double margin. With large text the margin goes on top. */
export function PaperRow({ period, children }: RowProps): ReactNode {
  const styles = useStyles();
  const textScale = useTextScale();
  const isStacked = textScale > LARGE_TEXT;
  return (
    <View
      role="group"
      aria-label={period ? `Period ${period.period}` : 'Other'}
      style={[styles.row, !isStacked && styles.beside]}
    >
      <View
        style={
          isStacked
            ? styles.topMargin
            : [styles.margin, { width: MARGIN_WIDTH * Math.max(textScale, 1) }]
        }
        aria-hidden={period !== undefined}
      >
        <Text variant={period ? 'compactFigure' : 'captionStrong'} color="accent">
          {period ? `P${period.period}` : 'Other'}
        </Text>
        {period && (
          <Text variant="caption" color="muted" centered>
            {period.startTime + (isStacked ? '–' : '\n') + period.endTime}
          </Text>
        )}
      </View>
      <View style={[styles.writing, !isStacked && styles.besideMargin]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderTopLeftRadius: space.sm,
    borderBottomLeftRadius: space.sm,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.cardEdge,
    backgroundColor: colors.surface,
    ...softShadow(colors),
  },
  spine: { width: 6, backgroundColor: colors.primary },
  // Tucks the last row's rule under the edge.
  leaf: { flex: 1, marginBottom: -1 },
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  beside: { flexDirection: 'row' },
  margin: {
    alignItems: 'center',
    gap: 1,
    paddingVertical: space.md,
    borderRightWidth: 1,
    borderColor: colors.cardEdge,
  },
  topMargin: {
    ...row,
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
  writing: { gap: space.md, paddingHorizontal: space.md, paddingVertical: 11 },
  besideMargin: { flex: 1, marginLeft: 2, borderLeftWidth: 1, borderColor: colors.cardEdge },
}));
