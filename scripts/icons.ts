// Draws the app icon and splash picture into assets/ and public/: a drop of fuel with a gauge in it.
import { chromium } from '@playwright/test';

import { THEMES } from '@/theme/palettes';

import { launchOptions } from './chromium';

const BLUE = THEMES.light.color.accent;

function drop(fill: string, scale: number): string {
  return `<mask id="gauge">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <g fill="none" stroke="black" stroke-linecap="round">
        <path d="M-14.5 16A16 16 0 1 1 14.5 16" stroke-width="3.6"/>
        <path d="M0 10L6.5 2.5" stroke-width="3.2"/>
      </g>
      <circle cy="10" r="3.8"/>
    </mask>
    <g transform="scale(${scale})">
      <path d="M0-35C9-22 25-8 25 10A25 25 0 0 1-25 10C-25-8-9-22 0-35Z" fill="${fill}" mask="url(#gauge)"/>
    </g>`;
}

const ground = (radius: number) => `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const PICTURES = [
  { name: 'assets/icon', size: 1024, shapes: ground(0) + drop('white', 1) },
  // Android shows only the middle two thirds of these two.
  { name: 'assets/adaptive-icon', size: 1024, shapes: drop('white', 0.66) },
  { name: 'assets/splash-icon', size: 1024, shapes: drop(BLUE, 0.85) },
  { name: 'assets/splash-icon-dark', size: 1024, shapes: drop(THEMES.dark.color.accent, 0.85) },
  { name: 'assets/favicon', size: 96, shapes: ground(22) + drop('white', 1.15) },
  { name: 'public/icon-192', size: 192, shapes: ground(22) + drop('white', 1) },
  { name: 'public/icon-512', size: 512, shapes: ground(22) + drop('white', 1) },
  { name: 'public/icon-maskable', size: 512, shapes: ground(0) + drop('white', 0.8) },
  { name: 'public/apple-touch-icon', size: 180, shapes: ground(0) + drop('white', 1) },
];

async function main() {
  const browser = await chromium.launch(launchOptions());
  for (const { name, size, shapes } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${shapes}</svg>`,
    );
    await page.screenshot({ path: `${name}.png`, omitBackground: name !== 'assets/icon' });
  }
  await browser.close();
}

void main();
