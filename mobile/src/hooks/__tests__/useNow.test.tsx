import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useNow } from '../useNow';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-07T07:00:10Z') }));
afterEach(() => jest.useRealTimers());

test('the time stands still on a covered screen, and catches up when it shows again', async () => {
  const onFocus = new Set<() => void>();
  const screen = {
    isFocused: jest.fn(() => true),
    addListener(_event: 'focus', listener: () => void) {
      onFocus.add(listener);
      return () => onFocus.delete(listener);
    },
  };
  const { result } = await renderHook(() => useNow(60_000).getUTCMinutes(), {
    wrapper: props => <NavigationContext value={screen as never} {...props} />,
  });
  const wait = (minutes: number) => act(() => jest.advanceTimersByTime(minutes * 60_000));

  await wait(1);
  expect(result.current).toBe(1);

  screen.isFocused.mockReturnValue(false);
  await wait(5);
  expect(result.current).toBe(1);

  screen.isFocused.mockReturnValue(true);
  await act(() => onFocus.forEach(listener => listener()));
  expect([result.current, onFocus.size]).toEqual([6, 0]);

  await wait(1);
  expect(result.current).toBe(7);
});
