import { useId, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';
import type { LandmarkId } from './landmarks';
import { LandmarkPicture } from './pictures/landmark-picture';
import { getPieceViewBox } from './piece-paths';
import type { Puzzle } from './puzzle-reducer';

interface PieceImageProps {
  landmarkId: LandmarkId;
  puzzle: Puzzle;
  pieceIndex: number;
}

export function PieceImage({ landmarkId, puzzle, pieceIndex }: PieceImageProps): ReactNode {
  const clipId = useId();
  const path = puzzle.piecePaths[pieceIndex];
  const strokeWidth = 5 / puzzle.gridSize;
  return (
    <Svg width="100%" height="100%" viewBox={getPieceViewBox(pieceIndex, puzzle.gridSize)}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <Path
        d={path}
        stroke={ILLUSTRATION_COLORS.night}
        strokeWidth={strokeWidth * 3}
        strokeOpacity={0.45}
        strokeLinejoin="round"
      />
      <G clipPath={`url(#${clipId})`}>
        <LandmarkPicture landmarkId={landmarkId} />
      </G>
      <Path d={path} fill="none" stroke={ILLUSTRATION_COLORS.ivory} strokeWidth={strokeWidth} />
    </Svg>
  );
}
