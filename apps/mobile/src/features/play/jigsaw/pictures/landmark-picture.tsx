import { memo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { PICTURE_VIEW_BOX } from '../grid';
import type { LandmarkId } from '../landmarks';
import { AlAqsa } from './al-aqsa';
import { Badshahi } from './badshahi';
import { Djenne } from './djenne';
import { HassanII } from './hassan-ii';
import { MasjidAlHaram } from './masjid-al-haram';
import { ProphetsMosque } from './prophets-mosque';
import { SheikhZayed } from './sheikh-zayed';
import { SultanAhmed } from './sultan-ahmed';

const PICTURES: Record<LandmarkId, ComponentType> = {
  'masjid-al-haram': MasjidAlHaram,
  'prophets-mosque': ProphetsMosque,
  'al-aqsa': AlAqsa,
  'sultan-ahmed': SultanAhmed,
  badshahi: Badshahi,
  'sheikh-zayed': SheikhZayed,
  'hassan-ii': HassanII,
  djenne: Djenne,
};

interface PictureProps {
  landmarkId: LandmarkId;
}

/** The elements of a picture, for use inside an `Svg`. */
export const LandmarkPicture = memo(function LandmarkPicture({
  landmarkId,
}: PictureProps): ReactNode {
  const Picture = PICTURES[landmarkId];
  return <Picture />;
});

/** The whole picture, as a square that is as wide as its parent. */
export const LandmarkImage = memo(function LandmarkImage({ landmarkId }: PictureProps): ReactNode {
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: 1 }}>
      <Svg width="100%" height="100%" viewBox={PICTURE_VIEW_BOX}>
        <LandmarkPicture landmarkId={landmarkId} />
      </Svg>
    </View>
  );
});
