import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { LayoutAnimationConfig } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../../../ui';
import { useBoardArea } from '../../common';
import { HOUSING_BLOCKS, type CityPosition } from '../city-plan';
import { CITY_COLORS } from './block-drawing';
import { CITY_HEIGHT, CITY_WIDTH, STREET_WIDTH } from './city-geometry';
import { CityStatus } from './city-status';
import { FreePlot } from './free-plot';
import { HousingBlock } from './housing-block';
import { MosquePlot } from './mosque-plot';
import { Streets } from './streets';
import type { City } from './use-city';
import { useCityCamera } from './use-city-camera';

const ZOOM_STEP = 1.6;

const CITY_STYLE: ViewStyle = {
  position: 'absolute',
  width: CITY_WIDTH,
  height: CITY_HEIGHT,
  borderRadius: STREET_WIDTH,
  backgroundColor: CITY_COLORS.street,
  overflow: 'hidden',
};

function formatPosition({ cityX, cityY }: CityPosition): string {
  return `${cityX},${cityY}`;
}

/** Each block is its own small SVG: a pan moves finished bitmaps, and an edit redraws one block. */
export function CityMap({ city }: { city: City }): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const { onLayout, ...viewport } = useBoardArea();
  const { gesture, cityStyle, multiplyZoom } = useCityCamera(viewport, city.cameraTarget);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
          <Animated.View testID="city" style={[CITY_STYLE, cityStyle]}>
            <Streets />
            {HOUSING_BLOCKS.map((block) => (
              <HousingBlock key={formatPosition(block)} {...block} />
            ))}
            {city.freePlots.map((plot) => (
              <FreePlot
                key={formatPosition(plot)}
                plot={plot}
                onPress={city.isMoving ? city.moveSelectedMosque : undefined}
              />
            ))}
            <LayoutAnimationConfig skipEntering>
              {city.mosques.map((mosque) => (
                <MosquePlot
                  key={formatPosition(mosque)}
                  mosque={mosque}
                  onPress={city.selectMosque}
                />
              ))}
            </LayoutAnimationConfig>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={ZoomOut}
          label={t('city.zoomOut')}
          variant="secondary"
          onPress={() => multiplyZoom(1 / ZOOM_STEP)}
        />
        <CityStatus city={city} />
        <IconButton
          icon={ZoomIn}
          label={t('city.zoomIn')}
          variant="secondary"
          onPress={() => multiplyZoom(ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewport: { flex: 1, direction: 'ltr', overflow: 'hidden', backgroundColor: CITY_COLORS.lawn },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
}));
