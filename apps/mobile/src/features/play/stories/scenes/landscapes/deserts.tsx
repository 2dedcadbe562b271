import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import {
  createArcadePath,
  createArchPath,
  ILLUSTRATION_COLORS,
  Stroke,
} from '../../../../../ui/artwork';
import type { LandscapeProps } from '../lighting';

function DryGround({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 186Q110 176 210 184T400 182V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.gold, 0.15)}
      />
      <Path
        d="M0 206Q120 190 230 202T400 198V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.sand)}
      />
      <Path
        d="M0 240Q90 228 190 246T400 236V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.gold)}
        opacity={0.55}
      />
      <Stroke
        d="M22 214h20M150 206h26M166 211h16M262 216h22M356 212h18M96 252h24M286 254h18"
        color={applyLighting(ILLUSTRATION_COLORS.ochre)}
        width={1.4}
        opacity={0.6}
      />
      <Path
        d="M16 250q4 -7 10 0ZM28 252q3 -4 6 0ZM236 198q3 -5 7 0ZM378 248q5 -8 11 0ZM120 198q3 -4 6 0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.darkStone)}
        opacity={0.55}
      />
    </>
  );
}

export function Dunes({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 156Q50 136 110 152T230 152T400 144V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.ochre, 0.55)}
      />
      <Path
        d="M0 176Q40 166 84 150Q140 176 210 176Q270 172 322 156Q360 170 400 172V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.gold, 0.15)}
      />
      <Path
        d="M84 150Q140 176 210 176Q160 196 70 196Q106 172 84 150ZM322 156Q360 170 400 172V200H300Q338 178 322 156Z"
        fill={applyLighting(ILLUSTRATION_COLORS.ochre, 0.12)}
      />
      <Path
        d="M0 194Q80 176 190 194T400 186V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.sand)}
      />
      <Path
        d="M0 232Q70 214 170 238T400 222V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.gold)}
        opacity={0.6}
      />
      <Stroke
        d="M20 206q14 -5 30 -2M34 212q12 -4 24 -1M232 214q16 4 32 1M246 220q12 3 24 0M344 202q14 -1 26 -6M110 250q16 -2 30 3M350 250q14 0 28 -6"
        color={applyLighting(ILLUSTRATION_COLORS.ochre)}
        width={1.3}
        opacity={0.55}
      />
    </>
  );
}

export function Valley({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 130L38 104L74 128L116 112L160 150L200 158L240 146L282 116L312 130L356 98L400 124V260H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.dusk, 0.68)}
      />
      <Path
        d="M0 112L26 96L58 122L84 116L128 160L176 188H0ZM400 106L372 118L346 112L304 152L280 158L232 188H400Z"
        fill={applyLighting(ILLUSTRATION_COLORS.clay, 0.28)}
      />
      <Path
        d="M26 96L58 122L50 146L72 188H30L38 140ZM84 116L128 160L176 188H108L96 154ZM346 112L372 118L400 106V188H352L360 150ZM304 152L312 188H288Z"
        fill={applyLighting(ILLUSTRATION_COLORS.brown, 0.42)}
      />
      <DryGround applyLighting={applyLighting} />
    </>
  );
}

export function Cliffs({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M130 190L142 136L166 130L176 160L232 164L240 126L266 122L280 190Z"
        fill={applyLighting(ILLUSTRATION_COLORS.terracotta, 0.62)}
      />
      <Path
        d="M0 62Q30 44 70 52L112 60Q128 64 130 90L136 130Q150 140 152 196H0ZM400 70Q360 56 324 68L296 76Q282 82 280 110L274 142Q262 150 260 196H400Z"
        fill={applyLighting(ILLUSTRATION_COLORS.clay, 0.08)}
      />
      <Path
        d="M112 60Q128 64 130 90L136 130Q150 140 152 196H126L120 132ZM296 76Q282 82 280 110L274 142Q262 150 260 196H284L290 136Z"
        fill={applyLighting(ILLUSTRATION_COLORS.terracotta, 0.12)}
      />
      <Stroke
        d="M0 80Q50 66 104 76M0 98Q20 92 34 92M0 140h20M0 166h16M308 90Q350 78 400 88M376 112l24 2M382 150h18"
        color={applyLighting(ILLUSTRATION_COLORS.terracotta)}
        width={2}
        opacity={0.4}
      />
      <DryGround applyLighting={applyLighting} />
    </>
  );
}

export function Town({ applyLighting }: LandscapeProps): ReactNode {
  return (
    <>
      <Path
        d="M0 140H26V124H58V142H84V112H104V136H140V146H176V132H206V146H246V122H274V138H304V108H322V134H360V122H400V200H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.clay, 0.62)}
      />
      <Path
        d="M0 156H44V140H88V160H120V150H162V166H232V148H280V160H312V144H356V158H400V200H0Z"
        fill={applyLighting(ILLUSTRATION_COLORS.ochre, 0.25)}
      />
      <Path
        d="M76 140H88V200H76ZM152 150H162V200H152ZM268 148H280V200H268ZM345 144H356V200H345Z"
        fill={applyLighting(ILLUSTRATION_COLORS.clay, 0.25)}
      />
      {[22, 60, 136, 250, 328, 380].map((x) => (
        <Path
          key={x}
          d={createArcadePath({ x, y: 172, width: 22, height: 10 }, 2)}
          fill={applyLighting(ILLUSTRATION_COLORS.brown, 0.25)}
        />
      ))}
      <Path
        d={createArchPath({ x: 198, y: 190, width: 18, height: 20 })}
        fill={applyLighting(ILLUSTRATION_COLORS.brown, 0.25)}
      />
      <DryGround applyLighting={applyLighting} />
    </>
  );
}
