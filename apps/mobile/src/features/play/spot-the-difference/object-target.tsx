import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '../../../ui';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';
import { CheckMark, PopIn, useGameLabels } from '../common';
import { applyChange } from './differences';
import { computeHitArea } from './hit-area';
import type { ObjectChange, SceneObject } from './scene-schema';
import type { ObjectStatus } from './spot-reducer';

/** Where hit areas overlap, a difference that remains to be found receives the tap. */
const Z_INDEXES: Record<ObjectStatus, number> = { identical: 0, found: 1, different: 2, hinted: 2 };
const RING_RADIUS = 26;
const OUTLINE_WIDTH = 2.5;

interface ObjectTargetProps {
  object: SceneObject;
  /** The change that this picture applies to the object. */
  change?: ObjectChange;
  status: ObjectStatus;
  pictureScale: number;
  onPress: () => void;
}

/** Its label describes the object as drawn, so a screen reader user can compare the pictures. */
export function ObjectTarget({
  object,
  change,
  status,
  pictureScale,
  onPress,
}: ObjectTargetProps): ReactNode {
  const { t } = useTranslation('play/spot-the-difference');
  const gameLabels = useGameLabels();
  const hitArea = computeHitArea(object, pictureScale);
  const { motif } = (change && applyChange(object, change)) ?? object;
  const name = gameLabels.getMotifName(motif);
  const description = change ? t(`changes.${change.kind}`, { name }) : name;
  const isMarked = status === 'found' || status === 'hinted';

  return (
    <Touchable
      aria-label={isMarked ? t(`marks.${status}`, { description }) : description}
      onPress={onPress}
      style={{ position: 'absolute', zIndex: Z_INDEXES[status], ...hitArea }}
    >
      {isMarked && (
        <PopIn key={status}>
          <View style={styles.outline(hitArea.height)}>
            <View style={styles.ring(status === 'hinted')} />
          </View>
        </PopIn>
      )}
      {status === 'found' && <CheckMark />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: (height: number) => ({
    height,
    borderRadius: RING_RADIUS + OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: ILLUSTRATION_COLORS.white,
  }),
  ring: (isHint: boolean) => ({
    flex: 1,
    borderRadius: RING_RADIUS,
    borderWidth: isHint ? 4 : 2.5,
    borderStyle: isHint ? 'dashed' : 'solid',
    borderColor: isHint ? ILLUSTRATION_COLORS.crimson : ILLUSTRATION_COLORS.deepGreen,
  }),
});
