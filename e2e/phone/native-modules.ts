// Stand-ins for native code. They act on `globalThis.device`, which outlasts a restart of the app.

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => globalThis.device.storage.get(key) ?? null,
  getAllKeys: async () => [...globalThis.device.storage.keys()],
  removeItem: async (key) => globalThis.device.storage.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => globalThis.device.storage.delete(key)),
  async setItem(key, value) {
    const { storage, storageLimit } = globalThis.device;
    const size = [...new Map(storage).set(key, value)].flat().join('').length;
    if (size > storageLimit) throw new Error('database or disk is full');
    storage.set(key, value);
  },
}));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: async (key) => globalThis.device.keychain.get(key) ?? null,
  deleteItemAsync: async (key) => globalThis.device.keychain.delete(key),
  async setItemAsync(key, value, options) {
    globalThis.device.keychain.set(key, value);
    globalThis.device.keychainOptions = options;
  },
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: (config) => (globalThis.device.netInfo.config = config),
  addEventListener(listener) {
    const { listeners } = globalThis.device.netInfo;
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {
    open: (options) => (globalThis.device.androidPicker = options),
    dismiss: async () => (globalThis.device.androidPicker = undefined),
  },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: globalThis.device.permission }),
  requestPermissionsAsync: async () =>
    (globalThis.device.permission = globalThis.device.answerToPermission),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  async scheduleNotificationAsync(request) {
    const { device } = globalThis;
    if (request.trigger.date) return device.scheduled.set(request.identifier, request);
    const others = device.shown.filter(({ identifier }) => identifier !== request.identifier);
    device.shown = [...others, request];
  },
  getAllScheduledNotificationsAsync: async () => [...globalThis.device.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => globalThis.device.scheduled.delete(id),
  dismissAllNotificationsAsync: async () => (globalThis.device.shown = []),
  getLastNotificationResponse: () => globalThis.device.launchTap,
  clearLastNotificationResponse: () => (globalThis.device.launchTap = null),
  addNotificationResponseReceivedListener(listener) {
    const { tapListeners } = globalThis.device;
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name, run) => globalThis.device.tasks.set(name, run),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async (name, options) => globalThis.device.registeredTasks.set(name, options),
  unregisterTaskAsync: async (name) => globalThis.device.registeredTasks.delete(name),
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes) => randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: async (style) => globalThis.device.log.push(`haptic ${style}`),
}));

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: (...args) => globalThis.device.browse(...args),
}));
jest.mock('expo-linking', () => ({
  createURL: (path) => `schooldiary://${path.replace(/^\//, '')}`,
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-splash-screen', () => ({
  hide: () => globalThis.device.log.push('splash hidden'),
}));
jest.mock('expo-status-bar', () => ({
  setStatusBarStyle: (style) => globalThis.device.log.push(`status bar ${style}`),
}));
jest.mock('expo-navigation-bar', () => ({
  NavigationBar: { setStyle: (style) => (globalThis.device.navigationButtons = style) },
}));
jest.mock('expo-system-ui', () => ({
  setBackgroundColorAsync: async (color) => globalThis.device.log.push(`window ${color}`),
}));
