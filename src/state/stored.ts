import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { writeMakingRoom } from '@/src/services/storage';

import { monthsFartherThan } from './cache-format';
import { showToast } from './toasts';

/** Stored with every value. Raising it needs a `migrate` below, and a test on the old form. */
const FORMAT_VERSION = 1;

/** Keeps something that cannot be fetched again, at the cost of cached months if need be. */
export async function keep(name: string, write: () => Promise<void>): Promise<void> {
  if (await writeMakingRoom(write, monthsFartherThan(name))) return;
  showToast("Couldn't save on this phone. Free some storage.");
}

export type Stored<State> = UseBoundStore<StoreApi<State>> & {
  persist: { rehydrate: () => Promise<void> | void };
};

/** State that outlasts a restart. It holds its initial value until it is rehydrated at launch. */
export function stored<State extends object>(name: string, initial: State): Stored<State> {
  return create<State>()(
    persist(() => initial, {
      name,
      version: FORMAT_VERSION,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => keep(key, () => AsyncStorage.setItem(key, value)),
        removeItem: (key) => AsyncStorage.removeItem(key),
      })),
    }),
  );
}
