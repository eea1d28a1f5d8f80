import pTimeout from 'p-timeout';
import { OperatorFault } from './operator/CarshareOperator';

/** For all the operator calls of one request together, so that the app's 15 s hold. */
export const DEADLINE_MS = 10_000;

const SHORT_DEADLINE_MS = 3000;

export function startDeadline(): AbortSignal {
  return AbortSignal.timeout(DEADLINE_MS);
}

/** For a request that has a stored answer to fall back on. */
export function startShortDeadline(): AbortSignal {
  return AbortSignal.timeout(SHORT_DEADLINE_MS);
}

/** Stops waiting at the deadline. The work itself carries on. */
export function withDeadline<Result>(
  deadline: AbortSignal,
  work: Promise<Result>,
): Promise<Result> {
  return pTimeout(work, { milliseconds: Infinity, signal: deadline }).catch((error: unknown) => {
    throw deadline.aborted ? new OperatorFault('unavailable', 'It did not answer in time.') : error;
  });
}
