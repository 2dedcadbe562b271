import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import {
  Bush,
  createArcadePath,
  createArchPath,
  Cypress,
  ILLUSTRATION_COLORS,
  PlacedGroup,
  Sky,
  Stroke,
  Sun,
  Tree,
  type Placement,
} from '../../../../ui/artwork';
import { PICTURE_SIZE } from '../grid';
import { Domes, type DomeStyle } from './parts/domes';
import { Minarets, type MinaretStyle } from './parts/minarets';
import { CloudBank, Sunburst } from './parts/scenery';
import { createEllipseShape, placeShapes, repeatShape } from './parts/shape-paths';

const SANDSTONE = '#CB5B3C';
const SANDSTONE_SHADE = '#9A3B2B';
const INTERIOR = '#5C2220';
const CLOUD = { color: ILLUSTRATION_COLORS.ivory, shadeColor: '#F3D3A4' };
const DOME: DomeStyle = {
  profile: 'onion',
  color: ILLUSTRATION_COLORS.white,
  shadeColor: '#C5BFCB',
};
const MINARET: MinaretStyle = {
  tiers: [
    { width: 18, height: 62 },
    { width: 16, height: 46 },
    { width: 14, height: 44 },
    { width: 13, height: 19 },
  ],
  cap: { ...DOME, width: 18, height: 20 },
  color: SANDSTONE,
  shadeColor: SANDSTONE_SHADE,
  balconyColor: '#E88F68',
  windowColor: INTERIOR,
};

function Kite({ color, ...placement }: Placement & { color: string }): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Stroke d="M-6 17q-4 16-22 26" color={ILLUSTRATION_COLORS.ivory} width={0.7} />
      <Path d="M6-17L17 5L-6 17L-17-6ZM-6 16l3 8l-10-3Z" fill={color} />
      <Path
        d="M6-17L17 5L0 0ZM-6 17L-17-6L0 0Z"
        fill={ILLUSTRATION_COLORS.white}
        fillOpacity={0.4}
      />
    </PlacedGroup>
  );
}

function PrayerHall(): ReactNode {
  const wingArches = [85, 215].map((x) =>
    createArcadePath({ x, y: 228, width: 70, height: 27 }, 5),
  );
  return (
    <>
      <Path d="M72 166h36v20H72ZM192 166h36v20h-36ZM124 140h52v20h-52Z" fill="#E4DCDD" />
      <Domes
        {...DOME}
        footprints={[
          { x: 150, y: 142, width: 66, height: 62 },
          { x: 90, y: 168, width: 47, height: 46 },
          { x: 210, y: 168, width: 47, height: 46 },
        ]}
      />
      <Path d="M0 208H300v24H0Z" fill={SANDSTONE_SHADE} />
      <Path d="M46 181H254v50H46Z" fill={SANDSTONE} />
      <Path
        d={
          repeatShape('l2.5-5l2.5 5z', [47, 181], 41, 5) +
          repeatShape('l2.5-5l2.5 5z', [120, 152], 12, 5)
        }
        fill={ILLUSTRATION_COLORS.ivory}
      />
      <Path d={wingArches.join('')} fill={INTERIOR} stroke={ILLUSTRATION_COLORS.ivory} />
      <Path d="M119 152h62v79h-62Z" fill="#DA6C47" />
      <Path
        d="M132 230v-38q-2-7 4-9q0-7 7-7q2-4 7-7q5 3 7 7q7 0 7 7q6 2 4 9v38"
        fill={SANDSTONE_SHADE}
        stroke={ILLUSTRATION_COLORS.ivory}
        strokeWidth={1.6}
      />
      <Path
        d={createArchPath({ x: 150, y: 230, width: 19, height: 34 })}
        fill={INTERIOR}
        stroke={ILLUSTRATION_COLORS.ivory}
      />
      <Stroke
        d={
          'M127 230v-66h46v66M127 156h46v5h-46Z' +
          repeatShape('h10v10h-10z', [52, 186], 5, 13.6) +
          repeatShape('h10v10h-10z', [184, 186], 5, 13.6) +
          placeShapes(createEllipseShape(2.5), '133,170 167,170')
        }
        color={ILLUSTRATION_COLORS.ivory}
        width={0.8}
      />
      <Minarets
        {...MINARET}
        tiers={[
          { width: 6, height: 60 },
          { width: 6, height: 9 },
        ]}
        cap={{ ...DOME, width: 9, height: 10 }}
        placements={[
          { x: 47, y: 231 },
          { x: 253, y: 231 },
          { x: 119, y: 231, scale: 1.2 },
          { x: 181, y: 231, scale: 1.2 },
        ]}
      />
    </>
  );
}

function Garden(): ReactNode {
  const blossom = createEllipseShape(2.6);
  return (
    <>
      <Rect y={230} width={PICTURE_SIZE} height={24} fill="#EBA57C" />
      <Stroke d="M112 232h76M106 236h88M100 240h100" color={SANDSTONE} width={1.6} />
      <Rect y={250} width={PICTURE_SIZE} height={50} fill="#5FA355" />
      <Path d="M0 262H300v10H0ZM0 286H300v14H0Z" fill={ILLUSTRATION_COLORS.green} />
      <Path d="M126 250h48l36 50H90Z" fill="#F4C9A0" />
      <Path d="M137 252h26l20 48h-66Z" fill={ILLUSTRATION_COLORS.turquoise} />
      <Stroke
        d="M150 292v-24M150 292q-5-26-13-4M150 292q5-26 13-4M143 258h14"
        color={ILLUSTRATION_COLORS.white}
        width={1.4}
      />
      <Minarets
        {...MINARET}
        placements={[
          { x: 20, y: 250 },
          { x: 280, y: 250 },
        ]}
      />
      <Cypress x={84} y={290} scale={0.8} />
      <Bush x={30} y={302} scale={2.2} />
      <Bush x={218} y={276} scale={1.1} />
      <Tree x={272} y={306} scale={1.35} />
      <Path
        d={placeShapes(blossom, '6,286 16,274 28,268 26,282 40,278 14,294 38,293 52,284 58,294')}
        fill="#F26CA7"
      />
      <Path
        d={placeShapes(
          blossom,
          '206,270 214,262 222,270 230,265 254,262 268,246 282,240 288,264 274,260',
        )}
        fill="#FFB62E"
      />
    </>
  );
}

export function Badshahi(): ReactNode {
  return (
    <>
      <Sky
        width={PICTURE_SIZE}
        height={230}
        colors={['#16879A', '#6CC0B8', '#FBD98A', '#F7A65A']}
      />
      <Sunburst x={196} y={116} opacity={0.16} />
      <Sun x={196} y={116} scale={1.9} color="#FFC95A" />
      <CloudBank {...CLOUD} x={14} y={34} scale={0.8} />
      <CloudBank {...CLOUD} x={66} y={116} scale={0.95} />
      <CloudBank {...CLOUD} x={286} y={70} scale={0.85} isMirrored />
      <Kite x={92} y={30} scale={1.15} color="#E8386D" />
      <Kite x={152} y={36} scale={0.75} color={ILLUSTRATION_COLORS.dusk} isMirrored />
      <Kite x={214} y={24} color="#FFC02E" />
      <Minarets
        {...MINARET}
        placements={[
          { x: 58, y: 215, scale: 0.58 },
          { x: 242, y: 215, scale: 0.58 },
        ]}
      />
      <PrayerHall />
      <Garden />
    </>
  );
}
