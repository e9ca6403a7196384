import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

/** The iOS bundle identifier and the Android package. The widget extension and the app group derive from it. */
const APPLICATION_ID = 'org.scripturestudy.app';

// Expo cannot import a TypeScript module here. `npm run test:phone` compares these colors with src/ui/tokens.ts.
const BACKGROUND_COLORS = { light: '#FAF7F1', dark: '#131614' };
const ACCENT_COLORS = { light: '#1F5C4D', dark: '#86CDB4' };

/** Permissions that a dependency declares and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's template, expo-file-system, expo-haptics and expo-network
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'android.permission.ACCESS_WIFI_STATE',
  // WorkManager, through react-native-android-widget
  'android.permission.FOREGROUND_SERVICE',
  // Firebase Messaging, Install Referrer and ShortcutBadger, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const IOS_WIDGET_OPTIONS = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: 'DailyVerse',
      displayName: 'Daily Reflection',
      description: 'A new verse each day.',
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // Android's shortest update period.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf',
    './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  ],
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: 'DailyVerseSmall',
      label: 'Today’s Verse',
      description: 'Today’s reference and its opening words.',
      minWidth: '110dp',
      targetCellWidth: 2,
      previewImage: './assets/images/widget-preview-small.png',
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: 'DailyVerseMedium',
      label: 'Daily Reflection',
      description: 'A new verse each day.',
      minWidth: '250dp',
      targetCellWidth: 4,
      previewImage: './assets/images/widget-preview-medium.png',
    },
  ],
};

const config: ExpoConfig = {
  name: 'Scripture Study',
  slug: 'offline-scripture-study',
  version: '1.1.1',
  scheme: 'scripturestudy',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLORS.light,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/images/icon.png', dark: './assets/images/logo-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action needs this key. iOS asks only when the user selects that action.
      NSPhotoLibraryAddUsageDescription: 'Save the study cards you choose to your photos.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    './plugins/with-no-push-entitlement',
    './plugins/with-ios-backup-exclusion',
    ['./plugins/with-android-accent-color', ACCENT_COLORS],
    './plugins/with-android-retained-activity',
    // An app built with the iOS 27 SDK crashes at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-router',
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLORS.light }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo-light.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/images/logo-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    ['expo-widgets', IOS_WIDGET_OPTIONS],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
};

export default config;
