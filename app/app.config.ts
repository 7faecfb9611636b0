import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import palette from '../contract/src/colors.json';

const appId = process.env.APP_ID ?? 'pt.reforco.app';
const googleMapsKeys = {
  android: process.env.GOOGLE_MAPS_ANDROID_KEY,
  ios: process.env.GOOGLE_MAPS_IOS_KEY,
};

// Share links and passkeys belong to the API's domain, which the phone trusts only over https.
const apiAddress = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
const domains = apiAddress?.protocol === 'https:' ? [apiAddress.hostname] : [];

const permissionTexts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Reforço uses your location to find call-ups and athletes near you.',
    NSPhotoLibraryUsageDescription: 'Reforço uses the photo that you choose as your profile photo.',
  },
  'pt-PT': {
    NSLocationWhenInUseUsageDescription:
      'O Reforço usa a tua localização para encontrar convocatórias e atletas perto de ti.',
    NSPhotoLibraryUsageDescription: 'O Reforço usa a fotografia que escolheres no teu perfil.',
  },
};

const asset = (name: string): string => path.join(__dirname, 'assets', name);

const config: ExpoConfig = {
  name: 'Reforço',
  slug: 'reforco',
  scheme: 'reforco',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.page,
  primaryColor: palette.lime,
  icon: asset('icon.png'),
  locales: { en: { ios: permissionTexts.en }, 'pt-PT': { ios: permissionTexts['pt-PT'] } },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: domains.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: palette.lime },
    intentFilters: domains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/c/' }],
    })),
    // Expo's template and libraries ask for these, and nothing here uses them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: asset('splash-icon.png'), imageWidth: 160, backgroundColor: palette.page },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: googleMapsKeys.android, iosGoogleMapsApiKey: googleMapsKeys.ios },
    ],
  ],
  extra: { googleMapsKeys },
  experiments: { reactCompiler: true },
};

export default config;
