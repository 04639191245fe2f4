import AsyncStorage from '@react-native-async-storage/async-storage';

/** The keys that may be given up to make room for a write, the least wanted first. */
export type Expendable = (keys: readonly string[]) => string[];

// One change at a time, so that a slow write cannot land after the erase that followed it.
let lastChange: Promise<unknown> = Promise.resolve();

function inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

function succeeds(write: () => Promise<void>): Promise<boolean> {
  return write().then(
    () => true,
    () => false,
  );
}

/** Resolves to false if the write still fails with nothing left to give up. */
export function writeMakingRoom(
  write: () => Promise<void>,
  expendable: Expendable,
): Promise<boolean> {
  return inTurn(async () => {
    if (await succeeds(write)) return true;
    for (const key of expendable(await AsyncStorage.getAllKeys())) {
      await AsyncStorage.removeItem(key);
      if (await succeeds(write)) return true;
    }
    return false;
  }).catch(() => false);
}

export function removeKeys(isUnwanted: (key: string) => boolean): Promise<void> {
  return inTurn(async () => {
    const unwanted = (await AsyncStorage.getAllKeys()).filter(isUnwanted);
    if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
  });
}
