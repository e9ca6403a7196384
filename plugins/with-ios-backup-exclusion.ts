import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    for directoryName in ["SQLite", "mmkv"] {
      var directoryURL = URL.documentsDirectory.appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directoryURL, withIntermediateDirectories: true)
        try directoryURL.setResourceValues(resourceValues)
      } catch {
        NSLog("Failed to set isExcludedFromBackup on %@: %@", directoryURL.path, error.localizedDescription)
      }
    }`;

/** Excludes the directories of expo-sqlite and MMKV from backup on each launch, before React Native starts. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws when `anchor` is missing, so a changed template fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
