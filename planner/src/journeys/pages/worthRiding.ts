import { MINUTE, type Connection, type Rides, type SearchRequest } from '../../search';
import { walkingMetresPerSecond } from '../../streets';
import { waysFromLastStop, waysToFirstStop, type Approaches } from '../approaches';
import type { World } from '../errand';
import { alightingCall, boardingCall } from '../rideCalls';
import type { PageSearch } from './pageSearch';
import { changeMetres } from './polish';

/** Beside a walk this short, only a ride that saves time is worth showing. */
const STROLL_SECONDS = 10 * MINUTE;

export function isWorthRiding(
  world: World,
  { errand, approaches, request, isShorter }: PageSearch,
  connection: Connection,
): boolean {
  const { modes, stepFree, walkSpeed } = errand.preferences;
  const wouldStroll = modes.includes('walk') && !stepFree;
  const strollSeconds = wouldStroll
    ? Math.min(STROLL_SECONDS, connection.end - connection.start)
    : 0;

  return (
    isShorter(strollSeconds * walkingMetresPerSecond(walkSpeed)) &&
    isShorter(streetMetres(world, request, approaches, connection)) &&
    !boardsTwice(connection)
  );
}

/** Only a detour to a via can lead back to a run that was left. */
function boardsTwice({ rides }: Connection): boolean {
  return new Set(rides.map(({ run, day }) => `${run} ${day}`)).size < rides.length;
}

/** All that a journey's rider walks and cycles. */
function streetMetres(
  world: World,
  request: SearchRequest,
  approaches: Approaches,
  journey: Rides,
): number {
  const { rides, ridesBeforeVia } = journey;
  const { via } = approaches;
  const boardings = rides.map(ride => boardingCall(world, ride).stop);
  const alightings = rides.map(ride => alightingCall(world, ride).stop);

  const ways: ({ metres: number } | null | undefined)[] = [
    waysToFirstStop(approaches, journey).get(boardings[0]),
    waysFromLastStop(approaches, journey).get(alightings[rides.length - 1]),
  ];
  if (ridesBeforeVia === 0) ways.push(via?.fromOrigin);
  if (ridesBeforeVia === rides.length) ways.push(via?.toDestination);

  for (let index = 1; index < rides.length; index++) {
    const [off, onto] = [alightings[index - 1], boardings[index]];
    if (index === ridesBeforeVia) ways.push(via?.inbound.get(off), via?.outbound.get(onto));
    else if (!rides[index].seated) ways.push({ metres: changeMetres(world, request, off, onto) });
  }
  return ways.reduce((sum, way) => sum + (way?.metres ?? 0), 0);
}
