import type { NewRequest, RemarkRequest } from '@/core/api/requests';
import { joined } from '@/core/text/text';

export const SUBJECT_MAX = 80;
const MESSAGE_MIN = 10;
export const MESSAGE_MAX = 1000;

export type RequestProblems = Partial<Record<'teacherId' | 'subject' | 'message', string>>;

/** Code points, so that an emoji counts once. */
export function characterCount(text: string): number {
  return Array.from(text.trim()).length;
}

/** One line that fits the subject field. */
export function fittedSubject(text: string): string {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  const fits = characters.length <= SUBJECT_MAX;
  return (fits ? characters : [...characters.slice(0, SUBJECT_MAX - 1), '…']).join('');
}

/** A follow-up may be as short as "Thanks". */
export function followUpProblem(body: string): string | undefined {
  const count = characterCount(body);
  if (count === 0) return 'Write a message.';
  return count > MESSAGE_MAX ? 'Keep the message to 1,000 characters.' : undefined;
}

/** What is wrong with each field. Empty when the request may be sent. */
export function requestProblems(request: NewRequest): RequestProblems {
  const problems: RequestProblems = {};
  if (request.recipientType === 'teacher' && !request.teacherId) {
    problems.teacherId = 'Choose a teacher.';
  }

  const subjectCount = characterCount(request.subject);
  if (subjectCount === 0) problems.subject = 'Write a subject.';
  if (subjectCount > SUBJECT_MAX) {
    problems.subject = `Keep the subject to ${SUBJECT_MAX} characters.`;
  }

  const messageProblem =
    characterCount(request.message) < MESSAGE_MIN
      ? `Write at least ${MESSAGE_MIN} characters.`
      : followUpProblem(request.message);
  if (messageProblem) problems.message = messageProblem;
  return problems;
}

/** What is still to send of a text once `sent` has arrived: what was added, or all of it if edited. */
export function unsentPart(text: string, sent: string): string {
  if (!text.trimStart().startsWith(sent)) return text;
  const added = text.trimStart().slice(sent.length);
  const mendsLastWord = /^\S/.test(added) && !/[.!?]$/.test(sent);
  return mendsLastWord ? text : added.trimStart();
}

type Addressed = Pick<NewRequest, 'recipientType' | 'teacherId'>;

export function isSameRecipient(a: Addressed, b: Addressed): boolean {
  return (
    a.recipientType === b.recipientType &&
    (a.recipientType === 'admin' || a.teacherId === b.teacherId)
  );
}

/** A draft's unsent edit of a request that has arrived, worded as a follow-up to it. */
export function editAsFollowUp({ subject, message }: NewRequest, arrived: RemarkRequest): string {
  return joined([subject.trim() !== arrived.subject && subject.trim(), message.trim()], '\n');
}

type Thread = Pick<RemarkRequest, 'status'> & { messages: { senderType: 'user' | 'staff' }[] };

/** A follow-up reopens an answered request, so the status alone does not decide this. */
export function canDeleteRequest({ status, messages }: Thread): boolean {
  return status === 'open' && messages.every((message) => message.senderType === 'user');
}

export function recipientName({ recipientType, teacherName }: RemarkRequest): string {
  return recipientType === 'admin' ? 'Administration' : (teacherName ?? 'Teacher');
}
