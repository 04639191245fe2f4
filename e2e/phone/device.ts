/** What a phone keeps between launches, and what its system was asked to do. */
export function newDevice() {
  return {
    storage: new Map(),
    storageLimit: Infinity,
    keychain: new Map(),
    keychainOptions: undefined,
    log: [],
    navigationButtons: undefined,
    netInfo: { config: undefined, listeners: new Set() },
    permission: 'undetermined',
    answerToPermission: 'granted',
    shown: [],
    scheduled: new Map(),
    launchTap: null,
    launchUrl: null,
    tapListeners: new Set(),
    tasks: new Map(),
    registeredTasks: new Map(),
    browse: async () => ({ type: 'cancel' }),
    androidPicker: undefined,
  };
}
