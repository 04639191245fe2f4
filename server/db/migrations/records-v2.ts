export const recordsV2: string[] = [];
