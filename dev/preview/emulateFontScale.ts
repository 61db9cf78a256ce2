import {Dimensions, type TextProps} from 'react-native';

/** The elements that react-native-web renders for Text and TextInput. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';
const SCALED_CLASS = 'scaled-text';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/** react-native-web drops the scaling props, so they are read from React's fibers. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && fiber.stateNode !== element.parentElement) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.classList.remove(SCALED_CLASS));
  // Reading every size before writing any avoids a style recalculation per element.
  const baseSizes = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontSize, lineHeight};
  });
  for (const {element, fontSize, lineHeight} of baseSizes) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--font-scale', String(scale));
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    element.classList.add(SCALED_CLASS);
  }
}

/** Scales text linearly, as a phone's text size setting does. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
  new MutationObserver(() => scaleTextElements(fontScale)).observe(
    document.body,
    {childList: true, subtree: true},
  );
}
