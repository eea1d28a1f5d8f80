import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** False while the caller's screen is covered or on another tab. True outside any screen. */
export function useIsVisible(): boolean {
  const screen = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [screen?.addListener('focus', onChange), screen?.addListener('blur', onChange)];
      return () => stops.forEach(stop => stop?.());
    },
    [screen],
  );

  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}
