import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StudentChip } from '@/components/students/StudentChip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Title } from '@/components/ui/Title';
import { classLabel } from '@/core/rules/siblings';
import { useFamily, useStudent } from '@/hooks/use-family';
import { column, GUTTER, space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { ConnectionBar } from './ConnectionBar';

type Props = {
  title: string;
  /** The student's class, unless given. */
  eyebrow?: string;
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

  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.top}>
        <Row>
          {hasBack && (
            <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          )}
          <Title eyebrow={eyebrow ?? classLabel(student)} title={title} small={smallTitle} />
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
  top: {
    ...column,
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
}));
