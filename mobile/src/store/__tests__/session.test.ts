import { rider } from '../../../../test/fixtures';
import { currentSession, expireSession, restoreSession, startSession } from '../session';

test('a rider can sign in, and be signed out, on a phone whose keystore is broken', async () => {
  const fail = () => Promise.reject(new Error('The keystore is broken.'));
  await restoreSession({ read: fail, write: fail, clear: fail });

  await startSession({ token: 'a-token', user: rider });
  expect(currentSession()).toEqual({ token: 'a-token', userId: rider.id });

  await expireSession('a-token');
  expect(currentSession().token).toBeNull();
});
