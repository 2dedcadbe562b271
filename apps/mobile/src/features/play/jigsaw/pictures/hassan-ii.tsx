import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import {
  Bird,
  ILLUSTRATION_COLORS,
  PlacedGroup,
  Sky,
  Stroke,
  Sun,
  type Placement,
} from '../../../../ui/artwork';
import { PICTURE_SIZE } from '../grid';
import { CloudBank, Sunburst } from './parts/scenery';
import {
  createEllipseShape,
  createWindowShape,
  placeShapes,
  repeatShape,
} from './parts/shape-paths';

const MARBLE = '#FBEBCB';
const MARBLE_SHADE = '#D5B48A';
const TILE_GREEN = '#15917C';
const CLOUD = { color: ILLUSTRATION_COLORS.white, shadeColor: '#F8D9C0' };
const HORSESHOE_ARCH = 'v-15c-5-7 0-14 7-17c7 3 12 10 7 17v15z';

function SquareMinaret(): ReactNode {
  return (
    <>
      <Path
        d={
          'M99.4 22V3h1.2v19Z' +
          `M100 17${createEllipseShape(2.6)}M100 11.5${createEllipseShape(2)}M100 7${createEllipseShape(1.4)}`
        }
        fill="#F5C04A"
      />
      <Path d="M93 28a7 8 0 0 1 14 0Z" fill={TILE_GREEN} />
      <Path
        d={
          'M91 28h18v30H91ZM81 58h38V232H81Z' +
          repeatShape('l1.5-5h2l1.5 5z', [81, 58], 7, 5.5) +
          repeatShape('l2-4l2 4z', [91, 28], 4, 4.66)
        }
        fill={MARBLE}
      />
      <Path d="M81 62h38v20H81ZM91 31h18v7H91Z" fill={TILE_GREEN} />
      <Path d={repeatShape('l4.5-7l4.5 7l-4.5 7z', [82, 72], 4, 9)} fill="#A6E3D0" />
      <Path d="M86 88h19v40H86ZM86 146h19v34H86Z" fill="#63B7A0" />
      <Stroke
        d={[88, 98, 108, 118, 146, 157, 168]
          .map((y) => repeatShape('l3.2 5l-3.2 5l-3.2-5z', [89.2, y], 3, 6.3))
          .join('')}
        color={MARBLE}
        width={1.2}
      />
      <Path
        d={
          placeShapes(createWindowShape(5, 11), '88,142 98,142 88,194 98,194 95,52') +
          `M88.5 232${HORSESHOE_ARCH}`
        }
        fill={ILLUSTRATION_COLORS.deepTeal}
      />
      <Path
        d="M110 58h9V232h-9ZM104 28h5v26h-5Z"
        fill={ILLUSTRATION_COLORS.brown}
        fillOpacity={0.3}
      />
    </>
  );
}

function PrayerHall(): ReactNode {
  return (
    <>
      <Path d="M132 160h116v22H132Z" fill={MARBLE_SHADE} />
      <Path
        d="M126 162l18-18h92l18 18ZM110 186l14-13h136l14 13ZM30 200l10-10h44v10Z"
        fill={TILE_GREEN}
      />
      <Stroke
        d={repeatShape('v16', [146, 145], 18, 5.2) + repeatShape('v11', [126, 174], 26, 5.3)}
        color={ILLUSTRATION_COLORS.deepGreen}
        width={0.7}
      />
      <Path
        d={'M30 199h86v-13h162v46H30Z' + repeatShape('l2-4l2 4z', [118, 186], 27, 6)}
        fill={MARBLE}
      />
      <Path d="M262 186h16v46h-16ZM119 186h8v46h-8Z" fill={MARBLE_SHADE} />
      <Path d="M172 174h44v58h-44Z" fill={ILLUSTRATION_COLORS.ivory} stroke={MARBLE_SHADE} />
      <Path
        d="M183 232v-20c-9-11 0-22 11-27c11 5 20 16 11 27v20ZM176 177h36v4h-36Z"
        fill="#63B7A0"
      />
      <Path
        d={
          placeShapes(HORSESHOE_ARCH, '131,230 153,230 187,232 221,230 243,230') +
          repeatShape(createWindowShape(4, 7), [138, 171], 12, 9) +
          repeatShape(createWindowShape(9, 22), [35, 230], 3, 15)
        }
        fill={ILLUSTRATION_COLORS.deepTeal}
      />
    </>
  );
}

function Wave(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-46 0C-24-4-20-30 2-30c12 0 19 8 16 15c-8-7-17 0-12 7q6 8 34 8Z" fill="#2BB0BE" />
      <Path
        d="M-22-16C-14-32 0-35 11-31c9 3 13 12 7 18q-1-5-5-3q0-6-6-4q-1-6-7-3q-3-4-8 0q-6-1-14 7Z"
        fill={ILLUSTRATION_COLORS.white}
      />
      <Stroke d="M-24-3q10-4 16-14M-12-2q6-3 9-10" color="#A6E3E0" width={1} />
    </PlacedGroup>
  );
}

function Ocean(): ReactNode {
  return (
    <>
      <Path d="M22 231H300v15H16Z" fill="#B58C62" />
      <Path
        d={repeatShape(createWindowShape(8, 9), [28, 246], 17, 16)}
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Path
        d={repeatShape('q10-8 20 0q-10 5-20 0z', [6, 247], 15, 20)}
        fill={ILLUSTRATION_COLORS.white}
      />
      <Path d="M0 270q25-10 50 0t50 0t50 0t50 0t50 0t50 0v30H0Z" fill="#125A94" />
      <Stroke d="M84 254h32M90 260h22M132 256h30M236 258h24M2 222h16" color="#A6E3E0" width={1.5} />
      <Wave x={30} y={301} scale={1.45} />
      <Wave x={136} y={301} scale={0.9} />
      <Wave x={280} y={301} scale={1.1} />
      <Path d="M186 278h46l-9 11h-29Z" fill="#D9482F" />
      <Path d="M210 276v-36q16 16 20 36ZM207 276v-28l-17 28Z" fill={ILLUSTRATION_COLORS.ivory} />
    </>
  );
}

export function HassanII(): ReactNode {
  return (
    <>
      <Sky
        width={PICTURE_SIZE}
        height={216}
        colors={['#2A7FC4', '#7CC3E0', '#FCD9A6', '#F8A36B']}
      />
      <Sunburst x={252} y={122} opacity={0.2} />
      <Sun x={252} y={122} scale={1.7} color="#FFC24F" />
      <CloudBank {...CLOUD} x={40} y={112} scale={1.15} />
      <CloudBank {...CLOUD} x={176} y={56} scale={1.05} isMirrored />
      <CloudBank {...CLOUD} x={290} y={30} scale={0.85} />
      <Bird x={28} y={26} scale={2.2} color={ILLUSTRATION_COLORS.white} />
      <Bird x={44} y={46} scale={1.2} color={ILLUSTRATION_COLORS.white} />
      <Bird x={152} y={92} scale={1.5} color={ILLUSTRATION_COLORS.lapis} />
      <Bird x={176} y={76} color={ILLUSTRATION_COLORS.lapis} />
      <Path
        d="M0 214v-14h6l3-44h-2v-3h3v-8l4-4l4 4v8h3v3h-2l3 44h10v14Z"
        fill={ILLUSTRATION_COLORS.white}
      />
      <Path d="M10 146h8v6h-8ZM8.5 168h11l.5 7H8Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Rect y={212} width={PICTURE_SIZE} height={88} fill="#1B7FB0" />
      <PrayerHall />
      <SquareMinaret />
      <Ocean />
    </>
  );
}
