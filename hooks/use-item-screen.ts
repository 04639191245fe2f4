import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useEffectEvent, useState } from 'react';

import { useStudent } from './use-family';

type ItemScreen = { belongsHere: boolean; leave: () => void };

/** For a screen that shows one child's remark or request: it gives way to its list on a switch. */
export function useItemScreen(itemId: string, list: 'Remarks' | 'Requests'): ItemScreen {
  const navigation = useNavigation();
  const { key } = useRoute();
  const student = useStudent();
  const [opened, setOpened] = useState({ itemId, studentId: student.id });
  // A notification may bring another child's item to this same screen.
  if (opened.itemId !== itemId) setOpened({ itemId, studentId: student.id });
  const belongsHere = opened.itemId !== itemId || opened.studentId === student.id;

  // Not a pop, which would also take away a screen that a notification opened above this one.
  const leave = (): void =>
    navigation.dispatch((state) => {
      const hasList = state.routes.some(({ name }) => name === list);
      const routes = state.routes.flatMap((route) => {
        if (route.key !== key) return [route];
        return hasList ? [] : [{ key: `${list}-${key}`, name: list }];
      });
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  const leaveNow = useEffectEvent(leave);
  useLayoutEffect(() => {
    if (!belongsHere) leaveNow();
  }, [belongsHere]);

  return { belongsHere, leave };
}
