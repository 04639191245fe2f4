import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttendanceRow } from '@/components/attendance/AttendanceRow';
import { AttendanceSummary } from '@/components/attendance/AttendanceSummary';
import { ListBody } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { ChipGroup, type Option } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import type { AttendanceStatus } from '@/core/api/attendance';
import { useAttendance } from '@/hooks/use-attendance';
import { useStudent } from '@/hooks/use-family';
import { space } from '@/src/theme/spacing';

const FILTERS: Option<AttendanceStatus | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'present', label: 'Present' },
  { value: 'absent', label: 'Absent' },
  { value: 'late', label: 'Late' },
  { value: 'excused', label: 'Excused' },
];

export function AttendanceScreen(): ReactNode {
  const { data, error, retry } = useAttendance(useStudent());
  const [status, setStatus] = useState<AttendanceStatus>();
  const records = data?.all ?? [];

  return (
    <Screen title="Attendance">
      {data ? (
        <ListBody
          data={records.filter((record) => !status || record.status === status).reverse()}
          keyOf={({ date }) => date}
          renderRow={(item) => <AttendanceRow record={item} />}
          header={
            <View style={styles.header}>
              <AttendanceSummary records={data.soFar} />
              {records.length > 0 && (
                <ChipGroup label="Status" options={FILTERS} value={status} onChange={setStatus} />
              )}
            </View>
          }
          empty={
            records.length > 0 ? (
              <EmptyState
                icon="calendar-outline"
                title={`No ${status} days`}
                message="Choose All to see every day."
              />
            ) : null
          }
          firstRows={12}
        />
      ) : (
        <Pending what="the attendance" error={error} retry={retry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
