import { StackActions } from '@react-navigation/native';
import { currentSession, onAccountForgotten, onSignIn } from '../store/session';
import { navigationRef } from './navigationRef';

let openRequest: Promise<boolean> | undefined;

/** The stack that holds the sign-in screen, and how many screens must go to close it. */
function findSignIn(): { stackKey: string | undefined; depth: number } | undefined {
  for (const { state: stack } of navigationRef.getRootState()?.routes ?? []) {
    const position = stack?.routes.findIndex(route => route.name === 'SignIn') ?? -1;
    if (stack && position >= 0)
      return { stackKey: stack.key, depth: stack.routes.length - position };
  }
  return undefined;
}

function closeSignIn(): void {
  const found = findSignIn();
  if (found) navigationRef.dispatch({ ...StackActions.pop(found.depth), target: found.stackKey });
}

function openSignIn(): Promise<boolean> {
  navigationRef.navigate('SignIn');

  return new Promise(resolve => {
    const subscriptions = [
      onSignIn(closeSignIn),
      // What one account began must not go on in the name of the next.
      onAccountForgotten(() => finish(false)),
      navigationRef.addListener('state', () => {
        if (!findSignIn()) finish(currentSession().token !== null);
      }),
    ];

    function finish(isSignedIn: boolean): void {
      for (const unsubscribe of subscriptions) unsubscribe();
      resolve(isSignedIn);
    }
  });
}

/** Shows sign-in over the current screen if need be, and tells whether the rider signed in. */
export function requestSignIn(): Promise<boolean> {
  if (currentSession().token) return Promise.resolve(true);
  if (!navigationRef.isReady()) return Promise.resolve(false);

  if (!openRequest || !findSignIn()) openRequest = openSignIn();
  return openRequest;
}
