import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

const DISTANT_CITY_PATH =
  'M-600 200V188H14V180H34V186H52V176H58C58 162 82 162 82 176H88V186H98V150L101 140L104 150V184H124V176H146V168H160V178H172V160H178C178 142 206 142 206 160H212V170H338V158H360V200Z';
const HALL_PATH = 'M-600 200V196H170V184H214V166H238V148H298V166H322V184H360V200Z';
/** Each of these shapes stands on the origin. */
const DOME_PATH = 'M-25 0V-6C-40 -30 -14 -44 -1 -58V-68H1V-58C14 -44 40 -30 25 -6V0Z';
const MINARET_PATH =
  'M-6 0V-52L-9 -56V-60H-5V-84L-8 -88V-92H-4V-100C-7 -106 -2 -110 0 -119C2 -110 7 -106 4 -100V-92H8V-88L5 -84V-60H9V-56L6 -52V0Z';
const ARCH_PATH = 'M-3 0V-7Q-3 -10 0 -12Q3 -10 3 -7V0Z';

const ARCH_TRANSFORMS = [
  'translate(268 194) scale(2.8)',
  'translate(248 190) scale(1.3)',
  'translate(288 190) scale(1.3)',
  'translate(226 190)',
  'translate(310 190)',
  'translate(200 126) scale(0.55)',
  'translate(336 126) scale(0.55)',
];

interface SkylineProps {
  color: string;
  windowColor: string;
}

/** SVG content: a mosque at x = 170-360 on the ground line y = 200, which extends far to the left. */
export function Skyline({ color, windowColor }: SkylineProps): ReactNode {
  return (
    <G fill={color}>
      <Path d={DISTANT_CITY_PATH} fillOpacity={0.35} />
      <Path d={HALL_PATH} />
      <Path d={DOME_PATH} transform="translate(268 149)" />
      <Path d={DOME_PATH} transform="translate(226 167) scale(0.38)" />
      <Path d={DOME_PATH} transform="translate(310 167) scale(0.38)" />
      <Path d={MINARET_PATH} transform="translate(200 196)" />
      <Path d={MINARET_PATH} transform="translate(336 196)" />
      {ARCH_TRANSFORMS.map((transform) => (
        <Path key={transform} d={ARCH_PATH} transform={transform} fill={windowColor} />
      ))}
    </G>
  );
}
