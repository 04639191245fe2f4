// A cursor from version 1 is a bare number, which may lie past the end of a restored backup. After
// this jump every new transaction comes later than any of them.
export const eventsV2 = ['update schools set sequence = sequence + 100000000'];
