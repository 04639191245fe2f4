/** A closed tab runs nothing. It catches up by cursor when it is opened. */
export function scheduleBackgroundPoll(): () => void {
  return () => {};
}
