import { isRide, shownTime } from '@halto/contract';
import { formatInTimeZone } from 'date-fns-tz';

const inBerlin = (time, format = 'HH:mm') => formatInTimeZone(time, 'Europe/Berlin', format);

function outline(journey) {
  if (!journey) return null;

  const walks = journey.legs.filter(leg => leg.mode === 'walk');
  return {
    depart: inBerlin(journey.departAt),
    arrive: inBerlin(shownTime(journey.arriveAt, 'arrival')),
    transfers: journey.transfers,
    trips: journey.legs.filter(isRide).map(leg => leg.tripId),
    walkMetres: walks.reduce((sum, leg) => sum + leg.distanceMetres, 0),
  };
}

/** What a check's `read` takes from the server's answer. */
export const READINGS = {
  'first working journey': ({ journeys }) => outline(journeys.find(one => !one.cancelled)),
  'direct walk': ({ direct }) =>
    outline(direct.find(({ legs }) => legs.every(leg => leg.mode === 'walk'))),
  'first place': ({ places }) => places[0]?.name,
  "today's board": ({ departures, fetchedAt }) =>
    departures
      .filter(row => inBerlin(row.plannedDep, 'MM-dd') === inBerlin(fetchedAt, 'MM-dd'))
      .map(({ plannedDep, liveDep, cancelled }) => ({
        planned: inBerlin(plannedDep),
        leaves: inBerlin(liveDep ?? plannedDep),
        cancelled,
      })),
  'stations with something to rent': ({ stations }) =>
    stations
      .filter(({ available }) => available > 0)
      .map(({ name, kind, available }) => [name, kind, available]),
};
