BEGIN TRANSACTION;
CREATE TABLE accounts (
    "schoolId" text not null references schools (id), id text not null, "authUid" text,
    role text not null, email text not null unique, "displayName" text not null,
    "passwordHash" text, "googleSubject" text, disabled integer not null,
    primary key ("schoolId", id), unique ("googleSubject", "schoolId"));
INSERT INTO "accounts" VALUES('oak','mother',NULL,'parent','mother@oak.example','mother','$argon2id$v=19$m=19456,t=2,p=1$R5O7vE4TWd70eB6X1BBfOA$8O0tVnmMinlueRuEK56I3nosY2JPdyv1EYsM+3AAEio',NULL,0);
INSERT INTO "accounts" VALUES('oak','neighbour',NULL,'parent','neighbour@oak.example','neighbour',NULL,NULL,0);
CREATE TABLE attendance (
    "schoolId" text not null, "studentId" text not null, date text not null, status text not null,
    primary key ("studentId", "schoolId", date));
INSERT INTO "attendance" VALUES('oak','asha','2027-01-04','late');
CREATE TABLE devices (
    "tokenHash" text not null primary key references sessions ("tokenHash") on delete cascade,
    "schoolId" text not null, token text not null, platform text not null,
    unique (token, "schoolId"));
CREATE TABLE entries (
    "schoolId" text not null, id text not null, "className" text not null, section text not null,
    "slotId" text, "slotSubject" text, "studentIds" text, date text not null, subject text,
    topic text not null, homework text, "homeworkDue" text, "teacherId" text,
    "updatedAt" text not null, arrival text not null,
    primary key (id, "schoolId"));
INSERT INTO "entries" VALUES('oak','nov','8','A','mon-1','Mathematics',NULL,'2026-11-02',NULL,'Topic nov','Page 4 – «é»',NULL,'rao','2027-01-07T05:02:41.396Z','2027-01-07T05:02:41.396Z000000000100000000');
INSERT INTO "entries" VALUES('oak','e1','8','A','mon-1','Mathematics',NULL,'2027-01-04',NULL,'Topic e1','Page 4 – «é»',NULL,'rao','2027-01-07T05:02:41.396Z','2027-01-07T05:02:41.396Z000000000100000001');
INSERT INTO "entries" VALUES('oak','b1','8','B','b-mon-1','Art',NULL,'2027-01-04',NULL,'Topic b1','Page 4 – «é»',NULL,'rao','2027-01-07T05:02:41.396Z','2027-01-07T05:02:41.396Z000000000100000002');
INSERT INTO "entries" VALUES('oak','f1','8','A','french','French','["asha","gone"]','2027-01-04',NULL,'Topic f1','Page 4 – «é»',NULL,'rao','2027-01-07T05:02:41.396Z','2027-01-07T05:02:41.396Z000000000100000003');
CREATE TABLE events (
    "schoolId" text not null, sequence integer not null, position integer not null,
    "accountId" text not null, event text not null, "createdAt" text not null,
    primary key ("schoolId", sequence, position), foreign key ("schoolId", "accountId") references accounts ("schoolId", id) on delete cascade);
INSERT INTO "events" VALUES('oak',4,0,'mother','{"id":"4-0","kind":"changed","studentId":"asha"}','2027-01-07T05:02:41.531Z');
INSERT INTO "events" VALUES('oak',5,0,'mother','{"id":"5-0","kind":"changed","studentId":"asha"}','2027-01-07T05:02:41.542Z');
INSERT INTO "events" VALUES('oak',6,0,'mother','{"id":"6-0","kind":"changed","studentId":"asha"}','2027-01-07T05:02:41.570Z');
INSERT INTO "events" VALUES('oak',6,1,'mother','{"id":"6-1","kind":"reply","studentId":"asha","itemId":"03d1a12a-15c7-4371-b3c1-4e8f9ad9a726"}','2027-01-07T05:02:41.570Z');
INSERT INTO "events" VALUES('oak',7,0,'mother','{"id":"7-0","kind":"changed","studentId":"asha"}','2027-01-07T05:02:41.584Z');
INSERT INTO "events" VALUES('oak',7,1,'mother','{"id":"7-1","kind":"remark","studentId":"asha","itemId":"r2"}','2027-01-07T05:02:41.584Z');
CREATE TABLE "googleDomains" (
    domain text not null primary key, "schoolId" text not null references schools (id));
