import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { useRedirectWatch } from '../useRedirectWatch';
import type { WebPageProps } from '../views';

// The library hands whatever misses this list to other apps, so nothing may miss it.
const EVERY_ORIGIN = ['*'];

// Sign-in forms answer a wrong password with these, and say so themselves.
const FORM_REFUSALS = [400, 401, 403, 422, 429];

/** Null unless the address is HTTPS or on loopback. React Native's URL misreads a later "@". */
function safeHost(url: string): string | null {
  const [, scheme, host] = /^(https?):\/\/(?:[^/?#]*@)?([^/?#]+)/.exec(url) ?? [];
  if (!host) return null;

  return scheme === 'https' || /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(host) ? host : null;
}

export function WebPage(props: WebPageProps): ReactElement {
  const catchRedirect = useRedirectWatch(props);

  function fail(url: string): void {
    if (!catchRedirect(url)) props.onLoadFailure();
  }

  return (
    <WebView
      source={{ uri: props.url }}
      accessibilityLabel={props.title}
      incognito
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) =>
        !catchRedirect(url) && (url.startsWith('about:') || safeHost(url) !== null)
      }
      // Android skips the question above for form posts, and when the answer takes over 250 ms.
      onNavigationStateChange={({ url }) => catchRedirect(url)}
      onLoad={({ nativeEvent: { url } }) => {
        const host = safeHost(url);
        if (host && !catchRedirect(url)) props.onLoaded(host);
      }}
      onError={event => {
        // The screen says what went wrong, in place of the library's error codes.
        event.preventDefault();
        fail(event.nativeEvent.url);
      }}
      onHttpError={({ nativeEvent: { url, statusCode } }) => {
        if (!FORM_REFUSALS.includes(statusCode)) fail(url);
      }}
      onRenderProcessGone={() => props.onLoadFailure()}
      onContentProcessDidTerminate={() => props.onLoadFailure()}
    />
  );
}
