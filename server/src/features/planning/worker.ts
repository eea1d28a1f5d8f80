import { workerData } from 'node:worker_threads';
import {
  createOpener,
  createSnapshotOpener,
  JourneyPlanner,
  type Conditions,
} from '@halto/planner';
import { answering } from '../../threads/messages';
import type { PlannerCall, Task, WorkerRegion } from './messages';

const planner = new JourneyPlanner(workerData as WorkerRegion);
const readLive = createSnapshotOpener();
const readStations = createOpener<Conditions['carStations']>();

export const work = answering(({ call, now, live, carStations }: Task, shouldStop) =>
  answer(call, {
    now: new Date(now),
    live: readLive(live),
    carStations: readStations(carStations),
    shouldStop,
  }),
);

function answer(call: PlannerCall, conditions: Conditions): object {
  if (call.kind === 'plan') return planner.plan(call.query, conditions);
  if (call.kind === 'read') return planner.read(call.id, conditions);
  if ('leg' in call) return planner[call.kind](call.leg, call.query, conditions);
  if (call.kind === 'drive') return { leg: planner.drive(call.query, conditions) };

  planner.prepare(conditions);
  return {};
}
