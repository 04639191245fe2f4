// Listens to React's commits as its own DevTools do. Import this before the app starts.

const COMPONENT_TAGS = { function: 0, class: 1, forwardRef: 11, memo: 15 };
const PERFORMED_WORK = 1;
const QUIET_MS = 400;

// The clock's minutes would render too.
jest.mock('@/src/state/clock', () => ({
  ...jest.requireActual('@/src/state/clock'),
  runClock() {},
}));

let renders = [];
let commit = 0;

function noteRenders(fiber, above) {
  const { tag, type, flags, alternate } = fiber;
  const hasRendered = Object.values(COMPONENT_TAGS).includes(tag) && flags & PERFORMED_WORK;
  const name = hasRendered && (type.displayName ?? (type.render ?? type).name);
  if (hasRendered)
    renders.push({ name, commit, props: fiber.memoizedProps, startedBy: above || name });
  if (fiber.child === alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) noteRenders(child, above || name);
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_, root) => {
    commit++;
    noteRenders(root.current);
  },
};

export async function untilQuiet(quietMs = QUIET_MS) {
  const { queryClient } = jest.requireActual('@/src/state/query-client');
  let before;
  do {
    before = renders.length;
    await new Promise((resolve) => setTimeout(resolve, quietMs));
  } while (renders.length > before || queryClient.isFetching());
}

/** Each component that the action renders, at once or later, with the topmost one that led to it. */
export async function rendersOf(action) {
  await untilQuiet();
  renders = [];
  await action();
  await untilQuiet();
  return [...renders];
}
