import type { Kysely } from 'kysely';

import type { AttendanceStatus } from '@/core/api/attendance';
import type { BellTime, SchoolDate } from '@/core/api/common';
import type { Account } from '@/core/api/profile';
import type { RemarkCategory } from '@/core/api/remarks';
import type { LessonChange, SlotKind, SpecialDay } from '@/core/api/timetable';

import type { AccountTables } from './account-tables';
import type { Flag, Identified, InSchool, Instant, Json } from './columns';
import type { EventTables } from './event-tables';

export type SchoolClass = { className: string; section: string };
/** Rows are matched by `classKey`, never by a class's spelling. */
export type InClass = SchoolClass & { classKey: string };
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
      active: Flag;
      details: Json | null;
      /** The `sequence` of the last load that changed something; 0 before the first. */
      revision: number;
      /** Of the files of that load, if it came from files. */
      fingerprint: string | null;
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
      /** Left out of a complete export. It is shut out until an import names it again. */
      withdrawn: Flag;
      /** The hash of each password that the school has sent, newest first. */
      sentPasswords: Json;
    };
    students: Identified & {
      name: string;
      rollNo: string;
      position: number;
      withdrawn: Flag;
      /** The date that the last row to change their classes gave. */
      movedOn: SchoolDate | null;
    };
    /** The class that a student was in, over time. */
    memberships: Identified & Span & InClass;
    links: InSchool & { accountId: string; studentId: string; relation: 'self' | 'parent' };
    /** Links deleted by name, which an older export must not bring back. */
    deletedLinks: InSchool & { accountId: string; studentId: string; deletedOn: SchoolDate };
    teachers: Identified & { name: string; subjects: Json; removed: Flag };
    /** One row for each form that a slot has had. */
    slots: Identified &
      Span &
      InClass & {
        kind: SlotKind;
        week: string | null;
        weekday: number;
        period: number;
        lastPeriod: number;
        startTime: BellTime;
        endTime: BellTime;
        subject: string;
        shortName: string | null;
        group: string | null;
        room: string | null;
        teacherId: string | null;
        studentIds: Json | null;
      };
    changes: InSchool & Omit<LessonChange, 'cancelled'> & { cancelled: Flag };
    /** Class, `slotSubject` and `studentIds` are copied from the slot, and outlive it. */
    entries: Identified &
      InClass & {
        slotId: string | null;
        slotSubject: string | null;
        studentIds: Json | null;
        date: SchoolDate;
        subject: string | null;
        topic: string;
        homework: string | null;
        homeworkDue: SchoolDate | null;
        test: Flag;
        teacherId: string | null;
        updatedAt: Instant;
        /** Set on first arrival. A day's entries sort by it. */
        arrival: string;
        /** Random, and new whenever the entry reads differently. */
        stamp: number;
      };
    /** The class is empty for the whole school. */
    holidays: InSchool & InClass & { date: SchoolDate; endDate: SchoolDate; title: string };
    weeks: InSchool & { date: SchoolDate; week: string };
    specialDays: InSchool & SpecialDay;
    attendance: InSchool & { studentId: string; date: SchoolDate; status: AttendanceStatus };
    remarks: Identified & {
      studentId: string;
      category: RemarkCategory;
      text: string;
      teacherId: string | null;
      createdAt: Instant;
      readAt: Instant | null;
      /** When its child, category or text last changed. An earlier reading does not count. */
      rewrittenAt: Instant | null;
      /** Set while a remark that is dated ahead waits for its notice. */
      noticeAt: Instant | null;
    };
    remarkReads: InSchool & { remarkId: string; accountId: string; readAt: Instant };
  };

export type Sql = Kysely<Tables>;

/** What a query about one school needs. */
export type SchoolScope = { sql: Sql; schoolId: string };
