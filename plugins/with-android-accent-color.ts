import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const COLOR_NAME = 'colorAccent';

/** Sets the color of the time picker dialog, the text cursor and the selection handles. AppCompat's default is teal. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  config = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
