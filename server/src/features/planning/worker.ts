import { workerData } from 'node:worker_threads';
import { JourneyPlanner, PlanningError, type Conditions } from '@halto/planner';
import { BUSY, type Job, type Outcome, type Task, type WorkerRegion } from './messages';
import { createUnpacker } from './parcels';

const planner = new JourneyPlanner(workerData as WorkerRegion);
const unpackLive = createUnpacker<Conditions['live']>();
const unpackStations = createUnpacker<Conditions['carStations']>();

export function work({ job, now, startBy, live, carStations }: Task): Outcome {
  if (Date.now() > startBy) return { refusal: BUSY };
  const conditions = {
    now: new Date(now),
    live: unpackLive(live),
    carStations: unpackStations(carStations),
  };

  try {
    return { json: JSON.stringify(answer(job, conditions)) };
  } catch (error) {
    if (!(error instanceof PlanningError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

function answer(job: Job, conditions: Conditions): object {
  if (job.kind === 'plan') return planner.plan(job.query, conditions);
  if (job.kind === 'read') return planner.read(job.id, conditions);

  planner.prepare(conditions);
  return {};
}
