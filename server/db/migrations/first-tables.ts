const OF_ACCOUNT = `foreign key ("schoolId", "accountId") references accounts ("schoolId", id) on delete cascade`;
const OF_STUDENT = `foreign key ("schoolId", "studentId") references students ("schoolId", id) on delete cascade`;

// No index of a large table starts with "schoolId". During a school's first load PostgreSQL has no
// statistics, expects few rows for it, and would walk them all for each lookup.
export const firstTables = [
  `create table schools (
    id text not null primary key, "keyHash" text not null unique, sequence integer not null,
    revision integer not null, active integer not null, details text)`,

  `create table "googleDomains" (
    domain text not null primary key, "schoolId" text not null references schools (id))`,

  `create table accounts (
    "schoolId" text not null references schools (id), id text not null, "authUid" text,
    role text not null, email text not null unique, "displayName" text not null,
    "passwordHash" text, "googleSubject" text, disabled integer not null,
    primary key ("schoolId", id), unique ("googleSubject", "schoolId"))`,

  `create table students (
    "schoolId" text not null references schools (id), id text not null, name text not null,
    "rollNo" text not null, position integer not null,
    primary key ("schoolId", id))`,

  `create table memberships (
    "schoolId" text not null, id text not null, "validFrom" text not null, "validTo" text not null,
    "className" text not null, section text not null,
    primary key ("schoolId", id, "validFrom"),
    foreign key ("schoolId", id) references students ("schoolId", id) on delete cascade)`,

  `create table links (
    "schoolId" text not null, "accountId" text not null, "studentId" text not null,
    relation text not null,
    primary key ("schoolId", "accountId", "studentId"), ${OF_ACCOUNT}, ${OF_STUDENT})`,
  `create index "linksByStudent" on links ("studentId", "schoolId")`,

  `create table teachers (
    "schoolId" text not null, id text not null, name text not null, subjects text not null,
    removed integer not null,
    primary key ("schoolId", id))`,

  `create table slots (
    "schoolId" text not null, id text not null, "validFrom" text not null, "validTo" text not null,
    "className" text not null, section text not null, weekday integer not null,
    period integer not null, "startTime" text not null, "endTime" text not null,
    subject text not null, "teacherId" text, "studentIds" text,
    primary key ("schoolId", id, "validFrom"))`,
  `create index "slotsByClass" on slots ("className", section, "schoolId")`,

  `create table entries (
    "schoolId" text not null, id text not null, "className" text not null, section text not null,
    "slotId" text, "slotSubject" text, "studentIds" text, date text not null, subject text,
    topic text not null, homework text, "homeworkDue" text, "teacherId" text,
    "updatedAt" text not null, arrival text not null,
    primary key (id, "schoolId"))`,
  `create index "entriesByClass" on entries ("className", section, "schoolId", date)`,
  `create index "entriesBySlot" on entries ("slotId", "schoolId")`,

  `create table holidays (
    "schoolId" text not null, date text not null, title text not null,
    primary key ("schoolId", date))`,

  // No foreign key: checking one for each of a year's rows would dominate a load.
  `create table attendance (
    "schoolId" text not null, "studentId" text not null, date text not null, status text not null,
    primary key ("studentId", "schoolId", date))`,

  `create table remarks (
    "schoolId" text not null, id text not null, "studentId" text not null, category text not null,
    text text not null, "teacherId" text, "createdAt" text not null, "readAt" text,
    primary key (id, "schoolId"), ${OF_STUDENT})`,
  `create index "remarksByStudent" on remarks ("studentId", "schoolId")`,

  `create table "remarkReads" (
    "schoolId" text not null, "remarkId" text not null, "accountId" text not null,
    "readAt" text not null,
    primary key ("schoolId", "remarkId", "accountId"), ${OF_ACCOUNT},
    foreign key ("schoolId", "remarkId") references remarks ("schoolId", id) on delete cascade)`,
  `create index "remarkReadsByAccount" on "remarkReads" ("accountId", "schoolId")`,

  `create table requests (
    "schoolId" text not null, id text not null, "studentId" text not null,
    "accountId" text not null, "recipientType" text not null, "teacherId" text,
    subject text not null, status text not null, "createdAt" text not null,
    "updatedAt" text not null, sequence integer not null,
    primary key ("schoolId", id))`,
  `create index "requestsByAccount" on requests ("accountId", "schoolId", "studentId")`,
  `create index "requestsByChange" on requests ("schoolId", sequence, id)`,

  `create table messages (
    "schoolId" text not null, "requestId" text not null, sequence integer not null,
    id text not null, "senderType" text not null, body text not null, "createdAt" text not null,
    primary key ("schoolId", "requestId", sequence),
    foreign key ("schoolId", "requestId") references requests ("schoolId", id))`,

  `create table sends (
    "schoolId" text not null, sender text not null, key text not null, "requestId" text not null,
    "createdAt" text not null,
    primary key ("schoolId", sender, key))`,

  `create table events (
    "schoolId" text not null, sequence integer not null, position integer not null,
    "accountId" text not null, event text not null, "createdAt" text not null,
    primary key ("schoolId", sequence, position), ${OF_ACCOUNT})`,
  `create index "eventsByAccount" on events ("accountId", "schoolId", sequence)`,
  `create index "eventsByAge" on events ("createdAt")`,

  `create table sessions (
    "tokenHash" text not null primary key, "schoolId" text not null, "accountId" text not null,
    "lastUsedAt" text not null, ${OF_ACCOUNT})`,
  `create index "sessionsByAccount" on sessions ("accountId", "schoolId")`,

  `create table devices (
    "tokenHash" text not null primary key references sessions ("tokenHash") on delete cascade,
    "schoolId" text not null, token text not null, platform text not null,
    unique (token, "schoolId"))`,

  `create table "signInAttempts" (
    key text not null primary key, count integer not null, "expiresAt" text not null)`,

  `create table "googleFlows" (
    state text not null primary key, nonce text not null unique, challenge text not null,
    "returnTo" text not null, "expiresAt" text not null)`,
];
