import { instantSchema, type CarProblem } from '@halto/contract';
import { z } from 'zod';
import type { Caller, ProblemReport } from '../CarshareOperator';
import type { TompClient } from './client';
import { detail } from './fields';

const SUPPORT_TYPES: Record<CarProblem['kind'], [supportType: string, priority: string]> = {
  damage: ['OTHER', 'ERROR_CAN_CONTINUE'],
  dirty: ['NOT_CLEAN', 'DISTURBING_ISSUE'],
  missing: ['NOT_AT_LOCATION', 'ERROR_CANNOT_CONTINUE'],
  wont_open: ['UNABLE_TO_OPEN', 'ERROR_CANNOT_CONTINUE'],
  wont_lock: ['UNABLE_TO_CLOSE', 'ERROR_CANNOT_CONTINUE'],
  breakdown: ['BROKEN_DOWN', 'ERROR_CANNOT_CONTINUE'],
  accident: ['ACCIDENT', 'ERROR_CANNOT_CONTINUE'],
  other: ['OTHER', 'OTHER'],
};

const statusesSchema = z.array(
  z.object({ time: detail(instantSchema.transform(Date.parse)), comment: detail(z.string()) }),
);

export async function sendReport(
  send: TompClient,
  caller: Caller,
  { reference, kind, comment, at }: ProblemReport,
): Promise<void> {
  const [supportType, priority] = SUPPORT_TYPES[kind];
  const damage =
    kind === 'damage' ? { vehicleComponent: 'OTHER', description: comment } : undefined;

  const body = { id: reference, supportType, priority, time: at, comment, damage };
  await send(caller, { method: 'POST', path: '/support/', body, answer: z.unknown() });
}

/** A report has no id of its own, so it is known by its words or its time, if those are echoed. */
export async function hasReport(
  send: TompClient,
  caller: Caller,
  report: ProblemReport,
): Promise<boolean | null> {
  const path = `/support/${encodeURIComponent(report.reference)}/status`;
  const statuses = await send(caller, { method: 'GET', path, answer: statusesSchema });

  const at = Date.parse(report.at);
  if (statuses.some(({ time, comment }) => time === at || comment === report.comment)) return true;
  return statuses.every(({ time }) => time !== undefined && time < at - 1000) ? false : null;
}
