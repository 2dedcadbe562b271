import type { ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import {
  Bird,
  Bush,
  createArcadePath,
  createArchPath,
  Crescent,
  Cypress,
  ILLUSTRATION_COLORS,
  Sky,
  Stroke,
  Sun,
  Tree,
} from '../../../../ui/artwork';
import { PICTURE_SIZE } from '../grid';
import { Domes, type DomeStyle } from './parts/domes';
import { Minarets, type MinaretStyle } from './parts/minarets';
import { CloudBank } from './parts/scenery';
import { createWindowShape, placeShapes, repeatShape } from './parts/shape-paths';

const STONE = '#F6E1CE';
const STONE_SHADE = '#C4A2A8';
const WINDOW_COLOR = '#39406E';
const CLOUD = { color: '#FBB9A0', shadeColor: '#DC8598' };
const DOME: DomeStyle = {
  profile: 'round',
  color: '#7397C4',
  shadeColor: '#3C5890',
  hasRibs: true,
};
const MINARET: MinaretStyle = {
  tiers: [
    { width: 9, height: 96 },
    { width: 8, height: 26 },
    { width: 7.5, height: 26 },
    { width: 6, height: 18 },
  ],
  cap: { ...DOME, profile: 'cone', hasRibs: false, width: 8.5, height: 38 },
  color: STONE,
  shadeColor: STONE_SHADE,
  balconyColor: ILLUSTRATION_COLORS.ivory,
  windowColor: STONE_SHADE,
};

function Tulips({
  points,
  color,
  shadeColor,
}: {
  points: string;
  color: string;
  shadeColor: string;
}): ReactNode {
  return (
    <>
      <Path
        d={placeShapes('h1v22q2-12 10-15q-2 16-10 26h-2q-8-8-9-22q7 3 9 12v-23z', points)}
        fill="#4FA05E"
      />
      <Path d={placeShapes('c-9-3-5-13 0-19c5 6 9 16 0 19z', points)} fill={shadeColor} />
      <Path
        d={placeShapes('c-10 0-8-11-8-17q7 4 8 11q1-7 8-11c0 6 2 17-8 17z', points)}
        fill={color}
      />
    </>
  );
}

function DomeCascade(): ReactNode {
  return (
    <>
      <Domes {...DOME} footprints={[{ x: 150, y: 126, width: 72, height: 34 }]} />
      <Path d="M112 125h76v14h10v30h-96v-30h10Z" fill={STONE} />
      <Path d="M174 125h14v14h10v30h-24ZM96 138h15v32H96ZM189 138h15v32h-15Z" fill={STONE_SHADE} />
      <Domes
        {...DOME}
        footprints={[
          { x: 103, y: 139, width: 17, height: 13 },
          { x: 197, y: 139, width: 17, height: 13 },
          { x: 150, y: 165, width: 62, height: 23 },
          { x: 94, y: 174, width: 34, height: 18 },
          { x: 206, y: 174, width: 34, height: 18 },
        ]}
      />
      <Path d="M76 173h36v-9h76v9h36v30H76Z" fill="#E7CBBF" />
      <Path
        d={
          repeatShape(createWindowShape(4, 8), [116, 136], 9, 8) +
          repeatShape(createWindowShape(4, 8), [120, 176], 8, 8) +
          placeShapes(createWindowShape(4, 7), '81,184 89,184 97,184 199,184 207,184 215,184')
        }
        fill={WINDOW_COLOR}
      />
      <Domes
        {...DOME}
        footprints={[
          { x: 116, y: 197, width: 34, height: 16 },
          { x: 184, y: 197, width: 34, height: 16 },
          { x: 150, y: 197, width: 28, height: 15 },
          { x: 70, y: 197, width: 26, height: 14 },
          { x: 230, y: 197, width: 26, height: 14 },
        ]}
      />
      <Path d="M54 196h192v24H54Z" fill={STONE_SHADE} />
      <Domes
        {...DOME}
        hasRibs={false}
        footprints={[38, 60, 82, 104, 126, 174, 196, 218, 240, 262].map((x) => ({
          x,
          y: 215,
          width: 19,
          height: 10,
        }))}
      />
      <Path d="M24 214h110v-13h32v13h110v40H24Z" fill={STONE} />
      <Path
        d={
          createArcadePath({ x: 80, y: 242, width: 105, height: 21 }, 7) +
          createArcadePath({ x: 220, y: 242, width: 105, height: 21 }, 7) +
          createArchPath({ x: 150, y: 252, width: 22, height: 44 })
        }
        fill={WINDOW_COLOR}
      />
      <Path d={createArchPath({ x: 150, y: 252, width: 12, height: 24 })} fill="#FFCB6B" />
    </>
  );
}

export function SultanAhmed(): ReactNode {
  return (
    <>
      <Sky
        width={PICTURE_SIZE}
        height={215}
        colors={['#53408C', '#C9618A', '#F7935F', '#FFD58A']}
      />
      <Sun x={204} y={100} scale={2.3} color="#FFDF8E" />
      <CloudBank {...CLOUD} x={50} y={48} scale={1.2} />
      <CloudBank {...CLOUD} x={276} y={28} scale={0.7} isMirrored />
      <CloudBank color="#8E4E8E" shadeColor="#F7A072" x={84} y={108} scale={0.8} />
      <Bird x={146} y={30} scale={2.3} color={ILLUSTRATION_COLORS.white} />
      <Bird x={168} y={50} scale={1.2} color={ILLUSTRATION_COLORS.white} />
      <Bird x={106} y={18} color={ILLUSTRATION_COLORS.white} />
      <Crescent x={207} y={20} scale={0.75} />
      <Path d="M0 176q24-14 60 0H240q30-4 60 4v20H0Z" fill="#A45C84" />
      <Rect y={188} width={PICTURE_SIZE} height={70} fill="#3F74A8" />
      <Stroke d="M0 195h30M6 204h36M252 194h40M270 202h30M280 212h16" color="#FFD58A" width={1.4} />
      <Minarets
        {...MINARET}
        placements={[
          { x: 80, y: 220, scale: 0.88 },
          { x: 220, y: 220, scale: 0.88 },
          { x: 48, y: 240, scale: 1.08 },
          { x: 252, y: 240, scale: 1.08 },
        ]}
      />
      <DomeCascade />
      {/* The two courtyard minarets have one balcony fewer. */}
      <Minarets
        {...MINARET}
        tiers={MINARET.tiers.filter((_, index) => index !== 1)}
        placements={[
          { x: 19, y: 254 },
          { x: 281, y: 254 },
        ]}
      />
      <Rect y={250} width={PICTURE_SIZE} height={50} fill={ILLUSTRATION_COLORS.deepGreen} />
      <Tree x={8} y={260} />
      <Cypress x={228} y={258} scale={0.85} />
      <Cypress x={294} y={260} />
      <Bush x={92} y={254} />
      <Ellipse cx={152} cy={282} rx={44} ry={15} fill="#4DB3CC" stroke={STONE} strokeWidth={4} />
      <Stroke
        d="M152 284v-28M152 284q-8-36-20-2M152 284q8-36 20-2"
        color={ILLUSTRATION_COLORS.white}
        width={1.6}
      />
      <Tulips points="10,278 30,270 48,282 24,294" color="#E63B3B" shadeColor="#A51F33" />
      <Tulips points="70,278 90,286 108,298" color="#FFCB45" shadeColor="#DB8F22" />
      <Tulips
        points="198,296 212,280 231,288"
        color={ILLUSTRATION_COLORS.ivory}
        shadeColor={STONE_SHADE}
      />
      <Tulips points="252,278 272,272 290,284 266,296" color="#F278AC" shadeColor="#BC3F80" />
    </>
  );
}
