import type { RecipientType, RequestMessage, RequestStatus } from '@/core/api/requests';

import type { Identified, InSchool, Instant } from './columns';

/** What families write, and how they sign in. */
export type AccountTables = {
  /** A deleted request stays, emptied, so that the school's system hears of the deletion. */
  requests: Identified & {
    studentId: string;
    accountId: string;
    recipientType: RecipientType;
    teacherId: string | null;
    subject: string;
    status: RequestStatus | 'deleted';
    createdAt: Instant;
    updatedAt: Instant;
    unreadReplyId: string | null;
    sequence: number;
  };
  messages: Identified & {
    requestId: string;
    senderType: RequestMessage['senderType'];
    body: string;
    createdAt: Instant;
    sequence: number;
  };
  /** Messages sent lately. Kept apart so that deleting a request frees neither key nor quota. */
  sends: InSchool & { sender: string; key: string; requestId: string; createdAt: Instant };
  sessions: InSchool & { tokenHash: string; accountId: string; lastUsedAt: Instant };
  devices: InSchool & { token: string; platform: string; tokenHash: string };
  signInAttempts: { key: string; count: number; expiresAt: Instant };
  googleFlows: {
    state: string;
    nonce: string;
    challenge: string;
    returnTo: string;
    expiresAt: Instant;
  };
};
