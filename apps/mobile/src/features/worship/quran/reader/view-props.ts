/** Word indexes count the result of `splitVerseWords`. */
export interface WordMask {
  isWordHidden: (verseId: number, wordIndex: number) => boolean;
  onHiddenWordPress: (verseId: number, wordIndex: number) => void;
}

/** What the mushaf view and the verse view both draw. Pages and rows are memoized on these values. */
export interface VerseDisplayProps {
  highlightedVerseId?: number;
  /** A word of the highlighted verse. */
  highlightedWordIndex?: number;
  wordMask?: WordMask;
  /** Refs such as "quran:2:255". */
  bookmarkedRefs: ReadonlySet<string>;
  onVersePress: (verseId: number) => void;
}

export interface ReaderViewProps extends VerseDisplayProps {
  /** The reading position. The view moves to a value that it did not report itself. */
  verseId: number;
  onVerseIdChange: (verseId: number) => void;
}

/** Drops a highlight outside [`firstVerseId`, `endVerseId`), so that other pages and rows do not render. */
export function limitHighlight(
  props: VerseDisplayProps,
  firstVerseId: number,
  endVerseId: number,
): VerseDisplayProps {
  const { highlightedVerseId = 0 } = props;
  if (highlightedVerseId >= firstVerseId && highlightedVerseId < endVerseId) return props;
  return { ...props, highlightedVerseId: undefined, highlightedWordIndex: undefined };
}
