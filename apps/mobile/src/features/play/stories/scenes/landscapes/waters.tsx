import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS, PlacedGroup, Sky, Stroke } from '../../../../../ui/artwork';
import type { LandscapeProps } from '../lighting';

/** A band of pointed waves from the line `y` to the bottom edge. */
function createWavePath(y: number, wavelength: number): string {
  const wave = `q${wavelength / 2} ${wavelength / 4} ${wavelength} 0`;
  return `M${-wavelength / 3} ${y}${wave.repeat(Math.ceil(400 / wavelength) + 1)}V260H0Z`;
}

export function Sea({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Rect
        y={152}
        width={400}
        height={108}
        fill={applyLighting(ILLUSTRATION_COLORS.turquoise, 0.45)}
      />
      <Path d={createWavePath(168, 24)} fill={applyLighting(ILLUSTRATION_COLORS.turquoise, 0.22)} />
      <Path d={createWavePath(194, 38)} fill={applyLighting(ILLUSTRATION_COLORS.turquoise)} />
      <Path d={createWavePath(232, 56)} fill={applyLighting(ILLUSTRATION_COLORS.teal)} />
      <Stroke
        d="M30 162h22M310 161h30M62 186h18M338 186h22M20 218h24M352 220h22"
        color={applyLighting(ILLUSTRATION_COLORS.mist)}
        width={1.5}
        opacity={0.55}
      />
    </>
  );
}

export function Waves({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 120Q30 70 74 84Q52 96 70 122Q110 170 200 160Q290 160 318 100Q340 60 384 76Q362 90 376 112Q386 126 400 128V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.teal, 0.35)}
      />
      <Stroke
        d="M6 111Q34 72 72 84M316 104Q340 62 382 76"
        color={applyLighting(ILLUSTRATION_COLORS.mist)}
        width={3.5}
        opacity={0.8}
      />
      <Stroke
        d="M16 130Q26 108 42 100M30 146Q36 128 46 120M322 132Q334 100 350 92M340 142Q344 122 354 114"
        color={applyLighting(ILLUSTRATION_COLORS.turquoise)}
        width={2}
        opacity={0.6}
      />
      <Path d={createWavePath(166, 70)} fill={applyLighting(ILLUSTRATION_COLORS.teal)} />
    </>
  );
}

export function Shore({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Rect
        y={146}
        width={400}
        height={114}
        fill={applyLighting(ILLUSTRATION_COLORS.turquoise, 0.3)}
      />
      <Path d={createWavePath(168, 26)} fill={applyLighting(ILLUSTRATION_COLORS.turquoise)} />
      <Stroke
        d="M24 156h26M150 158h32M210 153h18M30 188h22M130 184h20"
        color={applyLighting(ILLUSTRATION_COLORS.mist)}
        width={1.5}
        opacity={0.7}
      />
      <Path
        d="M0 222Q30 208 66 212Q96 196 140 198Q170 180 220 180Q280 160 400 158V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.mist)}
      />
      <Path
        d="M0 228Q90 214 150 202Q260 168 400 162V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.gold)}
      />
      <Path
        d="M0 240Q100 222 170 206Q280 176 400 172V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.sand)}
      />
      <Stroke
        d="M96 244h20M108 250h18M250 204h20M356 190h20"
        color={applyLighting(ILLUSTRATION_COLORS.ochre)}
        width={1.3}
        opacity={0.6}
      />
      <Path
        d="M150 238a6 6 0 1 1 10 0l-5 3ZM52 252a4 4 0 1 1 7 0l-3.5 2Z"
        fill={applyLighting(ILLUSTRATION_COLORS.rose)}
      />
    </>
  );
}

