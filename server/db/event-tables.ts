import type { InSchool, Instant, Json } from './columns';

export type EventTables = {
  events: InSchool & {
    sequence: number;
    position: number;
    accountId: string;
    event: Json;
    createdAt: Instant;
  };
};
