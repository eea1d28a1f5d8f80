import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { startSession } from '../../mobile/src/store';
import type { TestApi } from '../api';
import { rider } from '../fixtures';

/** Signs a running app in, without the screens. */
export async function signInAsRider(api: TestApi, user = rider) {
  const token = randomUUID();
  api.sessions.set(token, { ...user });
  await act(() => startSession({ token, user }));
}
