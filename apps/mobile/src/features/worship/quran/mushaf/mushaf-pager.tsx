import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { usePageTurn, type PageTurnOptions } from '../../../../ui/use-page-turn';

interface SlideProps {
  pageIndex: number;
  position: SharedValue<number>;
  isOpen: boolean;
  children: ReactNode;
}

function Slide({ pageIndex, position, isOpen, children }: SlideProps): ReactNode {
  const { width } = useWindowDimensions();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - pageIndex) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isOpen} style={[{ position: 'absolute', inset: 0 }, slideStyle]}>
      {children}
    </Animated.View>
  );
}

interface MushafPagerProps extends PageTurnOptions {
  renderPage: (pageIndex: number) => ReactNode;
}

/** The next page lies to the left in every interface language. At most three pages are mounted. */
export function MushafPager({ renderPage, ...options }: MushafPagerProps): ReactNode {
  const { pageIndex, pageCount } = options;
  const { position, gesture } = usePageTurn(options, 'rtl');
  // The adjacent pages mount in a later render, so that they do not delay the open one.
  const deferredIndex = useDeferredValue(pageIndex, -Infinity);
  const mountedIndexes = [pageIndex - 1, pageIndex, pageIndex + 1]
    .filter((index) => index >= 0 && index < pageCount)
    .filter((index) => index === pageIndex || Math.abs(index - deferredIndex) <= 1);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        {mountedIndexes.map((index) => (
          <Slide key={index} pageIndex={index} position={position} isOpen={index === pageIndex}>
            {renderPage(index)}
          </Slide>
        ))}
      </View>
    </GestureDetector>
  );
}
