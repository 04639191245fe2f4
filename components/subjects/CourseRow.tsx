import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Row';
import { Rule } from '@/components/ui/Rule';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joined } from '@/core/text/text';
import { row, space } from '@/src/theme/spacing';

import { SubjectName } from './SubjectName';

type Props = {
  subject: string;
  hue: number;
  details: string;
  isTicked: boolean;
  isHidden: boolean;
  onToggle: () => void;
};

export function CourseRow({
  subject,
  hue,
  details,
  isTicked,
  isHidden,
  onToggle,
}: Props): ReactNode {
  return (
    <>
      <Rule />
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={joined([subject, details, isHidden && 'hidden'], ', ')}
        onPress={onToggle}
        style={styles.row}
      >
        <Checkbox isChecked={isTicked} />
        <Row style={styles.words}>
          <SubjectName name={subject} hue={hue} />
          <Text variant="small" color="muted">
            {details}
          </Text>
          {isHidden && (
            <Text variant="caption" color="muted" style={styles.state}>
              Hidden
            </Text>
          )}
        </Row>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.sm, paddingVertical: 6 },
  words: { flex: 1, rowGap: 0 },
  state: { marginLeft: 'auto' },
});
