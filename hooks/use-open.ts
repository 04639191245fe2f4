import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { use } from 'react';

import type { DiaryStackParams, MoreStackParams, TabParams } from './routes';

export type Open = {
  tab: <Name extends 'Timetable' | 'Attendance'>(name: Name, params?: TabParams[Name]) => void;
  diary: <Name extends keyof DiaryStackParams>(name: Name, params?: DiaryStackParams[Name]) => void;
  /** Over the list that leads to it, so that Back returns to the same place there. */
  page: (params: DiaryStackParams['Diary']) => void;
  more: <Name extends keyof MoreStackParams>(name: Name, params?: MoreStackParams[Name]) => void;
};

function opener(root: Pick<NavigationContainerRef<TabParams>, 'dispatch'>): Open {
  const navigate = (name: keyof TabParams, params?: object): void =>
    root.dispatch({ type: 'NAVIGATE', payload: { name, params } });
  // `initial` keeps the tab's first screen underneath, and `pop` reuses a screen already open.
  const inStack = (tab: keyof TabParams, first: string) => (screen: string, params?: object) =>
    navigate(tab, { screen, params, initial: screen === first, pop: true });
  return {
    tab: navigate,
    diary: inStack('DiaryTab', 'Diary'),
    page: (params) => navigate('DiaryTab', { screen: 'Diary', params }),
    more: inStack('MoreTab', 'More'),
  };
}

/** Opens any screen from anywhere, sheets and banners included. */
export function useOpen(): Open {
  const root = use(NavigationContainerRefContext);
  if (!root) throw new Error('This needs the navigation container.');
  return opener(root);
}
