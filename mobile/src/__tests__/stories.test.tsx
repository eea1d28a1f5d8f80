import { renderAsync, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { StoryFrame } from '../../../dev/storybook/StoryFrame';
import { createTestDevice } from '../../../test/app/testDevice';
import { region } from '../../../test/fixtures';
import { rememberRegion } from '../store/region';
import { themes } from '../theme/tokens';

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

afterEach(() => jest.mocked(console.error).mockRestore?.());

test('every screen has stories', () => {
  const views = files.filter(file => file.endsWith('Screen.view.tsx'));
  const expected = views.map(view => view.replace('Screen.view.tsx', '.stories.tsx'));

  expect(expected.filter(file => !storyFiles.includes(file))).toEqual([]);
});

describe.each(storyFiles)('%s', file => {
  const { default: meta, ...stories } = jest.requireActual(join(source, file));

  const cases = Object.keys(stories).flatMap(name =>
    Object.values(themes).map(({ scheme }) => ({ name, scheme })),
  );

  test.each(cases)('$name renders in the $scheme with no warning', async ({ name, scheme }) => {
    const complaints = jest.spyOn(console, 'error');
    const story = stories[name];
    const Story = story.render ?? meta.render ?? meta.component;
    rememberRegion(region);

    await renderAsync(
      <StoryFrame device={createTestDevice().device} scheme={scheme}>
        <Story {...meta.args} {...story.args} />
      </StoryFrame>,
    );

    expect([...screen.queryAllByText(/\S/), ...screen.queryAllByLabelText(/\S/)]).not.toHaveLength(
      0,
    );
    expect(screen.UNSAFE_root.findAll(isLostOnPhones).length).toBe(0);
    expect(complaints).not.toHaveBeenCalled();
  });
});
