import { classKey } from '../classes';
import { dropDeletedMembers } from '../groups';
import { ALWAYS } from '../spans';
import type { Sql } from '../tables';

const TABLES_WITH_CLASS = ['memberships', 'slots', 'entries'] as const;
const OF_STUDENT = `foreign key ("schoolId", "studentId") references students ("schoolId", id) on delete cascade`;

function addColumns(table: string, ...columns: string[]): string[] {
  return columns.map((column) => `alter table ${table} add column ${column}`);
}

async function fillClassKeys(sql: Sql): Promise<void> {
  for (const table of TABLES_WITH_CLASS) {
    const classes = await sql
      .selectFrom(table)
      .select(['className', 'section'])
      .distinct()
      .execute();
    for (const schoolClass of classes) {
      await sql
        .updateTable(table)
        .set({ classKey: classKey(schoolClass) })
        .where((eb) => eb.and(schoolClass))
        .execute();
    }
  }
}

/** Version 1 left a deleted student's id in groups. */
async function cleanGroups(sql: Sql): Promise<void> {
  for (const { id } of await sql.selectFrom('schools').select('id').execute()) {
    await dropDeletedMembers({ sql, schoolId: id });
  }
}

async function dateSchoolDetails(sql: Sql): Promise<void> {
  for (const school of await sql.selectFrom('schools').select(['id', 'details']).execute()) {
    if (!school.details) continue;
    const old = JSON.parse(school.details) as Record<string, unknown>;
    const { academicYearStart, academicYearEnd, workingDays, ...settings } = old;
    const details = JSON.stringify({
      ...settings,
      textFormat: 'plain',
      years: [{ academicYearStart, academicYearEnd }],
      weekForms: [{ workingDays, weekNames: [], weeksSkipHolidays: false, weeks: [], ...ALWAYS }],
    });
    await sql.updateTable('schools').set({ details }).where('id', '=', school.id).execute();
  }
}

export const recordsV2 = [
  dateSchoolDetails,
  cleanGroups,

  ...TABLES_WITH_CLASS.flatMap((table) => addColumns(table, `"classKey" text not null default ''`)),
  fillClassKeys,
  `drop index "slotsByClass"`,
  `drop index "entriesByClass"`,
  `create index "membershipsByClass" on memberships ("classKey", "schoolId")`,
  `create index "slotsByClass" on slots ("classKey", "schoolId")`,
  `create index "entriesByClass" on entries ("classKey", "schoolId", date)`,
  `create index "entriesOfGroups" on entries ("schoolId") where "studentIds" is not null`,
  `create index "entriesByLooseId" on entries (ltrim(lower(id), '0'), "schoolId")`,
  `create index "remarksByLooseId" on remarks (ltrim(lower(id), '0'), "schoolId")`,

  ...addColumns('schools', `fingerprint text`),
  ...addColumns('students', `withdrawn integer not null default 0`, `"movedOn" text`),
  ...addColumns(
    'accounts',
    `withdrawn integer not null default 0`,
    `"sentPasswords" text not null default '[]'`,
  ),
  // Only a school could set a password in version 1.
  `update accounts set "sentPasswords" = '["' || "passwordHash" || '"]'
    where "passwordHash" is not null`,

  ...addColumns(
    'slots',
    `kind text not null default 'lesson'`,
    `week text`,
    `"lastPeriod" integer not null default 0`,
    `"shortName" text`,
    `"group" text`,
    `room text`,
  ),
  `update slots set "lastPeriod" = period`,
  ...addColumns('entries', `test integer not null default 0`),
  ...addColumns('remarks', `"rewrittenAt" text`, `"noticeAt" text`),
  `create index "remarksAwaitingNotice" on remarks ("noticeAt") where "noticeAt" is not null`,

  // SQLite cannot change a primary key in place.
  `create table "holidaysV1" as select * from holidays`,
  `drop table holidays`,
  `create table holidays (
    "schoolId" text not null, date text not null, "endDate" text not null, title text not null,
    "className" text not null, section text not null, "classKey" text not null,
    primary key ("schoolId", date, "classKey"))`,
  `insert into holidays select "schoolId", date, date, title, '', '', '' from "holidaysV1"`,
  `drop table "holidaysV1"`,

  `create table weeks (
    "schoolId" text not null, date text not null, week text not null,
    primary key ("schoolId", date))`,

  `create table "specialDays" (
    "schoolId" text not null, date text not null, follows integer not null, week text, title text,
    primary key ("schoolId", date))`,

  `create table changes (
    "schoolId" text not null, "slotId" text not null, date text not null,
    cancelled integer not null, subject text, "teacherId" text, room text, "startTime" text,
    "endTime" text, note text,
    primary key ("slotId", "schoolId", date))`,

  `create table "deletedLinks" (
    "schoolId" text not null, "accountId" text not null, "studentId" text not null,
    "deletedOn" text not null,
    primary key ("studentId", "schoolId", "accountId"), ${OF_STUDENT})`,
];
