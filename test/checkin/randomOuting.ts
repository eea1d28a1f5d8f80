import { metresBetween } from '@halto/contract';
import type { LoadedRegion } from '@halto/planner';
import type { StopDirectory } from '../../server/src/features/checkin/stops';
import { Outing } from './Outing';

/** Up to three rides with waits and changes, and then home on foot, by bike or by car. */
export function randomOuting(
  region: LoadedRegion,
  stops: StopDirectory,
  start: number,
  random: () => number,
): { outing: Outing; delays: Record<string, number>; story: string } {
  const { groups } = region.timetable;
  const between = (least: number, most: number): number => least + random() * (most - least);
  const oneOf = <Item>(items: Item[]): Item => items[Math.floor(random() * items.length)];
  const served = groups.filter(group => group.callCount > 0 && stops.find(group.id)?.inArea);
  const near = (metres: number): typeof groups =>
    served.filter(group => metresBetween(group, outing.trace.last) < metres);

  let here = oneOf(served);
  const outing = new Outing(region, here, start, random);
  const story = [here.name];
  const delays: Record<string, number> = {};

  for (let rides = oneOf([0, 1, 1, 1, 2, 2, 3]); rides > 0; rides--) {
    const run = oneOf(
      outing
        .departures(here, 4)
        .filter(({ calls }) => calls[0].plannedDeparture < outing.now + 50 * 60),
    );
    if (!run) break;

    const calls = run.calls.slice(0, Math.floor(between(2, run.calls.length + 1)));
    const tunnel = run.line.mode === 'rail' && random() < 0.3 ? calls.slice(1, -1).slice(-2) : [];
    const lateSeconds = random() < 0.9 ? between(-20, 150) : between(150, 600);
    outing.ride(
      { ...run, calls },
      {
        lateSeconds,
        passes: 0.2,
        lights: 0.25,
        isUnseen: call => tunnel.some(dark => dark === call),
      },
    );
    delays[run.tripId] = Math.round(lateSeconds + between(-45, 45));
    here = groups[calls[calls.length - 1].group];
    story.push(
      `${run.line.name}, ${Math.round(lateSeconds)} s late, ${calls.length - 1} stops to ${here.name}`,
    );

    if (rides > 1 && random() < 0.3) outing.walk((here = oneOf(near(450)) ?? here));
  }

  const home = oneOf(['walk', 'walk', 'bike', 'lift', 'own car']);
  if (home === 'own car') outing.walk(outing.pointAway(between(150, 500)));
  outing.stand(home === 'bike' ? between(10, 120) : between(30, 1200));

  if (home !== 'walk') {
    // Cars and bikes mostly share the road with a bus line, and often end beside one of its stops.
    const bus = oneOf(outing.departures(here, 4).filter(({ line }) => line.mode === 'bus'));
    const road = bus && random() < 0.7 ? bus.calls.slice(1, Math.floor(between(5, 16))) : [];
    const way = road.length >= 4 ? road : [...road, outing.pointAway(between(1000, 5000))];
    outing.drive(way, home === 'bike' ? between(3.5, 6.2) : between(9, 15), 0.25);
  }
  outing.walk(outing.pointAway(between(20, 900)));
  outing.stand(160 * 60);
  return { outing, delays, story: [...story, home].join(' > ') };
}
