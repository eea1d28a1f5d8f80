import { t } from '@halto/contract';
import { z } from 'zod';
import { PlanningError } from '../errors';
import { decodeToken, encodeToken } from '../journeys/ids/tokens';
import { runOfTrip, type DatedRun, type Timetable } from '../timetable/layout';

/** Trip, service day and planned start, which tells the runs of a trip with frequencies apart. */
const runKeySchema = z.tuple([z.string(), z.int32(), z.int32()]);

export function encodeRunId({ tripIds, runs }: Timetable, { run, day }: DatedRun): string {
  return encodeToken([tripIds[runs.trip[run]], day, runs.start[run]]);
}

export function decodeRunId(timetable: Timetable, id: string): DatedRun {
  const key = decodeToken(runKeySchema, id);
  if (!key) throw new PlanningError('unknown_run', t('planning.refusal.unknownRun'));

  const run = runOfTrip(timetable, ...key);
  if (!run) throw new PlanningError('run_outdated', t('planning.refusal.outdatedRun'));
  return run;
}
