import { workerData } from 'node:worker_threads';
import { JourneyPlanner, PlanningError, type Situation } from '@halto/planner';
import { BUSY, type Job, type Outcome, type Task, type WorkerRegion } from './messages';
import { createUnpacker } from './parcels';

const planner = new JourneyPlanner(workerData as WorkerRegion);
const unpackLive = createUnpacker<Situation['live']>();
const unpackStations = createUnpacker<Situation['carStations']>();

export function work({ job, now, startBy, live, carStations }: Task): Outcome {
  if (Date.now() > startBy) return { refusal: BUSY };
  const situation = {
    now: new Date(now),
    live: unpackLive(live),
    carStations: unpackStations(carStations),
  };

  try {
    return { json: JSON.stringify(answer(job, situation)) };
  } catch (error) {
    if (!(error instanceof PlanningError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

function answer(job: Job, situation: Situation): object {
  if (job.kind === 'plan') return planner.plan(job.query, situation);
  if (job.kind === 'read') return planner.read(job.id, situation);

  planner.prepare(situation);
  return {};
}
