import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState } from 'react';

/** False while the caller's screen is covered or on another tab. True outside any screen. */
export function useIsVisible(): boolean {
  const screen = useContext(NavigationContext);
  const [isVisible, setIsVisible] = useState(() => screen?.isFocused() ?? true);

  useEffect(() => {
    if (!screen) return;

    // As a transition, so that the next screen is drawn without waiting for this one to render.
    const update = (): void => startTransition(() => setIsVisible(screen.isFocused()));
    const stops = [screen.addListener('focus', update), screen.addListener('blur', update)];

    update();
    return () => stops.forEach(stop => stop());
  }, [screen]);

  return isVisible;
}
