import { Dimensions } from 'react-native';

export const colors = {
  primary: '#1747E6',
  primaryPressed: '#1238B8',
  primaryTint: '#EEF2FF',
  hero: '#0E2A8F',
  onHero: '#DCE4FF',
  heroTrack: '#4459AC',

  text: '#16181D',
  textSecondary: '#5B6270',
  white: '#FFFFFF',
  black: '#000000',

  page: '#F6F7F9',
  surface: '#FFFFFF',
  muted: '#ECEEF2',
  border: '#E4E7EC',
  /** The outline of a control, which needs a contrast of 3. */
  outline: '#8A909C',
  scrim: 'rgba(22, 24, 29, 0.5)',

  danger: '#C81E1E',
  dangerPressed: '#A01818',
  warning: '#9A4A06',
  good: '#13753B',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { text: '#474D59', background: '#ECEEF2', border: colors.border },
  primary: { text: colors.primaryPressed, background: colors.primaryTint, border: '#CBD6FB' },
  good: { text: colors.good, background: '#EDF9F1', border: '#BDE6CB' },
  warning: { text: colors.warning, background: '#FFF6E5', border: '#F5DBAE' },
  danger: { text: colors.danger, background: '#FDF0F0', border: '#F5C9C9' },
  car: { text: '#0B6B8A', background: '#E5F2F6', border: '#BFDDE7' },
} as const;

export type Tone = keyof typeof tones;

/** For legs and lines that bring no colour of their own. */
export const modeColors = {
  walk: colors.textSecondary,
  bike: colors.good,
  bus: '#7A2E9E',
  rail: '#B4232A',
  taxibus: '#9A4A06',
  carshare: tones.car.text,
  cancelled: '#6B7280',
} as const;

export const heroLineColors = { blue: '#3D6BFF', green: '#2FC48D', amber: '#FFB547' } as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const DESIGN_WIDTH = 390;
const SMALLEST_SCALE = 0.9;
const widthScale = Dimensions.get('window').width / DESIGN_WIDTH;

/** Large type and margins give a little on narrow phones. */
function scaled(size: number): number {
  return Math.round(size * Math.min(1, Math.max(SMALLEST_SCALE, widthScale)));
}

export const fontSizes = {
  xs: 12,
  chip: scaled(13),
  s: 14,
  m: 16,
  l: scaled(18),
  xl: scaled(24),
  countdown: scaled(72),
} as const;

/** iOS goes beyond 3.5, where a header and a footer would leave no room between them. */
export const LARGEST_FONT_SCALE = 2;

export const spacing = {
  xxs: 2,
  xs: 4,
  s: 8,
  m: 12,
  card: scaled(14),
  l: scaled(16),
  xl: 24,
  xxl: 32,
} as const;

export const radii = { s: 6, m: 8, l: 12, xl: 16, round: 999 } as const;

export const sizes = { touch: 44, button: 52, icon: 20, smallIcon: 14 } as const;

/** Only for what floats above the page. */
export const floatingShadow = { boxShadow: '0 4px 14px rgba(22, 24, 29, 0.12)' } as const;
