import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStudent } from '@/hooks/use-family';
import { foldSubject, unfoldSubjects } from '@/src/state/marks';
import { showToast } from '@/src/state/toasts';
import { space } from '@/src/theme/spacing';

type Props = { subjects: string[] };

/** Folds a parallel subject away. On a line that several share, it first asks which. */
export function NotMyLesson({ subjects }: Props): ReactNode {
  const student = useStudent();
  const [isChoosing, setIsChoosing] = useState(false);
  const [only] = subjects;
  if (!only) return null;

  const fold = (subject: string): void => {
    foldSubject(student, subject);
    // It reaches the subject's other groups and days too, which this page does not show.
    showToast(`All parallel ${subject} lessons are folded away for ${student.shortName}.`);
  };
  const hasSeveral = subjects.length > 1;
  return (
    <>
      <Button
        kind="quiet"
        small
        icon="eye-off-outline"
        label="Not my lesson"
        aria-label={`Not my lesson: ${hasSeveral ? 'choose a subject' : only}`}
        aria-expanded={hasSeveral ? isChoosing : undefined}
        onPress={() => (hasSeveral ? setIsChoosing(!isChoosing) : fold(only))}
        style={styles.button}
      />
      {hasSeveral && isChoosing && (
        <Row style={styles.choices}>
          {subjects.map((subject) => (
            <Button
              key={subject}
              kind="secondary"
              small
              label={subject}
              aria-label={`Not my lesson: ${subject}`}
              onPress={() => fold(subject)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

export function FoldedSubjects({ subjects }: Props): ReactNode {
  const student = useStudent();
  const names = subjects.join(', ');
  return (
    <Row style={styles.folded}>
      <Text variant="small" color="muted" fill>{`Folded away: ${names}`}</Text>
      <Button
        kind="plain"
        small
        label="Undo"
        aria-label={`Undo: show ${names}`}
        onPress={() => unfoldSubjects(student, subjects)}
      />
    </Row>
  );
}

// The targets keep their full height but lend the page back their empty edges.
const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: -space.xs, marginBottom: -space.md },
  choices: { marginTop: space.sm },
  folded: { marginVertical: -space.xs },
});
