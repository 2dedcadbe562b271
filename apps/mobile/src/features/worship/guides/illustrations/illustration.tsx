import type { IllustrationId } from '@companion/knowledge-base/guides/guide-schema';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { Card } from '../../../../ui';
import { Lantern } from '../../../../ui/artwork';
import { Bier, Book, Ihram, Kaaba, Mosque, SafaAndMarwa, Scissors, Tawaf } from './place-scenes';
import { Bowing, Prostrating, Salam, Sitting, Standing } from './prayer-scenes';
import {
  Earth,
  Ewer,
  GESTURES,
  Shower,
  StrikingEarth,
  Washing,
  WashingFoot,
} from './purification-scenes';
import { Backdrop, VIEW_BOX } from './scenery';
import { ARM_POSES } from './standing-figures';

const SCENES: Record<IllustrationId, ReactNode> = {
  standing: <Standing pose={ARM_POSES.atSide} />,
  'hands-to-ears': <Standing pose={ARM_POSES.toEar} womanPose={ARM_POSES.toShoulder} />,
  'hands-to-shoulders': <Standing pose={ARM_POSES.toShoulder} />,
  'hands-below-chest': <Standing pose={ARM_POSES.belowChest} />,
  'hands-below-navel': <Standing pose={ARM_POSES.belowNavel} />,
  'hands-below-navel-or-on-chest': (
    <Standing pose={ARM_POSES.belowNavel} womanPose={ARM_POSES.onChest} />
  ),
  supplicating: <Standing pose={ARM_POSES.supplicating} />,
  bowing: <Bowing />,
  prostrating: <Prostrating />,
  'sitting-on-foot': <Sitting />,
  'sitting-on-ground': <Sitting isOnGround />,
  'pointing-on-foot': <Sitting isPointing />,
  'pointing-on-ground': <Sitting isOnGround isPointing />,
  'salam-both-sides': <Salam isOnBothSides />,
  'salam-right': <Salam />,
  ewer: <Ewer />,
  'wash-hands': <Washing gesture={GESTURES.hands} />,
  'rinse-mouth': <Washing gesture={GESTURES.mouth} />,
  'rinse-nose': <Washing gesture={GESTURES.nose} />,
  'wash-face': <Washing gesture={GESTURES.face} />,
  'wash-arms': <Washing gesture={GESTURES.arms} />,
  'wipe-head': <Washing gesture={GESTURES.head} />,
  'wipe-ears': <Washing gesture={GESTURES.ears} />,
  'wash-feet': <WashingFoot />,
  'shower-head': <Shower gesture={GESTURES.head} />,
  'shower-body': <Shower gesture={GESTURES.shoulder} />,
  earth: <Earth />,
  'strike-earth': <StrikingEarth />,
  'dust-face': <Washing gesture={GESTURES.face} isDry />,
  'dust-arms': <Washing gesture={GESTURES.arms} isDry />,
  'dust-hands': <Washing gesture={GESTURES.hands} isDry />,
  bier: <Bier />,
  book: <Book />,
  lantern: <Lantern x={0} y={-68} scale={1.5} />,
  mosque: <Mosque />,
  ihram: <Ihram />,
  kaaba: <Kaaba />,
  tawaf: <Tawaf />,
  'safa-and-marwa': <SafaAndMarwa />,
  scissors: <Scissors />,
};

/** Hidden from screen readers, because the step's text describes the posture. */
export function Illustration({ id, height }: { id: IllustrationId; height: number }): ReactNode {
  return (
    <Card aria-hidden isPadded={false}>
      <Svg width="100%" height={height} viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <Backdrop />
        {SCENES[id]}
      </Svg>
    </Card>
  );
}
