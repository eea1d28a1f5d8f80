import { workerData } from 'node:worker_threads';
import {
  createSnapshotOpener,
  JourneyPlanner,
  PlanningError,
  type Conditions,
} from '@halto/planner';
import {
  BUSY,
  createSharedReader,
  type PlannerCall,
  type Task,
  type TaskResult,
  type WorkerRegion,
} from './messages';

const planner = new JourneyPlanner(workerData as WorkerRegion);
const readLive = createSnapshotOpener();
const readStations = createSharedReader<Conditions['carStations']>();

export function work({ call, now, startBy, live, carStations }: Task): TaskResult {
  if (Date.now() > startBy) return { refusal: BUSY };
  const conditions = {
    now: new Date(now),
    live: readLive(live),
    carStations: readStations(carStations),
  };

  try {
    return { json: JSON.stringify(answer(call, conditions)) };
  } catch (error) {
    if (!(error instanceof PlanningError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

function answer(call: PlannerCall, conditions: Conditions): object {
  if (call.kind === 'plan') return planner.plan(call.query, conditions);
  if (call.kind === 'read') return planner.read(call.id, conditions);
  if ('leg' in call) return planner[call.kind](call.leg, call.query, conditions);
  if (call.kind === 'drive') return { leg: planner.drive(call.query, conditions) };

  planner.prepare(conditions);
  return {};
}
