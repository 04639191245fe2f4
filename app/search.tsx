import { useState, type ReactNode } from 'react';

import { EntryCard } from '@/components/diary/EntryCard';
import { PartialYearNote } from '@/components/diary/PartialYearNote';
import { ListBody } from '@/components/layout/Body';
import { KeyboardSpace } from '@/components/layout/KeyboardSpace';
import { Screen } from '@/components/layout/Screen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { searchDiary, writtenSubjects } from '@/core/rules/search';
import { counted } from '@/core/text/text';
import { useDayDownload, useDiary, useHasWholeYear } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';
import { setSearchText, useSearchText } from '@/src/state/search';

export function SearchScreen(): ReactNode {
  const student = useStudent();
  const diary = useDiary(student);
  const download = useDayDownload(student, useToday());
  const hasWholeYear = useHasWholeYear([student]);
  const query = useSearchText();
  const [chosenSubject, setChosenSubject] = useState<string>();

  const subjects = diary ? writtenSubjects(diary) : [];
  // A sibling may not take the subject that was chosen.
  const subject = subjects.find((name) => name === chosenSubject);
  const results = diary ? searchDiary(diary, query, subject) : [];
  const isAsking = query.trim() !== '' || subject !== undefined;

  const empty = isAsking ? (
    <EmptyState icon="search" title="Nothing found" message="Try fewer words, or all subjects." />
  ) : (
    <EmptyState
      icon="search"
      title="Search the whole year"
      message="Type words from a topic, homework, subject or teacher, or pick a subject."
    />
  );
  return (
    <KeyboardSpace>
      <Screen
        title="Search"
        hasBack
        controls={
          <>
            <Field
              label="Search the diary"
              hideLabel
              placeholder="Topic, subject or teacher"
              role="searchbox"
              inputMode="search"
              autoFocus
              selectTextOnFocus
              autoCorrect={false}
              value={query}
              onChangeText={setSearchText}
            />
            <ChipGroup
              label="Subject"
              options={[
                { value: undefined, label: 'All subjects' },
                ...subjects.map((name) => ({ value: name, label: name })),
              ]}
              value={subject}
              onChange={setChosenSubject}
            />
            {!hasWholeYear && <PartialYearNote />}
          </>
        }
      >
        <ListBody
          key={`${student.id} ${subject} ${query}`}
          data={results}
          keyOf={({ id }) => id}
          renderRow={(item) =>
            diary ? <EntryCard schedule={diary.schedule} entry={item} query={query} /> : null
          }
          header={
            results.length > 0 ? (
              <Text role="status" variant="small" color="muted">
                {counted(results.length, 'result')}
              </Text>
            ) : null
          }
          empty={download.data ? empty : <Pending what="the diary" {...download} />}
          firstRows={6}
        />
      </Screen>
    </KeyboardSpace>
  );
}
