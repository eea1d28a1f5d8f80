import { useAppNavigation } from '../../../navigation';
import type { SharingRoutes } from '../routes';

// Route params must be plain data, so whoever waits for the link is kept here.
const waiting: ((isLinked: boolean) => void)[] = [];

export function endLinkFlow(isLinked: boolean): void {
  for (const resolve of waiting.splice(0)) resolve(isLinked);
}

/** Opens Link account over the caller's screen, and tells whether it closed with a working link. */
export function useLinkFlow(): (options?: SharingRoutes['LinkAccount']) => Promise<boolean> {
  const navigation = useAppNavigation();

  return (options = {}) => {
    navigation.navigate('LinkAccount', options);
    return new Promise(resolve => waiting.push(resolve));
  };
}
