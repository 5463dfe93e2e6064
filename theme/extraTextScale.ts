/** How much the app has to enlarge text by itself. A phone applies all of the user's setting. */
export const EXTRA_TEXT_SCALE = 1;