INSERT INTO "googleDomains" VALUES('oak.example','oak');
CREATE TABLE "googleFlows" (
    state text not null primary key, nonce text not null unique, challenge text not null,
    "returnTo" text not null, "expiresAt" text not null);
CREATE TABLE holidays (
    "schoolId" text not null, date text not null, title text not null,
    primary key ("schoolId", date));
INSERT INTO "holidays" VALUES('oak','2027-01-26','Republic Day');
CREATE TABLE links (
    "schoolId" text not null, "accountId" text not null, "studentId" text not null,
    relation text not null,
    primary key ("schoolId", "accountId", "studentId"), foreign key ("schoolId", "accountId") references accounts ("schoolId", id) on delete cascade, foreign key ("schoolId", "studentId") references students ("schoolId", id) on delete cascade);
INSERT INTO "links" VALUES('oak','mother','asha','parent');
INSERT INTO "links" VALUES('oak','mother','ben','parent');
INSERT INTO "links" VALUES('oak','neighbour','chloe','parent');
CREATE TABLE memberships (
    "schoolId" text not null, id text not null, "validFrom" text not null, "validTo" text not null,
    "className" text not null, section text not null,
    primary key ("schoolId", id, "validFrom"),
    foreign key ("schoolId", id) references students ("schoolId", id) on delete cascade);
INSERT INTO "memberships" VALUES('oak','asha','0000-01-01','9999-12-31','8','A');
INSERT INTO "memberships" VALUES('oak','ben','2026-06-01','2026-11-30','8','A');
INSERT INTO "memberships" VALUES('oak','ben','2026-12-01','9999-12-31','8','B');
INSERT INTO "memberships" VALUES('oak','chloe','0000-01-01','9999-12-31','08','a');
CREATE TABLE messages (
    "schoolId" text not null, "requestId" text not null, sequence integer not null,
    id text not null, "senderType" text not null, body text not null, "createdAt" text not null,
    primary key ("schoolId", "requestId", sequence),
    foreign key ("schoolId", "requestId") references requests ("schoolId", id));
INSERT INTO "messages" VALUES('oak','03d1a12a-15c7-4371-b3c1-4e8f9ad9a726',5,'85a8668a-152a-4860-b523-ec6bfe456488','user','How is she getting on?','2027-01-07T05:02:41.542Z');
INSERT INTO "messages" VALUES('oak','03d1a12a-15c7-4371-b3c1-4e8f9ad9a726',6,'2ef61728-6d4f-4e79-898c-375b20349399','staff','Very well.','2027-01-07T05:02:41.570Z');
CREATE TABLE "remarkReads" (
    "schoolId" text not null, "remarkId" text not null, "accountId" text not null,
    "readAt" text not null,
    primary key ("schoolId", "remarkId", "accountId"), foreign key ("schoolId", "accountId") references accounts ("schoolId", id) on delete cascade,
    foreign key ("schoolId", "remarkId") references remarks ("schoolId", id) on delete cascade);
INSERT INTO "remarkReads" VALUES('oak','r1','mother','2027-01-07T05:02:41.531Z');
CREATE TABLE remarks (
    "schoolId" text not null, id text not null, "studentId" text not null, category text not null,
    text text not null, "teacherId" text, "createdAt" text not null, "readAt" text,
    primary key (id, "schoolId"), foreign key ("schoolId", "studentId") references students ("schoolId", id) on delete cascade);
INSERT INTO "remarks" VALUES('oak','r1','asha','academic','Careful work.',NULL,'2027-01-04T10:00:00.000Z',NULL);
INSERT INTO "remarks" VALUES('oak','r2','asha','academic','Careful work.',NULL,'2027-01-04T10:00:00.000Z',NULL);
CREATE TABLE requests (
    "schoolId" text not null, id text not null, "studentId" text not null,
    "accountId" text not null, "recipientType" text not null, "teacherId" text,
    subject text not null, status text not null, "createdAt" text not null,
    "updatedAt" text not null, sequence integer not null,
    primary key ("schoolId", id));
INSERT INTO "requests" VALUES('oak','03d1a12a-15c7-4371-b3c1-4e8f9ad9a726','asha','mother','teacher','rao','Progress','answered','2027-01-07T05:02:41.542Z','2027-01-07T05:02:41.570Z',6);
CREATE TABLE "schemaVersion" (version integer primary key);
INSERT INTO "schemaVersion" VALUES(1);
CREATE TABLE schools (
    id text not null primary key, "keyHash" text not null unique, sequence integer not null,
    revision integer not null, active integer not null, details text);
