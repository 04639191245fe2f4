import { createContext, use } from 'react';

import { activeAmong } from '@/core/rules/siblings';
import type { Family, LinkedStudent } from '@/src/state/family';
import { usePreferences } from '@/src/state/preferences';

export const FamilyContext = createContext<Family | null>(null);
export const StudentContext = createContext<LinkedStudent | null>(null);

function provided<Value>(value: Value | null | undefined): Value {
  if (!value) throw new Error('This needs a signed-in account with a linked student.');
  return value;
}

export function useFamily(): Family {
  return provided(use(FamilyContext));
}

/** The student whom this screen shows. Its name and its data both come from here, so they agree. */
export function useStudent(): LinkedStudent {
  return provided(use(StudentContext));
}

/** The user's choice, for what lies outside the screens. */
export function useActiveStudent(): LinkedStudent {
  const chosenId = usePreferences((preferences) => preferences.activeStudentId);
  return provided(activeAmong(useFamily().students, chosenId));
}
