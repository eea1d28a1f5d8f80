import { currentCatalogue } from '@halto/contract';
import { renderAsync, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { StoryFrame } from '../../../dev/storybook/StoryFrame';
import { createTestDevice } from '../../../test/app/testDevice';
import { region } from '../../../test/fixtures';
import { speakOneOf } from '../language';
import { rememberRegion } from '../store/region';

// Storybook ships as ES modules alone.
jest.mock('storybook/actions', () => ({ action: () => jest.fn() }), { virtual: true });

const source = join(__dirname, '..');
const files = readdirSync(source, { recursive: true, encoding: 'utf8' });
const storyFiles = files.filter(file => file.endsWith('.stories.tsx'));

/** Fabric flattens such a view away, and screen readers lose its sentence or its news. */
function isLostOnPhones({ type, props }) {
  const isRead = props.role === 'img' || props['aria-live'];
  return type === 'View' && isRead && !props.accessible && props.collapsable !== false;
}

const LOOKS = [
  { language: 'en', scheme: 'light' },
  { language: 'de', scheme: 'dark' },
] as const;

/** A key in place of its text, or a placeholder that got no value. */
const UNFINISHED = new RegExp(
  String.raw`(^|\s)(${Object.keys(currentCatalogue().texts).join('|')})\.\w|\{\{|\bundefined\b`,
);

const WORDED_PROPS = [
  'children',
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
  'placeholder',
];

/** All that a rider can see or hear. */
function wordsOnScreen(): string[] {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .flatMap(({ props }) => WORDED_PROPS.flatMap(name => props[name]))
    .filter(words => typeof words === 'string' && words.trim());
}

afterEach(() => jest.mocked(console.error).mockRestore?.());

test('every screen has stories', () => {
  const views = files.filter(file => file.endsWith('Screen.view.tsx'));
  const expected = views.map(view => view.replace('Screen.view.tsx', '.stories.tsx'));

  expect(expected.filter(file => !storyFiles.includes(file))).toEqual([]);
});

describe.each(storyFiles)('%s', file => {
  const { default: meta, ...stories } = jest.requireActual(join(source, file));

  const cases = Object.keys(stories).flatMap(name => LOOKS.map(look => ({ name, ...look })));

  test.each(cases)('$name renders in $language, $scheme', async ({ name, language, scheme }) => {
    const complaints = jest.spyOn(console, 'error');
    const story = stories[name];
    const Story = story.render ?? meta.render ?? meta.component;
    rememberRegion(region);
    speakOneOf([language]);

    await renderAsync(
      <StoryFrame device={createTestDevice().device} scheme={scheme} isTab={meta.parameters?.isTab}>
        <Story {...meta.args} {...story.args} />
      </StoryFrame>,
    );

    const words = wordsOnScreen();
    expect(words).not.toHaveLength(0);
    expect(words.filter(text => UNFINISHED.test(text))).toEqual([]);
    expect(screen.UNSAFE_root.findAll(isLostOnPhones).length).toBe(0);
    expect(complaints).not.toHaveBeenCalled();
  });
});
