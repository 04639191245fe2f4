import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useEffect, type ReactNode } from 'react';

import { AttendanceTile } from '@/components/dashboard/AttendanceTile';
import { DayCard } from '@/components/dashboard/DayCard';
import { HomeworkTile } from '@/components/dashboard/HomeworkTile';
import { LatestRemarkCard } from '@/components/dashboard/LatestRemarkCard';
import { SiblingLines } from '@/components/dashboard/SiblingLines';
import { Tiles } from '@/components/dashboard/Tile';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { StudentCard } from '@/components/students/StudentCard';
import { greeting } from '@/core/schedule/clock';
import type { TabParams } from '@/hooks/routes';
import { useFamily } from '@/hooks/use-family';
import { useNow } from '@/hooks/use-school-time';
import { showToast } from '@/src/state/toasts';

type Props = BottomTabScreenProps<TabParams, 'Dashboard'>;

export function DashboardScreen({ navigation, route }: Props): ReactNode {
  const { school } = useFamily();
  const now = useNow();
  // The last card is at or below the fold, so the day's lessons do not wait for it.
  const hasPainted = useDeferredValue(true, false);

  const cameByUnknownLink = route.params?.unknownLink;
  useEffect(() => {
    if (!cameByUnknownLink) return;
    showToast("That link doesn't lead to a page.");
    navigation.setParams({ unknownLink: undefined });
  }, [cameByUnknownLink, navigation]);

  return (
    <Screen eyebrow={school.name} title={greeting(now.time)} hasChip={false}>
      <Body>
        <StudentCard />
        <DayCard />
        <SiblingLines />
        <Tiles>
          <HomeworkTile />
          <AttendanceTile />
        </Tiles>
        {hasPainted && <LatestRemarkCard />}
      </Body>
    </Screen>
  );
}
