import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StudentChip } from '@/components/students/StudentChip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Title } from '@/components/ui/Title';
import type { SchoolDate } from '@/core/api/common';
import { classOn } from '@/core/rules/siblings';
import { widestWord } from '@/core/text/fit';
import { joined } from '@/core/text/text';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';
import { column, GUTTER, space } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';
import { themedStyles } from '@/src/theme/themed-styles';
import { fontSizeOf } from '@/src/theme/typography';

import { ConnectionBar } from './ConnectionBar';

const SPACED_OUT = 1.2;

type Props = {
  title: string;
  /** The student's name and class, unless given. */
  eyebrow?: ReactNode;
  /** The date that the screen shows, if not today. The class is the one on that date. */
  date?: SchoolDate;
  /** For a long title that shares its line with the back button and the chip. */
  smallTitle?: boolean;
  hasBack?: boolean;
  /** False where the screen has its own switcher or shows no student's data. */
  hasChip?: boolean;
  actions?: ReactNode;
  /** Stays under the header while the body scrolls. */
  controls?: ReactNode;
  children: ReactNode;
};

export function Screen({
  title,
  eyebrow,
  date,
  smallTitle,
  hasBack,
  hasChip = true,
  actions,
  controls,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const student = useStudent();
  const hasSiblings = useFamily().students.length > 1;
  const today = useToday();
  const whose = joined([student.shortName, classOn(student, date ?? today)]);
  const textScale = useTextScale();
  const flexBasis = Math.max(
    widestWord(title) * fontSizeOf(smallTitle ? 'subtitle' : 'title', textScale),
    widestWord(student.shortName.toUpperCase()) * fontSizeOf('label', textScale) * SPACED_OUT,
  );

  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.top}>
        <Row>
          {hasBack && (
            <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          )}
          <Title
            eyebrow={eyebrow ?? whose}
            title={title}
            small={smallTitle}
            style={[styles.title, { flexBasis }]}
          />
          <Row>
            {actions}
            {hasChip && hasSiblings && <StudentChip />}
          </Row>
        </Row>
        <ConnectionBar />
        {controls}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  // With `flexShrink` as well, Yoga would drop the basis, and the row would never wrap.
  title: { flexGrow: 1, maxWidth: '100%' },
  top: {
    ...column,
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
}));
