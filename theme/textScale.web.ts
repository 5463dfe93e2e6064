const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** How much the user has enlarged text, from the browser's font size setting. */
export function textScale(): number {
  return scale;
}

/** react-native-web sizes text in pixels, which that setting does not affect. */
export function systemTextScale(): number {
  return 1;
}
