export type ToneName = 'amber' | 'green' | 'blue' | 'violet' | 'red' | 'grey';

/** A pastel fill, text that passes WCAG AA on it, its border, and a vivid shade for marks. */
export interface Tone {
  fill: string;
  text: string;
  line: string;
  vivid: string;
}

/** The same in both themes: solid buttons, and whatever lies over a photo or the camera. */
const fixed = {
  primary: '#2563EB',
  primaryDeep: '#1D4ED8',
  dusk: '#172554',
  glow: '#3B82F6',
  moneyFill: '#047857',
  dangerFill: '#DC2626',
  white: '#FFFFFF',
  black: '#000000',
  clear: '#00000000',
  scrim: '#00000080',
  deepScrim: '#000000B8',
  frost: '#FFFFFF33',
};

const light = {
  ...fixed,
  page: '#F8FAFC',
  surface: '#FFFFFF',
  quiet: '#F3F4F6',
  line: '#E5E7EB',
  strongLine: '#D1D5DB',
  skeleton: '#E2E8F0',
  heading: '#111827',
  body: '#374151',
  muted: '#626A78',
  faint: '#9CA3AF',
  accent: '#2563EB',
  money: '#047857',
  danger: '#C81E1E',
  tones: {
    amber: { fill: '#FEF3C7', text: '#92400E', line: '#FCD34D', vivid: '#F59E0B' },
    green: { fill: '#D1FAE5', text: '#065F46', line: '#A7F3D0', vivid: '#10B981' },
    blue: { fill: '#EFF6FF', text: '#1E40AF', line: '#BFDBFE', vivid: '#3B82F6' },
    violet: { fill: '#EDE9FE', text: '#5B21B6', line: '#DDD6FE', vivid: '#8B5CF6' },
    red: { fill: '#FEE2E2', text: '#991B1B', line: '#FECACA', vivid: '#EF4444' },
    grey: { fill: '#F3F4F6', text: '#374151', line: '#E5E7EB', vivid: '#6B7280' },
  } satisfies Record<ToneName, Tone>,
};

export type Palette = typeof light;
export type ColorName = Exclude<keyof Palette, 'tones'>;

const dark: Palette = {
  ...fixed,
  page: '#09090B',
  surface: '#18181B',
  quiet: '#27272A',
  line: '#2E2E33',
  strongLine: '#52525B',
  skeleton: '#2E2E33',
  heading: '#FAFAFA',
  body: '#D4D4D8',
  muted: '#A1A1AA',
  faint: '#71717A',
  accent: '#6BA8FB',
  money: '#34D399',
  danger: '#F87171',
  tones: {
    amber: { fill: '#3B2606', text: '#FCD34D', line: '#78480F', vivid: '#F59E0B' },
    green: { fill: '#07362A', text: '#6EE7B7', line: '#065F46', vivid: '#10B981' },
    blue: { fill: '#14234A', text: '#A8CDFD', line: '#1E3A8A', vivid: '#3B82F6' },
    violet: { fill: '#2B1A55', text: '#C4B5FD', line: '#4C1D95', vivid: '#8B5CF6' },
    red: { fill: '#401314', text: '#FCA5A5', line: '#7F1D1D', vivid: '#EF4444' },
    grey: { fill: '#27272A', text: '#D4D4D8', line: '#3F3F46', vivid: '#A1A1AA' },
  },
};

export const PALETTES = { light, dark };
