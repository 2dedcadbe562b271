import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { findChange, type Difference } from './differences';
import { ObjectTarget } from './object-target';
import { SceneArtwork } from './scene-artwork';
import { SCENE_SIZE, type Scene } from './scene-schema';
import { getObjectStatus, type SpotAction, type SpotState } from './spot-reducer';

interface ScenePictureProps {
  label: string;
  scene: Scene;
  /** Omitted for the original picture. */
  appliedDifferences?: readonly Difference[];
  state: SpotState;
  /** Density-independent pixels per scene unit. */
  scale: number;
  dispatch: (action: SpotAction) => void;
}

export function ScenePicture({
  label,
  scene,
  appliedDifferences,
  state,
  scale,
  dispatch,
}: ScenePictureProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.picture}>
      <Pressable role="img" aria-label={label} onPress={() => dispatch({ type: 'tapBackground' })}>
        <Svg
          width={SCENE_SIZE.width * scale}
          height={SCENE_SIZE.height * scale}
          viewBox={`0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`}
        >
          <SceneArtwork scene={scene} differences={appliedDifferences} />
        </Svg>
      </Pressable>
      {scene.objects.map(
        (object, objectIndex) =>
          object.changes.length > 0 && (
            <ObjectTarget
              key={objectIndex}
              object={object}
              change={appliedDifferences && findChange(appliedDifferences, objectIndex)}
              status={getObjectStatus(state, objectIndex)}
              pictureScale={scale}
              onPress={() => dispatch({ type: 'tapObject', objectIndex })}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The artwork does not mirror in a right-to-left interface, so its hit areas must not either.
  picture: { direction: 'ltr', borderRadius: theme.radius.lg, overflow: 'hidden' },
}));
