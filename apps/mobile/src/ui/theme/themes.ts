import { radius, spacing } from './tokens';

const lightColors = {
  background: '#F4F6F5',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEED',
  border: '#D9E1DF',
  text: '#14282A',
  textMuted: '#506466',
  primary: '#0B6670',
  onPrimary: '#FFFFFF',
  primarySoft: '#DCEEEF',
  accent: '#A8431F',
  accentSoft: '#FAE7DE',
  hero: '#0A4A52',
  onHero: '#FFFFFF',
  onHeroMuted: '#BFDDDF',
  ornament: '#E2A93F',
  success: '#1B6E3A',
  successSoft: '#DDF2E3',
  warning: '#7D5600',
  warningSoft: '#FCEFC4',
  danger: '#B0261E',
  dangerSoft: '#FCE5E2',
  scrim: '#06181AB3',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0E1417',
  surface: '#182126',
  surfaceMuted: '#222E34',
  border: '#2D3B42',
  text: '#EBF1F1',
  textMuted: '#A0B2B6',
  primary: '#66C9D1',
  onPrimary: '#04262A',
  primarySoft: '#16363C',
  accent: '#F0A07C',
  accentSoft: '#3B261E',
  hero: '#12363E',
  onHero: '#F4FAFA',
  onHeroMuted: '#ACCDD1',
  ornament: '#E2B35C',
  success: '#79D698',
  successSoft: '#173524',
  warning: '#F0CB62',
  warningSoft: '#382E12',
  danger: '#FF9C92',
  dangerSoft: '#411F1D',
  scrim: '#000000B3',
};

const sandColors: Colors = {
  ...lightColors,
  background: '#F3E8D6',
  surface: '#FCF6EA',
  surfaceMuted: '#ECDFC8',
  border: '#E0CFB2',
  text: '#35241A',
  textMuted: '#6A5443',
  primary: '#993D1B',
  onPrimary: '#FFFAF2',
  primarySoft: '#F5DCC8',
  accent: '#17626A',
  accentSoft: '#DAE8E0',
  hero: '#7A3118',
  onHero: '#FFF8EE',
  onHeroMuted: '#F3D4BC',
  ornament: '#E8B256',
  successSoft: '#DFEDD2',
  warningSoft: '#F9E8B4',
  dangerSoft: '#F9DED4',
  scrim: '#24130AB3',
};

const emeraldColors: Colors = {
  ...darkColors,
  background: '#06251D',
  surface: '#0C3328',
  surfaceMuted: '#134033',
  border: '#1E5142',
  text: '#F3F1E2',
  textMuted: '#ADC8B9',
  primary: '#E6C36F',
  onPrimary: '#262003',
  primarySoft: '#2D4629',
  accent: '#8FDDC2',
  accentSoft: '#124A3B',
  hero: '#0E4D3A',
  onHero: '#FBF8E8',
  onHeroMuted: '#BFDFCD',
  ornament: '#E6C36F',
  success: '#8CE6A4',
  successSoft: '#14502F',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  spacing: typeof spacing;
  radius: typeof radius;
}

export const THEME_NAMES = ['light', 'dark', 'sand', 'emerald'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const themes: Record<ThemeName, Theme> = {
  light: { isDark: false, colors: lightColors, spacing, radius },
  dark: { isDark: true, colors: darkColors, spacing, radius },
  sand: { isDark: false, colors: sandColors, spacing, radius },
  emerald: { isDark: true, colors: emeraldColors, spacing, radius },
};
