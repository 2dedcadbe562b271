import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import {
  createArchPath,
  ILLUSTRATION_COLORS,
  PlacedGroup,
  Stroke,
} from '../../../../../ui/artwork';
import { createStarPath } from '../../../../../ui/star-path';
import type { LandscapeProps } from '../lighting';

const WALL_PATH = 'M0 0H400V260H0Z';
const HALL_ARCHES_PATH = [70, 200, 330]
  .map((x) => createArchPath({ x, y: 168, width: 84, height: x === 200 ? 134 : 116 }))
  .join('');
const HALL_TILES_PATH = Array.from({ length: 17 }, (_, index) =>
  createStarPath(index * 25, 184, 9),
).join('');
const WINDOW_PATH = createArchPath({ x: 200, y: 146, width: 88, height: 108 });
const CAVE_MOUTH_PATH = 'M104 212L98 160L118 96L156 52L208 36L262 54L294 104L308 166L298 212Z';

function HallWall({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 152Q60 132 130 150T270 150T400 144V200H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.teal, 0.55)}
      />
      <Path
        d={WALL_PATH + HALL_ARCHES_PATH}
        fillRule="evenodd"
        fill={applyLighting(ILLUSTRATION_COLORS.sand)}
      />
      <Stroke d={HALL_ARCHES_PATH} color={applyLighting(ILLUSTRATION_COLORS.ochre)} width={5} />
      <Rect width={400} height={12} fill={applyLighting(ILLUSTRATION_COLORS.terracotta)} />
      <Rect y={12} width={400} height={3} fill={applyLighting(ILLUSTRATION_COLORS.gold)} />
      <Rect y={168} width={400} height={32} fill={applyLighting(ILLUSTRATION_COLORS.teal)} />
      <Path d={HALL_TILES_PATH} fill={applyLighting(ILLUSTRATION_COLORS.gold)} />
    </>
  );
}

export function Hall({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <HallWall applyLighting={applyLighting} />
      <Rect y={200} width={400} height={60} fill={applyLighting(ILLUSTRATION_COLORS.ivory)} />
      <Stroke
        d="M0 216H400M0 238H400M50 200L0 236M110 200L60 260M290 200L340 260M350 200L400 236"
        color={applyLighting(ILLUSTRATION_COLORS.sand)}
        width={1.5}
      />
      <Path d="M160 200H240L284 260H116Z" fill={applyLighting(ILLUSTRATION_COLORS.terracotta)} />
      <Stroke
        d="M167 201L128 260M233 201L272 260"
        color={applyLighting(ILLUSTRATION_COLORS.gold)}
        width={2}
      />
    </>
  );
}

export function Colonnade({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 160Q70 138 150 158T290 156T400 150V200H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.ochre, 0.5)}
      />
      <Rect y={184} width={400} height={76} fill={applyLighting(ILLUSTRATION_COLORS.sand)} />
      <Stroke
        d="M0 204H400M0 230H400M110 185L60 260M200 185V260M290 185L340 260"
        color={applyLighting(ILLUSTRATION_COLORS.ochre)}
        width={1.5}
        opacity={0.6}
      />
      {[28, 104, 296, 372].map((x) => (
        <PlacedGroup key={x} x={x} y={0}>
          <Rect
            x={-14}
            y={24}
            width={28}
            height={170}
            fill={applyLighting(ILLUSTRATION_COLORS.ochre)}
          />
          <Rect
            x={6}
            y={24}
            width={8}
            height={170}
            fill={applyLighting(ILLUSTRATION_COLORS.clay)}
          />
          <Path
            d="M-24 24H24Q22 44 14 52H-14Q-22 44 -24 24Z"
            fill={applyLighting(ILLUSTRATION_COLORS.teal)}
          />
          <Stroke
            d="M-12 28l4 20M0 28V48M12 28l-4 20M-13 58H13M-13 64H13"
            color={applyLighting(ILLUSTRATION_COLORS.gold)}
            width={2}
          />
          <Rect
            x={-20}
            y={188}
            width={40}
            height={10}
            rx={2}
            fill={applyLighting(ILLUSTRATION_COLORS.clay)}
          />
        </PlacedGroup>
      ))}
      <Rect width={400} height={24} fill={applyLighting(ILLUSTRATION_COLORS.clay)} />
      <Stroke
        d={`M0 16${'l10 -8l10 8'.repeat(20)}`}
        color={applyLighting(ILLUSTRATION_COLORS.gold)}
        width={2}
      />
    </>
  );
}

