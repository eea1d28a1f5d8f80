// WCAG 2's arithmetic, on colours written as `#RRGGBB`.
export const LEAST_TEXT_CONTRAST = 4.5;
export const LEAST_SHAPE_CONTRAST = 3;

function channelsOf(color: string): number[] {
  return [1, 3, 5].map(start => parseInt(color.slice(start, start + 2), 16));
}

function luminance(color: string): number {
  const [red, green, blue] = channelsOf(color).map(channel => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** `color` with a `share` of `added`, from 0 to 1. */
export function mixed(color: string, added: string, share: number): string {
  const targets = channelsOf(added);
  const digits = channelsOf(color).map((channel, index) =>
    Math.floor(channel + (targets[index] - channel) * share).toString(16),
  );
  return `#${digits.map(pair => pair.padStart(2, '0')).join('')}`;
}
