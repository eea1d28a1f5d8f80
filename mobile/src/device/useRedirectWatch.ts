import { useRef } from 'react';
import type { WebPageProps } from './views';

/**
 * Gives a function that tells whether an address is the awaited redirect, by exact origin and
 * path. A web view may see the redirect several times, and `onRedirect` hears of the first.
 */
export function useRedirectWatch({
  redirectUri,
  onRedirect,
}: WebPageProps): (url: string) => boolean {
  const reported = useRef(false);

  return url => {
    if (url.split(/[?#]/)[0] !== redirectUri) return false;

    if (!reported.current) {
      reported.current = true;
      onRedirect(url);
    }
    return true;
  };
}
