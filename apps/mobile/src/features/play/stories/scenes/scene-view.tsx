import { SCENE_HEIGHT, SCENE_WIDTH, type Scene } from '@companion/stories/scene-schema';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { ILLUSTRATION_COLORS, PlacedGroup, Sky, Stroke } from '../../../../ui/artwork';
import { LANDSCAPES } from './landscapes';
import { createLightingFunction, LIGHTINGS } from './lighting';
import { OBJECTS, SKY_OBJECT_NAMES } from './objects';

/** Every landscape covers the scene below this line. */
const SKY_HEIGHT = 190;
const STAR_FIELD_PATH = Array.from(
  { length: 46 },
  (_, index) => `M${(index * 149) % SCENE_WIDTH} ${(index * index * 37) % 131}h0.1`,
).join('');

function renderObjects(objects: Scene['objects']): ReactNode {
  return objects.map(({ name, ...placement }, index) => {
    const SceneObject = OBJECTS[name];
    return (
      <PlacedGroup key={index} {...placement}>
        <SceneObject x={0} y={0} />
      </PlacedGroup>
    );
  });
}

/** Fills its parent's width. Screen readers skip it, because it adds nothing to the text. */
export const SceneView = memo(function SceneView({ scene }: { scene: Scene }): ReactNode {
  const lighting = LIGHTINGS[scene.sky];
  const Landscape = LANDSCAPES[scene.landscape];
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Sky width={SCENE_WIDTH} height={SKY_HEIGHT} colors={lighting.skyColors} />
        {scene.sky === 'night' && (
          <Stroke
            d={STAR_FIELD_PATH}
            color={ILLUSTRATION_COLORS.ivory}
            width={1.4}
            opacity={0.55}
          />
        )}
        {renderObjects(scene.objects.filter(({ name }) => SKY_OBJECT_NAMES.has(name)))}
        <Landscape applyLighting={createLightingFunction(lighting)} />
        {renderObjects(scene.objects.filter(({ name }) => !SKY_OBJECT_NAMES.has(name)))}
      </Svg>
    </View>
  );
});
