import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onChangeInOtherTab } from '@/src/services/other-tabs';
import { writeMakingRoom } from '@/src/services/storage';

import { monthsFartherThan } from './cache-format';
import { showToast } from './toasts';

type Options = {
  /** Stored with the value. Raising it needs a `migrate`, and a test on the old form. */
  version: number;
  migrate?: (stored: unknown, version: number) => object;
  /** Each browser tab goes by its own copy. Otherwise it takes up the other tabs' changes. */
  isPerTab?: boolean;
};

/** Keeps something that cannot be fetched again, at the cost of cached months if need be. */
export async function keep(name: string, write: () => Promise<void>): Promise<void> {
  if (await writeMakingRoom(write, monthsFartherThan(name))) return;
  showToast("Couldn't save on this phone. Free some storage.");
}

export type Stored<State> = UseBoundStore<StoreApi<State>> & {
  persist: { rehydrate: () => Promise<void> | void };
};

/** State that outlasts a restart. It holds its initial value until it is rehydrated at launch. */
export function stored<State extends object>(
  name: string,
  initial: State,
  { isPerTab, ...format }: Options = { version: 1 },
): Stored<State> {
  const store = create<State>()(
    persist<State, [], [], object>(() => initial, {
      name,
      ...format,
      skipHydration: true,
      // Not over the current state, which would bring back what another tab has erased.
      merge: (saved) => ({ ...initial, ...(saved as object) }),
      storage: createJSONStorage(() => ({
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => keep(key, () => AsyncStorage.setItem(key, value)),
        removeItem: (key) => AsyncStorage.removeItem(key),
      })),
    }),
  );
  if (!isPerTab) onChangeInOtherTab(name, () => void store.persist.rehydrate());
  return store;
}
