import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { assertFileIncludes, listCaptures, type Check } from './check';
import appConfig from '../../app.config';

const APP_TARGET = 'ScriptureStudy';
const WIDGET_TARGET = 'ExpoWidgetsTarget';

export function createIosProjectChecks(projectDirectory: string): Check[] {
  const resolvePath = (...segments: string[]): string => path.join(projectDirectory, 'ios', ...segments);
  const infoPlistPath = resolvePath(APP_TARGET, 'Info.plist');

  const entitlementChecks = [APP_TARGET, WIDGET_TARGET].map((target) => ({
    title: `ios: the app group is the only entitlement of ${target}`,
    assertCondition() {
      const entitlements = readFileSync(resolvePath(target, `${target}.entitlements`), 'utf8');
      assert.deepEqual(listCaptures(entitlements, /<key>(.+)<\/key>/g), ['com.apple.security.application-groups']);
      assert.deepEqual(listCaptures(entitlements, /<string>(.+)<\/string>/g), [
        `group.${appConfig.ios?.bundleIdentifier}`,
      ]);
    },
  }));

  return [
    {
      title: 'ios: the project has the app and widget targets',
      assertCondition() {
        const targets = IOSConfig.Target.getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(projectDirectory));
        const targetNames = targets.map(([, target]) => IOSConfig.XcodeUtils.unquote(target.name));
        assert.deepEqual(targetNames, [APP_TARGET, WIDGET_TARGET]);
      },
    },
    ...entitlementChecks,
    {
      title: 'ios: the widget has the small and medium families',
      assertCondition: () =>
        assertFileIncludes(
          resolvePath(WIDGET_TARGET, 'DailyVerse.swift'),
          '.supportedFamilies([.systemSmall, .systemMedium])',
        ),
    },
    {
      title: 'ios: the app uses the scene life cycle, which the iOS 27 SDK requires',
      assertCondition: () => assertFileIncludes(infoPlistPath, '<string>EXExpoAppSceneDelegate</string>'),
    },
    {
      title: 'ios: the app delegate excludes user data from backup',
      assertCondition: () =>
        assertFileIncludes(resolvePath(APP_TARGET, 'AppDelegate.swift'), 'isExcludedFromBackup = true'),
    },
    {
      title: 'ios: Info.plist has only the expected usage descriptions and no background mode',
      assertCondition() {
        const keys = listCaptures(
          readFileSync(infoPlistPath, 'utf8'),
          /<key>(\w+UsageDescription|UIBackgroundModes)</g,
        );
        // A build phase of expo-dev-launcher removes its local-network key from release builds.
        assert.deepEqual(keys, ['NSLocalNetworkUsageDescription', 'NSPhotoLibraryAddUsageDescription']);
      },
    },
    {
      title: 'ios: Info.plist registers the URL scheme',
      assertCondition: () => assertFileIncludes(infoPlistPath, `<string>${appConfig.scheme}</string>`),
    },
    {
      title: 'ios: the interface style is automatic',
      assertCondition() {
        const styles = listCaptures(
          readFileSync(infoPlistPath, 'utf8'),
          /UIUserInterfaceStyle<\/key>\s*<string>(\w+)/g,
        );
        assert.deepEqual(styles, ['Automatic']);
      },
    },
    {
      title: 'ios: the app supports iPad',
      assertCondition: () => assertFileIncludes(infoPlistPath, 'UISupportedInterfaceOrientations~ipad'),
    },
  ];
}
