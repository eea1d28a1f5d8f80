import type { ReactElement } from 'react';
import type { WebPageProps } from '../../../mobile/src/device';
import { useRedirectWatch } from '../../../mobile/src/device/useRedirectWatch';
import { readPhone } from '../phone/store';

/** A frame reports the browser's own error page as loaded, so the host is asked directly. */
async function isReachable(url: URL): Promise<boolean> {
  if (!readPhone().online) return false;

  return fetch(url.origin, { method: 'HEAD', mode: 'no-cors' }).then(
    () => true,
    () => false,
  );
}

export function WebPage(props: WebPageProps): ReactElement {
  const catchRedirect = useRedirectWatch(props);

  async function reportLoad(frame: HTMLIFrameElement): Promise<void> {
    // Only a page of our own origin, such as the callback, shows its document.
    const address = frame.contentDocument?.URL;
    if (address && catchRedirect(address)) return;

    const url = new URL(props.url);
    if (await isReachable(url)) props.onLoaded(url.host);
    else props.onLoadFailure();
  }

  return (
    <iframe
      title={props.title}
      src={props.url}
      onLoad={event => void reportLoad(event.currentTarget)}
      style={{ flex: 1, width: '100%', border: 0, background: 'white' }}
    />
  );
}
