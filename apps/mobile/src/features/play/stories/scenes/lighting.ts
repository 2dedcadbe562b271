import type { SkyName } from '@companion/stories/scene-schema';
import { ILLUSTRATION_COLORS } from '../../../../ui/artwork';

interface Lighting {
  skyColors: readonly [top: string, middle: string, horizon: string];
  tintColor: string;
  /** From 0 to 1. */
  tintAmount: number;
}

export const LIGHTINGS: Record<SkyName, Lighting> = {
  dawn: {
    skyColors: ['#7FB4CF', '#F3C9B8', '#F9BE86'],
    tintColor: ILLUSTRATION_COLORS.sunset,
    tintAmount: 0.1,
  },
  day: {
    skyColors: ['#58B4CE', '#9AD6DE', '#E6F3EA'],
    tintColor: ILLUSTRATION_COLORS.white,
    tintAmount: 0,
  },
  noon: {
    skyColors: ['#86C8D2', '#DDEBD6', '#FDEAB8'],
    tintColor: ILLUSTRATION_COLORS.flame,
    tintAmount: 0.08,
  },
  sunset: {
    skyColors: ['#86558A', '#EE9384', '#FCC77C'],
    tintColor: ILLUSTRATION_COLORS.terracotta,
    tintAmount: 0.18,
  },
  dusk: {
    skyColors: ['#1F2F5E', '#624682', '#DE8F84'],
    tintColor: ILLUSTRATION_COLORS.dusk,
    tintAmount: 0.34,
  },
  night: { skyColors: ['#0B1B33', '#143A66', '#2C6690'], tintColor: '#1A2C80', tintAmount: 0.62 },
  storm: { skyColors: ['#22323F', '#4A6272', '#8FA6A6'], tintColor: '#22323F', tintAmount: 0.25 },
  dust: {
    skyColors: ['#6B4A3A', '#B9824F', '#E8C088'],
    tintColor: ILLUSTRATION_COLORS.brown,
    tintAmount: 0.18,
  },
};

export interface LandscapeProps {
  /** Tints `color` for the time of day and fades it into the horizon by `distance`, from 0 to 1. */
  applyLighting: (color: string, distance?: number) => string;
}

/** Both colours are #RRGGBB. An `amount` of 0 returns `from`, and 1 returns `to`. */
function mixColors(from: string, to: string, amount: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(from) * (1 - amount) + readChannel(to) * amount);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function createLightingFunction({
  skyColors,
  tintColor,
  tintAmount,
}: Lighting): LandscapeProps['applyLighting'] {
  return (color, distance = 0) =>
    mixColors(mixColors(color, tintColor, tintAmount), skyColors[2], distance);
}
