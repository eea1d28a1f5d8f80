import type { Mode } from '@halto/contract';
import { Dimensions } from 'react-native';

export type HexColor = `#${string}`;

/** The same in both themes: barcodes, and what is drawn on the hero and the bars above the tabs. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  onHero: '#DCE4FF',
  heroTrack: '#4459AC',
  heroBlue: '#3D6BFF',
  heroGreen: '#2FC48D',
  heroAmber: '#FFB547',
  carBar: '#0B6B8A',
} as const;

const lightColors = {
  ...fixedColors,
  primary: '#1747E6',
  primaryPressed: '#1238B8',
  primaryTint: '#EEF2FF',
  hero: '#0E2A8F',

  text: '#16181D',
  textSecondary: '#5B6270',
  /** On whatever is filled with a colour that also serves as text. */
  onFill: '#FFFFFF',

  page: '#F6F7F9',
  surface: '#FFFFFF',
  muted: '#ECEEF2',
  border: '#E4E7EC',
  /** The outline of a control, which needs a contrast of 3. */
  outline: '#888E9A',
  scrim: '#16181D80',

  danger: '#C81E1E',
  dangerPressed: '#A01818',
  dangerTint: '#FDF0F0',
  warning: '#9A4A06',
  good: '#13753B',
} as const;

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, HexColor> = {
  ...fixedColors,
  primary: '#8FAAFF',
  primaryPressed: '#B4C6FF',
  primaryTint: '#1F2947',
  hero: '#14246B',

  text: '#F1F3F7',
  textSecondary: '#A6ADBB',
  onFill: '#0F1115',

  page: '#0F1115',
  surface: '#1A1D24',
  muted: '#282C36',
  border: '#303541',
  outline: '#747C8C',
  scrim: '#000000A6',

  danger: '#FF8F87',
  dangerPressed: '#FFB3AD',
  dangerTint: '#381C1D',
  warning: '#F5B85C',
  good: '#62D08F',
};

export type Tone = 'neutral' | 'primary' | 'good' | 'warning' | 'danger' | 'car';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, HexColor>;
  tones: Record<Tone, Record<'text' | 'background' | 'border', HexColor>>;
  /** For legs and lines that bring no colour of their own. */
  modeColors: Record<Mode | 'cancelled', HexColor>;
  mapColors: Record<'land' | 'park' | 'water' | 'path' | 'street' | 'rail', HexColor>;
}

const light: Theme = {
  scheme: 'light',
  colors: lightColors,
  tones: {
    neutral: { text: '#474D59', background: lightColors.muted, border: lightColors.border },
    primary: {
      text: lightColors.primaryPressed,
      background: lightColors.primaryTint,
      border: '#CBD6FB',
    },
    good: { text: lightColors.good, background: '#EDF9F1', border: '#BDE6CB' },
    warning: { text: lightColors.warning, background: '#FFF6E5', border: '#F5DBAE' },
    danger: { text: lightColors.danger, background: lightColors.dangerTint, border: '#F5C9C9' },
    car: { text: '#0B6B8A', background: '#E5F2F6', border: '#BFDDE7' },
  },
  modeColors: {
    walk: lightColors.textSecondary,
    bike: lightColors.good,
    bus: '#7A2E9E',
    rail: '#B4232A',
    taxibus: lightColors.warning,
    carshare: '#0B6B8A',
    cancelled: '#6B7280',
  },
  mapColors: {
    land: '#EBEEE8',
    park: '#D1E7C8',
    water: '#B8D8F0',
    path: '#F9FAF8',
    street: '#FFFFFF',
    rail: '#B9BEC7',
  },
};

const dark: Theme = {
  scheme: 'dark',
  colors: darkColors,
  tones: {
    neutral: { text: '#C5CAD5', background: darkColors.muted, border: darkColors.border },
    primary: {
      text: darkColors.primaryPressed,
      background: darkColors.primaryTint,
      border: '#364783',
    },
    good: { text: darkColors.good, background: '#152B20', border: '#27573B' },
    warning: { text: darkColors.warning, background: '#322612', border: '#5E461D' },
    danger: { text: darkColors.danger, background: darkColors.dangerTint, border: '#693031' },
    car: { text: '#6CC9E8', background: '#132C36', border: '#225061' },
  },
  modeColors: {
    walk: darkColors.textSecondary,
    bike: darkColors.good,
    bus: '#9B4FC4',
    rail: '#D0383F',
    taxibus: darkColors.warning,
    carshare: '#6CC9E8',
    cancelled: '#6B7280',
  },
  mapColors: {
    land: '#16191F',
    park: '#17271E',
    water: '#12283D',
    path: '#22262F',
    street: '#2C313C',
    rail: '#474E5C',
  },
};

export const themes = { light, dark };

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
