import type { Mode } from '@halto/contract';
import { colors, modeColors } from '../theme/tokens';

interface LineLook {
  mode: Mode;
  lineColor?: string | null;
  cancelled?: boolean;
}

const LEAST_TEXT_CONTRAST = 4.5;

/** From here up, a colour looks better a shade darker under white than it does under black. */
const NEARLY_LEGIBLE_CONTRAST = 3.4;

function channelsOf(color: string): number[] {
  return [1, 3, 5].map(start => parseInt(color.slice(start, start + 2), 16));
}

function withChannels(color: string, change: (channel: number) => number): string {
  const digits = channelsOf(color).map(channel => Math.floor(change(channel)).toString(16));
  return `#${digits.map(pair => pair.padStart(2, '0')).join('')}`;
}

/** For the stretch of a line that the rider does not travel. */
export function paled(color: string): string {
  return withChannels(color, channel => 255 - (255 - channel) * 0.35);
}

/** WCAG's relative luminance of a `#RRGGBB` colour. */
function luminance(color: string): number {
  const [red, green, blue] = channelsOf(color).map(channel => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastWithWhite(color: string): number {
  return 1.05 / (luminance(color) + 0.05);
}

function deepened(color: string): string {
  const contrast = contrastWithWhite(color);
  if (contrast < NEARLY_LEGIBLE_CONTRAST || contrast >= LEAST_TEXT_CONTRAST) return color;

  return deepened(withChannels(color, channel => channel * 0.97));
}

export function colorOfLine({ mode, lineColor, cancelled }: LineLook): string {
  if (cancelled) return modeColors.cancelled;

  // White is what GTFS assumes for a line with no colour, and it would vanish on a card.
  const isVisible = lineColor && contrastWithWhite(lineColor) > 1.05;
  return isVisible ? deepened(lineColor) : modeColors[mode];
}

/** Where white falls short of the needed contrast, black always reaches it. */
export function legibleOn(background: string): string {
  return contrastWithWhite(background) >= LEAST_TEXT_CONTRAST ? colors.white : colors.black;
}
