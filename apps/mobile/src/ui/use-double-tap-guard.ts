import { useEffect, useState } from 'react';

/** The longest time from the start of a double tap's first touch to the start of its second. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

let lastTouchTime = -Infinity;

export function recordTouch(): void {
  lastTouchTime = performance.now();
}

function getRemainingMs(): number {
  return lastTouchTime + DOUBLE_TAP_TIMEOUT_MS - performance.now();
}

function createGuard(actionName?: string): { actionName?: string; isActive: boolean } {
  return { actionName, isActive: getRemainingMs() > 0 };
}

/**
 * True while a control must ignore touches: it mounted, or its `actionName` changed, so soon after
 * a touch that the next touch would be the second half of a double tap. A control that stays the
 * same is never guarded, so a counter receives every tap.
 */
export function useDoubleTapGuard(actionName?: string): boolean {
  const [guard, setGuard] = useState(() => createGuard(actionName));
  if (guard.actionName !== actionName) setGuard(createGuard(actionName));

  useEffect(() => {
    if (!guard.isActive) return;
    const timer = setTimeout(() => setGuard({ ...guard, isActive: false }), getRemainingMs());
    return () => clearTimeout(timer);
  }, [guard]);

  return guard.isActive;
}
