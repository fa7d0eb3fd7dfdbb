import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';
import { typeScale } from '@/shared/config';

const SYSTEM_FONT_SCALE = 1.4;

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

const scaledTextStyles = Object.entries(typeScale)
  .map(
    ([name, [fontSize, lineHeight]]) => `.text-${name} {
      font-size: calc(${fontSize}px * var(--font-scale));
      line-height: calc(${lineHeight}px * var(--font-scale));
    }`
  )
  .join('\n');

const scaledInputStyles = `input, textarea {
  font-size: calc(${typeScale.button[0]}px * var(--font-scale)) !important;
}`;

/** Runs in the page. react-native-web drops a text's scaling props, so they are read from its fiber. */
function observeTextElements(systemScale: number): void {
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[class*="text-"], input, textarea'
    )) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      let fiber: ReactFiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber?.memoizedProps ?? {};
      const scale = allowFontScaling ? Math.min(systemScale, maxFontSizeMultiplier ?? Infinity) : 1;
      element.style.setProperty('--font-scale', String(scale));
      // A size that the component computes is an inline style, which overrides the classes.
      if (element.style.fontSize) element.style.zoom = String(scale);
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}

/** Scales text as a phone does, within each text's `allowFontScaling` and `maxFontSizeMultiplier`. */
export async function emulateLargeText(page: Page): Promise<void> {
  await page.addStyleTag({ content: `${scaledTextStyles}\n${scaledInputStyles}` });
  await page.evaluate(observeTextElements, SYSTEM_FONT_SCALE);
}
