CREATE TABLE accounts (
    "schoolId" text NOT NULL,
    id text NOT NULL,
    "authUid" text,
    role text NOT NULL,
    email text NOT NULL,
    "displayName" text NOT NULL,
    "passwordHash" text,
    "googleSubject" text,
    disabled integer NOT NULL
);
CREATE TABLE attendance (
    "schoolId" text NOT NULL,
    "studentId" text NOT NULL,
    date text NOT NULL,
    status text NOT NULL
);
CREATE TABLE devices (
    "tokenHash" text NOT NULL,
    "schoolId" text NOT NULL,
    token text NOT NULL,
    platform text NOT NULL
);
CREATE TABLE entries (
    "schoolId" text NOT NULL,
    id text NOT NULL,
    "className" text NOT NULL,
    section text NOT NULL,
    "slotId" text,
    "slotSubject" text,
    "studentIds" text,
    date text NOT NULL,
    subject text,
    topic text NOT NULL,
    homework text,
    "homeworkDue" text,
    "teacherId" text,
    "updatedAt" text NOT NULL,
    arrival text NOT NULL
);
CREATE TABLE events (
    "schoolId" text NOT NULL,
    sequence integer NOT NULL,
    "position" integer NOT NULL,
    "accountId" text NOT NULL,
    event text NOT NULL,
    "createdAt" text NOT NULL
);
CREATE TABLE "googleDomains" (
    domain text NOT NULL,
    "schoolId" text NOT NULL
);
CREATE TABLE "googleFlows" (
    state text NOT NULL,
    nonce text NOT NULL,
    challenge text NOT NULL,
    "returnTo" text NOT NULL,
    "expiresAt" text NOT NULL
);
CREATE TABLE holidays (
    "schoolId" text NOT NULL,
    date text NOT NULL,
    title text NOT NULL
);
CREATE TABLE links (
    "schoolId" text NOT NULL,
    "accountId" text NOT NULL,
    "studentId" text NOT NULL,
    relation text NOT NULL
);
CREATE TABLE memberships (
    "schoolId" text NOT NULL,
    id text NOT NULL,
    "validFrom" text NOT NULL,
    "validTo" text NOT NULL,
    "className" text NOT NULL,
    section text NOT NULL
);
CREATE TABLE messages (
    "schoolId" text NOT NULL,
    "requestId" text NOT NULL,
    sequence integer NOT NULL,
    id text NOT NULL,
    "senderType" text NOT NULL,
    body text NOT NULL,
    "createdAt" text NOT NULL
);
CREATE TABLE "remarkReads" (
    "schoolId" text NOT NULL,
    "remarkId" text NOT NULL,
    "accountId" text NOT NULL,
    "readAt" text NOT NULL
);
CREATE TABLE remarks (
    "schoolId" text NOT NULL,
    id text NOT NULL,
    "studentId" text NOT NULL,
    category text NOT NULL,
    text text NOT NULL,
    "teacherId" text,
    "createdAt" text NOT NULL,
    "readAt" text
);
CREATE TABLE requests (
    "schoolId" text NOT NULL,
    id text NOT NULL,
    "studentId" text NOT NULL,
    "accountId" text NOT NULL,
    "recipientType" text NOT NULL,
    "teacherId" text,
    subject text NOT NULL,
    status text NOT NULL,
    "createdAt" text NOT NULL,
    "updatedAt" text NOT NULL,
    sequence integer NOT NULL
);
CREATE TABLE "schemaVersion" (
    version integer NOT NULL
);
CREATE TABLE schools (
    id text NOT NULL,
    "keyHash" text NOT NULL,
    sequence integer NOT NULL,
    revision integer NOT NULL,
    active integer NOT NULL,
    details text
);
CREATE TABLE sends (
    "schoolId" text NOT NULL,
    sender text NOT NULL,
    key text NOT NULL,
    "requestId" text NOT NULL,
    "createdAt" text NOT NULL
);
CREATE TABLE sessions (
    "tokenHash" text NOT NULL,
    "schoolId" text NOT NULL,
    "accountId" text NOT NULL,
    "lastUsedAt" text NOT NULL
);
CREATE TABLE "signInAttempts" (
    key text NOT NULL,
    count integer NOT NULL,
    "expiresAt" text NOT NULL
);
CREATE TABLE slots (
    "schoolId" text NOT NULL,
    id text NOT NULL,
    "validFrom" text NOT NULL,
    "validTo" text NOT NULL,
    "className" text NOT NULL,
    section text NOT NULL,
    weekday integer NOT NULL,
    period integer NOT NULL,
    "startTime" text NOT NULL,
    "endTime" text NOT NULL,
    subject text NOT NULL,
    "teacherId" text,
    "studentIds" text
);
CREATE TABLE students (
    "schoolId" text NOT NULL,
    id text NOT NULL,
    name text NOT NULL,
    "rollNo" text NOT NULL,
    "position" integer NOT NULL
);
CREATE TABLE teachers (
    "schoolId" text NOT NULL,
    id text NOT NULL,
    name text NOT NULL,
    subjects text NOT NULL,
    removed integer NOT NULL
);
INSERT INTO accounts VALUES ('oak', 'mother', NULL, 'parent', 'mother@oak.example', 'mother', '$argon2id$v=19$m=19456,t=2,p=1$97fbcI16EcXTynev/sXh/Q$OjwFhdtlKmLvICQVKULPjDbSRpK2RAaGDFsgz6FE77o', NULL, 0);
INSERT INTO accounts VALUES ('oak', 'neighbour', NULL, 'parent', 'neighbour@oak.example', 'neighbour', NULL, NULL, 0);
INSERT INTO attendance VALUES ('oak', 'asha', '2027-01-04', 'late');
INSERT INTO entries VALUES ('oak', 'nov', '8', 'A', 'mon-1', 'Mathematics', NULL, '2026-11-02', NULL, 'Topic nov', 'Page 4 – «é»', NULL, 'rao', '2027-01-07T05:02:44.307Z', '2027-01-07T05:02:44.307Z000000000100000000');
INSERT INTO entries VALUES ('oak', 'e1', '8', 'A', 'mon-1', 'Mathematics', NULL, '2027-01-04', NULL, 'Topic e1', 'Page 4 – «é»', NULL, 'rao', '2027-01-07T05:02:44.307Z', '2027-01-07T05:02:44.307Z000000000100000001');
INSERT INTO entries VALUES ('oak', 'b1', '8', 'B', 'b-mon-1', 'Art', NULL, '2027-01-04', NULL, 'Topic b1', 'Page 4 – «é»', NULL, 'rao', '2027-01-07T05:02:44.307Z', '2027-01-07T05:02:44.307Z000000000100000002');
INSERT INTO entries VALUES ('oak', 'f1', '8', 'A', 'french', 'French', '["asha","gone"]', '2027-01-04', NULL, 'Topic f1', 'Page 4 – «é»', NULL, 'rao', '2027-01-07T05:02:44.307Z', '2027-01-07T05:02:44.307Z000000000100000003');
INSERT INTO events VALUES ('oak', 4, 0, 'mother', '{"id":"4-0","kind":"changed","studentId":"asha"}', '2027-01-07T05:02:44.544Z');
INSERT INTO events VALUES ('oak', 5, 0, 'mother', '{"id":"5-0","kind":"changed","studentId":"asha"}', '2027-01-07T05:02:44.561Z');
INSERT INTO events VALUES ('oak', 6, 0, 'mother', '{"id":"6-0","kind":"changed","studentId":"asha"}', '2027-01-07T05:02:44.600Z');
INSERT INTO events VALUES ('oak', 6, 1, 'mother', '{"id":"6-1","kind":"reply","studentId":"asha","itemId":"06fb9228-f63a-4af7-888e-55aa1cc12e5f"}', '2027-01-07T05:02:44.600Z');
INSERT INTO events VALUES ('oak', 7, 0, 'mother', '{"id":"7-0","kind":"changed","studentId":"asha"}', '2027-01-07T05:02:44.629Z');
INSERT INTO events VALUES ('oak', 7, 1, 'mother', '{"id":"7-1","kind":"remark","studentId":"asha","itemId":"r2"}', '2027-01-07T05:02:44.629Z');
INSERT INTO "googleDomains" VALUES ('oak.example', 'oak');
INSERT INTO holidays VALUES ('oak', '2027-01-26', 'Republic Day');
INSERT INTO links VALUES ('oak', 'mother', 'asha', 'parent');
INSERT INTO links VALUES ('oak', 'mother', 'ben', 'parent');
INSERT INTO links VALUES ('oak', 'neighbour', 'chloe', 'parent');
INSERT INTO memberships VALUES ('oak', 'asha', '0000-01-01', '9999-12-31', '8', 'A');
INSERT INTO memberships VALUES ('oak', 'ben', '2026-06-01', '2026-11-30', '8', 'A');
INSERT INTO memberships VALUES ('oak', 'ben', '2026-12-01', '9999-12-31', '8', 'B');
INSERT INTO memberships VALUES ('oak', 'chloe', '0000-01-01', '9999-12-31', '08', 'a');
INSERT INTO messages VALUES ('oak', '06fb9228-f63a-4af7-888e-55aa1cc12e5f', 5, '12c10167-2621-4449-87ab-305f95b72406', 'user', 'How is she getting on?', '2027-01-07T05:02:44.561Z');
INSERT INTO messages VALUES ('oak', '06fb9228-f63a-4af7-888e-55aa1cc12e5f', 6, 'a00cbe97-9c20-4f65-9348-6044ffb32eed', 'staff', 'Very well.', '2027-01-07T05:02:44.600Z');
INSERT INTO "remarkReads" VALUES ('oak', 'r1', 'mother', '2027-01-07T05:02:44.544Z');
INSERT INTO remarks VALUES ('oak', 'r1', 'asha', 'academic', 'Careful work.', NULL, '2027-01-04T10:00:00.000Z', NULL);
INSERT INTO remarks VALUES ('oak', 'r2', 'asha', 'academic', 'Careful work.', NULL, '2027-01-04T10:00:00.000Z', NULL);
INSERT INTO requests VALUES ('oak', '06fb9228-f63a-4af7-888e-55aa1cc12e5f', 'asha', 'mother', 'teacher', 'rao', 'Progress', 'answered', '2027-01-07T05:02:44.561Z', '2027-01-07T05:02:44.600Z', 6);
INSERT INTO "schemaVersion" VALUES (1);
INSERT INTO schools VALUES ('oak', 'mcCIR2aSi5NdJ_AzCcC2TQ_aOwDq2VprbblsHqxDVWM', 7, 7, 1, '{"id":"oak","name":"Oak School","attendanceThreshold":80,"academicYearStart":"2026-06-01","academicYearEnd":"2027-03-31","workingDays":[1,2,3,4,5],"timeZone":"Asia/Kolkata","googleDomains":["oak.example"],"active":true}');
INSERT INTO sends VALUES ('oak', 'mother', 'gJ8P5uH_xIpC7lTWgT4ApzFIpn5WFAltn36_mZjrUMU', '06fb9228-f63a-4af7-888e-55aa1cc12e5f', '2027-01-07T05:02:44.561Z');
INSERT INTO sends VALUES ('oak', '', 'YGJiF44kMM0wMtQl-MeRSHLNbJ3ajJoBdAw5ILNkO68', '06fb9228-f63a-4af7-888e-55aa1cc12e5f', '2027-01-07T05:02:44.600Z');
INSERT INTO sessions VALUES ('gvLdanzS1redXIPMmPLz9AJeCTGE4zgzzQlklhCo39Q', 'oak', 'mother', '2027-01-07T05:02:44.508Z');
INSERT INTO slots VALUES ('oak', 'mon-1', '0000-01-01', '9999-12-31', '8', 'A', 1, 1, '08:00', '08:45', 'Mathematics', 'rao', NULL);
INSERT INTO slots VALUES ('oak', 'b-mon-1', '0000-01-01', '9999-12-31', '8', 'B', 1, 1, '08:00', '08:45', 'Art', 'rao', NULL);
INSERT INTO slots VALUES ('oak', 'french', '0000-01-01', '9999-12-31', '8', 'A', 1, 2, '09:00', '09:45', 'French', 'rao', '["asha","gone"]');
INSERT INTO students VALUES ('oak', 'asha', 'Asha', '', 1);
INSERT INTO students VALUES ('oak', 'ben', 'Ben', '', 2);
INSERT INTO students VALUES ('oak', 'chloe', 'Chloe', '', 3);
INSERT INTO teachers VALUES ('oak', 'rao', 'Ms Rao', '["Mathematics"]', 0);
ALTER TABLE ONLY accounts
    ADD CONSTRAINT accounts_email_key UNIQUE (email);
