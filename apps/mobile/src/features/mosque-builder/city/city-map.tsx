import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { LayoutAnimationConfig } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../../ui';
import { useBoardArea } from '../../games';
import { HOUSING_BLOCKS, type CityPosition } from '../city-plan';
import { CITY_COLORS } from './block-drawing';
import { CITY_HEIGHT, CITY_WIDTH } from './city-geometry';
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
  overflow: 'hidden',
};

function formatPosition({ cityX, cityY }: CityPosition): string {
  return `${cityX},${cityY}`;
}

/** Each block is its own small SVG: a pan moves finished bitmaps, and an edit redraws one block. */
export function CityMap({ city }: { city: City }): ReactNode {
  const { t } = useTranslation('mosque-builder');
  const { onLayout, ...viewport } = useBoardArea();
  const { gesture, cityStyle, zoomBy } = useCityCamera(viewport, city.cameraTarget);
  return (
    <View onLayout={onLayout} style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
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
      <View style={styles.zoomControls}>
        <IconButton
          icon={ZoomIn}
          label={t('city.zoomIn')}
          variant="secondary"
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomOut}
          label={t('city.zoomOut')}
          variant="secondary"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1 },
  viewport: { flex: 1, direction: 'ltr', overflow: 'hidden', backgroundColor: CITY_COLORS.street },
  zoomControls: {
    position: 'absolute',
    end: theme.spacing.md,
    bottom: theme.spacing.md,
    gap: theme.spacing.sm,
  },
}));
