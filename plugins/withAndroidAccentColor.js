const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignAccentColor(colorsConfig, value) {
  colorsConfig.modResults = AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, {
    name: COLOR_NAME,
    value,
  });
  return colorsConfig;
}

function assignThemeAccent(stylesConfig) {
  stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return stylesConfig;
}

/**
 * Colours the date picker, alert buttons and text selection, which default to AppCompat's teal.
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
const withAndroidAccentColor = (config, { light, dark }) => {
  config = withAndroidColors(config, (colorsConfig) => assignAccentColor(colorsConfig, light));
  config = withAndroidColorsNight(config, (colorsConfig) => assignAccentColor(colorsConfig, dark));
  return withAndroidStyles(config, assignThemeAccent);
};

module.exports = withAndroidAccentColor;
