import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { useDirection } from '../../../../i18n/language-context';
import { ILLUSTRATION_COLORS } from '../../../../ui/artwork';

const PERSPECTIVE = 2400;
const FILL_STYLE = { position: 'absolute', inset: 0 } as const;
const SHADE_STYLE = {
  ...FILL_STYLE,
  backgroundColor: ILLUSTRATION_COLORS.night,
  pointerEvents: 'none',
} as const;

interface TurningPageProps {
  index: number;
  isOpen: boolean;
  position: SharedValue<number>;
  children: ReactNode;
}

/** Swings around the spine, at the start edge, as `position` goes from `index` to `index + 1`. */
export function TurningPage({ index, isOpen, position, children }: TurningPageProps): ReactNode {
  const isRightToLeft = useDirection() === 'rtl';
  const turnStyle = useAnimatedStyle(() => {
    const turnFraction = clamp(position.get() - index, 0, 1);
    // At this angle the free edge has moved as far as the finger.
    const radians = Math.acos(1 - turnFraction);
    return {
      opacity: turnFraction < 1 ? 1 : 0,
      transform: [
        { perspective: PERSPECTIVE },
        { rotateY: `${isRightToLeft ? radians : -radians}rad` },
      ],
    };
  });
  // A page is darker while another covers it, and again as it turns away from the light.
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(position.get() - index, [-1, 0, 1], [0.4, 0, 0.16], 'clamp'),
  }));

  return (
    // A parent of its own keeps iOS from intersecting the rotated page with the others.
    <View
      collapsable={false}
      aria-hidden={!isOpen}
      style={[FILL_STYLE, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Animated.View
        style={[{ flex: 1, transformOrigin: isRightToLeft ? 'right' : 'left' }, turnStyle]}
      >
        <View style={styles.paper}>
          {children}
          <Animated.View style={[SHADE_STYLE, shadeStyle]} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  paper: {
    flex: 1,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.surface,
    overflow: 'hidden',
  },
}));
