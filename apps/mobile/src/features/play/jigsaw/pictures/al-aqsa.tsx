import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import {
  Bird,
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
import { Domes } from './parts/domes';
import { CloudBank, Sunburst } from './parts/scenery';
import {
  createEllipseShape,
  createWindowShape,
  placeShapes,
  repeatShape,
} from './parts/shape-paths';

const STONE = '#F2DDB0';
const STONE_SHADE = '#C9A26B';
const TILE_BLUE = '#1E6FB0';
const CLOUD = { color: ILLUSTRATION_COLORS.white, shadeColor: '#C6E2F0' };
const OLIVE_LEAVES = 'q2-12 15-14q-2 12-15 14q12 0 17 12q-13 0-17-12z';

function DomeOfTheRock(): ReactNode {
  return (
    <>
      <Domes
        profile="pointed"
        color="#FBC93D"
        shadeColor="#D18A1B"
        hasRibs
        footprints={[{ x: 210, y: 134, width: 82, height: 60 }]}
      />
      <Circle cx={210} cy={54} r={3.5} fill="none" stroke="#D18A1B" strokeWidth={1.5} />
      <Path d="M171 134h78v26h-78Z" fill={TILE_BLUE} />
      <Path
        d={repeatShape('l4-6l4 6l-4 6z', [174, 147], 7, 10.6)}
        fill={ILLUSTRATION_COLORS.mist}
      />
      <Path d="M167 132h86v4h-86Z" fill="#D18A1B" />
      <Path d="M144 166l26-10h80l26 10Z" fill="#8A9AA8" />
      <Path d="M140 166l40-3h60l40 3v56H140Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path d="M140 166l40-3h60l40 3v32H140Z" fill="#2B8FC7" />
      <Stroke
        d="M140 170l40-3h60l40 3"
        color={ILLUSTRATION_COLORS.lapis}
        width={7}
        strokeLinecap="butt"
      />
      <Stroke
        d="M140 170l40-3h60l40 3"
        color={ILLUSTRATION_COLORS.white}
        width={2.5}
        strokeDasharray="1 1.5 3 1"
        strokeLinecap="butt"
      />
      <Path
        d={placeShapes(
          createWindowShape(7, 18),
          '144,195 156,195 168,195 184,195 195,195 206.5,195 218,195 229,195 245,195 257,195 269,195',
        )}
        fill={ILLUSTRATION_COLORS.lapis}
        stroke="#FBC93D"
      />
      <Stroke d={repeatShape('h7v16h-7z', [144, 202], 11, 12.5)} color="#B7B3AA" width={1} />
      <Path
        d={`M201 222${createWindowShape(18, 24)}`}
        fill={ILLUSTRATION_COLORS.deepGreen}
        stroke={ILLUSTRATION_COLORS.gold}
        strokeWidth={2}
      />
      <Path
        d="M240 163l40 3v56h-40ZM234 136h15v20h-15Z"
        fill={ILLUSTRATION_COLORS.lapis}
        fillOpacity={0.25}
      />
    </>
  );
}

function QibliMosque(): ReactNode {
  return (
    <>
      <Domes
        profile="pointed"
        color="#8995A3"
        shadeColor="#4B5768"
        hasRibs
        footprints={[{ x: 68, y: 152, width: 48, height: 38 }]}
      />
      <Path d="M45 151h46v20H45ZM12 190v-9l30-8h52l30 8v9Z" fill={STONE_SHADE} />
      <Path
        d={
          'M6 222v-34h42v-17h40v17h42v34Z' +
          repeatShape('v-3l2-2l2 2v3z', [48, 171], 7, 6) +
          repeatShape('v-3h3v3z', [6.5, 188], 21, 6)
        }
        fill={STONE}
      />
      <Path
        d={
          repeatShape(createWindowShape(4, 8), [50, 163], 5, 8) +
          repeatShape(createWindowShape(4, 8), [54, 183], 4, 8)
        }
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Path
        d={
          createArcadePath({ x: 30, y: 222, width: 45, height: 24 }, 3) +
          createArchPath({ x: 68, y: 222, width: 21, height: 33 }) +
          createArcadePath({ x: 106, y: 222, width: 45, height: 24 }, 3)
        }
        fill="#54392B"
        stroke={STONE_SHADE}
        strokeWidth={2}
      />
    </>
  );
}

function OliveTree(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-6 0q6-9-3-20h5l4 7l4-8h5Q1-9 6 0Z" fill={ILLUSTRATION_COLORS.brown} />
      <Path d={placeShapes(createEllipseShape(13, 9), '-13,-24 13,-24 0,-33')} fill="#4F7A4B" />
      <Path d={placeShapes(createEllipseShape(8, 4.5), '-16,-27 10,-27 -3,-36')} fill="#93B377" />
    </PlacedGroup>
  );
}

