import { getSimulation, subscribeToSimulation } from './simulation';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

function scaleDeclaration(style: CSSStyleDeclaration) {
  // Icons set allowFontScaling to false.
  if (style.fontFamily.includes('Ionicons')) {
    return;
  }
  for (const property of SCALED_PROPERTIES) {
    const value = style.getPropertyValue(property);
    if (value.endsWith('px')) {
      style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
}

/** React Native Web puts StyleSheet styles in one sheet, and all other styles inline. */
function scaleAppStyles() {
  const sheet = document.querySelector<HTMLStyleElement>(
    '#react-native-stylesheet',
  )?.sheet;
  for (const rule of sheet?.cssRules ?? []) {
    if (rule instanceof CSSStyleRule) {
      scaleDeclaration(rule.style);
    }
  }
  document
    .querySelectorAll<HTMLElement>(
      '[style*="font-size"], [style*="line-height"]',
    )
    .forEach(element => scaleDeclaration(element.style));
}

/** Multiplies font sizes and line heights by fontScale, as the phone's font size setting does. */
export function simulateFontScale(): void {
  const observer = new MutationObserver(scaleAppStyles);

  function applyFontScale() {
    const { fontScale } = getSimulation();
    document.documentElement.style.setProperty(
      '--font-scale',
      String(fontScale),
    );
    if (fontScale === 1) {
      observer.disconnect();
      return;
    }
    scaleAppStyles();
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['class', 'style'],
    });
  }

  applyFontScale();
  subscribeToSimulation(applyFontScale);
}
