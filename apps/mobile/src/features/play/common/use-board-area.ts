import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { spacing } from '../../../ui';

interface BoardArea {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that takes `onLayout`; until its first layout, a square as wide as the content. */
export function useBoardArea(): BoardArea {
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const [size, setSize] = useState({ width: contentWidth, height: contentWidth });
  return {
    ...size,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  };
}
