import { OperatorFault } from './operator/CarshareOperator';

/** For all the operator calls of one request together, so that the app's 15 s hold. */
export const DEADLINE_MS = 10_000;

const GLANCE_MS = 3000;

export function startDeadline(): AbortSignal {
  return AbortSignal.timeout(DEADLINE_MS);
}

/** For a request that has a stored answer to fall back on. */
export function startShortDeadline(): AbortSignal {
  return AbortSignal.timeout(GLANCE_MS);
}

/** Stops waiting at the deadline. The work itself carries on. */
export function waitUntil<Result>(deadline: AbortSignal, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void =>
      reject(new OperatorFault('unavailable', 'It did not answer in time.'));
    if (deadline.aborted) giveUp();

    deadline.addEventListener('abort', giveUp);
    void work.then(resolve, reject).finally(() => deadline.removeEventListener('abort', giveUp));
  });
}
