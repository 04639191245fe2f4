import { execFileSync } from 'node:child_process';

import { XML } from 'expo/config-plugins';
import { beforeAll, expect, test } from 'vitest';

import { expoCli, OFFLINE } from '../expo';

let ios, android;

beforeAll(() => {
  const args = [expoCli, 'config', '--type', 'introspect', '--json'];
  const json = execFileSync(process.execPath, args, { env: { ...process.env, ...OFFLINE } });
  ({ ios, android } = JSON.parse(json)._internal.modResults);
});

test('iOS starts the app from a scene', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('iOS is asked for background time, and for no entitlement or private data', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  expect(ios.entitlements).toEqual({});
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test("of the template's Android permissions, only the network and vibration stay", () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(asked).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test('neither an Android backup nor a transfer to a new phone takes the records or the token', async () => {
  const [{ $: application }] = android.manifest.manifest.application;
  expect(application['android:allowBackup']).toBe('false');

  const resource = application['android:dataExtractionRules'].slice(1);
  const rules = await XML.readXMLAsync({
    path: `node_modules/expo-secure-store/android/src/main/res/${resource}.xml`,
  });
  // AsyncStorage is a database, which rules that include only preferences leave out.
  const preferencesAlone = [
    {
      include: [{ $: { domain: 'sharedpref', path: '.' } }],
      exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore' } }],
    },
  ];
  expect(rules['data-extraction-rules']).toEqual({
    'cloud-backup': preferencesAlone,
    'device-transfer': preferencesAlone,
  });
});

test("Android's storage has room for a large family's year", () => {
  const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(size.value).toBe('50');
});
