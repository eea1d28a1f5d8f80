import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnResume } from '../hooks/useConnection';
import { useUser } from '../store/session';
import { toApiError, type ApiError } from './ApiError';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 15_000;

interface Sender {
  /** Tries at once, and resolves with the failure if there was one. */
  sendNow: () => Promise<ApiError | null>;
  /** For a feature's background, with the number of things that wait. */
  useRetries: (waiting: number) => void;
  /** Why the last try failed. It stays during an automatic retry. */
  useFailure: () => ApiError | null;
}

interface Progress {
  running: Promise<ApiError | null> | null;
  /** Another try was asked for while one was running. */
  isWanted: boolean;
  failure: ApiError | null;
  retries: number;
}

/**
 * The one rule for whatever must reach the server: try at the start, at sign-in, when more waits
 * and when the app or the signal is back, then at growing intervals until nothing waits.
 * `sendWaiting` works a stored store off, and never runs twice at once.
 */
export function createSender(sendWaiting: () => Promise<unknown>): Sender {
  const useProgress = create<Progress>(() => ({
    running: null,
    isWanted: false,
    failure: null,
    retries: 0,
  }));

  async function run(): Promise<ApiError | null> {
    useProgress.setState({ isWanted: false });
    const failure = await sendWaiting().then(() => null, toApiError);
    if (useProgress.getState().isWanted) return run();

    useProgress.setState({ running: null, failure });
    return failure;
  }

  function attempt(retries = 0): Promise<ApiError | null> {
    useProgress.setState({ isWanted: true, retries });
    const running = useProgress.getState().running ?? run();
    useProgress.setState({ running });
    return running;
  }

  function useRetries(waiting: number): void {
    const userId = useUser()?.id;
    const { running, failure, retries } = useProgress();
    const isDue = !running && (failure ? failure.kind !== 'signedOut' : waiting > 0);

    useOnResume(() => void attempt());
    useEffect(() => void attempt(), [userId]);
    useEffect(() => {
      if (waiting > 0 && !useProgress.getState().running) void attempt();
    }, [waiting]);

    useEffect(() => {
      if (!isDue) return;

      const delay = Math.min(FIRST_RETRY_MS * 2 ** retries, LONGEST_RETRY_MS);
      const timer = setTimeout(() => void attempt(retries + 1), delay);
      return () => clearTimeout(timer);
    }, [isDue, retries]);
  }

  return {
    sendNow() {
      useProgress.setState({ failure: null });
      return attempt();
    },
    useRetries,
    useFailure: () => useProgress(progress => progress.failure),
  };
}
