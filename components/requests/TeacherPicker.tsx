import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Teacher } from '@/core/api/timetable';
import { alphabetical } from '@/core/text/letters';
import { useStudent } from '@/hooks/use-family';
import { radius } from '@/src/theme/spacing';

type Props = {
  teachers: Teacher[];
  chosen: Teacher | undefined;
  onChoose: (teacherId: string) => void;
};

/** A sheet, because a class with electives can have thirty teachers. */
export function TeacherPicker({ teachers, chosen, onChoose }: Props): ReactNode {
  const student = useStudent();
  const [isOpen, setIsOpen] = useState(false);
  if (teachers.length === 0) {
    return <Text color="muted">The timetable names no teachers. Write to the administration.</Text>;
  }

  const choose = (teacherId: string): void => {
    setIsOpen(false);
    onChoose(teacherId);
  };
  return (
    <>
      <Button
        kind="secondary"
        icon="person-outline"
        label={chosen ? `To ${chosen.name}` : 'Choose a teacher'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet eyebrow={student.name} title="Choose a teacher" onClose={() => setIsOpen(false)}>
          {[...teachers]
            .sort((a, b) => alphabetical(a.name, b.name))
            .map(({ id, name, subjects }) => (
              <Card
                key={id}
                role="radio"
                aria-checked={id === chosen?.id}
                look={id === chosen?.id ? 'tinted' : 'plain'}
                onPress={() => choose(id)}
                style={styles.teacher}
              >
                <Text variant="strong">{name}</Text>
                <Text variant="small" color="muted">
                  {subjects.join(', ')}
                </Text>
              </Card>
            ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  teacher: { gap: 0, paddingVertical: 10, borderRadius: radius.row },
});
