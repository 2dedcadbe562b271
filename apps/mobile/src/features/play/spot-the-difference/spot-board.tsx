import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Column, spacing } from '../../../ui';
import { useBoardArea } from '../common';
import { ScenePicture } from './scene-picture';
import { SCENE_SIZE, type Scene } from './scene-schema';
import type { SpotAction, SpotState } from './spot-reducer';

const PICTURE_GAP = spacing.sm;
const SHAKE_OFFSETS = [-7, 7, -4, 0];
const SHAKE_STEP_MS = 60;

interface SpotBoardProps {
  scene: Scene;
  state: SpotState;
  dispatch: (action: SpotAction) => void;
}

/** Both pictures, as large as the available area allows. They shake after a miss. */
export function SpotBoard({ scene, state, dispatch }: SpotBoardProps): ReactNode {
  const { t } = useTranslation('play/spot-the-difference');
  const { width, height, onLayout } = useBoardArea();
  const scale = Math.min(width / SCENE_SIZE.width, (height - PICTURE_GAP) / 2 / SCENE_SIZE.height);
  const pictureProps = { scene, state, scale, dispatch };

  const shakeOffset = useSharedValue(0);
  useEffect(() => {
    if (state.missCount === 0) return;
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }));
    shakeOffset.set(withSequence(...steps));
  }, [shakeOffset, state.missCount]);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  return (
    <Column fills align="center" justify="center" onLayout={onLayout}>
      <Animated.View style={[{ gap: PICTURE_GAP }, shakeStyle]}>
        <ScenePicture {...pictureProps} label={t('topPicture')} />
        <ScenePicture
          {...pictureProps}
          label={t('bottomPicture')}
          appliedDifferences={state.differences}
        />
      </Animated.View>
    </Column>
  );
}
