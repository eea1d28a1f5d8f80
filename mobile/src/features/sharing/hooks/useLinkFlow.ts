import { navigationRef, useAppNavigation } from '../../../navigation';
import type { SharingRoutes } from '../routes';

// Route params must be plain data, so whoever waits for the link is kept here.
let tellCaller: ((isLinked: boolean) => void) | undefined;

export function endLinkFlow(isLinked: boolean): void {
  // Android unmounts every screen when it closes the app, which is not the rider turning back.
  if (navigationRef.isReady()) tellCaller?.(isLinked);
}

/** Opens Link account over the caller's screen, and tells whether it closed with a working link. */
export function useLinkFlow(): (options?: SharingRoutes['LinkAccount']) => Promise<boolean> {
  const navigation = useAppNavigation();

  return async (options = {}) => {
    // A second tap, or a refusal that arrives after the rider has left.
    if (!navigation.isFocused()) return false;

    navigation.navigate('LinkAccount', options);
    return new Promise(resolve => (tellCaller = resolve));
  };
}
