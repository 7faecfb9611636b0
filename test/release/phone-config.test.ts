import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { expo, inCheckout } from '../support/processes';

const settings = {
  APP_ID: 'pt.example.reforco',
  EXPO_PUBLIC_API_URL: 'https://api.example.pt',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
};

let config, ios, manifest, application;

beforeAll(async () => {
  const { stdout } = await expo('app', ['config', '--type', 'introspect', '--json'], settings);
  config = JSON.parse(stdout);
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
  [application] = manifest.application;
});

const attributesOf = (elements) => elements.map((element) => element.$);

/** Gradle merges these into the app's own manifest, which is all that Expo's config shows. */
function permissionsOfLibraries() {
  const { dependencies } = JSON.parse(readFileSync(inCheckout('app/package.json'), 'utf8'));
  return Object.keys(dependencies)
    .map((name) => inCheckout(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

test('each platform gets its own Maps key, and the app can read both', () => {
  expect(ios.infoPlist.GMSApiKey).toBe('ios-maps-key');
  expect(attributesOf(application['meta-data'])).toContainEqual({
    'android:name': 'com.google.android.geo.API_KEY',
    'android:value': 'android-maps-key',
  });
  expect(config.extra.googleMapsKeys).toEqual({ android: 'android-maps-key', ios: 'ios-maps-key' });
});

test("share links and passkeys are tied to the API's domain", () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': [
      'applinks:api.example.pt',
      'webcredentials:api.example.pt',
    ],
  });
  expect(ios.infoPlist.CFBundleURLTypes).toEqual([
    { CFBundleURLSchemes: ['reforco', 'pt.example.reforco'] },
  ]);

  const links = application.activity[0]['intent-filter']
    .filter(({ data }) => data)
    .map(({ $, data }) => [$?.['android:autoVerify'], ...attributesOf(data)]);
  expect(manifest.$.package).toBe('pt.example.reforco');
  expect(links).toEqual([
    [undefined, { 'android:scheme': 'reforco' }],
    [
      'true',
      { 'android:scheme': 'https', 'android:host': 'api.example.pt', 'android:pathPrefix': '/c/' },
    ],
  ]);
});

test('iOS asks only for location while in use and for photos, in both languages', () => {
  const asked = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(asked)).toEqual(config.locales.en.ios);
  expect(config.locales.en.ios).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('your location'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('profile photo'),
  });
  expect(config.locales['pt-PT'].ios).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('a tua localização'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('fotografia'),
  });
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'pt-PT']);
  expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('Android asks only for location, the network and vibration, its libraries included', () => {
  const own = attributesOf(manifest['uses-permission']);
  const asked = new Set([...permissionsOfLibraries(), ...own.map((each) => each['android:name'])]);
  for (const each of own) if (each['tools:node'] === 'remove') asked.delete(each['android:name']);
  expect([...asked].sort()).toEqual(
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  );
});

test('neither platform allows plain HTTP, and Android backs nothing up', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(application.$).not.toHaveProperty(['android:usesCleartextTraffic']);
  expect(application.$['android:allowBackup']).toBe('false');
});
