import { mayReportCarProblem, type CarBooking, type CarProblem } from '@halto/contract';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { openAccess, type Access } from '../link/access';
import { OperatorFault, type ProblemReport } from '../operator/CarshareOperator';
import { ignoreOperatorFaults, refusal } from '../refusals';
import type { StoredReport } from '../tables';
import { saveChanges } from './changes';
import { withLease, type Lease } from './lease';
import { storedBooking, toBooking, type BookingId } from './queries';

// TOMP has no idempotency key here either. A report is noted before it leaves, and one that may
// have arrived is sent again only if the operator shows that it has not.

const MOST_REPORTS = 20;

type KeyedProblem = CarProblem & { key: string };

/** Null or undefined when that cannot be told. */
function hasArrived(
  context: Context,
  access: Access,
  report: ProblemReport,
): Promise<boolean | null | undefined> {
  return access
    .call(caller => context.operator.hasReport(caller, report))
    .catch(ignoreOperatorFaults(context));
}

async function deliver(
  context: Context,
  access: Access,
  lease: Lease,
  { key, ...problem }: KeyedProblem,
): Promise<void> {
  const earlier = lease.reports.find(report => report.key === key);
  const at = earlier?.at ?? context.clock.now().toISOString();
  const report = { ...problem, reference: lease.reference, at };

  const others = lease.reports.filter(other => other !== earlier);
  async function note(state: 'sent' | 'arrived' | 'failed'): Promise<void> {
    const noted: StoredReport = { key, kind: problem.kind, at, arrived: state === 'arrived' };
    await saveChanges(context, lease, {
      reports: state === 'failed' ? others : [...others, noted],
    });
  }

  const arrivedEarlier = earlier ? await hasArrived(context, access, report) : false;
  if (arrivedEarlier) return note('arrived');
  if (arrivedEarlier !== false) throw refusal(context, 'report_in_doubt');

  await note('sent');
  try {
    await access.call(caller => context.operator.report(caller, report));
  } catch (error) {
    const fault = error instanceof OperatorFault ? error : null;
    const arrived = fault?.kind === 'unavailable' && (await hasArrived(context, access, report));
    if (arrived) return note('arrived');
    if (arrived !== false && fault?.replyLost) throw refusal(context, 'report_in_doubt', fault);

    await note('failed');
    if (!fault) throw error;
    throw refusal(
      context,
      fault.kind === 'unavailable' ? 'action_failed' : 'action_refused',
      fault,
    );
  }
  await note('arrived');
}

export async function reportProblem(
  context: Context,
  bookingId: BookingId,
  problem: KeyedProblem,
): Promise<CarBooking> {
  const deadline = startDeadline();

  await withLease(context, bookingId, deadline, async lease => {
    const earlier = lease.reports.find(report => report.key === problem.key);
    if (earlier?.arrived) return;

    const booking = toBooking(context, lease, true);
    if (!booking.linked || !mayReportCarProblem(booking, context.clock.now()))
      throw refusal(context, 'action_not_allowed');
    if (!earlier && lease.reports.length >= MOST_REPORTS)
      throw refusal(context, 'too_many_reports');

    await deliver(context, await openAccess(context, lease, deadline), lease, problem);
  });

  return storedBooking(context, bookingId);
}