export function River({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 140Q70 122 150 140T400 134V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.ochre, 0.5)}
      />
      <Path d="M0 152Q200 140 400 152V260H0Z" fill={applyLighting(ILLUSTRATION_COLORS.sand)} />
      <Path
        d="M0 164Q200 156 400 164V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.lightGreen)}
      />
      <Path
        d="M0 174Q100 168 200 174T400 172V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.turquoise, 0.3)}
      />
      <Path
        d="M0 200Q100 188 200 200T400 196V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.turquoise, 0.08)}
      />
      <Path
        d="M0 240Q100 228 200 244T400 236V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.teal)}
        opacity={0.6}
      />
      <Stroke
        d="M60 184h36M76 190h16M236 184h30M306 206h26M84 214h18M180 250h30"
        color={applyLighting(ILLUSTRATION_COLORS.mist)}
        width={1.5}
        opacity={0.65}
      />
    </>
  );
}

function WaterWall({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 22Q70 4 128 34Q164 56 150 78Q176 110 186 162L104 260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.teal)}
      />
      <Path
        d="M0 22Q70 4 128 34Q164 56 150 78Q138 58 116 66Q96 78 104 130Q108 200 62 260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.turquoise)}
      />
      <Stroke
        d="M10 56Q50 36 88 46M62 76Q54 130 56 160Q54 206 26 244M84 84Q78 110 82 150M132 96Q146 140 138 190M158 124Q166 146 164 168"
        color={applyLighting(ILLUSTRATION_COLORS.sky)}
        width={2}
        opacity={0.6}
      />
      <Stroke
        d="M0 22Q70 4 128 34Q160 54 151 75"
        color={applyLighting(ILLUSTRATION_COLORS.white)}
        width={7}
      />
      {[
        [22, 16, 9],
        [44, 14, 7],
        [68, 16, 10],
        [92, 20, 7],
        [114, 27, 9],
        [136, 39, 7],
        [152, 58, 7],
        [166, 46, 2.5],
        [168, 70, 2],
      ].map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={applyLighting(ILLUSTRATION_COLORS.white)} />
      ))}
      <Stroke d="M185 163L104 260" color={applyLighting(ILLUSTRATION_COLORS.mist)} width={3} />
      <Path
        d="M22 130q10 -9 20 0q-10 9 -20 0l-6 5v-10ZM58 188q8 -7 16 0q-8 7 -16 0l-5 4v-8Z"
        fill={ILLUSTRATION_COLORS.sunset}
      />
    </>
  );
}

export function PartedSea({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M150 156Q200 140 250 156V170H150Z"
        fill={applyLighting(ILLUSTRATION_COLORS.ochre, 0.45)}
      />
      <Rect y={160} width={400} height={100} fill={applyLighting(ILLUSTRATION_COLORS.sand)} />
      <Stroke
        d="M192 180h14M180 202h20M206 216h22M160 238h26M212 248h28"
        color={applyLighting(ILLUSTRATION_COLORS.gold)}
        width={2}
      />
      <WaterWall applyLighting={applyLighting} />
      <PlacedGroup x={400} y={0} isMirrored>
        <WaterWall applyLighting={applyLighting} />
      </PlacedGroup>
    </>
  );
}

export function Underwater(): ReactNode {
  return (
    <>
      <Sky
        width={400}
        height={260}
        colors={[ILLUSTRATION_COLORS.teal, ILLUSTRATION_COLORS.lapis, ILLUSTRATION_COLORS.night]}
      />
      <Path
        d="M0 0H400V14Q350 28 300 16T200 16T100 16T0 18Z"
        fill={ILLUSTRATION_COLORS.turquoise}
        opacity={0.3}
      />
      <Path
        d="M0 206Q40 186 84 216T190 228T300 218T400 196V260H0Z"
        fill={ILLUSTRATION_COLORS.lapis}
        opacity={0.8}
      />
      <Path d="M0 242Q90 226 190 246T400 238V260H0Z" fill={ILLUSTRATION_COLORS.deepTeal} />
      {[
        [24, 150, 3],
        [31, 132, 2],
        [112, 44, 2.5],
        [300, 52, 4],
        [309, 36, 2.5],
        [372, 140, 3],
        [380, 122, 2],
      ].map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={ILLUSTRATION_COLORS.sky} opacity={0.4} />
      ))}
    </>
  );
}
