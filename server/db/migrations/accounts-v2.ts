export const accountsV2: string[] = [];