ALTER TABLE ONLY accounts
    ADD CONSTRAINT "accounts_googleSubject_schoolId_key" UNIQUE ("googleSubject", "schoolId");
ALTER TABLE ONLY accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY ("schoolId", id);
ALTER TABLE ONLY attendance
    ADD CONSTRAINT attendance_pkey PRIMARY KEY ("studentId", "schoolId", date);
ALTER TABLE ONLY devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY devices
    ADD CONSTRAINT "devices_token_schoolId_key" UNIQUE (token, "schoolId");
ALTER TABLE ONLY entries
    ADD CONSTRAINT entries_pkey PRIMARY KEY (id, "schoolId");
ALTER TABLE ONLY events
    ADD CONSTRAINT events_pkey PRIMARY KEY ("schoolId", sequence, "position");
ALTER TABLE ONLY "googleDomains"
    ADD CONSTRAINT "googleDomains_pkey" PRIMARY KEY (domain);
ALTER TABLE ONLY "googleFlows"
    ADD CONSTRAINT "googleFlows_nonce_key" UNIQUE (nonce);
ALTER TABLE ONLY "googleFlows"
    ADD CONSTRAINT "googleFlows_pkey" PRIMARY KEY (state);
ALTER TABLE ONLY holidays
    ADD CONSTRAINT holidays_pkey PRIMARY KEY ("schoolId", date);
