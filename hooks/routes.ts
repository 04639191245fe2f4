import type { NavigatorScreenParams } from '@react-navigation/native';

import type { SchoolDate } from '@/core/api/common';

/** Any link may name the student to show. */
export type LinkParams = { student?: string };
type Params<Own = unknown> = (LinkParams & Own) | undefined;

export type DiaryStackParams = {
  /** With no date the page follows today. */
  Diary: Params<{ date?: SchoolDate; entry?: string }>;
  Homework: Params<{ who?: 'everyone' }>;
  Search: Params;
  Test: LinkParams & { id: string };
  Subjects: Params;
};

export type MoreStackParams = {
  More: Params;
  Remarks: Params;
  Remark: LinkParams & { id: string };
  Requests: Params;
  NewRequest: Params;
  Request: LinkParams & { id: string };
  Subjects: Params;
  Settings: Params;
};

export type TabParams = {
  Dashboard: Params<{ unknownLink?: boolean }>;
  DiaryTab: NavigatorScreenParams<DiaryStackParams> | undefined;
  Timetable: Params<{ date?: SchoolDate }>;
  Attendance: Params;
  MoreTab: NavigatorScreenParams<MoreStackParams> | undefined;
};
