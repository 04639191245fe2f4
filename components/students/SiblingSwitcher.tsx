import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveStudent, useFamily } from '@/hooks/use-family';
import { useOpen } from '@/hooks/use-open';
import { announce } from '@/src/services/announce';
import type { LinkedStudent } from '@/src/state/family';
import { chooseStudent } from '@/src/state/preferences';
import { closeSwitcher, useSwitcher } from '@/src/state/switcher';

import { SiblingRow } from './SiblingRow';

function switchTo(student: LinkedStudent): void {
  closeSwitcher();
  chooseStudent(student.id);
  announce(`Switched to ${student.shortName}`);
}

export function SiblingSwitcher(): ReactNode {
  const isOpen = useSwitcher((switcher) => switcher.isOpen);
  const { school, students } = useFamily();
  const active = useActiveStudent();
  const open = useOpen();
  if (!isOpen) return null;

  const showEveryonesHomework = (): void => {
    closeSwitcher();
    open.diary('Homework', { who: 'everyone' });
  };
  return (
    <Sheet
      eyebrow={school.name}
      title="Switch student"
      onClose={closeSwitcher}
      footer={<Button label="Everyone's homework" onPress={showEveryonesHomework} />}
    >
      {students.map((student) => (
        <SiblingRow
          key={student.id}
          student={student}
          isActive={student.id === active.id}
          onPress={() => switchTo(student)}
        />
      ))}
    </Sheet>
  );
}
