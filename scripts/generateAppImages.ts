import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/harness/findChromium';
import { colors } from '../src/design-system/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

/** A warning beacon on a line. It fits in a circle of radius 50 around the origin. */
function drawLogo(lampColor: string, lineColor: string): string {
  const rays = [-80, -40, 0, 40, 80].map((angle) => `<path transform="rotate(${angle})" d="M0 -28V-36"/>`);
  return `
    <g stroke="${lampColor}" stroke-width="6" stroke-linecap="round">${rays.join('')}</g>
    <mask id="reflection">
      <circle r="50" fill="#FFFFFF"/>
      <path d="M-10 8V0A10 10 0 0 1 -2 -9.8" fill="none" stroke="#000000" stroke-width="4" stroke-linecap="round"/>
    </mask>
    <path d="M-19 0A19 19 0 0 1 19 0V19Q19 22 16 22H-16Q-19 22 -19 19Z" fill="${lampColor}" mask="url(#reflection)"/>
    <path d="M-35 31H35" stroke="${lineColor}" stroke-width="7" stroke-linecap="round"/>`;
}

const COLOR_LOGO = drawLogo(colors.accent, colors.textPrimary);
const WHITE_LOGO = drawLogo('#FFFFFF', '#FFFFFF');
const GLOW = `
  <radialGradient id="glow">
    <stop offset="0" stop-color="${colors.accent}" stop-opacity="0.3"/>
    <stop offset="1" stop-color="${colors.accent}" stop-opacity="0"/>
  </radialGradient>
  <circle r="56" fill="url(#glow)"/>`;
const BACKGROUND = `<rect x="-100" y="-100" width="200" height="200" fill="${colors.background}"/>`;

// Android shows only a central circle of 66/108 of an adaptive icon, and 2/3 of a splash icon.
const IMAGES = [
  { name: 'icon', sizePx: 1024, viewRadius: 58, content: BACKGROUND + GLOW + COLOR_LOGO, isOpaque: true },
  { name: 'adaptive-icon', sizePx: 1024, viewRadius: 90, content: GLOW + COLOR_LOGO },
  { name: 'monochrome-icon', sizePx: 1024, viewRadius: 90, content: WHITE_LOGO },
  { name: 'notification-icon', sizePx: 96, viewRadius: 43, content: WHITE_LOGO },
  { name: 'splash-icon', sizePx: 1024, viewRadius: 76, content: COLOR_LOGO },
];

async function generateAppImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { name, sizePx, viewRadius, content, isOpaque } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      const viewBox = [-viewRadius, -viewRadius, 2 * viewRadius, 2 * viewRadius].join(' ');
      await page.setContent(`<svg style="position: fixed; inset: 0" viewBox="${viewBox}">${content}</svg>`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: !isOpaque });
    }
  } finally {
    await browser.close();
  }
}

void generateAppImages();
