import { render, screen } from '@testing-library/react-native';
import { WebPage } from '../WebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const redirectUri = 'https://api.example.org/linked-accounts/callback';
const callback = `${redirectUri}?code=1&state=2`;

function open() {
  const heard = { onRedirect: jest.fn(), onLoaded: jest.fn(), onLoadFailure: jest.fn() };
  render(
    <WebPage
      url="https://cars.example.org/auth"
      title="Consent"
      redirectUri={redirectUri}
      {...heard}
    />,
  );
  return { ...heard, view: screen.getByLabelText('Consent').props };
}

test('is private and injects nothing', () => {
  const { view } = open();

  expect(view.incognito).toBe(true);
  expect(Object.keys(view).filter(name => /inject|onMessage/.test(name))).toEqual([]);
});

test('reports the redirect once, also when Android skips the question', () => {
  const { view, onRedirect, onLoadFailure } = open();
  view.onNavigationStateChange({ url: callback });
  expect(onRedirect).toHaveBeenCalled();

  expect(view.onShouldStartLoadWithRequest({ url: callback })).toBe(false);
  view.onError({ nativeEvent: { url: callback }, preventDefault: jest.fn() });
  expect(onRedirect.mock.calls).toEqual([[callback]]);
  expect(onLoadFailure).not.toHaveBeenCalled();
});

test.each([
  [`${redirectUri}-other?code=1`, true],
  ['https://api.example.org.example.net/linked-accounts/callback?code=1', true],
  [`https://cars.example.org/auth?redirect_uri=${redirectUri}`, true],
  ['http://localhost:4100/auth', true],
  ['http://cars.example.org/auth', false],
  ['http://localhost.example.net/auth', false],
  ['intent://pay', false],
])('%s is not the redirect, and may load: %s', (url, mayLoad) => {
  const { view, onRedirect } = open();

  expect(view.onShouldStartLoadWithRequest({ url })).toBe(mayLoad);
  expect(onRedirect).not.toHaveBeenCalled();
});

test.each(['https://cars.example.org@example.net/', 'https://example.net/?to=@cars.example.org'])(
  'names the true host of %s',
  url => {
    const { view, onLoaded } = open();
    view.onLoad({ nativeEvent: { url } });

    expect(onLoaded).toHaveBeenCalledWith('example.net');
  },
);

test('fails when the page is away, but not on a wrong password', () => {
  const { view, onLoadFailure } = open();
  const url = 'https://cars.example.org/login';
  view.onHttpError({ nativeEvent: { url, statusCode: 401 } });
  expect(onLoadFailure).not.toHaveBeenCalled();

  view.onHttpError({ nativeEvent: { url, statusCode: 503 } });
  view.onError({ nativeEvent: { url }, preventDefault: jest.fn() });
  expect(onLoadFailure).toHaveBeenCalledTimes(2);
});