ALTER TABLE ONLY links
    ADD CONSTRAINT links_pkey PRIMARY KEY ("schoolId", "accountId", "studentId");
ALTER TABLE ONLY memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY ("schoolId", id, "validFrom");
ALTER TABLE ONLY messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY ("schoolId", "requestId", sequence);
ALTER TABLE ONLY "remarkReads"
    ADD CONSTRAINT "remarkReads_pkey" PRIMARY KEY ("schoolId", "remarkId", "accountId");
ALTER TABLE ONLY remarks
    ADD CONSTRAINT remarks_pkey PRIMARY KEY (id, "schoolId");
ALTER TABLE ONLY requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY ("schoolId", id);
ALTER TABLE ONLY "schemaVersion"
    ADD CONSTRAINT "schemaVersion_pkey" PRIMARY KEY (version);
ALTER TABLE ONLY schools
    ADD CONSTRAINT "schools_keyHash_key" UNIQUE ("keyHash");
ALTER TABLE ONLY schools
    ADD CONSTRAINT schools_pkey PRIMARY KEY (id);
ALTER TABLE ONLY sends
    ADD CONSTRAINT sends_pkey PRIMARY KEY ("schoolId", sender, key);
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY "signInAttempts"
    ADD CONSTRAINT "signInAttempts_pkey" PRIMARY KEY (key);
