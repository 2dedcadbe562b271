import type { ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import {
  Bird,
  Bush,
  createArcadePath,
  createArchPath,
  Crescent,
  ILLUSTRATION_COLORS,
  Palm,
  PlacedGroup,
  Sky,
  Stroke,
  Sun,
  type Placement,
} from '../../../../ui/artwork';
import { PICTURE_SIZE } from '../grid';
import { Domes } from './parts/domes';
import { Minarets, type MinaretStyle } from './parts/minarets';
import { CloudBank, Sunburst } from './parts/scenery';
import { createWindowShape, repeatShape } from './parts/shape-paths';

const STONE = '#F3DDB9';
const STONE_SHADE = '#D3AE86';
const CLOUD = { color: ILLUSTRATION_COLORS.ivory, shadeColor: '#F6C9B0' };
const MINARET: MinaretStyle = {
  tiers: [
    { width: 19, height: 76 },
    { width: 15, height: 34 },
    { width: 12, height: 28 },
    { width: 8, height: 19 },
  ],
  cap: {
    profile: 'onion',
    color: ILLUSTRATION_COLORS.ivory,
    shadeColor: STONE_SHADE,
    width: 12,
    height: 17,
  },
  color: ILLUSTRATION_COLORS.ivory,
  shadeColor: STONE_SHADE,
  balconyColor: '#A9784E',
  windowColor: ILLUSTRATION_COLORS.brown,
};

/** One of the folding shades of the courtyard, 100 units wide. */
function Umbrella(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Ellipse rx={38} ry={5} fill={ILLUSTRATION_COLORS.brown} fillOpacity={0.22} />
      <Path
        d="M-5 0v-9h2V-56h6V-9h2V0Z"
        fill={ILLUSTRATION_COLORS.white}
        stroke={STONE_SHADE}
        strokeWidth={0.6}
      />
      <Path
        d="M-3-50Q-14-70-50-78Q-36-79-26-85Q-12-83 0-87Q12-83 26-85Q36-79 50-78Q14-70 3-50Z"
        fill={ILLUSTRATION_COLORS.white}
        stroke="#A9784E"
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <Path
        d="M0-50V-87Q12-83 26-85Q7-70 0-50M-2-50Q-14-70-50-78Q-36-79-26-85Q-8-70-2-50"
        fill="#E7DCCD"
      />
      <Stroke
        d="M-36-76Q0-86 36-76"
        color={ILLUSTRATION_COLORS.turquoise}
        width={2}
        strokeDasharray="2 2"
        strokeLinecap="butt"
      />
      <Path d="M-6-55h12l-3 12h-6ZM-4-36h8v5h-8Z" fill="#C8932F" />
    </PlacedGroup>
  );
}

function PrayerHall(): ReactNode {
  const arcade = createArcadePath({ x: 150, y: 236, width: 308, height: 38 }, 11);
  return (
    <>
      <Path d="M52 160h36v24H52Z" fill={STONE_SHADE} />
      <Domes
        profile="pointed"
        color="#DDE3E6"
        shadeColor="#93A3B0"
        hasRibs
        footprints={[{ x: 70, y: 161, width: 36, height: 27 }]}
      />
      <Path d="M100 184v-20l10-10h76l10 10v20Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path d="M172 154h14l10 10v20h-24Z" fill={STONE_SHADE} />
      <Domes
        profile="pointed"
        color="#27A065"
        shadeColor="#0F6643"
        hasRibs
        footprints={[{ x: 148, y: 141, width: 78, height: 68 }]}
      />
      <Crescent x={148} y={53} scale={0.28} color="#C8932F" />
      <Path
        d={'M107 140h82v15h-82Z' + repeatShape(createWindowShape(7, 14), [114, 175], 5, 15)}
        fill="#0F6643"
      />
      <Path d={repeatShape('l3-4l3 4l-3 4z', [110, 147.5], 11, 7)} fill="#7CCB96" />
      <Path d={'M0 182H300V238H0Z' + repeatShape('v-3l3-3l3 3v3z', [1, 182], 34, 9)} fill={STONE} />
      <Stroke d="M0 189H300" color={STONE_SHADE} width={3} strokeLinecap="butt" />
      <Path d={arcade} fill="#7A4B36" stroke={ILLUSTRATION_COLORS.white} strokeWidth={3.5} />
      <Stroke d={arcade} color="#5B6068" width={3.5} strokeDasharray="3 3" strokeLinecap="butt" />
      <Path d="M131 186h38v52h-38Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path
        d={createArchPath({ x: 150, y: 237, width: 26, height: 44 })}
        fill={ILLUSTRATION_COLORS.deepGreen}
      />
      <Path d="M141 237v-25h8.5v25ZM150.5 237v-25h8.5v25Z" fill={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

export function ProphetsMosque(): ReactNode {
  return (
    <>
      <Sky
        width={PICTURE_SIZE}
        height={190}
        colors={['#3E9DB8', '#9AD3D0', '#FBD9A8', '#F5A57E']}
      />
      <Sunburst x={84} y={104} opacity={0.2} />
      <Sun x={84} y={104} scale={1.3} color="#FFEFAE" />
      <CloudBank {...CLOUD} x={52} y={54} scale={1.25} />
      <CloudBank {...CLOUD} x={166} y={28} scale={0.72} isMirrored />
      <CloudBank {...CLOUD} x={272} y={112} scale={1.05} />
      <Bird x={266} y={22} scale={2} />
      <Bird x={282} y={44} scale={1.1} />
      <Bird x={98} y={20} scale={1.4} color={ILLUSTRATION_COLORS.white} />
      <Path d="M0 150l18-10l34 22l150-4l44-24l20 8l34-14v60H0Z" fill="#C0807A" />
      <Minarets
        {...MINARET}
        placements={[
          { x: 212, y: 196 },
          { x: 28, y: 190, scale: 0.68 },
          { x: 270, y: 190, scale: 0.56 },
        ]}
      />
      <PrayerHall />
      <Rect y={237} width={PICTURE_SIZE} height={63} fill="#F4E6D8" />
      <Path
        d="M70 237h16L-20 300h-50ZM214 237h16l140 63h-50ZM122 237h56l46 63H76Z"
        fill="#D99C88"
      />
      <Path d="M136 237h28l26 63h-80Z" fill={ILLUSTRATION_COLORS.green} />
      <Stroke
        d="M139 237l-22 63M161 237l22 63M150 244l7 5l-7 6l-7-6ZM150 259l11 7l-11 8l-11-8ZM150 278l16 10l-16 11l-16-11Z"
        color={ILLUSTRATION_COLORS.gold}
        width={1.6}
      />
      <Palm x={288} y={290} scale={1.1} isMirrored />
      <Umbrella x={228} y={256} scale={0.98} />
      <Umbrella x={44} y={284} scale={1.42} />
      <Bush x={278} y={301} scale={1.8} />
    </>
  );
}
