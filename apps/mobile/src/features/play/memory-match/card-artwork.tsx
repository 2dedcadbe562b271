import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { createStarPath } from '../../../ui';
import { ILLUSTRATION_COLORS, Star } from '../../../ui/artwork';
import { TileBackground } from '../common';

/** SVG content that fits a 100-unit square centred on the origin. */
export function CardBackOrnament(): ReactNode {
  return (
    <>
      <Path
        d={createStarPath(0, 0, 44)}
        fill={ILLUSTRATION_COLORS.night}
        fillOpacity={0.18}
        stroke={ILLUSTRATION_COLORS.sand}
        strokeWidth={2}
      />
      <Path
        d={createStarPath(0, 0, 32, 0.54)}
        transform="rotate(22.5)"
        fill="none"
        stroke={ILLUSTRATION_COLORS.sand}
        strokeWidth={1.5}
      />
      <Path d={createStarPath(0, 0, 11)} fill={ILLUSTRATION_COLORS.sand} />
      {[45, 135, 225, 315].map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Star x={0} y={59} scale={0.9} color={ILLUSTRATION_COLORS.sand} />
        </G>
      ))}
    </>
  );
}

interface FannedCardProps {
  angle: number;
  color: string;
  children: ReactNode;
}

function FannedCard({ angle, color, children }: FannedCardProps): ReactNode {
  return (
    <G transform={`translate(90 270) rotate(${angle}) translate(0 -213) scale(0.44)`}>
      <Rect
        x={-62}
        y={-82}
        width={124}
        height={164}
        rx={14}
        fill={color}
        stroke={ILLUSTRATION_COLORS.white}
        strokeWidth={5}
      />
      {children}
    </G>
  );
}

interface CardFanProps {
  /** SVG content of the cards on either side of a face-down card. */
  leftFace: ReactNode;
  rightFace: ReactNode;
  faceColor: string;
  backColor: string;
}

/** Tile artwork of three cards. */
export function CardFan({ leftFace, rightFace, faceColor, backColor }: CardFanProps): ReactNode {
  return (
    <>
      <TileBackground color={backColor} />
      <FannedCard angle={0} color={backColor}>
        <CardBackOrnament />
      </FannedCard>
      <FannedCard angle={-13} color={faceColor}>
        {leftFace}
      </FannedCard>
      <FannedCard angle={13} color={faceColor}>
        {rightFace}
      </FannedCard>
    </>
  );
}
