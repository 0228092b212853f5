/** A lighting scheme. A picture mixes its colours from one, which is what holds it together. */
export interface Mood {
  shadow: string;
  wall: string;
  light: string;
  accent: string;
  /** From the zenith down to the horizon. */
  sky: readonly [string, string, string, string];
}

export const BRASS = '#E2AC55';

export const moods = {
  amber: {
    shadow: '#170A0C',
    wall: '#7A3519',
    light: '#FFC266',
    accent: '#1F9C93',
    sky: ['#2B2358', '#9A4470', '#F2784B', '#FFD27D'],
  },
  emerald: {
    shadow: '#04130F',
    wall: '#14604A',
    light: '#FFD27F',
    accent: '#E0583A',
    sky: ['#062333', '#0F5560', '#49A08C', '#EBDD9A'],
  },
  ruby: {
    shadow: '#18050E',
    wall: '#8A1730',
    light: '#FFBC85',
    accent: '#F0A030',
    sky: ['#2A1145', '#872766', '#EE5566', '#FFB877'],
  },
  sapphire: {
    shadow: '#060B22',
    wall: '#1D3C94',
    light: '#FFCF87',
    accent: '#F0664F',
    sky: ['#0A1650', '#1E48B8', '#6C8FE6', '#FFC59A'],
  },
  violet: {
    shadow: '#0F0724',
    wall: '#52268C',
    light: '#FFBFA0',
    accent: '#F2489A',
    sky: ['#150F45', '#4A2C98', '#B257B5', '#FFAA9A'],
  },
  teal: {
    shadow: '#04111C',
    wall: '#0F566E',
    light: '#FFC880',
    accent: '#F27A3D',
    sky: ['#05122E', '#0C3A6B', '#1F84A3', '#A5E0D2'],
  },
} as const satisfies Record<string, Mood>;

export type MoodName = keyof typeof moods;
