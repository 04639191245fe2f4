import { fittedSubject } from '@/core/rules/requests';
import { draftKey, suggestDraft } from '@/src/state/drafts';
import { showToast } from '@/src/state/toasts';

import { useStudent } from './use-family';
import { useOpen } from './use-open';
import { useTeachers } from './use-teachers';

type Topic = { teacherId: string | null; teacherName: string | null; subject: string };

/** Opens the request form with a teacher and a subject filled in, unless a draft is waiting there. */
export function useAskAbout(): (topic: Topic) => void {
  const student = useStudent();
  const open = useOpen();
  const teachers = useTeachers(student).data;

  return ({ teacherId, teacherName, subject }) => {
    const isOffered = teachers?.some(({ id }) => id === teacherId) ?? teacherId !== null;
    const isFilledIn = suggestDraft(draftKey(student), {
      recipientType: isOffered ? 'teacher' : 'admin',
      teacherId: isOffered ? teacherId : null,
      subject: fittedSubject(subject),
    });
    if (!isFilledIn) showToast('You have a draft here. Send it or clear it first.');
    else if (teacherName && !isOffered)
      showToast(`You can't write to ${teacherName} here, so this goes to the administration.`);
    open.more('NewRequest');
  };
}