ALTER TABLE ONLY slots
    ADD CONSTRAINT slots_pkey PRIMARY KEY ("schoolId", id, "validFrom");
ALTER TABLE ONLY students
    ADD CONSTRAINT students_pkey PRIMARY KEY ("schoolId", id);
ALTER TABLE ONLY teachers
    ADD CONSTRAINT teachers_pkey PRIMARY KEY ("schoolId", id);
CREATE INDEX "entriesByClass" ON entries USING btree ("className", section, "schoolId", date);
CREATE INDEX "entriesBySlot" ON entries USING btree ("slotId", "schoolId");
CREATE INDEX "eventsByAccount" ON events USING btree ("accountId", "schoolId", sequence);
CREATE INDEX "eventsByAge" ON events USING btree ("createdAt");
CREATE INDEX "linksByStudent" ON links USING btree ("studentId", "schoolId");
CREATE INDEX "remarkReadsByAccount" ON "remarkReads" USING btree ("accountId", "schoolId");
CREATE INDEX "remarksByStudent" ON remarks USING btree ("studentId", "schoolId");
CREATE INDEX "requestsByAccount" ON requests USING btree ("accountId", "schoolId", "studentId");
CREATE INDEX "requestsByChange" ON requests USING btree ("schoolId", sequence, id);
CREATE INDEX "sessionsByAccount" ON sessions USING btree ("accountId", "schoolId");
CREATE INDEX "slotsByClass" ON slots USING btree ("className", section, "schoolId");
ALTER TABLE ONLY accounts
    ADD CONSTRAINT "accounts_schoolId_fkey" FOREIGN KEY ("schoolId") REFERENCES schools(id);
