import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * Android recreates an activity after each configuration change that its manifest entry does not list. React Native
 * measures text again for a new `fontScale`, and the app has no resource that depends on the others.
 * `density` and `fontWeightAdjustment` are absent, because React Native does not update existing views for them.
 */
const HANDLED_CONFIG_CHANGES = ['fontScale', 'locale', 'layoutDirection', 'mcc', 'mnc', 'navigation'];

const withHandledConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const existingChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...existingChanges, ...HANDLED_CONFIG_CHANGES])].join('|');
    return modConfig;
  });

/** On Android 12 and later, Back on the first screen otherwise destroys an activity that a widget's link started. */
const withBackgroundOnBack: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '      if (moveTaskToBack(false)) return',
      tag: 'retained-activity',
      anchor: /override fun invokeDefaultOnBackPressed\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

/** When the activity is destroyed, expo-speech shuts down its engine, and never creates another in that runtime. */
const withAndroidRetainedActivity: ConfigPlugin = (config) => withBackgroundOnBack(withHandledConfigChanges(config));

export default withAndroidRetainedActivity;
