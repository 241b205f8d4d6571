export const SCHEMES = ['dark', 'light', 'system'];
export const TEXT_SCALES = [0.8, 0.9, 1, 1.15, 1.3, 1.5];

export const TARGET = 44;
export const COLUMN = 640;
export const PILL = 999;

/** A six-digit hex colour at an opacity from 0 to 1. */
export const tint = (hex, opacity = 0.13) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

// Fills that look the same in both schemes. Each carries `onFill` lettering, unless it names its own.
const fills = {
  fill: '#7C3AED',
  onFill: '#FFFFFF',
  black: '#000000',
  night: '#0F172A',
  lamp: '#FBBF24',
  flame: '#FEF3C7',
  badge: '#C0392B',
  stop: '#E11D48',
  go: '#047857',
  scrim: tint('#000000', 0.6),
  received: '#F3F4F6',
  onReceived: '#111827',
  toast: { success: '#166534', error: '#7F1D1D', info: '#1E3A5F' },
  generations: ['#F59E0B', '#3B82F6', '#7C3AED', '#10B981', '#EC4899'],
};

export const gradients = {
  signature: ['#7C3AED', '#3B82F6'],
  lettered: ['#7C3AED', '#2563EB'],
  sea: ['#2563EB', '#0E7490'],
  ring: ['#7C3AED', '#3B82F6', '#06B6D4'],
  sent: ['#2563EB', '#4F46E5'],
  family: ['#1C3A18', '#4A7C3F'],
  night: ['#0F172A', '#1E1040', '#0F172A'],
  dusk: ['#0F172A', '#2E1065', '#5B21B6'],
  plum: ['#0D0120', '#1A0533'],
  ai: ['#9333EA', '#EC4899', '#F97316'],
};

export const shadows = {
  low: `0 2px 8px ${tint('#7C3AED', 0.25)}`,
  middle: `0 4px 16px ${tint('#7C3AED', 0.3)}`,
  high: `0 8px 24px ${tint('#3B82F6', 0.35)}`,
};

export const palettes = {
  dark: {
    ...fills,
    scheme: 'dark',
    page: '#0F172A',
    panel: '#1E293B',
    well: '#0B0F1A',
    midpoint: '#1E1040',
    hairline: tint('#FFFFFF', 0.08),
    outline: tint('#FFFFFF', 0.12),
    heading: '#FFFFFF',
    body: '#E2E8F0',
    supporting: '#94A3B8',
    faint: '#8492A8',
    violet: '#A78BFA',
    link: '#60A5FA',
    aqua: '#06B6D4',
    amber: '#F59E0B',
    pink: '#F472B6',
    negative: '#F87171',
    positive: '#10B981',
    notice: '#38BDF8',
  },
  light: {
    ...fills,
    scheme: 'light',
    page: '#F8FAFC',
    panel: '#FFFFFF',
    well: '#F1F5F9',
    midpoint: '#F1F5F9',
    hairline: tint('#0F172A', 0.08),
    outline: tint('#0F172A', 0.12),
    heading: '#0F172A',
    body: '#1E293B',
    supporting: '#475569',
    faint: '#5F6F86',
    violet: '#7C3AED',
    link: '#2563EB',
    aqua: '#0E7490',
    amber: '#B45309',
    pink: '#BE185D',
    negative: '#B91C1C',
    positive: '#047857',
    notice: '#0369A1',
  },
};
