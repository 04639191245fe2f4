import { useState, type ReactNode } from 'react';

import { ListBody } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { RemarkCard } from '@/components/remarks/RemarkCard';
import { RemarksTabs } from '@/components/remarks/RemarksTabs';
import { ChipGroup, type Option } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import type { RemarkCategory } from '@/core/api/remarks';
import { joined } from '@/core/text/text';
import { useStudent } from '@/hooks/use-family';
import { useRemarks } from '@/hooks/use-remarks';

const FILTERS: Option<RemarkCategory | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'behavioral', label: 'Behavioral' },
  { value: 'academic', label: 'Academic' },
  { value: 'discipline', label: 'Discipline' },
];

export function RemarksScreen(): ReactNode {
  const student = useStudent();
  const { data, error, retry } = useRemarks(student);
  const [category, setCategory] = useState<RemarkCategory>();

  return (
    <Screen
      title="Remarks"
      hasBack
      controls={
        <>
          <RemarksTabs open="Remarks" />
          <ChipGroup label="Category" options={FILTERS} value={category} onChange={setCategory} />
        </>
      }
    >
      {data ? (
        <ListBody
          key={`${student.id} ${category}`}
          data={data.filter((remark) => !category || remark.category === category)}
          keyOf={({ id }) => id}
          renderRow={(item) => <RemarkCard remark={item} />}
          empty={
            <EmptyState
              icon="chatbox-ellipses-outline"
              title={joined(['No', category, 'remarks yet'], ' ')}
              message={`What teachers write about ${student.shortName} shows here.`}
            />
          }
          firstRows={5}
        />
      ) : (
        <Pending what="the remarks" error={error} retry={retry} />
      )}
    </Screen>
  );
}
