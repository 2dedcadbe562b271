import { useLayoutEffect } from 'react';
import { useDirection } from '../../src/i18n/language-context';

/** On a phone `textAlign: 'left'` means the start edge; in CSS it means the physical left. */
function alignTextToStart(): void {
  const styleElement = document.querySelector<HTMLStyleElement>('#unistyles-web');
  for (const rule of Array.from(styleElement?.sheet?.cssRules ?? [])) {
    if (rule instanceof CSSStyleRule && rule.style.textAlign === 'left')
      rule.style.textAlign = 'start';
  }
}

/** Makes the browser lay out text as a phone does. */
export function DocumentDirection(): null {
  const direction = useDirection();

  useLayoutEffect(() => {
    document.documentElement.dir = direction;
    alignTextToStart();
    const observer = new MutationObserver(alignTextToStart);
    observer.observe(document.head, { childList: true, subtree: true });
    return () => observer.disconnect();
  }, [direction]);

  return null;
}
