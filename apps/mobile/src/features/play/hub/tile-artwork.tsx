import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { createStarPath } from '../../../ui';
import {
  createArcadePath,
  createDomePath,
  ILLUSTRATION_COLORS,
  Sky,
  Star,
  Stroke,
} from '../../../ui/artwork';
import { LetterOutline, Motif, TILE_ARTWORK_SIZE, TileBackground } from '../common';

export const WIDE_ARTWORK_SIZE = { width: 360, height: 120 };

const LETTER_TILES = [
  { transform: 'translate(40 66) rotate(-12)', path: 'M-10 12L0 -13L10 12M-6 4H6' },
  { transform: 'translate(90 52) rotate(4)', path: 'M-12 -7Q-16 3 0 3Q16 3 12 -9M0 12h.1' },
  {
    transform: 'translate(140 68) rotate(14)',
    path: 'M-14 -12H14M2 -12V13Q-3 5 -12 3Q-6 -5 2 -5Q15 -5 11 5',
  },
];
const JIGSAW_PIECE_PATH = 'M0 0H14C6 -15 34 -15 26 0H40V40H0V26C-15 34 -15 6 0 14Z';

export function MillionaireArtwork(): ReactNode {
  return (
    <>
      <TileBackground color={ILLUSTRATION_COLORS.dusk} />
      <Path d="M12 120V108H42V96H72V84H102V72H168V120Z" fill={ILLUSTRATION_COLORS.violet} />
      <Stroke
        d="M13 108H41M43 96H71M73 84H101M103 72H167"
        color={ILLUSTRATION_COLORS.gold}
        width={3}
      />
      <Motif name="trophy" x={135} y={41} scale={0.62} />
      <Path d={createStarPath(50, 46, 32)} fill={ILLUSTRATION_COLORS.ivory} />
      <Stroke
        d="M42 39C42 29 59 29 58 40Q57 43 53 45T50 51M50 60h.1"
        color={ILLUSTRATION_COLORS.terracotta}
        width={5}
      />
      <Star x={94} y={18} color={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

export function ScrambleArtwork(): ReactNode {
  return (
    <>
      <TileBackground color={ILLUSTRATION_COLORS.terracotta} />
      {LETTER_TILES.map(({ transform, path }) => (
        <G key={path} transform={transform}>
          <Rect x={-22} y={-20} width={44} height={47} rx={8} fill={ILLUSTRATION_COLORS.gold} />
          <Rect x={-22} y={-23} width={44} height={45} rx={8} fill={ILLUSTRATION_COLORS.ivory} />
          <Stroke d={path} color={ILLUSTRATION_COLORS.deepTeal} width={4} />
        </G>
      ))}
      <Stroke
        d="M70 96Q90 110 110 96M71 104L70 96L78 94M109 104L110 96L102 94"
        color={ILLUSTRATION_COLORS.ivory}
        width={2.5}
      />
    </>
  );
}

export function SpotArtwork(): ReactNode {
  return (
    <>
      <TileBackground color={ILLUSTRATION_COLORS.green} />
      <Rect x={13} y={20} width={72} height={78} rx={8} fill={ILLUSTRATION_COLORS.ivory} />
      <Rect x={95} y={20} width={72} height={78} rx={8} fill={ILLUSTRATION_COLORS.ivory} />
      <Motif name="camel" x={49} y={60} scale={0.6} />
      <Stroke d="M152 86L167 108" color={ILLUSTRATION_COLORS.night} width={9} />
      <Circle
        cx={131}
        cy={56}
        r={36}
        fill={ILLUSTRATION_COLORS.white}
        stroke={ILLUSTRATION_COLORS.gold}
        strokeWidth={6}
      />
      <Motif name="camel" x={132} y={58} scale={0.5} isMirrored />
    </>
  );
}

export function JigsawArtwork(): ReactNode {
  return (
    <>
      <TileBackground color={ILLUSTRATION_COLORS.gold} />
      <Rect x={16} y={12} width={102} height={96} rx={4} fill={ILLUSTRATION_COLORS.lapis} />
      <Motif name="mosque" x={67} y={64} scale={0.88} />
      <Stroke
        d="M78 13V32C93 24 93 52 78 44V68H52C60 53 32 53 40 68H17"
        color={ILLUSTRATION_COLORS.night}
        width={1.3}
        opacity={0.7}
      />
      <Path d={JIGSAW_PIECE_PATH} transform="translate(78 68)" fill={ILLUSTRATION_COLORS.brown} />
      <G transform="translate(135 40) rotate(14)">
        <Path
          d={JIGSAW_PIECE_PATH}
          fill={ILLUSTRATION_COLORS.ivory}
          stroke={ILLUSTRATION_COLORS.brown}
          strokeWidth={1.5}
        />
        <Path d="M1 7H39V12H1Z" fill={ILLUSTRATION_COLORS.terracotta} />
        <Path
          d={createArcadePath({ x: 20, y: 34, width: 26, height: 16 }, 2)}
          fill={ILLUSTRATION_COLORS.teal}
        />
      </G>
    </>
  );
}

export function BuilderArtwork(): ReactNode {
  return (
    <>
      <Rect {...TILE_ARTWORK_SIZE} fill={ILLUSTRATION_COLORS.lapis} />
      <Stroke
        d={`M0 20${'h180m-180 20'.repeat(5)}M20 0${'v120m20 -120'.repeat(8)}`}
        color={ILLUSTRATION_COLORS.sky}
        width={0.6}
        opacity={0.3}
      />
      <Path d="M0 108H180V120H0Z" fill={ILLUSTRATION_COLORS.green} />
      <Motif name="minaret" x={30} y={62} scale={0.92} />
      <Path d="M54 66H126V108H54Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path d="M126 66V108H110Q98 94 108 84T104 66Z" fill={ILLUSTRATION_COLORS.rose} />
      <Path
        d={createArcadePath({ x: 90, y: 108, width: 66, height: 28 }, 3)}
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d={createDomePath({ x: 0, y: 0, width: 44, height: 40 }, 0.5)}
        transform="translate(92 50) rotate(8)"
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Stroke d="M76 54V60M90 56V61M104 57V61" color={ILLUSTRATION_COLORS.sky} />
      <G transform="translate(130 92) rotate(35)">
        <Stroke d="M0 -26V-58" color={ILLUSTRATION_COLORS.sunset} width={6} />
        <Path d="M-5 -19L-4 -29H4L5 -19Z" fill={ILLUSTRATION_COLORS.mist} />
        <Path d="M-5 -19H5Q12 -8 -2 4Q-10 -10 -5 -19Z" fill={ILLUSTRATION_COLORS.rose} />
      </G>
    </>
  );
}

export function StoriesArtwork(): ReactNode {
  return (
    <>
      <Sky
        {...WIDE_ARTWORK_SIZE}
        colors={[ILLUSTRATION_COLORS.lapis, ILLUSTRATION_COLORS.violet, ILLUSTRATION_COLORS.sunset]}
      />
      <Stroke
        d="M18 18h.1M62 30h.1M96 12h.1M128 34h.1M232 16h.1M262 38h.1M344 44h.1"
        color={ILLUSTRATION_COLORS.ivory}
        width={2.5}
      />
      <Star x={40} y={22} />
      <Motif name="crescent" x={310} y={24} scale={0.3} />
      <Path d="M180 104Q250 72 300 86T360 80V120H180Z" fill={ILLUSTRATION_COLORS.sand} />
      <Motif name="palm" x={334} y={78} scale={0.58} />
      <Motif name="camel" x={286} y={88} scale={0.48} isMirrored />
      <Motif name="whale" x={56} y={76} scale={0.66} />
      <Path d={`M0 98${'q10 8 20 0'.repeat(9)}V120H0Z`} fill={ILLUSTRATION_COLORS.turquoise} />
      {[1, -1].map((side) => (
        <G key={side} transform={`translate(180 112) scale(${side} 1)`}>
          <Path d="M0 4Q36 -4 76 2L66 -30H0Z" fill={ILLUSTRATION_COLORS.terracotta} />
          <Path
            d="M0 0Q32 -14 70 -4L58 -40Q24 -48 0 -32Z"
            fill={side === 1 ? ILLUSTRATION_COLORS.ivory : ILLUSTRATION_COLORS.white}
          />
          <Stroke
            d="M10 -20Q30 -30 54 -25M10 -12Q32 -22 57 -16"
            color={ILLUSTRATION_COLORS.gold}
            width={1.5}
          />
        </G>
      ))}
      <Motif name="dhow" x={180} y={46} scale={0.78} />
    </>
  );
}

const ALPHABET_TILES = [
  { name: 'alif', transform: 'translate(312 56) rotate(6)', color: ILLUSTRATION_COLORS.teal },
  { name: 'ba', transform: 'translate(246 66) rotate(-5)', color: ILLUSTRATION_COLORS.terracotta },
  { name: 'ta', transform: 'translate(180 54) rotate(3)', color: ILLUSTRATION_COLORS.lapis },
  { name: 'tha', transform: 'translate(114 66) rotate(-6)', color: ILLUSTRATION_COLORS.green },
  { name: 'jim', transform: 'translate(48 56) rotate(5)', color: ILLUSTRATION_COLORS.dusk },
] as const;

export function LettersArtwork(): ReactNode {
  return (
    <>
      <Rect {...WIDE_ARTWORK_SIZE} fill={ILLUSTRATION_COLORS.gold} />
      <Path d={createStarPath(180, 60, 130)} fill={ILLUSTRATION_COLORS.white} fillOpacity={0.2} />
      {ALPHABET_TILES.map(({ name, transform, color }) => (
        <G key={name} transform={`${transform} scale(0.48)`}>
          <Rect x={-58} y={-66} width={116} height={132} rx={16} fill={color} />
          <LetterOutline name={name} color={ILLUSTRATION_COLORS.ivory} />
        </G>
      ))}
    </>
  );
}
