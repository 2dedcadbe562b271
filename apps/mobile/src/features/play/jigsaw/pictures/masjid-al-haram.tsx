import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import {
  createArcadePath,
  createArchPath,
  Crescent,
  ILLUSTRATION_COLORS,
  PlacedGroup,
  Sky,
  Star,
  Stroke,
  type Placement,
} from '../../../../ui/artwork';
import { PICTURE_SIZE } from '../grid';
import { Domes, type DomeStyle } from './parts/domes';
import { Minarets, type MinaretStyle } from './parts/minarets';
import { CloudBank, StarField } from './parts/scenery';
import { placeShapes, repeatShape } from './parts/shape-paths';

const MARBLE_SHADE = '#C9BBA8';
const CLOUD = { color: '#7F86C2', shadeColor: '#5B62A3' };
const DOME: DomeStyle = {
  profile: 'round',
  color: ILLUSTRATION_COLORS.ivory,
  shadeColor: MARBLE_SHADE,
};
const MINARET: MinaretStyle = {
  tiers: [
    { width: 13, height: 66 },
    { width: 10, height: 40 },
    { width: 8, height: 17 },
  ],
  cap: { ...DOME, profile: 'onion', width: 9, height: 14 },
  color: ILLUSTRATION_COLORS.ivory,
  shadeColor: MARBLE_SHADE,
  balconyColor: ILLUSTRATION_COLORS.gold,
  windowColor: ILLUSTRATION_COLORS.teal,
};

function ClockTower(): ReactNode {
  return (
    <>
      <Path
        d="M2 160V104l9-10l9 10v14h4V84h-3V50h7l5-12h14l5 12h7v34h-3v34h4v-10l9-10l9 10v52Z"
        fill="#B7A293"
      />
      <Path d="M49 84h7v76h-7ZM14 98l6 6v56h-6ZM72 102l6 6v52h-6ZM21 81h38v4H21Z" fill="#87778A" />
      <Path d="M33 38l5-9l2-13l2 13l5 9ZM20 48h40v3H20Z" fill={ILLUSTRATION_COLORS.gold} />
      <Crescent x={40} y={12} scale={0.34} color={ILLUSTRATION_COLORS.gold} />
      <Rect x={26} y={53} width={28} height={27} fill={ILLUSTRATION_COLORS.deepGreen} />
      <Circle
        cx={40}
        cy={66.5}
        r={11}
        fill="#3DBB75"
        stroke={ILLUSTRATION_COLORS.ivory}
        strokeWidth={1.4}
      />
      <Stroke d="M40 58v9l6 3" color={ILLUSTRATION_COLORS.white} width={1.5} />
      <Stroke
        d={repeatShape('v60', [30, 90], 3, 7) + 'M8 108v44M66 112v40'}
        color={ILLUSTRATION_COLORS.ivory}
        width={2.4}
        strokeDasharray="3 3"
        strokeLinecap="butt"
      />
    </>
  );
}

function Arcades(): ReactNode {
  return (
    <>
      <Minarets
        {...MINARET}
        placements={[
          { x: 104, y: 170, scale: 0.8 },
          { x: 138, y: 170, scale: 0.8 },
        ]}
      />
      <Path d={'M0 150H300V214H0Z' + repeatShape('l3-4l3 4z', [0, 150], 50, 6)} fill="#EFE0C4" />
      <Path d={createArcadePath({ x: 105, y: 174, width: 210, height: 18 }, 15)} fill="#C78A44" />
      <Domes
        {...DOME}
        footprints={[12, 36, 60, 84].map((x) => ({ x, y: 184, width: 20, height: 10 }))}
      />
      <Path d="M0 183H300V214H0Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path
        d={createArcadePath({ x: 156, y: 213, width: 312, height: 25 }, 13)}
        fill="#8A5530"
        stroke={ILLUSTRATION_COLORS.gold}
        strokeWidth={1.5}
      />
      <Path
        d={'M216 132h60v82h-60Z' + repeatShape('l3-5l3 5z', [216, 132], 10, 6)}
        fill="#E4D3B6"
      />
      <Path
        d={createArchPath({ x: 246, y: 213, width: 34, height: 58 })}
        fill={ILLUSTRATION_COLORS.teal}
        stroke={ILLUSTRATION_COLORS.ivory}
        strokeWidth={4}
      />
      <Path
        d={createArchPath({ x: 246, y: 213, width: 18, height: 34 }) + 'M220 139h52v7h-52Z'}
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Minarets
        {...MINARET}
        placements={[
          { x: 214, y: 214, scale: 1.32 },
          { x: 278, y: 214, scale: 1.32 },
        ]}
      />
    </>
  );
}

