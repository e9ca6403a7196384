import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference } from 'es-toolkit/array';
import { AndroidConfig } from 'expo/config-plugins';

import { assertFileIncludes, listCaptures, type Check } from './check';
import { listLinkedExpoModules } from './expo-commands';
import appConfig from '../../app.config';
import { COLORS, FONTS } from '../../src/ui/tokens';
import { PROJECT_DIRECTORY } from '../paths';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
];

/** Merges the app's manifest with those of the installed npm packages. Only Gradle sees those of Maven artifacts. */
function listMergedPermissions(appManifestPath: string): string[] {
  const lockfile: { packages: object } = JSON.parse(
    readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  const libraryManifestPaths = Object.keys(lockfile.packages)
    .map((packagePath) => path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = [appManifestPath, ...libraryManifestPaths]
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .join('\n');

  const declaredPermissions = listCaptures(manifests, /<uses-permission[^>]*android:name="([^"]+)"/g);
  const removedPermissions = listCaptures(
    manifests,
    /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );
  return declaredPermissions.filter((permission) => !removedPermissions.includes(permission));
}

export function createAndroidProjectChecks(projectDirectory: string): Check[] {
  const resolvePath = (relativePath: string): string =>
    path.join(projectDirectory, 'android/app/src/main', relativePath);
  const manifestPath = resolvePath('AndroidManifest.xml');

  const widgetChecks = ['DailyVerseSmall', 'DailyVerseMedium'].map((widgetName) => ({
    title: `android: ${widgetName} has a receiver that updates every 30 minutes`,
    assertCondition() {
      assertFileIncludes(manifestPath, `<receiver android:name=".widget.${widgetName}"`);
      assertFileIncludes(
        resolvePath(`res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`),
        'updatePeriodMillis="1800000"',
      );
    },
  }));

  const colorChecks = Object.entries({ values: COLORS.light, 'values-night': COLORS.dark }).map(
    ([directoryName, colors]) => ({
      title: `android: the splash and accent colors in ${directoryName} equal the design tokens`,
      assertCondition() {
        const colorsPath = resolvePath(`res/${directoryName}/colors.xml`);
        assertFileIncludes(colorsPath, `<color name="splashscreen_background">${colors.background}</color>`);
        assertFileIncludes(colorsPath, `<color name="colorAccent">${colors.accent}</color>`);
      },
    }),
  );

  return [
    {
      title: 'android: the app and its libraries request only the expected permissions',
      assertCondition: () => assert.deepEqual(listMergedPermissions(manifestPath), EXPECTED_PERMISSIONS),
    },
    {
      title: 'android: cloud backup is disabled',
      assertCondition: () => assertFileIncludes(manifestPath, 'android:allowBackup="false"'),
    },
    {
      title: 'android: the manifest registers the URL scheme',
      assertCondition: () => assertFileIncludes(manifestPath, `android:scheme="${appConfig.scheme}"`),
    },
    {
      title: 'android: Back moves the activity to the background instead of destroying it',
      assertCondition: () =>
        assertFileIncludes(
          AndroidConfig.Paths.getProjectFilePath(projectDirectory, 'MainActivity'),
          'if (moveTaskToBack(false)) return',
        ),
    },
    {
      title: 'android: a new font size, language, color scheme or orientation does not recreate the activity',
      assertCondition() {
        const handledChanges = listCaptures(
          readFileSync(manifestPath, 'utf8'),
          /android:configChanges="([^"]+)"/g,
        ).flatMap((value) => value.split('|'));
        const expectedChanges = ['fontScale', 'locale', 'layoutDirection', 'uiMode', 'orientation'];
        assert.deepEqual(difference(expectedChanges, handledChanges), []);
      },
    },
    ...widgetChecks,
    {
      title: "android: the assets hold the widgets' fonts",
      assertCondition: () =>
        assert.deepEqual(readdirSync(resolvePath('assets/fonts')).sort(), [
          `${FONTS.sansSemiBold}.ttf`,
          `${FONTS.serif}.ttf`,
        ]),
    },
    ...colorChecks,
    {
      title: 'android: expo-widgets is not linked',
      assertCondition: () =>
        assert.ok(
          !listLinkedExpoModules('android').includes('expo-widgets'),
          'expo.autolinking.android.exclude in package.json must contain expo-widgets',
        ),
    },
  ];
}
