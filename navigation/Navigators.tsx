import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { AttendanceScreen } from '@/app/attendance';
import { DashboardScreen } from '@/app/dashboard';
import { DiaryScreen } from '@/app/diary';
import { HomeworkScreen } from '@/app/homework';
import { MoreScreen } from '@/app/more';
import { RemarkScreen } from '@/app/remark';
import { RemarksScreen } from '@/app/remarks';
import { RequestScreen } from '@/app/request';
import { RequestRemarkScreen } from '@/app/request-remark';
import { RequestsScreen } from '@/app/requests';
import { SearchScreen } from '@/app/search';
import { SettingsScreen } from '@/app/settings';
import { SubjectsScreen } from '@/app/subjects';
import { TestTopicsScreen } from '@/app/test-topics';
import { TimetableScreen } from '@/app/timetable';
import { TabBar } from '@/components/layout/TabBar';
import type { DiaryStackParams, MoreStackParams, TabParams } from '@/hooks/routes';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { ScreenScope } from './ScreenScope';

const Tabs = createBottomTabNavigator<TabParams>();
const DiaryStack = createNativeStackNavigator<DiaryStackParams>();
const MoreStack = createNativeStackNavigator<MoreStackParams>();

type Scene = { children: ReactElement };

const scoped = ({ children }: Scene): ReactElement => <ScreenScope>{children}</ScreenScope>;
const tabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

// Without a `header` of its own, a navigator loads and builds its default one even when hidden.
const NO_HEADER = { headerShown: false, header: () => null } as const;
const STILL = { ...NO_HEADER, animation: 'none' } as const;

function DiaryTab(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <DiaryStack.Navigator screenLayout={scoped} screenOptions={isMotionReduced ? STILL : NO_HEADER}>
      <DiaryStack.Screen name="Diary" component={DiaryScreen} />
      <DiaryStack.Screen name="Homework" component={HomeworkScreen} />
      <DiaryStack.Screen name="Search" component={SearchScreen} />
      <DiaryStack.Screen name="Test" component={TestTopicsScreen} />
      {/* Here too, so that Back returns to the page that offered it. */}
      <DiaryStack.Screen name="Subjects" component={SubjectsScreen} />
    </DiaryStack.Navigator>
  );
}

function MoreTab(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <MoreStack.Navigator screenLayout={scoped} screenOptions={isMotionReduced ? STILL : NO_HEADER}>
      <MoreStack.Screen name="More" component={MoreScreen} />
      {/* These two are tabs of one page, so neither slides in over the other. */}
      <MoreStack.Screen name="Remarks" component={RemarksScreen} options={STILL} />
      <MoreStack.Screen name="Requests" component={RequestsScreen} options={STILL} />
      <MoreStack.Screen name="Remark" component={RemarkScreen} />
      <MoreStack.Screen name="NewRequest" component={RequestRemarkScreen} />
      <MoreStack.Screen name="Request" component={RequestScreen} />
      <MoreStack.Screen name="Subjects" component={SubjectsScreen} />
      <MoreStack.Screen name="Settings" component={SettingsScreen} />
    </MoreStack.Navigator>
  );
}

export function Navigators(): ReactNode {
  return (
    <Tabs.Navigator backBehavior="history" tabBar={tabBar} screenOptions={NO_HEADER}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} layout={scoped} />
      <Tabs.Screen name="DiaryTab" component={DiaryTab} />
      <Tabs.Screen name="Timetable" component={TimetableScreen} layout={scoped} />
      <Tabs.Screen name="Attendance" component={AttendanceScreen} layout={scoped} />
      <Tabs.Screen name="MoreTab" component={MoreTab} />
    </Tabs.Navigator>
  );
}
