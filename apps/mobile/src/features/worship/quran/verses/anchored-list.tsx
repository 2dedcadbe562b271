import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

/** The current row is the one at this distance below the top edge. */
const READING_LINE_OFFSET = 40;
/** Puts the preceding row wholly out of view, so that the scroll view anchors on the target row. */
const ANCHOR_OFFSET = 1;

interface AnchoredListProps {
  rowCount: number;
  /** The list scrolls to a value that it did not report itself. */
  currentIndex: number;
  onCurrentIndexChange: (index: number) => void;
  /** How many rows are mounted before the current one. Twice as many are mounted after it. */
  overscanCount: number;
  estimatedRowHeight: number;
  renderRow: (index: number) => ReactNode;
}

interface CellProps {
  ref?: Ref<View>;
  estimatedHeight: number;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Null while the row is not mounted. The cell then keeps its last height. */
  children: ReactNode;
}

function Cell({ ref, estimatedHeight, onLayout, children }: CellProps): ReactNode {
  const [height, setHeight] = useState(estimatedHeight);

  function handleLayout(event: LayoutChangeEvent): void {
    // A covered screen can report empty rows.
    if (event.nativeEvent.layout.height === 0) return;
    setHeight(event.nativeEvent.layout.height);
    onLayout(event);
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={handleLayout}
      style={children === null && { height }}
    >
      {children}
    </View>
  );
}

/**
 * A windowed list that can start at any row. FlashList positions rows from estimated heights, and
 * overlaps or omits tall ones after `initialScrollIndex`. Here every row stays in normal flow.
 */
export function AnchoredList({
  rowCount,
  currentIndex,
  onCurrentIndexChange,
  overscanCount,
  estimatedRowHeight,
  renderRow,
}: AnchoredListProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const currentCellRef = useRef<View>(null);
  const rowHeights = useRef(Array<number>(rowCount).fill(estimatedRowHeight));
  /** Undefined until the list has scrolled to its first row. */
  const visibleIndex = useRef<number>(undefined);

  function scrollToRow(index: number, rowTop: number): void {
    visibleIndex.current = index;
    scrollViewRef.current?.scrollTo({ y: rowTop + ANCHOR_OFFSET, animated: false });
  }

  function handleRowLayout(index: number, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    rowHeights.current[index] = layout.height;
    if (visibleIndex.current === undefined && index === currentIndex) scrollToRow(index, layout.y);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    if (visibleIndex.current === undefined || layoutMeasurement.height === 0) return;
    let rowBottom = 0;
    const index = rowHeights.current.findIndex((height) => {
      rowBottom += height;
      return rowBottom > contentOffset.y + READING_LINE_OFFSET;
    });
    // The last rows cannot reach the top edge.
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - READING_LINE_OFFSET;
    if (index === -1 || index === visibleIndex.current || (isAtEnd && index < visibleIndex.current))
      return;
    visibleIndex.current = index;
    onCurrentIndexChange(index);
  }

  useEffect(() => {
    if (visibleIndex.current === undefined || visibleIndex.current === currentIndex) return;
    // `measure` gives the position within the parent, after the rows around the target have mounted.
    currentCellRef.current?.measure((_, rowTop) => scrollToRow(currentIndex, rowTop));
  }, [currentIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="verse-list"
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      onScroll={handleScroll}
      scrollEventThrottle={50}
    >
      {Array.from({ length: rowCount }, (_, index) => {
        const isMounted =
          index >= currentIndex - overscanCount && index <= currentIndex + 2 * overscanCount;
        return (
          <Cell
            key={index}
            ref={index === currentIndex ? currentCellRef : undefined}
            estimatedHeight={estimatedRowHeight}
            onLayout={(event) => handleRowLayout(index, event)}
          >
            {isMounted ? renderRow(index) : null}
          </Cell>
        );
      })}
    </ScrollView>
  );
}
