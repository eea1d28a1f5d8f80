import type { ErrorBody, Language } from '@halto/contract';
import { PlanningError } from '@halto/planner';
import { inLanguage } from '../language';

export const STOPPED = 'search_stopped';

export interface ThreadTask<Input> {
  input: Input;
  language: Language;
  /** On shared memory. It turns 1 when the thread is to give this task up. */
  stopFlag: Int32Array;
}

/** The thread writes the JSON, since a string crosses threads faster than a tree of objects. */
export type Outcome = { json: string } | { refusal: ErrorBody } | { fault: unknown };

/** Makes the function that a pool's thread exports as `work`. */
export function answering<Input>(
  answer: (input: Input, shouldStop: () => boolean) => object,
): (task: ThreadTask<Input>) => Outcome {
  return ({ input, language, stopFlag }) => {
    try {
      const shouldStop = (): boolean => Atomics.load(stopFlag, 0) === 1;
      return { json: JSON.stringify(inLanguage(language, () => answer(input, shouldStop))) };
    } catch (error) {
      return error instanceof PlanningError
        ? { refusal: { code: error.code, message: error.message } }
        : { fault: error };
    }
  };
}
