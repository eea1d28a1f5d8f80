import { colorOfLine, legibleOn, paled } from '../../utils/lineColors';
import { contrast } from '../contrast';
import { themes, type ColorName } from '../tokens';

const GROUNDS: ColorName[] = ['page', 'surface', 'muted', 'primaryTint'];
const INKS: ColorName[] = ['text', 'textSecondary', 'primary', 'danger', 'warning', 'good'];

const steps = [...'0123456789ABCDEF'].map(digit => digit.repeat(2));
const feedColors = steps.flatMap(red =>
  steps.flatMap(green => steps.map(blue => `#${red}${green}${blue}`)),
);

test("measures as WCAG's own examples do", () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))('the $scheme theme', theme => {
  const { colors, tones, modeColors } = theme;
  const named = (...names: ColorName[]) => names.map(name => colors[name]);
  const tints = Object.values(tones).map(tone => tone.background);
  const tooFaint = (inks: string[], grounds: string[], least = 4.5) =>
    inks.flatMap(ink =>
      grounds.filter(ground => contrast(ink, ground) < least).map(ground => `${ink} on ${ground}`),
    );

  test('has legible text on every ground and tint', () => {
    expect(tooFaint(named(...INKS), [...named(...GROUNDS), ...tints])).toEqual([]);
    for (const { text, background } of Object.values(tones))
      expect(tooFaint([text], [background, ...named(...GROUNDS)])).toEqual([]);
  });

  test('has legible text on buttons, toasts, the hero and the bars', () => {
    const fills = named('primary', 'primaryPressed', 'danger', 'dangerPressed', 'text');

    expect(tooFaint(named('onFill'), fills)).toEqual([]);
    expect(tooFaint(named('white', 'onHero'), named('hero', 'carBar'))).toEqual([]);
  });

  test('sets controls, warning signs and legs off from their ground', () => {
    const shapes = [colors.outline, ...Object.values(modeColors)];

    expect(tooFaint(shapes, named('page', 'surface'), 3)).toEqual([]);
    expect(tooFaint(named('heroAmber'), named('hero', 'carBar'), 3)).toEqual([]);
  });

  test("keeps a line's name legible on any colour of a feed", () => {
    const badges = feedColors.map(lineColor => colorOfLine({ mode: 'bus', lineColor }, theme));

    expect(badges.flatMap(badge => tooFaint([legibleOn(badge)], [badge]))).toEqual([]);
  });

  test("keeps a line's own colour where it can, and takes white for none", () => {
    const shown = (lineColor?: string) => colorOfLine({ mode: 'rail', lineColor }, theme);

    expect(shown('#FFD500')).toBe('#FFD500');
    expect(legibleOn(shown('#00975F'))).toBe(colors.white);
    expect(shown('#FFFFFF')).toBe(shown());
  });

  test('lets the stretch that is not ridden fade into the card', () => {
    expect(contrast(paled(modeColors.rail, theme), colors.surface)).toBeLessThan(2);
  });
});

test('no line vanishes in the dark', () => {
  const { dark } = themes;
  const tracks = feedColors.map(lineColor => colorOfLine({ mode: 'bus', lineColor }, dark));

  expect(tracks.filter(track => contrast(track, dark.colors.surface) < 3)).toEqual([]);
});
