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
