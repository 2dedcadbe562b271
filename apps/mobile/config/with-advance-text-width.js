const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const TEXT_VIEW_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

/**
 * Android 15 wraps text by its ink while React Native measures it by its advances, which moves the
 * last word of a tight Urdu label to an invisible line. This restores wrapping by advances.
 */
module.exports = function withAdvanceTextWidth(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    const styles = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: TEXT_VIEW_STYLE,
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    stylesConfig.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${TEXT_VIEW_STYLE.name}`,
    });
    return stylesConfig;
  });
};
