import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { periodLabel, spokenPeriod } from '@/core/rules/lesson-labels';
import type { DayRow } from '@/core/schedule/periods';
import { softShadow } from '@/src/theme/shadows';
import { radius, space } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';
import { themedStyles } from '@/src/theme/themed-styles';

const MARGIN_WIDTH = 54;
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

type MarginProps = { row: DayRow<unknown> | undefined; isStacked: boolean };

function Margin({ row, isStacked }: MarginProps): ReactNode {
  if (!row)
    return (
      <Text variant="captionStrong" color="accent">
        Other
      </Text>
    );
  if (row.kind === 'break')
    return (
      <Text variant="caption" color="muted">
        {row.startTime}
      </Text>
    );
  const label = periodLabel(row);
  return (
    <>
      <Text variant={label.length > 4 ? 'compact' : 'pinnedStrong'} color="accent">
        {label}
      </Text>
      <Text variant="caption" color="muted" centered>
        {row.startTime + (isStacked ? '–' : '\n') + row.endTime}
      </Text>
    </>
  );
}

type RowProps = Props & { row?: DayRow<unknown> };

/** A ruled row with the period in its double margin. With large text the margin goes on top. */
export function PaperRow({ row, children }: RowProps): ReactNode {
  const styles = useStyles();
  const textScale = useTextScale();
  const isStacked = textScale > LARGE_TEXT;
  const thin = row?.kind === 'break' && styles.thin;
  return (
    <View
      role="group"
      aria-label={row?.kind === 'period' ? spokenPeriod(row) : (row?.title ?? 'Other')}
      style={[styles.row, !isStacked && styles.beside]}
    >
      <View
        style={
          isStacked
            ? styles.topMargin
            : [styles.margin, { width: MARGIN_WIDTH * Math.max(textScale, 1) }, thin]
        }
        aria-hidden={row?.kind === 'period'}
      >
        <Margin row={row} isStacked={isStacked} />
      </View>
      <View style={[styles.writing, !isStacked && styles.besideMargin, thin]}>{children}</View>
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
    paddingVertical: 10,
    borderRightWidth: 1,
    borderColor: colors.cardEdge,
  },
  topMargin: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
  writing: { gap: space.sm, paddingHorizontal: 10, paddingVertical: 9 },
  thin: { justifyContent: 'center', paddingVertical: 3 },
  besideMargin: { flex: 1, marginLeft: 2, borderLeftWidth: 1, borderColor: colors.cardEdge },
}));
