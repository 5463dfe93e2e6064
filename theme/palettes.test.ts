import { readFileSync } from 'node:fs';

import appConfig from '@/app.json';

import { THEMES } from './palettes';

/** As WCAG defines it. */
function contrast(...colors) {
  const [low, high] = colors
    .map((hex) => {
      const [r, g, b] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
      return 0.2126 * r + 0.7152 * g + 0.0722 * b;
    })
    .sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

test.each(Object.values(THEMES))('in the $scheme palette, all text has a contrast of 4.5', ({ color, tint }) => {
  const greys = ['text', 'detail', 'muted'];
  const tones = ['accent', 'good', 'caution', 'danger'];
  const pairs = [
    ...[...greys, ...tones].flatMap((name) =>
      [color.page, color.card, tint.accent].map((ground) => [color[name], ground]),
    ),
    ...Object.keys(tint).flatMap((tone) => [tone, 'detail', 'accent'].map((name) => [color[name], tint[tone]])),
    ...tones.map((name) => [color.onAccent, color[name]]),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});

test('the splash screen and the web page start in the page colours', () => {
  const [, splash] = appConfig.expo.plugins.find(([name]) => name === 'expo-splash-screen');
  const pages = [THEMES.light.color.page, THEMES.dark.color.page];
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual(pages);
  expect(
    readFileSync('public/index.html', 'utf8')
      .toUpperCase()
      .match(/#[\dA-F]{6}/g),
  ).toEqual([...pages, ...pages]);
  expect(JSON.parse(readFileSync('public/manifest.json', 'utf8'))).toMatchObject({
    background_color: pages[0],
    theme_color: pages[0],
  });
});