export function AlAqsa(): ReactNode {
  return (
    <>
      <Sky width={PICTURE_SIZE} height={225} colors={['#2F86CC', '#86C8E8', '#FDF0CF']} />
      <Sunburst x={270} y={30} opacity={0.15} />
      <Sun x={270} y={30} scale={1.15} color="#FFF0B3" />
      <CloudBank {...CLOUD} x={156} y={46} scale={0.72} />
      <CloudBank {...CLOUD} x={54} y={124} scale={1.35} />
      <CloudBank {...CLOUD} x={288} y={132} scale={0.9} isMirrored />
      <Bird x={102} y={84} scale={1.5} />
      <Bird x={84} y={72} scale={0.9} />
      <Stroke d="M-2 44Q40 20 92 18M-2 8Q16 30 36 56" color={ILLUSTRATION_COLORS.brown} width={2} />
      <Path d={placeShapes(OLIVE_LEAVES, '2,42 32,29 62,21 90,18 6,16 34,54')} fill="#2F5E3C" />
      <Path d={placeShapes(OLIVE_LEAVES, '17,35 47,24 76,19 -4,8 20,48')} fill="#A3C47F" />
      <Path
        d={placeShapes(createEllipseShape(3, 4), '44,35 72,30 12,52 56,36')}
        fill={ILLUSTRATION_COLORS.dusk}
      />
      <Cypress x={134} y={226} scale={1.75} />
      <Cypress x={290} y={226} scale={1.3} />
      <Tree x={8} y={200} scale={0.9} />
      <QibliMosque />
      <DomeOfTheRock />
      <Path d="M0 221H300v12H0Z" fill="#A98253" />
      <Path d={'M0 230H300v60H0Z' + repeatShape('v-6h8v6z', [0, 230], 24, 13)} fill="#E5C088" />
      <Path
        d={placeShapes('h18v9h-18z', '9,239 72,248 117,239 144,257 36,257 261,239 90,266')}
        fill={STONE_SHADE}
      />
      <Stroke
        d={
          repeatShape('h300', [0, 239], 5, 0, 9) +
          repeatShape('v9m9 0v9m-9 0v9m9 0v9', [-9, 239], 18, 18)
        }
        color="#B98F58"
        width={0.6}
      />
      <Path d={'M184 232h54v52h-54Z' + repeatShape('v-5h6v5z', [184, 232], 6, 9.6)} fill={STONE} />
      <Path
        d={repeatShape(createWindowShape(18, 38), [190, 282], 2, 24)}
        fill={STONE_SHADE}
        stroke="#A98253"
        strokeWidth={2.5}
      />
      <Path d="M0 268q70-4 140 14q80 2 160-18v36H0Z" fill="#9CB262" />
      <Path d="M0 290q90-14 170 4q70-10 130-4v10H0Z" fill="#65904F" />
      <OliveTree x={30} y={296} scale={1.3} />
      <OliveTree x={100} y={294} scale={0.8} />
      <OliveTree x={276} y={292} isMirrored />
      <Path
        d={placeShapes(
          createEllipseShape(2.2),
          '64,288 72,294 132,290 146,295 160,289 176,294 226,291 244,287',
        )}
        fill="#D8402F"
      />
    </>
  );
}
