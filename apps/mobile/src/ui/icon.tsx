import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { useDirection } from '../i18n/language-context';
import type { ColorName } from './theme/themes';

export type IconGlyph = LucideIcon;

interface IconProps {
  icon: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the glyph in a right-to-left interface, as arrows and chevrons require. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled,
  isDirectional,
}: IconProps): ReactNode {
  const { theme } = useUnistyles();
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  const strokeColor = theme.colors[color];
  return (
    <View aria-hidden style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}>
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        strokeWidth={1.8}
      />
    </View>
  );
}
