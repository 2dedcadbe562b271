import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS, Stroke } from '../../../../../ui/artwork';
import type { LandscapeProps } from '../lighting';

const GRASS_PATH = [
  [20, 226],
  [128, 214],
  [186, 254],
  [250, 208],
  [326, 232],
  [384, 238],
]
  .map(([x, y]) => `M${x} ${y}l-3 -5m5 5v-7m2 7l3 -5`)
  .join('');

function Hills({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 146Q40 112 92 138Q140 162 200 154Q260 150 300 130Q350 110 400 142V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.teal, 0.62)}
      />
      <Path
        d="M0 164Q70 142 150 166T290 162T400 160V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.green, 0.35)}
      />
    </>
  );
}

export function Meadow({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Hills applyLighting={applyLighting} />
      <Path
        d="M150 172a7 8 0 0 1 12 -6a6 6 0 0 1 10 8ZM250 176a6 7 0 0 1 10 -8a8 8 0 0 1 14 7Z"
        fill={applyLighting(ILLUSTRATION_COLORS.green, 0.15)}
      />
      <Path
        d="M0 192Q90 170 200 186T400 178V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.lightGreen, 0.12)}
      />
      <Path
        d="M0 232Q100 212 210 236T400 224V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.green)}
        opacity={0.35}
      />
      <Stroke d={GRASS_PATH} color={applyLighting(ILLUSTRATION_COLORS.green)} width={1.3} />
    </>
  );
}

export function Garden({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Meadow applyLighting={applyLighting} />
      <Path
        d="M212 186Q180 198 208 210Q240 226 160 260H292Q304 224 240 206Q208 196 228 188Z"
        fill={applyLighting(ILLUSTRATION_COLORS.sand)}
      />
      <Path
        d="M215 186Q186 198 214 210Q248 226 174 260H280Q296 226 236 207Q202 196 224 188Z"
        fill={applyLighting(ILLUSTRATION_COLORS.turquoise, 0.15)}
      />
      <Stroke
        d="M228 216h12M240 230h20M218 244h18M246 251h18"
        color={applyLighting(ILLUSTRATION_COLORS.mist)}
        width={1.5}
        opacity={0.8}
      />
    </>
  );
}

export function Fields({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Hills applyLighting={applyLighting} />
      <Path
        d="M0 178Q120 162 240 176T400 172V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.lightGreen, 0.2)}
      />
      <Path
        d="M0 200Q110 178 230 196T400 190V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.gold, 0.1)}
      />
      <Path
        d="M0 218Q130 196 250 216T400 212V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.lightGreen)}
      />
      <Stroke
        d="M0 230Q130 208 250 228T400 224M0 243Q130 221 250 241T400 237M0 257Q130 235 250 255T400 251"
        color={applyLighting(ILLUSTRATION_COLORS.green)}
        width={2}
        opacity={0.45}
      />
      <Stroke
        d="M0 209Q120 187 240 206T400 201"
        color={applyLighting(ILLUSTRATION_COLORS.ochre)}
        width={1.5}
        opacity={0.6}
      />
    </>
  );
}
