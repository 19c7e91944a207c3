import path from 'node:path';
import { test } from '@playwright/test';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

const MAX_CAPTURE_COUNT = 6;

function measureVerticalOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Captures until two consecutive images are equal, since layout and transitions take several frames. */
async function captureUntilSettled(page: Page, filePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/** Writes `screenshots/<project>/<name>.png`. */
export async function captureSettledScreenshot(
  page: Page,
  name: string,
  isFullHeight = false,
): Promise<void> {
  const directoryName = test.info().project.name.replace('screenshots-', '');
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${name}.png`);
  const viewport = page.viewportSize();
  if (!isFullHeight || viewport === null) {
    return captureUntilSettled(page, filePath);
  }
  await page.setViewportSize({
    ...viewport,
    height: viewport.height + (await measureVerticalOverflow(page)),
  });
  await captureUntilSettled(page, filePath);
  await page.setViewportSize(viewport);
}
