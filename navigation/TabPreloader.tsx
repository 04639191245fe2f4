import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useHasWholeYear } from '@/hooks/use-diary';
import { useFamily } from '@/hooks/use-family';
import { whenUndisturbed } from '@/src/state/touches';

const TABS = ['DiaryTab', 'Timetable', 'Attendance'];
const APART_MS = 300;

/**
 * Has the navigator build the large tabs in the pauses after launch, so that a first opening renders
 * no more than a return. It waits for the download, so that a hidden screen never starts a read.
 */
export function TabPreloader(): null {
  const navigation = use(NavigationContainerRefContext);
  const hasWholeYear = useHasWholeYear(useFamily().students);
  useEffect(() => {
    if (!hasWholeYear || !navigation) return;
    const preload = (name: string): void => {
      const { routes = [], index } = navigation.getRootState() ?? {};
      const tab = routes.find((route, position) => route.name === name && position !== index);
      // Preloading would reset a tab that the user has been in.
      if (tab && !tab.params && !tab.state) navigation.dispatch(CommonActions.preload(name));
    };
    const stops = TABS.map((name, i) => whenUndisturbed(() => preload(name), (i + 1) * APART_MS));
    return () => stops.forEach((stop) => stop());
  }, [hasWholeYear, navigation]);
  return null;
}
