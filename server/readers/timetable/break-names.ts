import { plainLetters } from '@/core/text/letters';

// Neither program marks a subject as a break, so only a whole name that can mean nothing else is one.
const BREAK_NAME =
  /^((morning|afternoon|short|long|lunch|tea|snack) ?break|break( ?time)?|lunch( ?time)?|recess|(grosse |kleine |hof|mittags|fruhstucks)?pause|mittag(essen)?|(middag)?pauze|recreo|intervallo|ricreazione)( ?\d)?$/;

export function isBreakName(name: string): boolean {
  return BREAK_NAME.test(plainLetters(name));
}
