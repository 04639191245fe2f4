import type { Kysely } from 'kysely';

import type { AttendanceStatus } from '@/core/api/attendance';
import type { BellTime, SchoolDate } from '@/core/api/common';
import type { Account } from '@/core/api/profile';
import type { RemarkCategory } from '@/core/api/remarks';

import type { AccountTables } from './account-tables';
import type { Flag, Identified, InSchool, Instant, Json } from './columns';
import type { EventTables } from './event-tables';

export type SchoolClass = { className: string; section: string };
/** Inclusive. An open end is `EARLIEST` or `LATEST`. */
export type Span = { validFrom: SchoolDate; validTo: SchoolDate };

export type Tables = AccountTables &
  EventTables & {
    schemaVersion: { version: number };
    schools: {
      id: string;
      keyHash: string;
      /** Counts the school's transactions, in the order of their commits. */
      sequence: number;
      /** The `sequence` of the last load that changed something; 0 before the first. */
      revision: number;
      active: Flag;
      details: Json | null;
    };
    googleDomains: InSchool & { domain: string };
    accounts: Identified & {
      authUid: string | null;
      role: Account['role'];
      email: string;
      displayName: string;
      passwordHash: string | null;
      googleSubject: string | null;
      disabled: Flag;
    };
    students: Identified & { name: string; rollNo: string; position: number };
    /** The class that a student was in, over time. */
    memberships: Identified & Span & SchoolClass;
    links: InSchool & { accountId: string; studentId: string; relation: 'self' | 'parent' };
    teachers: Identified & { name: string; subjects: Json; removed: Flag };
    /** One row for each form that a slot has had. */
    slots: Identified &
      Span &
      SchoolClass & {
        weekday: number;
        period: number;
        startTime: BellTime;
        endTime: BellTime;
        subject: string;
        teacherId: string | null;
        studentIds: Json | null;
      };
    /** Class, `slotSubject` and `studentIds` are copied from the slot, and outlive it. */
    entries: Identified &
      SchoolClass & {
        slotId: string | null;
        slotSubject: string | null;
        studentIds: Json | null;
        date: SchoolDate;
        subject: string | null;
        topic: string;
        homework: string | null;
        homeworkDue: SchoolDate | null;
        teacherId: string | null;
        updatedAt: Instant;
        /** Set on first arrival. A day's entries sort by it. */
        arrival: string;
      };
    holidays: InSchool & { date: SchoolDate; title: string };
    attendance: InSchool & { studentId: string; date: SchoolDate; status: AttendanceStatus };
    remarks: Identified & {
      studentId: string;
      category: RemarkCategory;
      text: string;
      teacherId: string | null;
      createdAt: Instant;
      readAt: Instant | null;
    };
    remarkReads: InSchool & { remarkId: string; accountId: string; readAt: Instant };
  };

export type Sql = Kysely<Tables>;

/** What a query about one school needs. */
export type SchoolScope = { sql: Sql; schoolId: string };
