import type { ReactNode } from 'react';

type ScreenSlots = Partial<Record<'headerAction' | 'children' | 'footer', ReactNode>>;

/** Replaces src/ui/screen in a test that renders a screen without a navigator. */
export function Screen({ headerAction, children, footer }: ScreenSlots) {
  return (
    <>
      {headerAction}
      {children}
      {footer}
    </>
  );
}
