/** react-native-web sizes text in pixels, which the browser's font size setting does not affect. */
export const EXTRA_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
