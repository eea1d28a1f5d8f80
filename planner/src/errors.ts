/** A request that cannot be answered, with a sentence fit to show a rider. */
export class PlanningError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** A region's file that cannot be used, with a sentence that names the file and the cause. */
export class RegionFileError extends Error {}

/** Whether a typed array could not be had, or a thread's heap was full. */
export function isOutOfMemory(error: unknown): boolean {
  const { code, message } = error as NodeJS.ErrnoException;
  return code === 'ERR_WORKER_OUT_OF_MEMORY' || /allocation failed/i.test(message);
}
