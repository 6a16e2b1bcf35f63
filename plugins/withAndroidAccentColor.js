const { AndroidConfig, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

/**
 * Tints Android's date dialog, caret and selection handles with `primaryColor`, or with `darkColor`
 * in dark mode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ darkColor: string }>}
 */
module.exports = function withAndroidAccentColor(config, { darkColor }) {
  const styledConfig = withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return mod;
  });
  return withAndroidColorsNight(styledConfig, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, {
      name: 'colorPrimary',
      value: darkColor,
    });
    return mod;
  });
};
