import type { ReactNode } from 'react';

import { StandingTag, standingTone } from '@/components/attendance/StandingTag';
import { Tag } from '@/components/ui/Tag';
import { percentLabel, standing } from '@/core/rules/attendance';
import { useAttendance } from '@/hooks/use-attendance';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useOpen } from '@/hooks/use-open';

import { Tile } from './Tile';

export function AttendanceTile(): ReactNode {
  const open = useOpen();
  const { school } = useFamily();
  const { data } = useAttendance(useStudent());
  const result = data && standing(data.soFar, school.attendanceThreshold);
  return (
    <Tile
      label="Attendance"
      figure={result && percentLabel(result.percent)}
      color={result && standingTone(result)}
      onPress={() => open.tab('Attendance')}
    >
      {data ? <StandingTag standing={result} /> : <Tag label="Not downloaded yet" />}
    </Tile>
  );
}