INSERT INTO "schools" VALUES('oak','wsXPwlBzjvJvAhiPZqdJ4CEnVSwz_cJO4InRcR2CVZU',7,7,1,'{"id":"oak","name":"Oak School","attendanceThreshold":80,"academicYearStart":"2026-06-01","academicYearEnd":"2027-03-31","workingDays":[1,2,3,4,5],"timeZone":"Asia/Kolkata","googleDomains":["oak.example"],"active":true}');
CREATE TABLE sends (
    "schoolId" text not null, sender text not null, key text not null, "requestId" text not null,
    "createdAt" text not null,
    primary key ("schoolId", sender, key));
INSERT INTO "sends" VALUES('oak','mother','nSd3YsFBedjqYLRpcIEpaHOhSwt1B04LN2mMtoIMm_g','03d1a12a-15c7-4371-b3c1-4e8f9ad9a726','2027-01-07T05:02:41.542Z');
INSERT INTO "sends" VALUES('oak','','WVyqvCdRBoXRkjW7FTthrs81Ky3djoLf1ASPs-djG44','03d1a12a-15c7-4371-b3c1-4e8f9ad9a726','2027-01-07T05:02:41.570Z');
CREATE TABLE sessions (
    "tokenHash" text not null primary key, "schoolId" text not null, "accountId" text not null,
    "lastUsedAt" text not null, foreign key ("schoolId", "accountId") references accounts ("schoolId", id) on delete cascade);
INSERT INTO "sessions" VALUES('2Xdjzp1GOINLRPHuG2eY6psqeP_IAktFjvB0NPOftpw','oak','mother','2027-01-07T05:02:41.501Z');
CREATE TABLE "signInAttempts" (
    key text not null primary key, count integer not null, "expiresAt" text not null);
CREATE TABLE slots (
    "schoolId" text not null, id text not null, "validFrom" text not null, "validTo" text not null,
    "className" text not null, section text not null, weekday integer not null,
    period integer not null, "startTime" text not null, "endTime" text not null,
    subject text not null, "teacherId" text, "studentIds" text,
    primary key ("schoolId", id, "validFrom"));
INSERT INTO "slots" VALUES('oak','mon-1','0000-01-01','9999-12-31','8','A',1,1,'08:00','08:45','Mathematics','rao',NULL);
INSERT INTO "slots" VALUES('oak','b-mon-1','0000-01-01','9999-12-31','8','B',1,1,'08:00','08:45','Art','rao',NULL);
INSERT INTO "slots" VALUES('oak','french','0000-01-01','9999-12-31','8','A',1,2,'09:00','09:45','French','rao','["asha","gone"]');
CREATE TABLE students (
    "schoolId" text not null references schools (id), id text not null, name text not null,
    "rollNo" text not null, position integer not null,
    primary key ("schoolId", id));
INSERT INTO "students" VALUES('oak','asha','Asha','',1);
INSERT INTO "students" VALUES('oak','ben','Ben','',2);
INSERT INTO "students" VALUES('oak','chloe','Chloe','',3);
CREATE TABLE teachers (
    "schoolId" text not null, id text not null, name text not null, subjects text not null,
    removed integer not null,
    primary key ("schoolId", id));
INSERT INTO "teachers" VALUES('oak','rao','Ms Rao','["Mathematics"]',0);
CREATE INDEX "linksByStudent" on links ("studentId", "schoolId");
CREATE INDEX "slotsByClass" on slots ("className", section, "schoolId");
CREATE INDEX "entriesByClass" on entries ("className", section, "schoolId", date);
CREATE INDEX "entriesBySlot" on entries ("slotId", "schoolId");
CREATE INDEX "remarksByStudent" on remarks ("studentId", "schoolId");
CREATE INDEX "remarkReadsByAccount" on "remarkReads" ("accountId", "schoolId");
CREATE INDEX "requestsByAccount" on requests ("accountId", "schoolId", "studentId");
CREATE INDEX "requestsByChange" on requests ("schoolId", sequence, id);
CREATE INDEX "eventsByAccount" on events ("accountId", "schoolId", sequence);
CREATE INDEX "eventsByAge" on events ("createdAt");
CREATE INDEX "sessionsByAccount" on sessions ("accountId", "schoolId");
COMMIT;
