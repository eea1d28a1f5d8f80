import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Keyboard, Platform, TextInput } from 'react-native';
import Toast from 'react-native-toast-message';
import { Banner, Button, confirm, Screen, showToast, TextField } from '..';
import { ThemeProvider } from '../../../theme/useTheme';
import { ConfirmHost } from '../confirm';

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

afterEach(() => jest.useRealTimers());

test('VoiceOver hears each error once', () => {
  const form = (error?: string) => (
    <>
      <TextField label="Code" error={error} />
      <Banner title="No connection" message="Try again." />
    </>
  );
  render(form());
  screen.rerender(form('That code is wrong.'));
  screen.rerender(form('That code is wrong.'));

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([words]) => words)).toEqual([
    'No connection. Try again.',
    'That code is wrong.',
  ]);
});

test('a busy button keeps its name for TalkBack', () => {
  Platform.OS = 'android';
  render(<Button label="Pay" busy onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Pay', disabled: true })).not.toBeBusy();
});

test('on iOS a field low on the screen moves above the keyboard, with room for its error', () => {
  const field = { measureLayout: (_content, report) => report(0, 500, 300, 46) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
  const scrollRef = createRef();
  render(
    <Screen title="Review" scrollRef={scrollRef}>
      <TextField label="Kilometres" />
    </Screen>,
  );

  for (const height of [600, 300])
    fireEvent(screen.getByLabelText('Kilometres'), 'layout', {
      nativeEvent: { layout: { height } },
    });

  expect(scrollRef.current.scrollTo.mock.calls).toEqual([[{ y: 294 }]]);
});

test.each([
  ['light', 'Account', 'dark'],
  ['light', undefined, 'light'],
  ['dark', 'Account', 'light'],
])('in the %s theme, the title %s gives a %s status bar', (scheme, title, statusBarStyle) => {
  const setOptions = jest.fn();
  render(
    <NavigationContext value={{ setOptions }}>
      <ThemeProvider scheme={scheme}>
        <Screen title={title} scroll={false} />
      </ThemeProvider>
    </NavigationContext>,
  );

  expect(setOptions.mock.calls).toEqual([[{ statusBarStyle }]]);
});

test('a toast keeps clear of an open keyboard', () => {
  const show = jest.spyOn(Toast, 'show');
  showToast('Saved');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  showToast('Saved');

  expect(show.mock.calls.flat()).toMatchObject([{ position: 'bottom' }, { position: 'top' }]);
});

test('on iOS a second question waits until the first has closed', async () => {
  const ask = (title: string) => confirm({ title, confirmLabel: 'Yes' });
  jest.useFakeTimers();
  render(<ConfirmHost />);
  const answers = (async () => [await ask('First?'), await ask('Second?')])();

  const first = await screen.findByText('First?');
  await act(async () => fireEvent(first, 'accessibilityEscape'));
  expect(screen.queryByText('Second?')).toBeNull();

  await screen.findByText('Second?');
  fireEvent.press(screen.getByText('Yes'));
  expect(await answers).toEqual([false, true]);
});
