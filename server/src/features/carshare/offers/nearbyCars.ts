import {
  MOST_STATIONS_SEARCHED,
  rentalTimesProblem,
  type NearbyCar,
  type NearbyCars,
  type NearbyCarSearch,
  type NearbyStation,
} from '@halto/contract';
import type { Context } from '../context';
import { ignoreOperatorFaults, refusal, refuseTimes } from '../refusals';
import { freeOffers } from './offers';
import { rentalAt } from './rentals';

// One station that hangs holds back the cars of all the others for this long.
const SEARCH_DEADLINE_MS = 8000;

/** Each station is asked by itself, since an operator may ignore an inquiry's radius. */
export async function findNearbyCars(
  context: Context,
  search: NearbyCarSearch,
  client: string,
): Promise<NearbyCars> {
  const { stations, operator, inquiries, profile, clock } = context;
  const deadline = AbortSignal.timeout(SEARCH_DEADLINE_MS);
  refuseTimes(rentalTimesProblem(search, profile.limits, clock.now()));

  const nearest = stations
    .near(search, ({ bookable, open }) => bookable && open)
    .slice(0, MOST_STATIONS_SEARCHED);
  if (nearest.length === 0) return { cars: [], complete: true };

  let allowed = 0;
  while (allowed < nearest.length && (await inquiries.take(client))) allowed++;
  if (allowed === 0) throw refusal(context, 'too_many_requests');

  async function carsAt(station: NearbyStation): Promise<NearbyCar[]> {
    const listing = stations.listing(station.id);
    const options = await operator.inquire(rentalAt(listing, search), deadline);
    return freeOffers(context, options, listing, search).map(offer => ({ ...offer, station }));
  }

  const answers = await Promise.all(
    nearest.slice(0, allowed).map(station => carsAt(station).catch(ignoreOperatorFaults(context))),
  );
  const answered = answers.filter(cars => cars !== undefined);
  if (answered.length === 0) throw refusal(context, 'operator_down');

  return { cars: answered.flat(), complete: answered.length === nearest.length };
}
