import { useState, type ReactNode } from 'react';

import { FormBody } from '@/components/layout/FormBody';
import { Field } from '@/components/ui/Field';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import type { OwnRequest } from '@/core/api/requests';
import { canDeleteRequest, followUpProblem } from '@/core/rules/requests';
import { useStudent } from '@/hooks/use-family';
import { useDraft } from '@/hooks/use-requests';

import { DeleteRequestButton } from './DeleteRequestButton';
import { MessageBubble } from './MessageBubble';
import { RequestCard } from './RequestCard';
import { SendButton } from './SendButton';

type Props = { request: OwnRequest; onDeleted: () => void };

export function RequestThread({ request, onDeleted }: Props): ReactNode {
  const { draft, edit, send, isSending } = useDraft(useStudent(), request);
  const [showsProblem, setShowsProblem] = useState(false);
  const problem = followUpProblem(draft.message);
  const isClosed = request.status === 'closed';

  const submit = (): void => {
    setShowsProblem(problem !== undefined);
    if (!problem) send();
  };

  return (
    <FormBody
      followsEnd
      footer={
        isClosed ? (
          <Note tone="info" icon="lock-closed-outline">
            The school has closed this request.
          </Note>
        ) : (
          <SendButton label="Send" busy={isSending} onPress={submit} />
        )
      }
    >
      <RequestCard request={request} />
      {request.messages.map((message) => (
        <MessageBubble key={message.id} message={message} />
      ))}
      {canDeleteRequest(request) && (
        <Row centered>
          <DeleteRequestButton request={request} onDeleted={onDeleted} />
        </Row>
      )}
      {draft.arrivedIn && (
        <Note tone="info">Your first version arrived. Your edit below is not sent yet.</Note>
      )}
      {/* Words written before the school closed the request can still be copied out. */}
      {(!isClosed || draft.message !== '') && (
        <Field
          label="Follow-up"
          multiline
          readOnly={isClosed}
          value={draft.message}
          onChangeText={(message) => edit({ message })}
          problem={showsProblem ? problem : undefined}
        />
      )}
    </FormBody>
  );
}
