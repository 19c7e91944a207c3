import { Dimensions } from 'react-native';
import type { TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web passes `maxFontSizeMultiplier` to no DOM attribute, so only React's tree has it. */
function findMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/**
 * Emulates the system font size, which react-native-web lacks. Chromium applies `text-size-adjust` only
 * in mobile emulation.
 */
export function applyFontScale(fontScale: number): void {
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir="auto"], input')) {
      text.style.setProperty('text-size-adjust', `${Math.min(fontScale, findMaxFontScale(text)) * 100}%`);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
