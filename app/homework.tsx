import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';

import { HomeworkList } from '@/components/homework/HomeworkList';
import { ToDoLabel } from '@/components/homework/ToDoLabel';
import { Screen } from '@/components/layout/Screen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { DiaryStackParams } from '@/hooks/routes';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useHomeworkLists } from '@/hooks/use-homework';
import { chooseStudent, usePreferences } from '@/src/state/preferences';

type Props = NativeStackScreenProps<DiaryStackParams, 'Homework'>;

export function HomeworkScreen({ navigation, route }: Props): ReactNode {
  const { students } = useFamily();
  const student = useStudent();
  const isFocused = useIsFocused();
  const hasSiblings = students.length > 1;
  const isEveryone = hasSiblings && route.params?.who === 'everyone';
  const shown = isEveryone ? students : [student];
  const lists = useHomeworkLists(shown);

  // Choosing a child in the switcher asks for that child's list. Opening their page does not.
  useLayoutEffect(() => {
    if (!isEveryone || !isFocused) return;
    return usePreferences.subscribe((now, before) => {
      if (now.activeStudentId !== before.activeStudentId) navigation.setParams({ who: undefined });
    });
  }, [isEveryone, isFocused, navigation]);

  const show = (studentId: string | null): void => {
    navigation.setParams({ who: studentId ? undefined : 'everyone' });
    if (studentId) chooseStudent(studentId);
  };

  return (
    <Screen
      title="Homework"
      eyebrow={<ToDoLabel whose={isEveryone ? 'Everyone' : student.shortName} lists={lists} />}
      hasBack
      controls={
        hasSiblings && (
          <ChipGroup
            label="Whose homework"
            options={[
              { value: null, label: 'Everyone' },
              ...students.map(({ id, shortName }) => ({ value: id, label: shortName })),
            ]}
            value={isEveryone ? null : student.id}
            onChange={show}
          />
        )
      }
    >
      <HomeworkList key={isEveryone ? '' : student.id} lists={lists} />
    </Screen>
  );
}
