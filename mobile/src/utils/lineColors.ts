import type { Mode } from '@halto/contract';
import { colors, modeColors } from '../theme/tokens';

interface LineLook {
  mode: Mode;
  lineColor?: string | null;
  cancelled?: boolean;
}

const LEAST_TEXT_CONTRAST = 4.5;

/** WCAG's relative luminance of a `#RRGGBB` colour. */
function luminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const share = parseInt(color.slice(start, start + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastWithWhite(color: string): number {
  return 1.05 / (luminance(color) + 0.05);
}

export function colorOfLine({ mode, lineColor, cancelled }: LineLook): string {
  if (cancelled) return modeColors.cancelled;

  // White is what GTFS assumes for a line with no colour, and it would vanish on a card.
  const isVisible = lineColor && contrastWithWhite(lineColor) > 1.05;
  return isVisible ? lineColor : modeColors[mode];
}

/** Where white falls short of the needed contrast, black always reaches it. */
export function legibleOn(background: string): string {
  return contrastWithWhite(background) >= LEAST_TEXT_CONTRAST ? colors.white : colors.black;
}
