const { withAndroidStyles } = require('expo/config-plugins');

/** The date picker's plugin gives its dialog a light theme for good. This runs after it, and so is listed before it. */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    const dialog = mod.modResults.resources.style.find(({ $ }) => $.name === 'DatePickerDialogTheme');
    dialog.$.parent = 'Theme.AppCompat.DayNight.Dialog';
    return mod;
  });
