export interface PageLayout {
  viewportHeight: number;
  /** From the top of the page, which starts with its illustration. */
  textTop: number;
  textHeight: number;
}

/** Centres the line at `spokenFraction`, but scrolls no further than the text's last line needs. */
export function computeScrollOffset(
  { viewportHeight, textTop, textHeight }: PageLayout,
  spokenFraction: number,
): number {
  const centeredOffset = textTop + spokenFraction * textHeight - viewportHeight / 2;
  const maxOffset = textTop + textHeight - viewportHeight;
  return Math.max(0, Math.min(centeredOffset, maxOffset));
}
