import type { ErrorBody } from '@halto/contract';
import { PlanningError } from '@halto/planner';
import { ApiError } from '../../errors';

const STATUSES: Record<string, ApiError['status'] | undefined> = {
  unknown_place: 404,
  unknown_journey: 404,
  unknown_leg: 404,
  unknown_run: 404,
  journey_outdated: 410,
  run_outdated: 410,
};

export function toApiError({ code, message }: ErrorBody): ApiError {
  return new ApiError(STATUSES[code] ?? 400, code, message);
}

/** For the planner's calls that are made on this thread. */
export function withRefusals<Answer>(call: () => Answer): Answer {
  try {
    return call();
  } catch (error) {
    throw error instanceof PlanningError ? toApiError(error) : error;
  }
}
