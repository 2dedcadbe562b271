import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { createStarPath, Touchable } from '../../../../ui';
import { Bush, PlacedGroup } from '../../../../ui/artwork';
import { drawMosque, MOSQUE_HEIGHT, MOSQUE_WIDTH } from '../artwork/draw-pieces';
import { LayerPaths } from '../artwork/layer-paths';
import { SKY_COLORS } from '../artwork/palette';
import type { CityPosition } from '../city-plan';
import type { Mosque } from '../collections';
import { MosqueName, useDisplayName } from '../mosque-name';
import { BlockDrawing, CITY_COLORS } from './block-drawing';
import { BLOCK_SIZE, getBlockFrame } from './city-geometry';

const MARGIN = 11;
const GROUND_Y = 143;
const MOSQUE_SCALE = (BLOCK_SIZE - 2 * MARGIN) / MOSQUE_WIDTH;
const STAR_PATH = createStarPath(BLOCK_SIZE / 2, 82, 70);

/** The delay lets the editor's screen transition end first. */
const ARRIVAL_ANIMATION = ZoomIn.springify().delay(200);

interface MosquePlotProps {
  mosque: Mosque & CityPosition;
  onPress: (mosqueId: string) => void;
}

export const MosquePlot = memo(function MosquePlot({
  mosque,
  onPress,
}: MosquePlotProps): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const name = useDisplayName(mosque.name);
  return (
    <Animated.View
      entering={ARRIVAL_ANIMATION}
      style={{ position: 'absolute', ...getBlockFrame(mosque) }}
    >
      <Touchable
        aria-label={t('city.plot', { name, row: mosque.cityY + 1, column: mosque.cityX + 1 })}
        onPress={() => onPress(mosque.id)}
      >
        <BlockDrawing groundColor={SKY_COLORS[0]}>
          <Path d={STAR_PATH} fill={SKY_COLORS[1]} />
          <Rect
            x={6}
            y={GROUND_Y - 8}
            width={BLOCK_SIZE - 12}
            height={39}
            rx={8}
            fill={CITY_COLORS.courtyard}
          />
          <PlacedGroup x={MARGIN} y={GROUND_Y - MOSQUE_HEIGHT * MOSQUE_SCALE} scale={MOSQUE_SCALE}>
            <LayerPaths layers={drawMosque(mosque.grid)} />
          </PlacedGroup>
          <Bush x={24} y={171} scale={0.8} />
          <Bush x={BLOCK_SIZE - 24} y={171} scale={0.8} isMirrored />
        </BlockDrawing>
        <View style={styles.sign}>
          <MosqueName
            name={mosque.name}
            variant="micro"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          />
        </View>
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create((theme) => ({
  sign: {
    position: 'absolute',
    bottom: 7,
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: 22,
    maxWidth: BLOCK_SIZE - 2 * MARGIN,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.surface,
  },
}));
