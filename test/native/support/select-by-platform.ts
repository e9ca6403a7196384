import { Platform } from 'react-native';

/** Returns the value for the platform of the running Jest preset. */
export function selectByPlatform<Value>(values: { ios: Value; android: Value }): Value {
  return Platform.OS === 'ios' ? values.ios : values.android;
}
