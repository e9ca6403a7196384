import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Makes Back on the first screen move the activity to the background. Android 12 and later destroy an activity that a
 * widget's link started, and expo-speech then shuts down its engine until the process restarts.
 */
const withAndroidRetainedActivity: ConfigPlugin = (config) =>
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

export default withAndroidRetainedActivity;
