import type { Load } from '../context';
import { changesSchool } from '../plan/plan';
import type { Plan } from '../plan/plan';
import { COUNTED } from '../result';
import type { Counts, LoadResult } from '../result';
import type { AccessChanges } from './access';
import { countErased } from './erased';
import { noteDatedMoves, noteGroups, noteUnmatchedClasses } from './notes';

/** A record that changes with no row of its own is withdrawn, or marked as deleted. */
function kindOf(index: number | null, wasStored: boolean): keyof Counts {
  if (index === null) return 'removed';
  return wasStored ? 'changed' : 'added';
}

function onlyMoved({ students, memberships }: Plan): number {
  const saved = new Set(students.saved.map(({ after }) => after.id));
  return [...memberships.keys()].filter((id) => !saved.has(id)).length;
}

function countsOf(load: Load, list: (typeof COUNTED)[number]): Counts {
  const { plan } = load;
  const counts = { added: 0, changed: 0, removed: 0 };
  if (list === 'school') {
    if (changesSchool(load)) counts[load.storedSchool ? 'changed' : 'added']++;
  } else if (list === 'slots') {
    for (const { index, before } of plan.slots.values()) counts[kindOf(index, before.length > 0)]++;
  } else {
    counts.removed = plan[list].removed.length;
    for (const { index, before } of plan[list].saved) {
      const onlyFollowsSlot = list === 'entries' && index === null;
      if (!onlyFollowsSlot) counts[kindOf(index, before !== undefined)]++;
    }
    if (list === 'students') counts.changed += onlyMoved(plan);
  }
  return counts;
}

/** What the plan comes to. It is the same whether or not the plan is then applied. */
export async function resultOf(load: Load, { gained, lost }: AccessChanges): Promise<LoadResult> {
  const { omissions, skippedAccounts, notes } = load.plan;
  noteDatedMoves(load);
  await noteGroups(load);
  await noteUnmatchedClasses(load);
  const counts = COUNTED.map((list) => [list, countsOf(load, list)]);
  return {
    counts: Object.fromEntries(counts) as LoadResult['counts'],
    gained,
    lost,
    withdrawn: omissions.flatMap(({ list, leftOut }) =>
      leftOut.map((record) => ({ list, ...record })),
    ),
    erased: await countErased(load),
    skippedAccounts,
    notes,
  };
}