/** Seen from the corner of the Black Stone, with the door and the Hijr on the right. */
function Kaaba(): ReactNode {
  return (
    <>
      <Path d="M84 254l52 18l62-16l-50 30l-96-14Z" fill="#8F94B5" fillOpacity={0.55} />
      <Stroke d="M196 238c48-6 62 18 10 20" color="#A8A4B5" width={8} strokeLinecap="butt" />
      <Stroke
        d="M196 234c48-6 62 18 10 20"
        color={ILLUSTRATION_COLORS.white}
        width={4}
        strokeLinecap="butt"
      />
      <Path d="M82 250l54 12l64-12v6l-64 15l-54-15Z" fill={ILLUSTRATION_COLORS.white} />
      <Path d="M84 170l52-9V266l-52-14Z" fill="#262B36" />
      <Path d="M136 161l62 9v82l-62 14Z" fill="#0D1017" />
      <Stroke
        d="M84 190l52-4l62 4"
        color={ILLUSTRATION_COLORS.gold}
        width={10}
        strokeLinecap="butt"
      />
      <Stroke
        d="M86 190l50-4l60 4"
        color="#4A3818"
        width={5}
        strokeDasharray="1 1.5 4 1 1 1 6 3"
        strokeLinecap="butt"
      />
      <Path
        d={
          'M147 206h21v39l-21 4Z' +
          placeShapes('l4 6l-4 6l-4-6z', '95,200 110,200 125,199 178,200 190,200')
        }
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Stroke
        d="M150 210h15v33l-15 2.5ZM150 216h15M150 222h15M157.5 222v22"
        color="#8A6423"
        width={1}
      />
      <Ellipse
        cx={136}
        cy={247}
        rx={3.4}
        ry={5}
        fill={ILLUSTRATION_COLORS.night}
        stroke={ILLUSTRATION_COLORS.mist}
        strokeWidth={2}
      />
    </>
  );
}

function MaqamIbrahim(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-12 0v-5h24v5Z" fill={ILLUSTRATION_COLORS.deepTeal} />
      <Path d="M-9-5v-18h18v18Z" fill={ILLUSTRATION_COLORS.gold} />
      <Path
        d={createArcadePath({ x: 0, y: -7, width: 17, height: 13 }, 3)}
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Domes
        profile="pointed"
        color={ILLUSTRATION_COLORS.gold}
        shadeColor="#B0802F"
        footprints={[{ x: 0, y: -23, width: 18, height: 9 }]}
      />
    </PlacedGroup>
  );
}

export function MasjidAlHaram(): ReactNode {
  return (
    <>
      <Rect y={200} width={PICTURE_SIZE} height={100} fill="#7E8FB8" />
      <Ellipse
        cx={132}
        cy={244}
        rx={176}
        ry={62}
        fill="#B4BCD6"
        stroke={ILLUSTRATION_COLORS.gold}
        strokeWidth={2}
      />
      <Ellipse
        cx={138}
        cy={246}
        rx={140}
        ry={46}
        fill="#DADCE8"
        stroke={ILLUSTRATION_COLORS.white}
      />
      <Ellipse
        cx={142}
        cy={248}
        rx={108}
        ry={33}
        fill="#F7F1E6"
        stroke={ILLUSTRATION_COLORS.gold}
      />
      <Sky
        width={PICTURE_SIZE}
        height={200}
        colors={['#0B1E45', '#27458A', '#B06F9A', ILLUSTRATION_COLORS.sunset]}
      />
      <StarField points="10,14 70,8 112,14 84,62 226,10 236,40 254,12 290,8 160,70 122,50 8,62 192,58" />
      <Circle cx={156} cy={30} r={26} fill={ILLUSTRATION_COLORS.ivory} fillOpacity={0.1} />
      <Crescent x={157} y={30} scale={1.15} />
      <CloudBank {...CLOUD} x={88} y={48} scale={0.66} />
      <CloudBank {...CLOUD} x={286} y={44} scale={0.7} isMirrored />
      <Star x={196} y={22} scale={1.3} color={ILLUSTRATION_COLORS.gold} />
      <CloudBank color="#E9A9A6" shadeColor="#BF7F9F" x={204} y={104} scale={0.95} />
      <Path d="M60 150l30-34l22 12l48-22l30 24l40-16l26-16l44 26v40H60Z" fill="#5B4380" />
      <Path
        d="M160 106l-6 20l16 26h50l-30-22ZM256 98l-4 22l20 32h28v-28ZM90 116l-4 36h50Z"
        fill="#413068"
      />
      <ClockTower />
      <Arcades />
      <Kaaba />
      <MaqamIbrahim x={208} y={294} />
    </>
  );
}
