import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormBody } from '@/components/layout/FormBody';
import { Card } from '@/components/ui/Card';
import { ChipGroup, type Option } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Pending } from '@/components/ui/Pending';
import { Problem } from '@/components/ui/Problem';
import type { RecipientType } from '@/core/api/requests';
import { characterCount, MESSAGE_MAX, requestProblems, SUBJECT_MAX } from '@/core/rules/requests';
import { useStudent } from '@/hooks/use-family';
import { useDraft } from '@/hooks/use-requests';
import { useResource } from '@/hooks/use-resource';
import { useTeachers } from '@/hooks/use-teachers';
import { space } from '@/src/theme/spacing';

import { ArrivedNote } from './ArrivedNote';
import { SendButton } from './SendButton';
import { TeacherPicker } from './TeacherPicker';

const RECIPIENTS: Option<RecipientType>[] = [
  { value: 'teacher', label: 'Teacher' },
  { value: 'admin', label: 'Administration' },
];

type Props = { onSent: () => void };

export function RequestForm({ onSent }: Props): ReactNode {
  const student = useStudent();
  const { data: teachers, error, retry } = useTeachers(student);
  const { draft, edit, send, isSending } = useDraft(student);
  const requests = useResource(student, 'requests').data?.requests;
  const arrived = requests?.find(({ id }) => id === draft.arrivedIn);
  const [hasTried, setHasTried] = useState(false);

  // A draft can outlast its teacher's time with the class.
  const teacher = teachers?.find(({ id }) => id === draft.teacherId);
  const problems = requestProblems({ ...draft, teacherId: teacher?.id });
  const shown = hasTried ? problems : {};

  const submit = (): void => {
    const isValid = Object.keys(problems).length === 0;
    setHasTried(!isValid);
    if (isValid) send((isAllSent) => isAllSent && onSent());
  };

  return (
    <FormBody
      lead={arrived && <ArrivedNote draft={draft} arrived={arrived} />}
      footer={
        <SendButton
          label={arrived ? 'Send as a new request' : 'Submit'}
          kind={arrived && 'secondary'}
          busy={isSending}
          onPress={submit}
        />
      }
    >
      <Card style={styles.card}>
        <Label>Write to</Label>
        <ChipGroup
          label="Recipient"
          wrap
          options={RECIPIENTS}
          value={draft.recipientType}
          onChange={(recipientType) => edit({ recipientType })}
        />
        {draft.recipientType === 'teacher' &&
          (teachers ? (
            <TeacherPicker
              teachers={teachers}
              chosen={teacher}
              onChoose={(teacherId) => edit({ teacherId })}
            />
          ) : (
            <Pending what="the teachers" error={error} retry={retry} />
          ))}
        <Problem message={shown.teacherId} />
        <Field
          label="Subject"
          hint={`${characterCount(draft.subject)} / ${SUBJECT_MAX}`}
          value={draft.subject}
          onChangeText={(subject) => edit({ subject })}
          problem={shown.subject}
        />
        <Field
          label="Message"
          multiline
          hint={`${characterCount(draft.message)} / ${MESSAGE_MAX}`}
          value={draft.message}
          onChangeText={(message) => edit({ message })}
          problem={shown.message}
        />
      </Card>
    </FormBody>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
