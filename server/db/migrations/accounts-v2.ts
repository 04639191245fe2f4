export const accountsV2: string[] = ['alter table requests add column "unreadReplyId" text'];
