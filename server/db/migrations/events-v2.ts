export const eventsV2: string[] = [];
