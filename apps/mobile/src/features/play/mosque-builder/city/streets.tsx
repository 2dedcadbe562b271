import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../../../ui/artwork';
import { CITY_COLUMN_COUNT, CITY_ROW_COUNT } from '../city-plan';
import { Car } from './car';
import { BLOCK_PITCH, BLOCK_SIZE, CITY_HEIGHT, CITY_WIDTH, STREET_WIDTH } from './city-geometry';

const CAR_COLORS = [
  ILLUSTRATION_COLORS.sunset,
  ILLUSTRATION_COLORS.white,
  ILLUSTRATION_COLORS.gold,
  ILLUSTRATION_COLORS.rose,
  ILLUSTRATION_COLORS.sky,
];

/** The centre line and the two pedestrian crossings beside one block. */
function createMarkingsPath(blockIndex: number): string {
  const left = STREET_WIDTH + blockIndex * BLOCK_PITCH;
  const dashes = [28, 56, 84, 112, 140].map((x) => `M${left + x} 13.3h12v1.4h-12Z`);
  const crossings = [left + 3, left + BLOCK_SIZE - 14].flatMap((x) =>
    [3, 9.3, 15.6, 22].map((y) => `M${x} ${y}h11v3h-11Z`),
  );
  return [...dashes, ...crossings].join('');
}

/** Drawn from left to right, then rotated about its centre. Odd streets run the opposite way. */
function Street({ index, isVertical }: { index: number; isVertical: boolean }): ReactNode {
  const length = isVertical ? CITY_HEIGHT : CITY_WIDTH;
  const blockCount = isVertical ? CITY_ROW_COUNT : CITY_COLUMN_COUNT;
  const markings = Array.from({ length: blockCount }, (_, blockIndex) =>
    createMarkingsPath(blockIndex),
  );
  const rotationOffset = (length - STREET_WIDTH) / 2;
  return (
    <View
      style={{
        position: 'absolute',
        left: isVertical ? index * BLOCK_PITCH - rotationOffset : 0,
        top: isVertical ? rotationOffset : index * BLOCK_PITCH,
        width: length,
        transform: [{ rotate: `${(isVertical ? 90 : 0) + (index % 2) * 180}deg` }],
      }}
    >
      <Svg width={length} height={STREET_WIDTH}>
        <Path d={markings.join('')} fill={ILLUSTRATION_COLORS.mist} />
      </Svg>
      {!isVertical && (
        <Car
          streetLength={length}
          initialProgress={(index * 0.57) % 1}
          color={CAR_COLORS[index % CAR_COLORS.length] ?? ILLUSTRATION_COLORS.white}
        />
      )}
    </View>
  );
}

/** Only the horizontal streets have traffic, so no two cars meet at a junction. */
export const Streets = memo(function Streets(): ReactNode {
  return (
    <>
      {Array.from({ length: CITY_COLUMN_COUNT + 1 }, (_, index) => (
        <Street key={index} index={index} isVertical />
      ))}
      {Array.from({ length: CITY_ROW_COUNT + 1 }, (_, index) => (
        <Street key={index} index={index} isVertical={false} />
      ))}
    </>
  );
});
