import type { Page } from "@playwright/test";

/** The part of a React fiber that holds the text props, which do not reach the DOM. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    adjustsFontSizeToFit?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/** Runs in the page. The animations override the styles without changing them. */
function applyFontScale(fontScale: number) {
  function getMaxFontScale(element: Element) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
    for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false || props?.adjustsFontSizeToFit) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return 1;
  }

  const scaledTexts = [...document.querySelectorAll("[dir=auto], span")].map((element) => {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const style = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
    return { element, style };
  });
  return scaledTexts.map(({ element, style }) => element.animate(style, { fill: "forwards" }));
}

/**
 * Approximates a phone's system text size for the text that is on the page now.
 * Returns a function that restores the original size.
 */
export async function scaleText(page: Page, fontScale: number) {
  const animationsHandle = await page.evaluateHandle(applyFontScale, fontScale);
  return () =>
    animationsHandle.evaluate((animations) => {
      for (const animation of animations) animation.cancel();
    });
}
