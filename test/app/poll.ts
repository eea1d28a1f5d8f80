import { timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

const polls = new Map<unknown, () => void>();

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay),
  clearTimeout: timer => clearTimeout(timer),
  setInterval(callback, delay) {
    const timer = setInterval(callback, delay);
    polls.set(timer, callback);
    return timer;
  },
  clearInterval(timer) {
    polls.delete(timer);
    clearInterval(timer);
  },
});

/** Makes each query that is polling ask now, so that no test waits for its interval. */
export async function poll() {
  await act(async () => [...polls.values()].forEach(ask => ask()));
}