export function GlassHall({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <HallWall applyLighting={applyLighting} />
      <Rect y={200} width={400} height={60} fill={ILLUSTRATION_COLORS.sky} />
      <Rect y={200} width={400} height={11} fill={ILLUSTRATION_COLORS.turquoise} opacity={0.6} />
      <Path
        d={HALL_ARCHES_PATH}
        transform="translate(0 270) scale(1 -0.35)"
        fill={ILLUSTRATION_COLORS.dusk}
        opacity={0.35}
      />
      <Path
        d="M130 200h26l-60 60h-40ZM166 200h7l-52 60h-10ZM300 200h18l-46 60h-28Z"
        fill={ILLUSTRATION_COLORS.white}
        opacity={0.35}
      />
      <Path
        d={
          createStarPath(132, 226, 7, 0.3) +
          createStarPath(282, 240, 9, 0.3) +
          createStarPath(366, 218, 5, 0.3)
        }
        fill={ILLUSTRATION_COLORS.white}
      />
    </>
  );
}

function Chamber({ applyLighting, wallColor }: LandscapeProps & { wallColor: string }): ReactNode {
  return (
    <>
      <Path
        d="M150 134Q180 120 206 134T250 128V200H150Z"
        fill={applyLighting(ILLUSTRATION_COLORS.ochre, 0.45)}
      />
      <Path d={WALL_PATH + WINDOW_PATH} fillRule="evenodd" fill={applyLighting(wallColor)} />
      <Path
        d="M24 96h34v14H24ZM44 113h34v14H44ZM306 56h34v14h-34ZM326 73h34v14h-34ZM290 150h34v14h-34ZM96 164h34v14H96ZM100 40h28v13h-28Z"
        fill={applyLighting(ILLUSTRATION_COLORS.brown)}
        opacity={0.22}
      />
      <Stroke d={WINDOW_PATH} color={applyLighting(ILLUSTRATION_COLORS.brown)} width={6} />
      <Rect
        x={146}
        y={144}
        width={108}
        height={8}
        rx={2}
        fill={applyLighting(ILLUSTRATION_COLORS.wood)}
      />
      <Rect y={200} width={400} height={60} fill={applyLighting(ILLUSTRATION_COLORS.darkStone)} />
      <Path d="M158 152H242L290 252H110Z" fill={ILLUSTRATION_COLORS.ivory} opacity={0.14} />
    </>
  );
}

export function Room({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Chamber applyLighting={applyLighting} wallColor={ILLUSTRATION_COLORS.sand} />
      <Rect width={400} height={12} fill={applyLighting(ILLUSTRATION_COLORS.brown)} />
      <Path
        d="M30 12h16v9H30ZM136 12h16v9h-16ZM248 12h16v9h-16ZM354 12h16v9h-16Z"
        fill={applyLighting(ILLUSTRATION_COLORS.darkWood)}
      />
      <Path d="M118 214H282L306 254H94Z" fill={applyLighting(ILLUSTRATION_COLORS.terracotta)} />
      <Stroke
        d="M123 219H277L295 249H105Z"
        color={applyLighting(ILLUSTRATION_COLORS.gold)}
        width={1.5}
      />
    </>
  );
}

export function Prison({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Stroke
        d="M178 50V146M200 40V146M222 50V146M156 112H244"
        color={ILLUSTRATION_COLORS.charcoal}
        width={4}
      />
      <Chamber applyLighting={applyLighting} wallColor={ILLUSTRATION_COLORS.stone} />
      <Stroke
        d="M0 30H400M0 72H150M250 72H400M0 130H150M250 130H400M0 176H400M70 0V30M270 0V30M40 30V72M360 30V72M110 72V130M286 72V130M60 130V176M346 130V176M200 176V200"
        color={ILLUSTRATION_COLORS.night}
        width={1.2}
        opacity={0.25}
      />
      <Stroke
        d="M180 238l26 -4M190 244l30 1M204 238l28 -6M214 240l30 2M186 232l20 9"
        color={applyLighting(ILLUSTRATION_COLORS.gold)}
        width={1.5}
      />
    </>
  );
}

export function Cave({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M90 170L140 136L180 162L226 156L268 132L320 168V220H90Z"
        fill={applyLighting(ILLUSTRATION_COLORS.dusk, 0.5)}
      />
      <Path
        d="M90 190L150 170L210 188L262 172L320 190V220H90Z"
        fill={applyLighting(ILLUSTRATION_COLORS.brown, 0.25)}
      />
      <Path
        d={WALL_PATH + CAVE_MOUTH_PATH}
        fillRule="evenodd"
        fill={applyLighting(ILLUSTRATION_COLORS.clay)}
      />
      <Path
        d={`${WALL_PATH}M76 230L72 150L98 80L146 32L212 18L278 38L318 96L334 168L324 230Z`}
        fillRule="evenodd"
        fill={applyLighting(ILLUSTRATION_COLORS.brown)}
      />
      <Path
        d="M0 222L104 208H298L400 222V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.darkStone)}
      />
      <Path d="M104 208H298L350 260H52Z" fill={ILLUSTRATION_COLORS.ivory} opacity={0.16} />
      <Path
        d="M0 0H130L66 52L34 140L44 226L14 260H0ZM400 0H290L346 66L370 160L360 230L388 260H400Z"
        fill={ILLUSTRATION_COLORS.night}
        opacity={0.55}
      />
    </>
  );
}
