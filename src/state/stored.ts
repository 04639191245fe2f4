import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import { writeMakingRoom } from '@/src/services/storage';

import { monthsFartherThan } from './cache-format';
import { showToast } from './toasts';

/** The version is stored with the value. Raising it needs a `migrate`, and a test on the old form. */
type Format<State> = Pick<PersistOptions<State>, 'version' | 'migrate'>;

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
  format: Format<State> = { version: 1 },
): Stored<State> {
  return create<State>()(
    persist(() => initial, {
      name,
      ...format,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => keep(key, () => AsyncStorage.setItem(key, value)),
        removeItem: (key) => AsyncStorage.removeItem(key),
      })),
    }),
  );
}
