import { expect, test } from 'vitest';
import { withDeadline } from '../deadline';

test.each([
  ['has passed', () => AbortSignal.abort()],
  ['passes', () => AbortSignal.timeout(1)],
])('the operator counts as unavailable when the deadline %s', async (_, deadline) => {
  await expect(withDeadline(deadline(), new Promise(() => {}))).rejects.toMatchObject({
    kind: 'unavailable',
  });
});

test('what comes before the deadline is passed on as it is', async () => {
  const [{ signal }, error] = [new AbortController(), new Error('Refused')];

  await expect(withDeadline(signal, Promise.resolve('tokens'))).resolves.toBe('tokens');
  await expect(withDeadline(signal, Promise.reject(error))).rejects.toBe(error);
});
