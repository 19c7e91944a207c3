import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { colors } from '../../src/design-system/colors';
import { captureSettledScreenshot } from '../harness/captureSettledScreenshot';

// Android shows the central 72 of an adaptive icon's 108 units.
const ADAPTIVE_ICON_STYLE = 'width: 108px; clip-path: circle(36px)';
const IMAGE_STYLES = {
  icon: 'width: 72px; border-radius: 16px',
  'adaptive-icon': ADAPTIVE_ICON_STYLE,
  'monochrome-icon': ADAPTIVE_ICON_STYLE,
  'notification-icon': 'width: 24px',
  'splash-icon': 'width: 200px',
};

function renderFigure([name, style]: [string, string]): string {
  const data = readFileSync(path.join(ROOT_DIRECTORY, 'assets/images', `${name}.png`), 'base64');
  const image = `<img style="background: ${colors.background}; ${style}" src="data:image/png;base64,${data}">`;
  return `<figure style="margin: 8px">${image}<figcaption>${name}</figcaption></figure>`;
}

test('the icons and the splash image at their display sizes', async ({ page }) => {
  await page.setContent(`
    <meta name="viewport" content="width=device-width">
    <body style="display: flex; flex-wrap: wrap; align-content: start; align-items: end; font: 13px sans-serif;
      text-align: center; background: ${colors.controlBorder}; color: ${colors.textPrimary}">
      ${Object.entries(IMAGE_STYLES).map(renderFigure).join('')}
    </body>`);
  await captureSettledScreenshot(page, 'app-images');
});