ALTER TABLE ONLY devices
    ADD CONSTRAINT "devices_tokenHash_fkey" FOREIGN KEY ("tokenHash") REFERENCES sessions("tokenHash") ON DELETE CASCADE;
ALTER TABLE ONLY events
    ADD CONSTRAINT "events_schoolId_accountId_fkey" FOREIGN KEY ("schoolId", "accountId") REFERENCES accounts("schoolId", id) ON DELETE CASCADE;
ALTER TABLE ONLY "googleDomains"
    ADD CONSTRAINT "googleDomains_schoolId_fkey" FOREIGN KEY ("schoolId") REFERENCES schools(id);
ALTER TABLE ONLY links
    ADD CONSTRAINT "links_schoolId_accountId_fkey" FOREIGN KEY ("schoolId", "accountId") REFERENCES accounts("schoolId", id) ON DELETE CASCADE;
ALTER TABLE ONLY links
    ADD CONSTRAINT "links_schoolId_studentId_fkey" FOREIGN KEY ("schoolId", "studentId") REFERENCES students("schoolId", id) ON DELETE CASCADE;
ALTER TABLE ONLY memberships
    ADD CONSTRAINT "memberships_schoolId_id_fkey" FOREIGN KEY ("schoolId", id) REFERENCES students("schoolId", id) ON DELETE CASCADE;
ALTER TABLE ONLY messages
    ADD CONSTRAINT "messages_schoolId_requestId_fkey" FOREIGN KEY ("schoolId", "requestId") REFERENCES requests("schoolId", id);
ALTER TABLE ONLY "remarkReads"
    ADD CONSTRAINT "remarkReads_schoolId_accountId_fkey" FOREIGN KEY ("schoolId", "accountId") REFERENCES accounts("schoolId", id) ON DELETE CASCADE;
ALTER TABLE ONLY "remarkReads"
    ADD CONSTRAINT "remarkReads_schoolId_remarkId_fkey" FOREIGN KEY ("schoolId", "remarkId") REFERENCES remarks("schoolId", id) ON DELETE CASCADE;
ALTER TABLE ONLY remarks
    ADD CONSTRAINT "remarks_schoolId_studentId_fkey" FOREIGN KEY ("schoolId", "studentId") REFERENCES students("schoolId", id) ON DELETE CASCADE;
ALTER TABLE ONLY sessions
    ADD CONSTRAINT "sessions_schoolId_accountId_fkey" FOREIGN KEY ("schoolId", "accountId") REFERENCES accounts("schoolId", id) ON DELETE CASCADE;
ALTER TABLE ONLY students
    ADD CONSTRAINT "students_schoolId_fkey" FOREIGN KEY ("schoolId") REFERENCES schools(id);
