import {
  journeysApi,
  metresBetween,
  NEARBY_STOP_METRES,
  placesApi,
  type JourneyPage,
  type ListedPlace,
  type Point,
} from '@halto/contract';
import { journeys, places, stops } from '../../fixtures';
import { ways } from '../../fixtures/underWay';
import { Refusal, type StandIn } from '../standIn';

const allStops = Object.values(stops);
const allPlaces = [...allStops, ...Object.values(places)];

const lastPage: JourneyPage = {
  journeys: [journeys.outsideTariff],
  direct: [],
  earlier: null,
  later: null,
  emptyReason: null,
};

const firstPage: JourneyPage = {
  ...lastPage,
  journeys: [
    journeys.tightTransfer,
    journeys.oneBus,
    journeys.cancelled,
    journeys.disrupted,
    journeys.taxiBus,
  ],
  direct: [journeys.onFoot, journeys.byBike, journeys.byCar],
  later: 'later',
};

function nearestFirst(
  candidates: ListedPlace[],
  point: Point,
): (ListedPlace & { distanceMetres: number })[] {
  return candidates
    .map(place => ({ ...place, distanceMetres: Math.round(metresBetween(point, place)) }))
    .sort((one, other) => one.distanceMetres - other.distanceMetres);
}

export function install({ on }: StandIn): void {
  on(placesApi.search, ({ query: { q, kind } }) => ({
    places: allPlaces.filter(
      place => place.name.toLowerCase().includes(q.toLowerCase()) && (!kind || place.kind === kind),
    ),
  }));

  on(placesApi.reverse, ({ query }) => ({ places: nearestFirst(Object.values(places), query) }));

  on(placesApi.nearbyStops, ({ query }) => ({
    stops: nearestFirst(allStops, query).filter(stop => stop.distanceMetres <= NEARBY_STOP_METRES),
  }));

  on(placesApi.stopsInBox, ({ query }) => {
    const [west, south, east, north] = query.bbox;
    return {
      stops: allStops.filter(
        ({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north,
      ),
    };
  });

  on(journeysApi.plan, ({ query }) => (query.cursor ? lastPage : firstPage));

  on(journeysApi.read, ({ params }) => {
    const journey = Object.values({ ...journeys, ...ways }).find(({ id, ridesId }) =>
      [id, ridesId].includes(params.id),
    );
    if (!journey)
      throw new Refusal(404, 'unknown_journey', 'This journey is from an older timetable.');
    return journey;
  });
}
