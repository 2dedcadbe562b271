import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Sky, Stroke } from '../../../ui/artwork';
import { Motif, MOTIFS } from '../common';
import { applyChange, findChange, type Difference } from './differences';
import { SCENE_SIZE, type Scene, type SceneObject } from './scene-schema';

function ObjectArtwork({ motif, x, y, scale, isMirrored }: SceneObject): ReactNode {
  const centerY = y - (MOTIFS[motif].height * scale) / 2;
  return <Motif name={motif} x={x} y={centerY} scale={scale} isMirrored={isMirrored} />;
}

interface SceneArtworkProps {
  scene: Scene;
  differences?: readonly Difference[];
}

/** SVG content that fills `SCENE_SIZE`. */
export const SceneArtwork = memo(function SceneArtwork({
  scene,
  differences = [],
}: SceneArtworkProps): ReactNode {
  return (
    <>
      <Sky {...SCENE_SIZE} colors={scene.skyColors} />
      {scene.backdrop.map(({ name, path, color, opacity, strokeWidth }) =>
        strokeWidth === undefined ? (
          <Path key={name} d={path} fill={color} fillOpacity={opacity} />
        ) : (
          <Stroke key={name} d={path} color={color} opacity={opacity} width={strokeWidth} />
        ),
      )}
      {scene.objects.map((original, objectIndex) => {
        const change = findChange(differences, objectIndex);
        const object = change ? applyChange(original, change) : original;
        return object && <ObjectArtwork key={objectIndex} {...object} />;
      })}
    </>
  );
});
