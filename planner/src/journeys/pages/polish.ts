import { metresBetween } from '@halto/contract';
import {
  Barrier,
  ceilMinute,
  floorMinute,
  FORWARD,
  gatesAt,
  type Connection,
  type Ride,
  type SearchRequest,
} from '../../search';
import { callCountOf, findUpdate, type Position, type StopIndex } from '../../timetable/layout';
import { groupBy } from '../../groupBy';
import { waysFromLastStop, waysToFirstStop, type Approaches, type WaysByStop } from '../approaches';
import type { World } from '../errand';
import { arrivesAt, callAt, callsOfRide, leavesAt, vehicleOf } from '../rideCalls';

/** A place along a run where this rider may get on, or off. */
interface Door {
  position: Position;
  stop: StopIndex;
  time: number;
}

interface Choice {
  rides: Ride[];
  metres: number;
  spareSeconds: number;
}

/** Keeps a journey's runs and times, and moves its ends and changes to where the walk is least. */
export function polish(
  world: World,
  request: SearchRequest,
  approaches: Approaches,
  connection: Connection,
): Connection {
  const avoid = request.avoid | (connection.cancelled ? 0 : Barrier.cancelled);
  const polisher = new Polisher(world, { ...request, avoid }, connection.rides);

  polisher.moveEnd('board', waysToFirstStop(approaches, connection));
  polisher.moveEnd('alight', waysFromLastStop(approaches, connection));

  for (const [index, ride] of connection.rides.entries()) {
    if (index > 0 && !ride.seated && index !== connection.ridesBeforeVia)
      polisher.moveChange(index);
  }
  return { ...connection, rides: polisher.rides };
}

/** As walked, or by the straight line where only a transfer rule joins two stops. */
export function changeMetres(
  { timetable }: World,
  { changes }: SearchRequest,
  from: StopIndex,
  to: StopIndex,
): number {
  return (
    changes.metresBetween(from, to) ?? metresBetween(timetable.stops[from], timetable.stops[to])
  );
}

class Polisher {
  constructor(
    private readonly world: World,
    private readonly request: SearchRequest,
    public rides: Ride[],
  ) {}

  moveEnd(end: 'board' | 'alight', ways: WaysByStop): void {
    const index = end === 'board' ? 0 : this.rides.length - 1;
    const ride = this.rides[index];

    const options = this.doors(ride, end).flatMap(({ position, stop, time }) => {
      const way = ways.get(stop);
      if (!way) return [];
      const cost =
        ceilMinute(way.seconds) + (end === 'board' ? -floorMinute(time) : ceilMinute(time));
      return { position, cost, metres: way.metres };
    });
    const present = options.find(option => option.position === ride[end]);

    this.takeBest(
      options
        .filter(option => option.cost === present?.cost)
        .map(({ position, metres }) => ({
          rides: this.rides.with(index, { ...ride, [end]: position }),
          metres,
          spareSeconds: 0,
        })),
    );
  }

  moveChange(index: number): void {
    const { world, request } = this;
    const { first, to } = request.changes.table(FORWARD).quickest;
    const [off, onto] = this.rides.slice(index - 1);
    const entries = groupBy(this.doors(onto, 'board'), door => door.stop);
    const choices: Choice[] = [];

    for (const exit of this.doors(off, 'alight')) {
      for (let edge = first[exit.stop]; edge < first[exit.stop + 1]; edge++) {
        for (const entry of entries.get(to[edge]) ?? []) {
          const needed = request.changes.secondsBetween(
            vehicleOf(world, off, exit.stop),
            vehicleOf(world, onto, entry.stop),
          );
          const spareSeconds = entry.time - exit.time - needed;
          if (spareSeconds < 0) continue;

          const rides = this.rides.toSpliced(
            index - 1,
            2,
            { ...off, alight: exit.position },
            { ...onto, board: entry.position },
          );
          choices.push({
            rides,
            metres: changeMetres(world, request, exit.stop, entry.stop),
            spareSeconds,
          });
        }
      }
    }
    this.takeBest(choices);
  }

  private takeBest(choices: Choice[]): void {
    choices.sort((a, b) => a.metres - b.metres || b.spareSeconds - a.spareSeconds);
    this.rides = choices.find(choice => this.keepsVia(choice.rides))?.rides ?? this.rides;
  }

  private keepsVia(rides: readonly Ride[]): boolean {
    const { via } = this.request;
    if (via?.kind !== 'stops') return true;
    return rides.some(ride =>
      callsOfRide(this.world, ride).some(call => via.stops.includes(call.stop)),
    );
  }

  private doors(ride: Ride, end: 'board' | 'alight'): Door[] {
    const { timetable, live } = this.world;
    const { avoid, bookableFrom } = this.request;
    const update = findUpdate(live.overlay, ride.run, ride.day);
    const [from, until] =
      end === 'board' ? [0, ride.alight] : [ride.board + 1, callCountOf(timetable, ride.run)];
    // A shorter walk is no reason to make a rider book.
    const isBooked =
      gatesAt(timetable, live.overlay, ride.run, update, ride.board).boarding & Barrier.taxibus;
    const doors: Door[] = [];

    for (let position = from; position < until; position++) {
      const gates = gatesAt(timetable, live.overlay, ride.run, update, position);
      const call = callAt(this.world, ride, position);
      const barriers = end === 'board' ? gates.boarding : gates.alighting;
      const time = end === 'board' ? leavesAt(call) : arrivesAt(call);

      if (barriers & avoid) continue;
      if (barriers & Barrier.taxibus && (!isBooked || time < bookableFrom)) continue;
      doors.push({ position, stop: call.stop, time });
    }
    return doors;
  }
}
