import type { Mode } from '@halto/contract';
import { contrast, LEAST_SHAPE_CONTRAST, LEAST_TEXT_CONTRAST, mixed } from '../theme/contrast';
import { fixedColors, type HexColor, type Theme } from '../theme/tokens';

interface LineLook {
  mode: Mode;
  lineColor?: string | null;
  cancelled?: boolean;
}

const { white, black } = fixedColors;

/** From here up, a colour looks better a shade darker under white than it does under black. */
const NEARLY_LEGIBLE_CONTRAST = 3.4;
const SHADE = 0.03;

/** For the stretch of a line that the rider does not travel. */
export function paled(color: string, { colors }: Theme): string {
  return mixed(color, colors.surface, 0.65);
}

function deepened(color: string): string {
  const underWhite = contrast(color, white);
  if (underWhite < NEARLY_LEGIBLE_CONTRAST || underWhite >= LEAST_TEXT_CONTRAST) return color;

  return deepened(mixed(color, black, SHADE));
}

/** Feeds choose their colours for paper, and navy or black would vanish in the dark. */
function liftedFrom(ground: string, color: string): string {
  if (contrast(color, ground) >= LEAST_SHAPE_CONTRAST) return color;

  return liftedFrom(ground, mixed(color, white, SHADE));
}

export function colorOfLine({ mode, lineColor, cancelled }: LineLook, theme: Theme): string {
  if (cancelled) return theme.modeColors.cancelled;
  // White is what GTFS assumes for a line with no colour.
  if (!lineColor || contrast(lineColor, white) <= 1.05) return theme.modeColors[mode];

  const color = deepened(lineColor);
  return theme.scheme === 'dark' ? liftedFrom(theme.colors.surface, color) : color;
}

/** Where white falls short of the needed contrast, black always reaches it. */
export function legibleOn(background: string): HexColor {
  return contrast(background, white) >= LEAST_TEXT_CONTRAST ? white : black;
}
